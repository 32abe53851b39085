"""The score change that two photos of unchanged skin can show."""

from collections.abc import Mapping

from stipple.domain.skin import Metric

MEASUREMENT_NOISE: Mapping[Metric, int] = {
    Metric.PORE_SIZE: 5,
    Metric.OIL: 11,
    Metric.REDNESS: 7,
    Metric.DARK_SPOTS: 7,
    Metric.BREAKOUTS: 6,
    Metric.BLACKHEADS: 5,
}
"""Score points. A change of at most this size is not evidence that the skin changed.

Each value is the 90th percentile of one zone's change (`benchmarks.analysis.noise`). Pore size and
blackheads have only rendered figures, which are optimistic, so they are raised to 5.
"""
