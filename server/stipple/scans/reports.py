"""Adds guidance to stored measurements when they are read, so that it follows the profile."""

from stipple.accounts.models import Profile
from stipple.guidance.care_plan import CarePlan, CareStep, build_care_plan
from stipple.guidance.context import CareContext
from stipple.guidance.zone_guidance import build_zone_guidance, describe_cautions
from stipple.scans import schemas
from stipple.scans.models import Scan, ZoneResult


def build_report(scan: Scan, profile: Profile) -> schemas.Scan:
    context = CareContext(
        profile.goals, profile.avoid_ingredients, profile.has_sensitive_skin, profile.has_dry_skin
    )
    plan = build_care_plan([result.to_measurement() for result in scan.zones], context)
    return schemas.Scan(
        **dict(schemas.ScanFields.model_validate(scan)),
        zones=[_serialize_zone(result, plan) for result in scan.zones],
        care_plan=_serialize_care_plan(plan),
    )


def _serialize_zone(result: ZoneResult, plan: CarePlan) -> schemas.ZoneResult:
    guidance = build_zone_guidance(result.to_measurement(), plan)
    return schemas.ZoneResult(
        **dict(schemas.MeasuredZone.model_validate(result)),
        guidance=guidance.text,
        product_types=guidance.product_types,
        caution=guidance.caution,
    )


def _serialize_care_plan(plan: CarePlan) -> schemas.CarePlan:
    return schemas.CarePlan(
        steps=[_serialize_care_step(step) for step in plan.steps],
        basics=[treatment.short_name for treatment in plan.basics],
        exclusions=[
            schemas.ExcludedTreatment(short_name=item.treatment.short_name, reason=item.reason)
            for item in plan.exclusions
        ],
    )


def _serialize_care_step(step: CareStep) -> schemas.CareStep:
    concern, treatment = step.concern, step.treatment
    return schemas.CareStep(
        concern=concern.concern,
        band=concern.band,
        zones=concern.zones,
        has_stretched_pores=concern.has_stretched_pores,
        product_type=treatment.product_type,
        short_name=treatment.short_name,
        instruction=treatment.instruction,
        slots=treatment.slots,
        weekdays=treatment.weekdays,
        intro_weekdays=treatment.intro_weekdays,
        caution=describe_cautions([treatment]),
    )
