"""Zones, metrics, goals and concerns, and the mapping between them."""

from collections.abc import Mapping
from enum import StrEnum


class Zone(StrEnum):
    """A facial zone. Left and right are the subject's."""

    FOREHEAD = "forehead"
    NOSE = "nose"
    LEFT_CHEEK = "left_cheek"
    RIGHT_CHEEK = "right_cheek"
    CHIN = "chin"


class Metric(StrEnum):
    """A measured quantity. Each value is the name of a `Scores` field."""

    PORE_SIZE = "pore_size"
    OIL = "oil"
    REDNESS = "redness"
    DARK_SPOTS = "dark_spots"
    BREAKOUTS = "breakouts"
    BLACKHEADS = "blackheads"


class PoreShape(StrEnum):
    ROUND = "round"
    TEARDROP = "teardrop"
    ELONGATED = "elongated"


class PoreType(StrEnum):
    OIL_PRONE = "oil_prone"
    FIRMNESS_RELATED = "firmness_related"
    MIXED = "mixed"


class Goal(StrEnum):
    PORES = "pores"
    OIL = "oil"
    REDNESS = "redness"
    SPOTS = "spots"
    BREAKOUTS = "breakouts"
    BLACKHEADS = "blackheads"


class Concern(StrEnum):
    OIL_PRONE_PORES = "oil_prone_pores"
    FIRMNESS_RELATED_PORES = "firmness_related_pores"
    OIL = "oil"
    REDNESS = "redness"
    DARK_SPOTS = "dark_spots"
    BREAKOUTS = "breakouts"
    BLACKHEADS = "blackheads"


GOAL_BY_METRIC: Mapping[Metric, Goal] = {
    Metric.PORE_SIZE: Goal.PORES,
    Metric.OIL: Goal.OIL,
    Metric.REDNESS: Goal.REDNESS,
    Metric.DARK_SPOTS: Goal.SPOTS,
    Metric.BREAKOUTS: Goal.BREAKOUTS,
    Metric.BLACKHEADS: Goal.BLACKHEADS,
}

CONCERNS_BY_METRIC: Mapping[Metric, tuple[Concern, ...]] = {
    Metric.PORE_SIZE: (Concern.OIL_PRONE_PORES, Concern.FIRMNESS_RELATED_PORES),
    Metric.OIL: (Concern.OIL,),
    Metric.REDNESS: (Concern.REDNESS,),
    Metric.DARK_SPOTS: (Concern.DARK_SPOTS,),
    Metric.BREAKOUTS: (Concern.BREAKOUTS,),
    Metric.BLACKHEADS: (Concern.BLACKHEADS,),
}

CONCERNS_BY_GOAL: Mapping[str, tuple[Concern, ...]] = {
    goal: CONCERNS_BY_METRIC[metric] for metric, goal in GOAL_BY_METRIC.items()
}
