"""Billing errors."""

from http import HTTPStatus

from stipple.billing.schemas import Allowance, QuotaExceededBody
from stipple.core.errors import DomainError


class QuotaExceededError(DomainError):
    status = HTTPStatus.PAYMENT_REQUIRED
    code = "quota_exceeded"

    def __init__(self, allowance: Allowance) -> None:
        super().__init__(f"The {allowance.resource} limit of {allowance.limit} is reached.")
        self.allowance = allowance

    def build_body(self) -> QuotaExceededBody:
        return QuotaExceededBody(code=self.code, message=str(self), **dict(self.allowance))


class ScanInProgressError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "scan_in_progress"


class InvalidReceiptError(DomainError):
    code = "receipt_invalid"


class ExpiredReceiptError(DomainError):
    code = "receipt_expired"


class ReceiptOwnerError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "receipt_of_another_account"


class StoreUnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "store_unavailable"
