from typing import Literal

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from gatebook.database import Database
from gatebook.dependencies import Context
from gatebook.errors import describe_errors
from gatebook.schemas import ResponseModel
from gatebook.stores.models import StoreRow

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def check_health(context: Context) -> HealthResponse:
    """Succeed if the database can be read."""
    await run_in_threadpool(_read_database, context.database)
    return HealthResponse(status="ok")


def _read_database(database: Database) -> None:
    with database.begin_read() as session:
        session.scalar(select(StoreRow.id).limit(1))
