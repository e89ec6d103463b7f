"""Fan-out of live events to the sockets of this process. Call it from the event loop only."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID

from gatebook.events.schemas import Event

MAX_QUEUED_MESSAGE_COUNT = 100


class CloseCode(IntEnum):
    POLICY_VIOLATION = 1008
    TRY_AGAIN_LATER = 1013
    # The only code on which the app ends its session.
    INVALID_SESSION = 4401


class Subscription:
    def __init__(self, code_version: int) -> None:
        self.code_version = code_version
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def enqueue(self, message: str) -> None:
        """Queue `message` without waiting. A subscriber that has fallen behind is closed."""
        if self.close_code.done():
            return
        try:
            self.messages.put_nowait(message)
        except asyncio.QueueFull:
            self.close(CloseCode.TRY_AGAIN_LATER)

    def close(self, close_code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(close_code)


class EventHub:
    def __init__(self) -> None:
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, store_id: UUID, code_version: int) -> Iterator[Subscription]:
        subscription = Subscription(code_version)
        subscriptions = self._subscriptions.setdefault(store_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions[store_id]

    def list_store_ids(self) -> list[UUID]:
        return list(self._subscriptions)

    def publish(self, store_id: UUID, code_version: int, event: Event) -> None:
        """Queue `event` for the store's valid sessions, and close the others.

        `code_version` is the store's value as read by the transaction that caused the event.
        """
        self.close_outdated_subscriptions(store_id, code_version)
        message = event.model_dump_json()
        for subscription in self._subscriptions.get(store_id, ()):
            subscription.enqueue(message)

    def close_outdated_subscriptions(self, store_id: UUID, code_version: int) -> None:
        for subscription in self._subscriptions.get(store_id, ()):
            if subscription.code_version < code_version:
                subscription.close(CloseCode.INVALID_SESSION)
