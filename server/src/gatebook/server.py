import signal
import sys

import uvicorn
from starlette.types import ASGIApp

from gatebook.config import Settings

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 10


def create_server(app: ASGIApp, settings: Settings, host: str, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        log_config=None,
        server_header=False,
        # A phone's HTTP cache would keep tokens, gate codes and maps on disk after sign out.
        headers=[("Cache-Control", "no-store")],
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Compression doubles the memory of a socket, and the events are small.
        ws_per_message_deflate=False,
    )
    return uvicorn.Server(config)


def run_server(app: ASGIApp, settings: Settings, host: str, port: int) -> None:
    """Serve until SIGINT or SIGTERM, and then finish the requests in progress."""
    # uvicorn raises the signal again after its shutdown. The default action of SIGTERM would then
    # skip the caller's cleanup.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda _signal_number, _frame: sys.exit(0))
    create_server(app, settings, host, port).run()
