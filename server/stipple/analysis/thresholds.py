"""The limits of the quality gate."""

from typing import NamedTuple

MIN_QUALITY_SCORE = 70


class Threshold(NamedTuple):
    """A value at `ideal` scores 100, and one at `limit` scores `MIN_QUALITY_SCORE`."""

    ideal: float
    limit: float


MAX_BYSTANDER_SIZE_RATIO = 0.5
"""Another face up to this share of the subject's height is background."""

PIXELS_PER_MM = Threshold(ideal=8.0, limit=2.8)
YAW_DEGREES = Threshold(ideal=5.0, limit=18.0)
PITCH_DEGREES = Threshold(ideal=8.0, limit=22.0)
ROLL_DEGREES = Threshold(ideal=8.0, limit=25.0)

# Each of these limits the `measure_` function of the same name in `quality` or `blur`.
FRAME_MARGIN_MM = Threshold(ideal=10.0, limit=2.0)
CHROMA_SPREAD = Threshold(ideal=0.012, limit=0.008)
LIGHT_LEVEL = Threshold(ideal=120.0, limit=70.0)
CLIPPED_SHARE = Threshold(ideal=0.02, limit=0.3)
LIGHT_IMBALANCE_STOPS = Threshold(ideal=0.5, limit=2.0)
BLUR_MM = Threshold(ideal=0.2, limit=0.4)
