"""The base model and the field types that several domains share."""

import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

# The largest integer that a JavaScript client can represent exactly.
MAX_SAFE_INTEGER = 2**53 - 1

_CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f]")
_LINE_BREAK_OR_TAB = re.compile(r"[\t\n\r]")


class RequestModel(BaseModel):
    """A JSON object from the client. Keys are camelCase and strings are trimmed."""

    model_config = ConfigDict(
        alias_generator=to_camel, str_strip_whitespace=True, hide_input_in_errors=True
    )


class ResponseModel(BaseModel):
    """A JSON object for the client. Keys are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        hide_input_in_errors=True,
        serialize_by_alias=True,
        validate_by_alias=False,
        validate_by_name=True,
    )


def _validate_single_line(text: str) -> str:
    if _CONTROL_CHARACTER.search(text):
        raise PydanticCustomError("control_character", "Text must not contain control characters")
    return text


def _validate_multiline(text: str) -> str:
    _validate_single_line(_LINE_BREAK_OR_TAB.sub("", text))
    return text


SingleLine = AfterValidator(_validate_single_line)
Multiline = AfterValidator(_validate_multiline)

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False, strict=True)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False, strict=True)]
