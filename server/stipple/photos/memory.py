"""Bounds the memory that all photos in one process use at once."""

import traceback
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager, suppress
from threading import Condition, Lock

from stipple.photos.errors import PhotoRejectedError
from stipple.photos.heap import release_free_heap
from stipple.photos.limits import (
    MAX_DECODING_BYTES,
    MAX_PHOTO_BYTES,
    estimate_decoding_bytes,
    open_photo,
)

FILE_COPY_COUNT = 2
"""The file itself, and the copy that a decoder or a repair makes."""
TRANSFER_COPY_COUNT = 7
"""PostgreSQL sends a file as hexadecimal text, which the driver buffers twice."""


class MemoryBudget:
    """A semaphore that counts bytes. A reservation larger than `capacity_bytes` runs alone."""

    def __init__(self, capacity_bytes: int) -> None:
        self._capacity_bytes = capacity_bytes
        self._free_bytes = capacity_bytes
        self._condition = Condition()
        # Held while waiting, so that small reservations cannot starve a large one.
        self._admission_lock = Lock()

    @contextmanager
    def reserve_bytes(self, byte_count: int) -> Iterator[None]:
        byte_count = min(byte_count, self._capacity_bytes)
        with self._admission_lock, self._condition:
            self._condition.wait_for(lambda: self._free_bytes >= byte_count)
            self._free_bytes -= byte_count
        try:
            yield
        finally:
            with self._condition:
                self._free_bytes += byte_count
                self._condition.notify()


PHOTO_MEMORY = MemoryBudget(MAX_DECODING_BYTES + FILE_COPY_COUNT * MAX_PHOTO_BYTES)


@contextmanager
def reserve_photo_memory(photo: bytes, working_bytes: int) -> Iterator[None]:
    """Wait for the memory to decode `photo`, and for `working_bytes` more."""
    byte_count = FILE_COPY_COUNT * len(photo) + working_bytes
    # `decode_photo` reports a refused header, and decodes no pixels for it.
    with suppress(PhotoRejectedError):
        byte_count += estimate_decoding_bytes(open_photo(photo))
    # Free heap memory is outside the budget, so it is released before and after a large photo.
    is_large = byte_count > MAX_DECODING_BYTES / 3
    with PHOTO_MEMORY.reserve_bytes(byte_count):
        if is_large:
            release_free_heap()
        try:
            yield
        except Exception as error:
            _release_traceback_locals(error)
            raise
        finally:
            if is_large:
                release_free_heap()


def reserve_transfer_memory(byte_count: int = MAX_PHOTO_BYTES) -> AbstractContextManager[None]:
    """Wait for the memory to store or load a file. Do not nest it with another reservation."""
    return PHOTO_MEMORY.reserve_bytes(TRANSFER_COPY_COUNT * byte_count)


def _release_traceback_locals(error: BaseException | None) -> None:
    """The frames of a traceback would keep the decoded photo for as long as `error` exists."""
    while error is not None:
        traceback.clear_frames(error.__traceback__)
        error = error.__context__
