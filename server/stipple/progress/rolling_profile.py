"""Averages one zone over several scan days."""

import math
from collections.abc import Sequence
from dataclasses import replace
from statistics import mode

from stipple.domain.measurements import Scores, ZoneMeasurement
from stipple.domain.pore_shape import decide_shape, pool_shape_evidence
from stipple.scans.zone_rows import METRIC_NAMES, ZoneRow


def average_scores(results: Sequence[ZoneRow]) -> dict[str, int | None]:
    """Return each metric's mean over the `results` that have it, or None if none has.

    Rounds halves up, as the app does; `round` would round them to even.
    """
    means: dict[str, int | None] = {}
    for name in METRIC_NAMES:
        scores = [score for result in results if (score := result.scores[name]) is not None]
        means[name] = math.floor(sum(scores) / len(scores) + 0.5) if scores else None
    return means


def average_results(newest_first: Sequence[ZoneRow]) -> ZoneMeasurement:
    """Return the mean scores, and the shape that the pooled evidence supports.

    A zone that was always hidden stays hidden. A metric that no result has reads as 0.
    """
    visible = [result for result in newest_first if not result.hidden_reason]
    if not visible:
        return ZoneMeasurement(newest_first[0].zone, newest_first[0].hidden_reason)
    scores = Scores(**{name: mean or 0 for name, mean in average_scores(visible).items()})
    measurement = ZoneMeasurement(visible[0].zone, scores=scores)

    evidence = [result.shape_evidence for result in visible if result.shape_evidence]
    if not evidence:
        # Analyzer 1 stored no evidence. The most frequent shape wins, and the newest wins a tie.
        shapes = [result.pore_shape for result in visible if result.pore_shape]
        return replace(measurement, pore_shape=mode(shapes) if shapes else None)
    pooled_evidence = pool_shape_evidence(evidence)
    shape, confidence = decide_shape(pooled_evidence) or (None, None)
    return replace(
        measurement, pore_shape=shape, shape_confidence=confidence, shape_evidence=pooled_evidence
    )
