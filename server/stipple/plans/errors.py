"""Reasons for which a plan request is refused or a plan fails."""

from http import HTTPStatus

from stipple.core.errors import DomainError

NO_PRODUCTS_CODE = "research_no_products"


class ResearchConsentRequiredError(DomainError):
    status = HTTPStatus.FORBIDDEN
    code = "research_consent_required"


class DeepResearchUnavailableError(DomainError):
    code = "deep_research_unavailable"
