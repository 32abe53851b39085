from dev.billing.store import StoreSubscription
from stipple.billing.catalog import PRODUCT_BY_ID

PRO_MONTHLY = PRODUCT_BY_ID["stipple.pro.monthly"]
MAX_MONTHLY = PRODUCT_BY_ID["stipple.max.monthly"]
MAX_ANNUAL = PRODUCT_BY_ID["stipple.max.annual"]
LEGAL_URLS = {
    "terms_url": "https://example.com/terms",
    "privacy_policy_url": "https://example.com/privacy",
}


def send_receipt(user, receipt):
    return user.client.post("/purchases", json=receipt.model_dump(by_alias=True))


def buy_product(user, product):
    subscription = StoreSubscription.buy_product(user.id, product)
    send_receipt(user, subscription.sign_receipt()).raise_for_status()
    return subscription


def send_notification(client, signed_payload):
    return client.post("/app-store/notifications", json={"signedPayload": signed_payload})


def notify_server(client, subscription):
    send_notification(client, subscription.sign_notification()).raise_for_status()


def get_error(response):
    return response.status_code, response.json().get("code")
