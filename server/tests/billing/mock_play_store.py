"""A loopback mock of Google's token endpoint and the Play Developer API."""

import json

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from stipple.core.clock import get_current_time
from tests.research.mock_servers import MockResponse

ACCESS_TOKEN = "mock-access-token"
PURCHASES_PATH = "/applications/app.stipple/purchases"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def write_service_account(path, token_url):
    pem = SERVICE_ACCOUNT_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    account = {"client_email": "s@example.com", "private_key": pem.decode(), "token_uri": token_url}
    path.write_text(json.dumps(account))


def build_line_item(product, expiry_time="2027-02-10T12:00:00Z"):
    return {
        "productId": product.id,
        "expiryTime": expiry_time,
        "autoRenewingPlan": {"autoRenewEnabled": True},
    }


class MockPlayStore:
    def __init__(self):
        self.subscriptions = {}
        self.failing_methods = set()
        self.query_count = 0

    def add_subscription(self, purchase_token, buyer, product, **fields):
        self.subscriptions[purchase_token] = {
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "startTime": get_current_time().isoformat(),
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(buyer.id)},
            "lineItems": [build_line_item(product)],
            **fields,
        }

    def set_state(self, purchase_token, state, expiry_time=None):
        subscription = self.subscriptions[purchase_token]
        subscription["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"
        if expiry_time:
            subscription["lineItems"][-1]["expiryTime"] = expiry_time

    def is_acknowledged(self, purchase_token):
        return self.subscriptions[purchase_token]["acknowledgementState"].endswith("ACKNOWLEDGED")

    def handle_request(self, request):
        request.rfile.read(int(request.headers.get("Content-Length", 0)))
        if request.path == "/token":
            return MockResponse(json.dumps({"access_token": ACCESS_TOKEN}).encode())
        if request.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            return MockResponse(status=401)
        if request.command in self.failing_methods:
            return MockResponse(status=503)
        return self._handle_purchase_request(request.command, request.path)

    def _handle_purchase_request(self, method, path):
        route = f"{method} {path.removeprefix(PURCHASES_PATH)}"
        for token, subscription in self.subscriptions.items():
            product_id = subscription["lineItems"][0]["productId"]
            if route == f"GET /subscriptionsv2/tokens/{token}":
                self.query_count += 1
                return MockResponse(json.dumps(subscription).encode())
            if route == f"POST /subscriptions/{product_id}/tokens/{token}:acknowledge":
                subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
                return MockResponse(status=204)
        return MockResponse(status=400)
