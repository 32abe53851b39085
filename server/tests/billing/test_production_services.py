import pytest
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier
from pydantic import ValidationError

from dev.billing.certificates import CertificateChain
from dev.billing.store import CERTIFICATE_CHAIN, StoreSubscription
from stipple.accounts.models import Profile
from stipple.billing.settings import BillingSettings
from stipple.billing.wiring import create_billing_services
from tests.billing.allowances import get_entitlement
from tests.billing.purchases import LEGAL_URLS, MAX_ANNUAL, get_error, notify_server


@pytest.fixture
def root_path(tmp_path):
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(CERTIFICATE_CHAIN.root_certificate)
    return root_path


@pytest.fixture
def environment():
    return {"SANDBOX_ACCOUNT_EMAILS": "tester@example.com, Review@Example.com"}


@pytest.fixture
def billing_services(root_path, environment, monkeypatch):
    """The production services, without the revocation check that needs Apple's servers."""
    monkeypatch.setattr(
        "stipple.billing.wiring.SignedDataVerifier",
        lambda **options: SignedDataVerifier(**options | {"enable_online_checks": False}),
    )
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    settings = BillingSettings(
        _env_file=None, app_store_app_id=1, app_store_root_certificate_path=root_path, **LEGAL_URLS
    )
    return create_billing_services(settings)


@pytest.fixture
def reviewer(create_user, session_factory):
    reviewer = create_user()
    with session_factory.begin() as session:
        session.get(Profile, reviewer.id).email = "review@example.com"
    return reviewer


def send_transaction(user, store_environment, chain=CERTIFICATE_CHAIN):
    transaction = StoreSubscription.buy_product(user.id, MAX_ANNUAL).build_transaction()
    receipt = chain.sign_payload(transaction | {"environment": store_environment})
    return user.client.post("/purchases", json={"store": "app_store", "receipt": receipt})


def test_no_store_is_accepted_by_default():
    assert create_billing_services(BillingSettings(_env_file=None)).configured_stores == []


def test_incomplete_app_store_settings_are_named():
    with pytest.raises(ValidationError, match="APP_STORE_ROOT_CERTIFICATE_PATH"):
        BillingSettings(_env_file=None, app_store_app_id=1)


@pytest.mark.parametrize("missing_name", LEGAL_URLS)
@pytest.mark.parametrize("store", ["app_store", "play_store"])
def test_store_without_a_legal_url_is_refused(root_path, store, missing_name):
    store_settings = {
        "app_store": {"app_store_app_id": 1, "app_store_root_certificate_path": root_path},
        "play_store": {"play_service_account_path": root_path},
    }[store]

    with pytest.raises(ValidationError, match=missing_name.upper()):
        BillingSettings(_env_file=None, **store_settings, **LEGAL_URLS | {missing_name: None})


def test_paid_purchase_grants_the_tier_to_any_account(user):
    assert send_transaction(user, "Production").json()["tier"] == "max"


def test_sandbox_purchase_grants_the_tier_to_a_listed_account(reviewer):
    assert send_transaction(reviewer, "Sandbox").json()["tier"] == "max"


def test_sandbox_purchase_of_another_account_is_refused(user):
    assert get_error(send_transaction(user, "Sandbox")) == (422, "receipt_invalid")


def test_sandbox_notification_applies_only_to_a_listed_account(client, user, reviewer):
    for buyer in (user, reviewer):
        notify_server(client, StoreSubscription.buy_product(buyer.id, MAX_ANNUAL))

    assert (get_entitlement(user)["tier"], get_entitlement(reviewer)["tier"]) == ("free", "max")


@pytest.mark.parametrize("environment", [{}])
def test_sandbox_purchase_is_refused_by_default(reviewer):
    assert get_error(send_transaction(reviewer, "Sandbox")) == (422, "receipt_invalid")


@pytest.mark.parametrize("environment", [{"ACCEPT_SANDBOX_PURCHASES": "true"}])
def test_staging_server_accepts_the_sandbox_purchase_of_any_account(user):
    assert send_transaction(user, "Sandbox").json()["tier"] == "max"


def test_sandbox_purchase_needs_the_configured_root(reviewer):
    response = send_transaction(reviewer, "Sandbox", CertificateChain())

    assert get_error(response) == (422, "receipt_invalid")
