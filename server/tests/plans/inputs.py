"""Builds planner inputs and runs the planner without a database."""

from decimal import Decimal

from stipple.core.schemas import Currency
from stipple.domain.measurements import Scores, ZoneMeasurement
from stipple.domain.skin import Metric, PoreShape, Zone
from stipple.plans.models import Plan
from stipple.plans.planner import RoutinePlanner
from stipple.plans.types import PlanInput, PlanKind, PlanSlots, ProductType

CHEEKS = [Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK]


def build_measurement(zone, pore_shape=None, **scores):
    low_scores = {metric.value: 10 for metric in Metric}
    return ZoneMeasurement(zone, scores=Scores(**low_scores | scores), pore_shape=pore_shape)


COMBINATION_PROFILE = [
    build_measurement(Zone.FOREHEAD),
    build_measurement(Zone.NOSE, PoreShape.ROUND, pore_size=74, oil=80),
    *(build_measurement(zone, PoreShape.TEARDROP, pore_size=61) for zone in CHEEKS),
    build_measurement(Zone.CHIN),
]


def build_input(kind="full", slots="both", budget=200, product_types=(), **fields):
    return PlanInput(
        PlanKind(kind),
        PlanSlots(slots),
        Decimal(budget),
        Currency.USD,
        product_types=list(map(ProductType, product_types)),
        **{"rolling_profile": COMBINATION_PROFILE} | fields,
    )


def run_planner(plan_input, finder=None):
    plan = Plan(budget=plan_input.budget)
    plan.record_routine(RoutinePlanner(finder).plan_routine(plan_input, lambda *_: None))
    return plan


def plan_routine(**fields):
    return run_planner(build_input(**fields)).routine
