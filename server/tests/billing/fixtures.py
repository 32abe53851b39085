import pytest

from dev.billing.wiring import TEST_STORE_VERIFIER
from stipple.billing.app_store.verifier import AppStoreVerifier
from stipple.billing.dependencies import BillingServices
from stipple.billing.sandbox import SandboxPolicy


@pytest.fixture
def billing_services():
    return BillingServices(
        app_store=AppStoreVerifier([TEST_STORE_VERIFIER]),
        sandbox_policy=SandboxPolicy(accepts_every_account=True),
    )
