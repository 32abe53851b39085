"""Adds guidance to stored measurements when they are read, so that it follows the profile."""

from stipple.accounts.models import Profile
from stipple.guidance.zone_guidance import build_zone_guidance
from stipple.scans import schemas
from stipple.scans.models import Scan, ZoneResult


def build_report(scan: Scan, profile: Profile) -> schemas.Scan:
    return schemas.Scan(
        **dict(schemas.ScanFields.model_validate(scan)),
        zones=[build_zone_report(result, profile) for result in scan.zones],
    )


def build_zone_report(result: ZoneResult, profile: Profile) -> schemas.ZoneResult:
    guidance = build_zone_guidance(
        result.to_measurement(), profile.goals, profile.avoid_ingredients
    )
    return schemas.ZoneResult(
        **dict(schemas.MeasuredZone.model_validate(result)),
        guidance=guidance.text,
        product_types=guidance.product_types,
        caution=guidance.caution,
    )
