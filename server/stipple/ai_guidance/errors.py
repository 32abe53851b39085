"""Reasons for which AI guidance is refused."""

from http import HTTPStatus

from stipple.core.errors import DomainError


class AiConsentRequiredError(DomainError):
    status = HTTPStatus.FORBIDDEN
    code = "ai_consent_required"


class AiGuidanceUnavailableError(DomainError):
    code = "ai_guidance_unavailable"


class ScanNotReadyError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "report_not_ready"
