"""What a product is checked against: the avoid list and the concerns of each zone."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.domain.measurements import ZoneMeasurement
from stipple.domain.skin import CONCERNS_BY_GOAL, Concern, Zone
from stipple.guidance.ranking import rank_concerns
from stipple.progress.service import load_rolling_profile


@dataclass(frozen=True)
class SkinContext:
    avoid_terms: Sequence[str]
    zones_by_concern: dict[Concern, list[Zone]]
    """Concerns and zones are in order of priority. A concern from a goal has no zones."""
    has_skin_profile: bool


def build_skin_context(
    rolling_profile: Sequence[ZoneMeasurement], goals: Sequence[str], avoid_terms: Sequence[str]
) -> SkinContext:
    if not rolling_profile:
        concerns = (concern for goal in goals for concern in CONCERNS_BY_GOAL[goal])
        return SkinContext(avoid_terms, {item: [] for item in concerns}, has_skin_profile=False)

    zone_concerns = [
        (ranked_concern, measurement.zone)
        for measurement in rolling_profile
        for ranked_concern in rank_concerns(measurement, goals)
    ]
    zones_by_concern: dict[Concern, list[Zone]] = {}
    for ranked_concern, zone in sorted(zone_concerns, key=lambda pair: -pair[0].priority):
        zones_by_concern.setdefault(ranked_concern.concern, []).append(zone)
    return SkinContext(avoid_terms, zones_by_concern, has_skin_profile=True)


def load_skin_context(session: Session, profile: Profile) -> SkinContext:
    rolling_profile = load_rolling_profile(session, profile.id)
    return build_skin_context(rolling_profile, profile.goals, profile.avoid_ingredients)
