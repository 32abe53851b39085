"""The score change that two photos of unchanged skin can show."""

from collections.abc import Mapping

from stipple.analysis.types import Metric

MEASUREMENT_NOISE: Mapping[Metric, int] = {
    Metric.PORE_SIZE: 5,
    Metric.OIL: 5,
    Metric.REDNESS: 5,
    Metric.DARK_SPOTS: 5,
    Metric.BREAKOUTS: 5,
    Metric.BLACKHEADS: 5,
}
"""Score points. A change of at most this size is not evidence that the skin changed."""
