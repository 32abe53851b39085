from uuid import uuid4

import pytest
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier
from pydantic import ValidationError

from dev.billing.certificates import CertificateChain
from dev.billing.store import StoreSubscription
from stipple.billing.errors import InvalidReceiptError
from stipple.billing.settings import BillingSettings
from stipple.billing.wiring import create_billing_services
from tests.billing.purchases import MAX_ANNUAL

CONFIGURED_CHAIN = CertificateChain()


@pytest.fixture
def subscription():
    return StoreSubscription.buy_product(uuid4(), MAX_ANNUAL)


@pytest.fixture
def create_verifier(tmp_path, monkeypatch):
    """Creates the production verifier, without the revocation check that needs Apple's servers."""
    monkeypatch.setattr(
        "stipple.billing.wiring.SignedDataVerifier",
        lambda **options: SignedDataVerifier(**options | {"enable_online_checks": False}),
    )
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(CONFIGURED_CHAIN.root_certificate)

    def create_from_settings(**fields):
        settings = BillingSettings(
            _env_file=None, app_store_app_id=1, app_store_root_certificate_path=root_path, **fields
        )
        return create_billing_services(settings).app_store

    return create_from_settings


def sign_transaction(subscription, environment):
    transaction = subscription.build_transaction() | {"environment": environment}
    return CONFIGURED_CHAIN.sign_payload(transaction)


def test_no_store_is_accepted_by_default():
    assert create_billing_services(BillingSettings(_env_file=None)).configured_stores == []


def test_incomplete_app_store_settings_are_named():
    with pytest.raises(ValidationError, match="APP_STORE_ROOT_CERTIFICATE_PATH"):
        BillingSettings(_env_file=None, app_store_app_id=1)


def test_sandbox_receipt_is_refused_by_default(create_verifier, subscription):
    with pytest.raises(InvalidReceiptError, match="INVALID_ENVIRONMENT"):
        create_verifier().verify_transaction(sign_transaction(subscription, "Sandbox"))


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_sandbox_setting_accepts_both_environments(create_verifier, subscription, environment):
    verifier = create_verifier(accept_sandbox_purchases=True)

    transaction = verifier.verify_transaction(sign_transaction(subscription, environment))

    assert transaction.product_id == MAX_ANNUAL.id


def test_sandbox_setting_does_not_accept_the_test_store(create_verifier, subscription):
    verifier = create_verifier(accept_sandbox_purchases=True)

    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(subscription.sign_receipt().receipt)
