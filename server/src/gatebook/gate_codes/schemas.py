from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gatebook.errors import ErrorCode
from gatebook.schemas import MAX_SAFE_INTEGER, RequestModel, ResponseModel, SingleLine

GateCodeText = Annotated[str, Field(max_length=20, repr=False), SingleLine]


class GateCodeUpdate(RequestModel):
    code: GateCodeText = Field(description="Trimmed. Blank means that there is no gate.")
    base_version: int = Field(
        ge=0, le=MAX_SAFE_INTEGER, strict=True, description="0 if no code has been saved."
    )


class GateCode(ResponseModel):
    property_id: UUID
    code: str
    previous_code: str | None = Field(description="The last different non-blank code.")
    version: int
    updated_at: datetime
    updated_by: UUID


class GateCodeList(ResponseModel):
    gate_codes: list[GateCode]
    cursor: int


class GateCodeConflict(ResponseModel):
    """The current record. At version 0, `code` is blank and the nullable fields are null."""

    error_code: ErrorCode
    message: str
    property_id: UUID
    code: str
    previous_code: str | None
    version: int
    updated_at: datetime | None
    updated_by: UUID | None
