"""Holds a face photo from its upload until its scan ends."""

from collections.abc import Iterator
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import Path
from typing import NamedTuple, Protocol
from uuid import uuid4

PHOTO_SUFFIX = ".photo"


class StoredPhoto(NamedTuple):
    photo_path: str
    saved_at: datetime


class PhotoStore(Protocol):
    def save_photo(self, photo_path: str, photo: bytes) -> None:
        """Store all of `photo`, or store nothing and raise `OSError`."""
        ...

    def read_photo(self, photo_path: str) -> bytes | None:
        """Return None if the photo is absent."""
        ...

    def delete_photo(self, photo_path: str) -> None:
        """Do nothing if the photo is absent."""
        ...

    def list_photos(self) -> Iterator[StoredPhoto]: ...


def check_photo_store(photo_store: PhotoStore) -> None:
    """Raise `OSError` unless `photo_store` can save and delete a file."""
    photo_path = f"{uuid4()}{PHOTO_SUFFIX}"
    photo_store.save_photo(photo_path, b"readiness check")
    photo_store.delete_photo(photo_path)


class DirectoryPhotoStore:
    """Stores photos in a directory that all API processes share. Only the owner can read them."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self._directory = directory

    def save_photo(self, photo_path: str, photo: bytes) -> None:
        file_path = self._directory / photo_path
        try:
            file_path.touch(mode=0o600)
            file_path.write_bytes(photo)
        except OSError:
            self.delete_photo(photo_path)
            raise

    def read_photo(self, photo_path: str) -> bytes | None:
        try:
            return (self._directory / photo_path).read_bytes()
        except FileNotFoundError:
            return None

    def delete_photo(self, photo_path: str) -> None:
        (self._directory / photo_path).unlink(missing_ok=True)

    def list_photos(self) -> Iterator[StoredPhoto]:
        for file_path in self._directory.glob(f"*{PHOTO_SUFFIX}"):
            # Another process can delete the file after it is listed.
            with suppress(FileNotFoundError):
                saved_at = datetime.fromtimestamp(file_path.stat().st_mtime, UTC)
                yield StoredPhoto(file_path.name, saved_at)
