import asyncio
from contextlib import suppress
from typing import Any

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from gatebook.auth.service import verify_session
from gatebook.auth.tokens import Claims, InvalidSessionError
from gatebook.context import ServerContext
from gatebook.dependencies import ClientAddress, Context
from gatebook.events.hub import CloseCode, Subscription
from gatebook.events.schemas import AuthenticatedEvent, AuthMessage

AUTH_TIMEOUT_SECONDS = 5.0
CLOSE_TIMEOUT_SECONDS = 2.0
# uvicorn keeps a closed socket this long if the client does not answer the close frame, so a
# refused socket counts toward the limit until then.
CLOSE_HANDSHAKE_TIMEOUT_SECONDS = 10.0

router = APIRouter()


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, client_address: ClientAddress, context: Context
) -> None:
    if not context.socket_limiter.acquire(client_address):
        # Before the handshake, this sends HTTP 403 and drops the connection at once.
        await websocket.close()
        return

    claims = None
    try:
        claims = await _authenticate_or_close(websocket, context)
    finally:
        release_delay = 0 if claims else CLOSE_HANDSHAKE_TIMEOUT_SECONDS
        asyncio.get_running_loop().call_later(
            release_delay, context.socket_limiter.release, client_address
        )
    if claims is None:
        return

    with context.event_hub.subscribe(claims.store_id, claims.code_version) as subscription:
        subscription.enqueue(AuthenticatedEvent().model_dump_json())
        await _forward_messages(websocket, subscription)
    if subscription.close_code.done():
        await _close_socket(websocket, subscription.close_code.result())


async def _authenticate_or_close(websocket: WebSocket, context: ServerContext) -> Claims | None:
    # A close code reaches the client only after the handshake.
    await websocket.accept()
    try:
        async with asyncio.timeout(AUTH_TIMEOUT_SECONDS):
            message = AuthMessage.model_validate_json(await _receive_text(websocket))
        claims = context.token_codec.decode(message.token)
        await run_in_threadpool(verify_session, context.database, claims)
    except WebSocketDisconnect:
        pass
    except InvalidSessionError:
        await _close_socket(websocket, CloseCode.INVALID_SESSION)
    except (TimeoutError, ValidationError):
        await _close_socket(websocket, CloseCode.POLICY_VIOLATION)
    except SQLAlchemyError:
        await _close_socket(websocket, CloseCode.TRY_AGAIN_LATER)
    else:
        return claims
    return None


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next message. A binary one gives an empty string."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _forward_messages(websocket: WebSocket, subscription: Subscription) -> None:
    """Send queued messages until the client disconnects or the subscription is closed."""
    async with asyncio.TaskGroup() as task_group:
        tasks = [
            task_group.create_task(_send_messages(websocket, subscription)),
            task_group.create_task(_wait_for_disconnect(websocket)),
        ]
        futures: list[asyncio.Future[Any]] = [*tasks, subscription.close_code]
        await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
        for task in tasks:
            task.cancel()


async def _send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await subscription.messages.get())


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await _receive_text(websocket)


async def _close_socket(websocket: WebSocket, close_code: CloseCode) -> None:
    # `close` blocks on a stalled client, and raises `RuntimeError` after a disconnect.
    with suppress(TimeoutError, WebSocketDisconnect, RuntimeError):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(close_code)
