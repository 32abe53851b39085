"""Client of the Google Play Developer API."""

from datetime import datetime
from http import HTTPStatus
from urllib.parse import quote
from uuid import UUID

from google.auth.exceptions import GoogleAuthError
from pydantic import ValidationError
from requests import RequestException, Response, Session

from stipple.billing.errors import InvalidReceiptError, StoreUnavailableError
from stipple.core.schemas import ApiModel

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 8
INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)


class AutoRenewingPlan(ApiModel):
    auto_renew_enabled: bool = False


class DeferredItemReplacement(ApiModel):
    product_id: str


class LineItem(ApiModel):
    product_id: str
    expiry_time: datetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()
    deferred_item_replacement: DeferredItemReplacement | None = None


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: UUID | None = None


class PlaySubscription(ApiModel):
    """The fields of `SubscriptionPurchaseV2` that decide an entitlement."""

    subscription_state: str
    acknowledgement_state: str
    start_time: datetime
    line_items: list[LineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    test_purchase: dict[str, object] | None = None


class PlayStoreClient:
    def __init__(self, authorized_session: Session, api_url: str, package_name: str) -> None:
        self._authorized_session = authorized_session
        self._purchases_url = f"{api_url}/applications/{package_name}/purchases"

    def fetch_subscription(self, purchase_token: str) -> PlaySubscription:
        path = f"subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
        response = self._send_request("GET", path)
        try:
            return PlaySubscription.model_validate_json(response.content)
        except ValidationError as error:
            raise InvalidReceiptError("The purchase token names no paid subscription.") from error

    def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        path = f"subscriptions/{product_id}/tokens/{quote(purchase_token, safe='')}:acknowledge"
        self._send_request("POST", path)

    def _send_request(self, method: str, path: str) -> Response:
        try:
            response = self._authorized_session.request(
                method, f"{self._purchases_url}/{path}", timeout=TIMEOUT_SECONDS
            )
        except (RequestException, GoogleAuthError) as error:
            # The original message contains the purchase token.
            raise StoreUnavailableError(f"Google Play failed: {type(error).__name__}.") from None
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError("Google Play has no such purchase token for this app.")
        if not response.ok:
            raise StoreUnavailableError(f"Google Play answered status {response.status_code}.")
        return response
