"""Applies the limits of `stipple.photos` to an uploaded file, as HTTP errors."""

from collections.abc import AsyncIterator
from http import HTTPStatus

from fastapi import Request, UploadFile
from fastapi.concurrency import contextmanager_in_threadpool

from stipple.core.body_limit import MAX_TEXT_BODY_BYTES, BodyTooLargeError, is_multipart
from stipple.core.errors import DomainError
from stipple.photos.errors import PhotoRejectedError, RejectionCode
from stipple.photos.limits import MAX_PHOTO_BYTES, open_photo
from stipple.photos.memory import reserve_transfer_memory

MAX_CONCURRENT_UPLOADS = 2


class TooManyPixelsError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = RejectionCode.TOO_MANY_PIXELS


async def limit_concurrent_uploads(request: Request) -> AsyncIterator[None]:
    """Bound the photos that requests hold in memory. A waiting upload is already on disk."""
    body_bytes = int(request.headers.get("content-length", MAX_PHOTO_BYTES))
    if not is_multipart(request.headers) or body_bytes <= MAX_TEXT_BODY_BYTES:
        yield
        return
    memory_reservation = contextmanager_in_threadpool(reserve_transfer_memory(body_bytes))
    async with request.app.state.upload_semaphore, memory_reservation:
        yield


def read_photo_within_limits(file: UploadFile) -> bytes:
    """Refuse an oversized photo without decoding it. Its job reports any other defect."""
    photo = file.file.read()
    if len(photo) > MAX_PHOTO_BYTES:
        raise BodyTooLargeError(MAX_PHOTO_BYTES)
    try:
        open_photo(photo)
    except PhotoRejectedError as rejection:
        if rejection.code is RejectionCode.TOO_MANY_PIXELS:
            raise TooManyPixelsError("The photo has too many pixels for its format.") from rejection
    return photo
