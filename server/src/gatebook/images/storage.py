"""The storage interface for image files, and its default implementation."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Protocol

from gatebook.files import open_atomically


class StorageError(Exception):
    """The image storage is unreachable or refused the operation."""


class ImageStorage(Protocol):
    """Every method raises `StorageError` on a failure."""

    def write(self, path: str, content: bytes) -> None: ...

    def read(self, path: str) -> bytes | None:
        """Return the content, or `None` if `path` does not exist."""

    def delete(self, path: str) -> None:
        """Delete `path` if it exists."""


class DirectoryImageStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def write(self, path: str, content: bytes) -> None:
        with _translate_errors():
            self._directory.mkdir(mode=0o700, exist_ok=True)
            with open_atomically(self._directory / path) as file:
                file.write(content)

    def read(self, path: str) -> bytes | None:
        with _translate_errors():
            try:
                return (self._directory / path).read_bytes()
            except FileNotFoundError:
                return None

    def delete(self, path: str) -> None:
        with _translate_errors():
            (self._directory / path).unlink(missing_ok=True)


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise StorageError(f"The image directory failed: {error}") from error
