import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from gatebook.errors import ErrorCode
from gatebook.schemas import MAX_SAFE_INTEGER, RequestModel, ResponseModel

# Control, format, line separator and paragraph separator. The app refuses the same categories.
_HIDDEN_CATEGORIES = {"Cc", "Cf", "Zl", "Zp"}


def _validate_visible_characters(code: str) -> str:
    """Refuse what a driver cannot see. A direction override would even reverse the digits."""
    if any(unicodedata.category(character) in _HIDDEN_CATEGORIES for character in code):
        raise PydanticCustomError(
            "hidden_character", "Code must not contain control or invisible characters"
        )
    return code


GateCodeText = Annotated[
    str, Field(max_length=20, repr=False), AfterValidator(_validate_visible_characters)
]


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
