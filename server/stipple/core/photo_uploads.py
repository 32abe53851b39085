"""Applies the limits of `stipple.photos` to an uploaded file, as HTTP errors."""

from http import HTTPStatus

from fastapi import UploadFile

from stipple.core.body_limit import BodyTooLargeError
from stipple.core.errors import DomainError
from stipple.photos.decoding import validate_photo_header
from stipple.photos.errors import PhotoRejectedError, RejectionCode
from stipple.photos.limits import MAX_PHOTO_BYTES


class TooManyPixelsError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = RejectionCode.TOO_MANY_PIXELS


def read_photo_within_limits(file: UploadFile) -> bytes:
    """Refuse an oversized photo without decoding it. Its job reports any other defect."""
    photo = file.file.read()
    if len(photo) > MAX_PHOTO_BYTES:
        raise BodyTooLargeError(MAX_PHOTO_BYTES)
    try:
        validate_photo_header(photo)
    except PhotoRejectedError as rejection:
        if rejection.code is RejectionCode.TOO_MANY_PIXELS:
            raise TooManyPixelsError("The photo has more than 64 megapixels.") from rejection
    return photo
