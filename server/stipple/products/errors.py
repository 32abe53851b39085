"""Reasons for which a request is refused or a report fails."""

from collections.abc import Sequence
from enum import StrEnum
from http import HTTPStatus

from stipple.core.errors import DomainError
from stipple.core.job_runner import JobFailedError
from stipple.products.types import FoundProduct


class LookupUnavailableError(DomainError):
    code = "lookup_unavailable"


class NoIngredientsError(DomainError):
    code = "no_ingredients"


class DifferentProductError(DomainError):
    code = "different_product"


class ProductNameRequiredError(DomainError):
    code = "product_name_required"


class CorrectionLimitError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "correction_limit"


class ReportNotReadyError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "report_not_ready"


class ReportFailure(StrEnum):
    """Values of a failed report's `error_code`, beside those of research and photo decoding."""

    LABEL_UNREADABLE = "label_unreadable"
    PRODUCT_NOT_FOUND = "product_not_found"
    AMBIGUOUS_NAME = "ambiguous_name"


class AmbiguousNameError(JobFailedError):
    def __init__(self, candidates: Sequence[FoundProduct]) -> None:
        super().__init__(ReportFailure.AMBIGUOUS_NAME)
        self.candidates = candidates
