import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import ASGIApp

from gatebook.auth.router import router as auth_router
from gatebook.context import ServerContext
from gatebook.error_handlers import PayloadTooLargeMiddleware, add_error_handlers
from gatebook.events.heartbeat import send_heartbeats
from gatebook.events.router import router as events_router
from gatebook.gate_codes.router import router as gate_codes_router
from gatebook.health.router import router as health_router
from gatebook.images.router import router as images_router
from gatebook.properties.router import router as properties_router
from gatebook.stores.router import router as stores_router

MAX_JSON_BODY_BYTES = 64 * 1024


def create_api() -> FastAPI:
    """Return the routes without a context, which is enough to build the OpenAPI document."""
    api = FastAPI(
        title="Gatebook API",
        version=version("gatebook"),
        generate_unique_id_function=lambda route: to_camel(route.name),
        lifespan=_run_background_tasks,
        max_body_size=MAX_JSON_BODY_BYTES,
        openapi_url=None,
        redirect_slashes=False,
    )
    add_error_handlers(api)
    for router in (
        gate_codes_router,
        properties_router,
        auth_router,
        images_router,
        stores_router,
        events_router,
        health_router,
    ):
        api.include_router(router)
    return api


def create_app(context: ServerContext) -> ASGIApp:
    api = create_api()
    api.state.context = context
    return PayloadTooLargeMiddleware(api)


@asynccontextmanager
async def _run_background_tasks(api: FastAPI) -> AsyncIterator[None]:
    context: ServerContext = api.state.context
    async with asyncio.TaskGroup() as task_group:
        heartbeat_task = task_group.create_task(
            send_heartbeats(context.event_hub, context.database)
        )
        yield
        heartbeat_task.cancel()
