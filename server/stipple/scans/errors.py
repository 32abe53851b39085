"""Reasons for which an upload creates no scan."""

from stipple.core.errors import DomainError


class CaptureExpiredError(DomainError):
    code = "capture_expired"


class UploadDiscardedError(DomainError):
    code = "upload_discarded"
