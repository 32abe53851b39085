"""Reasons for which an upload creates no scan."""

from http import HTTPStatus

from stipple.core.errors import DomainError
from stipple.photos.errors import RejectionCode


class CaptureExpiredError(DomainError):
    code = "capture_expired"


class TooManyPixelsError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = RejectionCode.TOO_MANY_PIXELS
