"""Applies the limits of `stipple.photos` to an uploaded file, as HTTP errors."""

from collections.abc import AsyncIterator
from contextlib import nullcontext
from http import HTTPStatus

from fastapi import Request, UploadFile

from stipple.core.body_limit import BodyTooLargeError, is_multipart
from stipple.core.errors import DomainError
from stipple.photos.errors import PhotoRejectedError, RejectionCode
from stipple.photos.limits import MAX_PHOTO_BYTES, open_photo

MAX_CONCURRENT_UPLOADS = 2


class TooManyPixelsError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = RejectionCode.TOO_MANY_PIXELS


async def limit_concurrent_uploads(request: Request) -> AsyncIterator[None]:
    """Bound the photos that requests hold in memory. A waiting upload is already on disk."""
    is_upload = is_multipart(request.headers)
    async with request.app.state.upload_semaphore if is_upload else nullcontext():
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
