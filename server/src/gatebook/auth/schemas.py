import re
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from gatebook.schemas import RequestModel, ResponseModel

_CODE_PATTERN = "[A-Za-z0-9]{6,12}"


def _validate_code(code: str) -> str:
    if not re.fullmatch(_CODE_PATTERN, code):
        raise PydanticCustomError("code_format", "Code must be 6 to 12 letters and digits")
    return code


StoreCode = Annotated[
    str,
    AfterValidator(_validate_code),
    Field(
        description="An access code or a manager code. Trimmed and case-insensitive.",
        json_schema_extra={"pattern": rf"^\s*{_CODE_PATTERN}\s*$"},
        repr=False,
    ),
]


class Role(StrEnum):
    DRIVER = "driver"
    MANAGER = "manager"


class UnlockRequest(RequestModel):
    code: StoreCode


class UnlockResponse(ResponseModel):
    token: str
    user_id: UUID
    store_id: UUID
    role: Role
    code_version: int


class DeliveryArea(ResponseModel):
    lat: float
    lng: float
    radius_km: float


class SessionResponse(UnlockResponse):
    store_name: str
    delivery_area: DeliveryArea
