"""The OpenAPI document, from which the app's API types are generated."""

import json
from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from gatebook.events.schemas import (
    AuthenticatedEvent,
    AuthMessage,
    GateCodeUpdatedEvent,
    HeartbeatEvent,
    PropertiesChangedEvent,
)

_EVENT_MODELS = (AuthenticatedEvent, GateCodeUpdatedEvent, PropertiesChangedEvent, HeartbeatEvent)


def build_openapi_document(api: FastAPI) -> dict[str, Any]:
    """Return the routes' document plus the WebSocket messages, which FastAPI omits."""
    _, message_schemas = models_json_schema(
        [(AuthMessage, "validation"), *((model, "serialization") for model in _EVENT_MODELS)],
        ref_template="#/components/schemas/{model}",
    )
    document = api.openapi()
    schemas = message_schemas["$defs"] | document["components"]["schemas"]
    components = document["components"] | {"schemas": dict(sorted(schemas.items()))}
    return document | {"components": components}


def render_openapi_document(api: FastAPI) -> str:
    return json.dumps(build_openapi_document(api), indent=2) + "\n"
