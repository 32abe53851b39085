from uuid import uuid4

import pytest
from pydantic import ValidationError

from dev.billing.certificates import CertificateChain
from dev.billing.store import StoreSubscription
from stipple.billing.errors import InvalidReceiptError
from stipple.billing.settings import BillingSettings
from stipple.billing.wiring import create_billing_services
from tests.billing.purchases import MAX_ANNUAL


def test_no_store_is_accepted_by_default():
    assert create_billing_services(BillingSettings(_env_file=None)).configured_stores == []


def test_incomplete_app_store_settings_are_named():
    with pytest.raises(ValidationError, match="APP_STORE_ROOT_CERTIFICATE_PATH"):
        BillingSettings(_env_file=None, app_store_app_id=1)


def test_test_store_receipt_is_refused_even_with_sandbox_purchases_enabled(tmp_path):
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(CertificateChain().root_certificate)
    settings = BillingSettings(
        _env_file=None,
        app_store_app_id=1,
        app_store_root_certificate_path=root_path,
        accept_sandbox_purchases=True,
    )
    receipt = StoreSubscription.buy_product(uuid4(), MAX_ANNUAL).sign_receipt().receipt

    with pytest.raises(InvalidReceiptError):
        create_billing_services(settings).app_store.verify_transaction(receipt)
