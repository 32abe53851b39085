"""Maps a physical measurement to a score from 0 to 100, and gives the score's uncertainty.

`npm run calibrate` fits the numbers in `calibration.json`.
"""

import json
import math
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np

from stipple.analysis.thresholds import MIN_QUALITY_SCORE
from stipple.domain.skin import Metric
from stipple.photos.arrays import FloatArray

CALIBRATION_PATH = Path(__file__).with_name("calibration.json")
MIN_UNCERTAINTY = 3
"""Points. The fit gives less to a score of 0, which one faint mark can raise by this much."""


@dataclass(frozen=True)
class ScoreScale:
    """A Hill curve: `100 * value^steepness / (value^steepness + midpoint^steepness)`.

    The curve is logistic in the logarithm of the value, so equal ratios give about equal steps
    in the middle of the scale, and extreme values stay ordered instead of clipping at 100.
    """

    midpoint: float
    """The value that scores 50, in the unit of the measurement, at a sharpness of 1."""
    steepness: float
    """Doubling the value from `midpoint` scores 67 at a steepness of 1, and 80 at 2."""
    sharpness_exponent: float = 0
    """The value of unchanged skin is proportional to the photo's sharpness to this power."""
    variances: tuple[float, ...] = ()
    """Between photos of unchanged skin, in points², for each of `compute_error_terms`."""

    def compute_scores(
        self, values: FloatArray | float, sharpness: FloatArray | float = 1
    ) -> FloatArray:
        midpoint = self.midpoint * sharpness**self.sharpness_exponent
        ratios = np.array(np.maximum(values, 0) / midpoint)
        # Most of a map is 0 or NaN, whose powers are slow to compute and change nothing.
        odds = np.power(ratios, self.steepness, out=ratios, where=ratios > 0)
        return np.asarray(np.round(100 * odds / (1 + odds)))

    def compute_uncertainty(self, score: int, quality_score: int) -> int:
        """Return the standard deviation of `score` in points."""
        variance = np.dot(self.variances, compute_error_terms(score, quality_score))
        return max(round(math.sqrt(variance)), MIN_UNCERTAINTY)


def compute_error_terms(score: float, quality_score: float) -> tuple[float, float, float]:
    """Return a constant, a term that peaks in mid-scale, and that term for a poor photo."""
    centrality = score * (100 - score) / 50**2
    return 1, centrality, centrality * (100 - quality_score) / (100 - MIN_QUALITY_SCORE)


@cache
def load_scales() -> dict[Metric, ScoreScale]:
    calibration = json.loads(CALIBRATION_PATH.read_bytes())
    return {metric: ScoreScale(**calibration[metric]) for metric in Metric}
