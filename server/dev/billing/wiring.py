"""Billing services of the dev entry point."""

from dataclasses import replace

from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier

from dev.billing.store import BUNDLE_ID, CERTIFICATE_CHAIN, ENVIRONMENT
from stipple.billing.app_store.verifier import AppStoreVerifier
from stipple.billing.dependencies import BillingServices
from stipple.billing.settings import BillingSettings
from stipple.billing.wiring import create_billing_services

TEST_STORE_VERIFIER = SignedDataVerifier(
    root_certificates=[CERTIFICATE_CHAIN.root_certificate],
    enable_online_checks=False,
    environment=ENVIRONMENT,
    bundle_id=BUNDLE_ID,
)


def create_dev_billing_services() -> BillingServices:
    """Accept the test store's receipts, and sandbox receipts of the stores that are configured."""
    services = create_billing_services(BillingSettings(accept_sandbox_purchases=True))
    apple_verifiers = services.app_store.environment_verifiers if services.app_store else []
    return replace(services, app_store=AppStoreVerifier([TEST_STORE_VERIFIER, *apple_verifiers]))
