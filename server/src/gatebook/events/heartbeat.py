import asyncio
import logging

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import SQLAlchemyError

from gatebook.database import Database
from gatebook.events.hub import EventHub
from gatebook.events.schemas import HeartbeatEvent
from gatebook.stores.service import get_code_versions

HEARTBEAT_INTERVAL_SECONDS = 15.0

logger = logging.getLogger(__name__)


async def send_heartbeats(event_hub: EventHub, database: Database) -> None:
    """Run until cancelled. A heartbeat also closes the sessions that a command has ended."""
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        try:
            code_versions = await run_in_threadpool(
                get_code_versions, database, event_hub.list_store_ids()
            )
        except SQLAlchemyError:
            logger.exception("Skipped a heartbeat because the database cannot be read")
            continue
        for store_id, code_version in code_versions.items():
            event_hub.publish(store_id, code_version, HeartbeatEvent())
