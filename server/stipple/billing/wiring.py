"""Creates the production billing services and adds the feature to the application."""

from functools import partial

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier
from fastapi import FastAPI
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials

from stipple.billing.app_store.verifier import AppStoreVerifier
from stipple.billing.dependencies import BillingServices
from stipple.billing.play_store.client import API_SCOPE, API_URL, PlayStoreClient
from stipple.billing.play_store.poller import PlayStorePoller
from stipple.billing.sandbox import SandboxPolicy
from stipple.billing.settings import BillingSettings
from stipple.billing.usage_transfer import delete_expired_usage
from stipple.core.runtime import Runtime


def create_app_store_verifier(settings: BillingSettings) -> AppStoreVerifier | None:
    if settings.app_store_root_certificate_path is None:
        return None
    # The library skips signature checks in its two other environments, so they are not offered.
    environments = [Environment.PRODUCTION, Environment.SANDBOX]
    return AppStoreVerifier(
        [
            SignedDataVerifier(
                root_certificates=[settings.app_store_root_certificate_path.read_bytes()],
                enable_online_checks=True,
                environment=environment,
                bundle_id=settings.store_application_id,
                app_apple_id=settings.app_store_app_id,
            )
            for environment in environments
        ]
    )


def create_play_store_client(
    settings: BillingSettings, api_url: str = API_URL
) -> PlayStoreClient | None:
    if settings.play_service_account_path is None:
        return None
    credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
        settings.play_service_account_path, scopes=[API_SCOPE]
    )
    return PlayStoreClient(
        AuthorizedSession(credentials),  # type: ignore[no-untyped-call]
        api_url,
        settings.store_application_id,
    )


def create_billing_services(settings: BillingSettings) -> BillingServices:
    return BillingServices(
        app_store=create_app_store_verifier(settings),
        play_store=create_play_store_client(settings),
        sandbox_policy=SandboxPolicy(
            settings.accept_sandbox_purchases, frozenset(settings.sandbox_account_emails)
        ),
        terms_url=settings.terms_url,
        privacy_policy_url=settings.privacy_policy_url,
    )


def register_billing(app: FastAPI, runtime: Runtime, services: BillingServices) -> None:
    app.state.billing_services = services
    runtime.scheduler.add_task(
        "delete_expired_usage", partial(delete_expired_usage, runtime.session_factory)
    )
    if services.play_store:
        poller = PlayStorePoller(runtime, services.play_store)
        runtime.scheduler.add_task("poll_play_store", poller.start_batch)
