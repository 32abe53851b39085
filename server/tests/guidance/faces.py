"""Builders and Hypothesis strategies of measured faces."""

from dataclasses import replace

from hypothesis import strategies as st

from stipple.domain.measurements import HiddenReason, Scores, ZoneMeasurement
from stipple.domain.skin import Goal, Metric, PoreShape, Zone
from stipple.guidance.context import CareContext

LOW_SCORES = Scores(*[10] * len(Metric))
UNCERTAINTY = Scores(*[4] * len(Metric))
AVOID_TERMS = (
    *("salicylic acid", "retinoid", "benzoyl peroxide", "vitamin c", "niacinamide", "clay"),
    *("azelaic acid", "peptide", "hyaluronic acid", "centella", "ceramide", "lactic acid"),
)


def build_zone(zone=Zone.FOREHEAD, shape=PoreShape.ROUND, **scores):
    return ZoneMeasurement(
        zone, scores=replace(LOW_SCORES, **scores), uncertainty=UNCERTAINTY, pore_shape=shape
    )


def generate_zones(zone):
    scores = {metric.value: st.integers(0, 100) for metric in Metric}
    visible = st.builds(build_zone, st.just(zone), st.sampled_from([*PoreShape, None]), **scores)
    return visible | st.builds(ZoneMeasurement, st.just(zone), st.sampled_from(HiddenReason))


FACES = st.tuples(*map(generate_zones, Zone))
CONTEXTS = st.builds(
    CareContext,
    goals=st.lists(st.sampled_from(Goal), unique=True),
    avoid_terms=st.lists(st.sampled_from(AVOID_TERMS), unique=True),
    has_sensitive_skin=st.booleans(),
    has_dry_skin=st.booleans(),
)
