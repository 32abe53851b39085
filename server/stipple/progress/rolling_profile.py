"""Averages one zone over several scan days."""

import math
from collections.abc import Sequence
from statistics import fmean, mode

from stipple.domain.measurements import Scores, ZoneMeasurement
from stipple.domain.skin import Metric

ROLLING_WINDOW_DAYS = 7


def average_scores(scores: Sequence[Scores]) -> Scores:
    """Rounds halves up, as the app does; `round` would round them to even."""
    means = {metric.value: fmean(day[metric] for day in scores) for metric in Metric}
    return Scores(**{name: math.floor(mean + 0.5) for name, mean in means.items()})


def average_measurements(newest_first: Sequence[ZoneMeasurement]) -> ZoneMeasurement:
    """Return the mean scores and the most frequent shape, of which the newest wins a tie.

    Days on which the zone was hidden are left out. A zone that was always hidden stays hidden.
    """
    scores = [day.scores for day in newest_first if day.scores]
    shapes = [day.pore_shape for day in newest_first if day.pore_shape]
    if not scores:
        return newest_first[0]
    return ZoneMeasurement(
        zone=newest_first[0].zone,
        scores=average_scores(scores),
        pore_shape=mode(shapes) if shapes else None,
    )
