"""The backup format: a ZIP file with a manifest, the database and the images."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, BaseModel, Field

MANIFEST_MEMBER = "manifest.json"
DATABASE_MEMBER = "gatebook.sqlite3"
IMAGE_MEMBER_PREFIX = "images/"


class Manifest(BaseModel):
    format_version: Literal[1]
    created_at: AwareDatetime
    image_paths: list[Annotated[str, Field(pattern=r"^[0-9a-f]{32}\.(jpg|png)$")]]


def format_current_time() -> str:
    """Return a timestamp for a file name. Its alphabetical order is chronological."""
    return datetime.now(UTC).strftime("%Y%m%dT%H%M%S.%fZ")
