"""Billing routes. None of them takes a tier from the client."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header

from stipple.accounts.dependencies import CurrentProfile
from stipple.billing.app_store.service import handle_notification
from stipple.billing.catalog import PRODUCTS, Store
from stipple.billing.dependencies import InjectedBillingServices
from stipple.billing.schemas import (
    AppStoreNotificationRequest,
    EntitlementDetails,
    PurchaseRequest,
    Storefront,
    StoreProduct,
)
from stipple.billing.service import build_entitlement_details, record_receipt, require_store
from stipple.core.database import DatabaseSession
from stipple.core.schemas import TimeZoneName

router = APIRouter()

TimeZoneHeader = Annotated[TimeZoneName, Header(alias="Time-Zone")]


@router.get("/entitlement", tags=["entitlement"])
def get_entitlement(
    profile: CurrentProfile, session: DatabaseSession, time_zone: TimeZoneHeader = "UTC"
) -> EntitlementDetails:
    return build_entitlement_details(session, profile.id, time_zone)


@router.get("/storefront", tags=["storefront"])
def get_storefront(services: InjectedBillingServices) -> Storefront:
    return Storefront(
        stores=services.configured_stores,
        products=[StoreProduct.model_validate(product) for product in PRODUCTS],
        terms_url=services.terms_url,
        privacy_policy_url=services.privacy_policy_url,
    )


@router.post("/purchases", tags=["entitlement"])
def record_purchase(
    body: PurchaseRequest,
    profile: CurrentProfile,
    session: DatabaseSession,
    services: InjectedBillingServices,
    time_zone: TimeZoneHeader = "UTC",
) -> EntitlementDetails:
    record_receipt(session, services, profile.id, body)
    return build_entitlement_details(session, profile.id, time_zone)


@router.post("/app-store/notifications", status_code=HTTPStatus.NO_CONTENT)
def receive_app_store_notification(
    body: AppStoreNotificationRequest, session: DatabaseSession, services: InjectedBillingServices
) -> None:
    verifier = require_store(services.app_store, Store.APP_STORE)
    handle_notification(session, verifier, services.sandbox_policy, body.signed_payload)
