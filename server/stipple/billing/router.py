"""Billing routes."""

from typing import Annotated

from fastapi import APIRouter, Header

from stipple.accounts.dependencies import CurrentProfile
from stipple.billing.schemas import EntitlementDetails
from stipple.billing.summary import build_entitlement_details
from stipple.core.database import DatabaseSession
from stipple.core.schemas import TimeZoneName

router = APIRouter(tags=["entitlement"])


@router.get("/entitlement")
def get_entitlement(
    profile: CurrentProfile,
    session: DatabaseSession,
    time_zone: Annotated[TimeZoneName, Header(alias="Time-Zone")] = "UTC",
) -> EntitlementDetails:
    return build_entitlement_details(session, profile.id, time_zone)
