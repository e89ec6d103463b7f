"""Runs the application in the test process, on a loopback port, or as the real command."""

import os
import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from pathlib import Path
from threading import Barrier, Thread

import httpx2
from fastapi.testclient import TestClient

from gatebook.app import create_app
from gatebook.context import open_server_context
from gatebook.server import create_server

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
GATEBOOK_EXECUTABLE = Path(sys.executable).with_name("gatebook")


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"condition not met in {TIMEOUT_SECONDS} s"
        time.sleep(0.02)


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def run_in_parallel(function, call_count):
    """Call `function(index)` on `call_count` threads that start together; return the results."""
    barrier = Barrier(call_count)

    def call(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(call, range(call_count)))


def open_http_client(port):
    return httpx2.Client(base_url=f"http://{HOST}:{port}", timeout=TIMEOUT_SECONDS, trust_env=False)


@contextmanager
def open_test_client(settings):
    with open_server_context(settings) as context, TestClient(create_app(context)) as client:
        yield client


@contextmanager
def serve_in_thread(context, settings):
    """Yield an HTTP client of a real uvicorn server in this process."""
    port = find_free_port()
    server = create_server(create_app(context), settings, HOST, port)
    thread = Thread(target=server.run)
    thread.start()
    try:
        wait_until(lambda: server.started)
        with open_http_client(port) as client:
            yield client
    finally:
        server.should_exit = True
        thread.join()


@contextmanager
def start_command(settings, arguments, log_path, *, env=None, executable=GATEBOOK_EXECUTABLE):
    """Yield a `gatebook` process whose output goes to `log_path`."""
    variables = os.environ | {"GATEBOOK_DATA_DIRECTORY": str(settings.data_directory)} | (env or {})
    with (
        log_path.open("ab") as log_file,
        subprocess.Popen(
            [executable, *arguments],
            cwd=log_path.parent,
            env=variables,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def serve_in_process(settings, log_path, **options):
    """Yield a `gatebook serve` process and an HTTP client of it."""
    port = find_free_port()
    with (
        start_command(settings, ["serve", "--port", str(port)], log_path, **options) as process,
        open_http_client(port) as client,
    ):

        def is_healthy():
            assert process.poll() is None, log_path.read_text()
            with suppress(httpx2.TransportError):
                return client.get("/health").is_success
            return False

        wait_until(is_healthy)
        yield process, client
