"""Decides which concerns of a face need care, in which zones and in which order."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from math import hypot
from typing import NamedTuple

from stipple.domain.bands import Band, classify_band, needs_care
from stipple.domain.measurements import Scores, ZoneMeasurement
from stipple.domain.pore_type import MIN_MIXED_OIL_SCORE
from stipple.domain.skin import GOAL_BY_METRIC, Concern, Metric, PoreShape, Zone

MIN_PRONOUNCED_SCORE = 50
"""A lower score can read as mild in the next photo of the same skin."""

GOAL_BONUS = 15
STRETCHED_SHAPES = (PoreShape.TEARDROP, PoreShape.ELONGATED)
CHEEKS = (Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK)

MAX_NOISE_DEVIATIONS = 2
"""Two scores differ by noise alone up to this many standard deviations of their difference."""

DEFAULT_UNCERTAINTY = Scores(*[8] * len(Metric))
"""For a measurement that has none, in points."""


class VisibleZone(NamedTuple):
    zone: Zone
    scores: Scores
    uncertainty: Scores
    pore_shape: PoreShape | None

    def needs_care(self, metric: Metric) -> bool:
        return needs_care(self.zone, metric, self.scores[metric])


@dataclass(frozen=True)
class FaceConcern:
    concern: Concern
    metric: Metric
    zones: tuple[Zone, ...]
    score: int
    """The highest score among `zones`."""
    priority: int
    """`score`, plus `GOAL_BONUS` if the metric is one of the user's goals."""
    has_stretched_pores: bool
    has_marked_redness: bool

    @property
    def band(self) -> Band:
        return classify_band(self.score)

    @property
    def is_pronounced(self) -> bool:
        return self.score >= MIN_PRONOUNCED_SCORE

    @property
    def justifies_irritant(self) -> bool:
        """Firming care also needs the support of a measured pore shape."""
        is_firming = self.concern is Concern.FIRMNESS_RELATED_PORES
        return self.is_pronounced and (self.has_stretched_pores or not is_firming)

    @property
    def is_gentle_only(self) -> bool:
        return self.has_marked_redness or not self.justifies_irritant


def classify_pore_concern(shape: PoreShape | None, oil_score: float) -> Concern:
    """Pores get oil control unless they are stretched or the zone is not oily."""
    if shape in STRETCHED_SHAPES or oil_score < MIN_MIXED_OIL_SCORE:
        return Concern.FIRMNESS_RELATED_PORES
    return Concern.OIL_PRONE_PORES


def rank_face_concerns(
    measurements: Sequence[ZoneMeasurement], goals: Sequence[str]
) -> list[FaceConcern]:
    """Return every concern that needs care, highest priority first. `goals` only reorder them."""
    groups = list(_group_visible_zones(measurements))
    concerns = []
    for metric in Metric:
        treated_zones = [zone for group in groups for zone in _select_zones_to_treat(group, metric)]
        for concern, zones in _split_by_concern(treated_zones, metric).items():
            score = max(zone.scores[metric] for zone in zones)
            redness_score = max(zone.scores.redness for zone in zones)
            concerns.append(
                FaceConcern(
                    concern,
                    metric,
                    zones=tuple(zone.zone for zone in zones),
                    score=score,
                    priority=score + (GOAL_BONUS if GOAL_BY_METRIC[metric] in goals else 0),
                    has_stretched_pores=any(zone.pore_shape in STRETCHED_SHAPES for zone in zones),
                    has_marked_redness=classify_band(redness_score) is Band.MARKED,
                )
            )
    return sorted(concerns, key=lambda concern: concern.priority, reverse=True)


def _group_visible_zones(measurements: Sequence[ZoneMeasurement]) -> Iterator[list[VisibleZone]]:
    """Yield the cheeks together, and every other zone alone."""
    groups: dict[Zone, list[VisibleZone]] = defaultdict(list)
    for item in measurements:
        if item.scores:
            uncertainty = item.uncertainty or DEFAULT_UNCERTAINTY
            group = groups[CHEEKS[0] if item.zone in CHEEKS else item.zone]
            group.append(VisibleZone(item.zone, item.scores, uncertainty, item.pore_shape))
    for group in groups.values():
        shape = _find_common_shape(group)
        yield [zone._replace(pore_shape=shape) for zone in group]


def _find_common_shape(group: Sequence[VisibleZone]) -> PoreShape | None:
    """Return None if one zone's pores are round and another's are not."""
    shapes = [zone.pore_shape for zone in group if zone.pore_shape]
    return shapes[0] if len({shape is PoreShape.ROUND for shape in shapes}) == 1 else None


def _split_by_concern(
    zones: Sequence[VisibleZone], metric: Metric
) -> dict[Concern, list[VisibleZone]]:
    """Pores that are not stretched share one concern, which the oiliest of them decides."""
    if metric is not Metric.PORE_SIZE:
        return {Concern(metric): list(zones)} if zones else {}
    oil_scores = [zone.scores.oil for zone in zones if zone.pore_shape not in STRETCHED_SHAPES]
    zones_by_concern = defaultdict(list)
    for zone in zones:
        concern = classify_pore_concern(zone.pore_shape, max(oil_scores, default=0))
        zones_by_concern[concern].append(zone)
    return zones_by_concern


def _select_zones_to_treat(group: Sequence[VisibleZone], metric: Metric) -> list[VisibleZone]:
    """Return the zones that need care, and those that differ from one by noise alone."""
    highest = max(group, key=lambda zone: zone.scores[metric])
    if not highest.needs_care(metric):
        return []
    return [
        zone for zone in group if zone.needs_care(metric) or _is_within_noise(zone, highest, metric)
    ]


def _is_within_noise(first: VisibleZone, second: VisibleZone, metric: Metric) -> bool:
    deviation = hypot(first.uncertainty[metric], second.uncertainty[metric])
    return abs(first.scores[metric] - second.scores[metric]) <= MAX_NOISE_DEVIATIONS * deviation
