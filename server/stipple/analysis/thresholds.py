"""The limits of the quality gate.

The limits on light and sharpness lie where the scores of real selfies start to stray from the same
person's other photos. `npm run evaluate -- --only gate` prints that error for refused photos.
"""

from typing import NamedTuple

MIN_QUALITY_SCORE = 70
"""Points out of 100. It defines the scale, which puts every `Threshold.limit` here."""


class Threshold(NamedTuple):
    """A value at `ideal` scores 100, and one at `limit` scores `MIN_QUALITY_SCORE`."""

    ideal: float
    limit: float


MAX_BYSTANDER_SIZE_RATIO = 0.5
"""Another face up to this fraction of the subject's height is background."""

PIXELS_PER_MM = Threshold(ideal=8.0, limit=2.8)
"""At the limit, a spot of 1 mm spans three pixels."""
YAW_DEGREES = Threshold(ideal=5.0, limit=18.0)
PITCH_DEGREES = Threshold(ideal=8.0, limit=22.0)
ROLL_DEGREES = Threshold(ideal=8.0, limit=25.0)
"""Beyond the limits, a zone turns out of view or the face mesh loses accuracy."""

# Each of these limits the `measure_` function of the same name, which gives its unit.
FRAME_MARGIN = Threshold(ideal=10.0, limit=2.0)
CHROMA_SPREAD = Threshold(ideal=0.012, limit=0.008)
LIGHT_LEVEL = Threshold(ideal=120.0, limit=70.0)
CLIPPED_FRACTION = Threshold(ideal=0.02, limit=0.3)
BACKLIGHT = Threshold(ideal=1.0, limit=3.35)
COLOR_CAST = Threshold(ideal=0.5, limit=1.0)
COLOR_IMBALANCE = Threshold(ideal=0.15, limit=0.45)
HAZE = Threshold(ideal=0.03, limit=0.12)
LIGHT_IMBALANCE = Threshold(ideal=0.4, limit=2.0)
MID_FACE_COVER = Threshold(ideal=0.3, limit=0.7)
NOISE = Threshold(ideal=0.006, limit=0.0178)
BLUR = Threshold(ideal=0.2, limit=0.38)

MIN_FULL_DETAIL_GRAIN = 1.05
"""Of `measure_grain`. Smoother skin has been filtered by the phone, and its pores with it."""
MIN_FINE_PORES_QUALITY_SCORE = 85
"""Only a photo this sharp and clean shows that pores are too fine to see."""
