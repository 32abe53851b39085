"""FastAPI dependencies of the billing routes."""

from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request
from pydantic import HttpUrl

from stipple.billing.app_store.verifier import AppStoreVerifier
from stipple.billing.catalog import Store
from stipple.billing.play_store.client import PlayStoreClient
from stipple.billing.sandbox import SandboxPolicy


@dataclass(frozen=True)
class BillingServices:
    app_store: AppStoreVerifier | None = None
    play_store: PlayStoreClient | None = None
    sandbox_policy: SandboxPolicy = field(default_factory=SandboxPolicy)
    terms_url: HttpUrl | None = None
    privacy_policy_url: HttpUrl | None = None

    @property
    def configured_stores(self) -> list[Store]:
        service_by_store = {Store.APP_STORE: self.app_store, Store.PLAY_STORE: self.play_store}
        return [store for store, service in service_by_store.items() if service]


async def get_billing_services(request: Request) -> BillingServices:
    services: BillingServices = request.app.state.billing_services
    return services


InjectedBillingServices = Annotated[BillingServices, Depends(get_billing_services)]
