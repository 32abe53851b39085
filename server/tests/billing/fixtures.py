import pytest

from stipple.billing.dependencies import BillingServices


@pytest.fixture
def billing_services():
    return BillingServices()
