from typing import Literal

from pydantic import ConfigDict

from gatebook.gate_codes.schemas import GateCode
from gatebook.schemas import RequestModel, ResponseModel


class AuthMessage(RequestModel):
    """The client's first message on the `/events` WebSocket."""

    type: Literal["auth"]
    token: str


class Event(ResponseModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class AuthenticatedEvent(Event):
    """The answer to a valid `AuthMessage`. An invalid session gets close code 4401 instead."""

    type: Literal["authenticated"] = "authenticated"


class GateCodeUpdatedEvent(Event):
    type: Literal["gatecode.updated"] = "gatecode.updated"
    gate_code: GateCode


class PropertiesChangedEvent(Event):
    type: Literal["properties.changed"] = "properties.changed"


class HeartbeatEvent(Event):
    """Sent every 15 seconds."""

    type: Literal["heartbeat"] = "heartbeat"
