"""Verifies App Store signatures with Apple's library, against the configured root certificate."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from pydantic import Field, ValidationError

from stipple.billing.catalog import Store
from stipple.billing.errors import InvalidReceiptError, StoreUnavailableError
from stipple.billing.purchases import RenewalState, VerifiedPurchase, get_purchased_product
from stipple.core.schemas import ApiModel

PayloadT = TypeVar("PayloadT", bound=ApiModel)


# Every field of the library's payloads is optional. These models require what a subscription has,
# and convert its millisecond timestamps.
class Transaction(ApiModel):
    environment: Environment
    transaction_id: str
    original_transaction_id: str
    product_id: str
    app_account_token: UUID | None
    purchase_date: datetime
    expires_date: datetime
    revocation_date: datetime | None
    is_upgraded: bool | None
    signed_date: datetime


class RenewalInfo(ApiModel):
    original_transaction_id: str
    auto_renew_status: AutoRenewStatus
    auto_renew_product_id: str | None
    grace_period_expires_date: datetime | None
    signed_date: datetime


class NotificationData(ApiModel):
    signed_transaction_info: str | None
    signed_renewal_info: str | None


class Notification(ApiModel):
    id: UUID = Field(alias="notificationUUID")
    signed_date: datetime
    data: NotificationData | None


@dataclass(frozen=True)
class AppStoreVerifier:
    environment_verifiers: Sequence[SignedDataVerifier]
    """One for each accepted environment."""

    def verify_transaction(self, signed_data: str) -> Transaction:
        decode = SignedDataVerifier.verify_and_decode_signed_transaction
        return self._verify_payload(signed_data, decode, Transaction)

    def verify_notification(self, signed_data: str) -> Notification:
        decode = SignedDataVerifier.verify_and_decode_notification
        return self._verify_payload(signed_data, decode, Notification)

    def verify_renewal(self, signed_data: str, transaction: Transaction) -> RenewalState:
        decode = SignedDataVerifier.verify_and_decode_renewal_info
        renewal_info = self._verify_payload(signed_data, decode, RenewalInfo)
        if renewal_info.original_transaction_id != transaction.original_transaction_id:
            raise InvalidReceiptError("The renewal info belongs to another subscription.")
        return RenewalState(
            will_renew=renewal_info.auto_renew_status is AutoRenewStatus.ON,
            product_id=renewal_info.auto_renew_product_id,
            grace_expires_at=renewal_info.grace_period_expires_date,
            verified_at=renewal_info.signed_date,
        )

    def _verify_payload(
        self,
        signed_data: str,
        decode: Callable[[SignedDataVerifier, str], object],
        model: type[PayloadT],
    ) -> PayloadT:
        causes = []
        for verifier in self.environment_verifiers:
            try:
                return model.model_validate(decode(verifier, signed_data))
            except VerificationException as error:
                if error.status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("Apple's OCSP responder is unavailable.") from error
                causes.append(error.status.name)
            except ValidationError:
                causes.append("NOT_A_SUBSCRIPTION")
        raise InvalidReceiptError(f"{model.__name__} verification failed: {', '.join(causes)}.")


def build_purchase(transaction: Transaction, renewal: RenewalState | None) -> VerifiedPurchase:
    expires_at = transaction.expires_date
    if transaction.revocation_date:
        expires_at = min(expires_at, transaction.revocation_date)
        renewal = replace(renewal, grace_expires_at=None) if renewal else None
    return VerifiedPurchase(
        store=Store.APP_STORE,
        subscription_id=transaction.original_transaction_id,
        buyer_id=transaction.app_account_token,
        product=get_purchased_product(transaction.product_id),
        # A renewal is issued up to a day before its purchase date, and an upgrade in between must
        # count as the later purchase.
        purchased_at=min(transaction.purchase_date, transaction.signed_date),
        expires_at=expires_at,
        verified_at=transaction.signed_date,
        renewal=renewal,
        is_sandbox=transaction.environment is not Environment.PRODUCTION,
    )
