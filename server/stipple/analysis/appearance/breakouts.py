"""Breakouts: pimples, found by their red color or by their raised shape."""

import numpy as np

from stipple.analysis.appearance.blobs import Blobs, find_blobs_at_scale, find_distinct_indices
from stipple.analysis.appearance.bumps import find_bumps
from stipple.analysis.appearance.inflammation import Inflammation, compute_excess_depths
from stipple.analysis.face_image import ZONE_LABELS
from stipple.analysis.imaging import compute_ramp
from stipple.analysis.measurement import Marks, Measurement, concatenate_marks, measure_marks
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray

RADIUS_RANGE_MM = (0.9, 3)
"""A smaller red mark is a pore or a vessel, and a larger one is redness."""
FULL_RADIUS_MM = 1.7
"""A larger pimple counts no more, because its radius is known only to the nearest scale."""
PIT_DEPTH_RAMP = (0.35, 0.55)
"""Tuned, of the log contrast over the root radius in mm. So dark a mark is a mole or jewelry."""
FULL_EXCESS_DEPTH = 0.1
"""Log contrast. A pimple counts in full from here on, so that faint red on dark skin counts too."""
NEGATIVE_ERYTHEMA_WEIGHTS = np.array([-1, 1.15, -0.15], np.float32)
"""Tuned. On log R, G and B, they cancel shading and make blood dark. More blue adds its noise."""
RED_SIGMA_MM = 1.0
"""The scale of a pimple of 3 to 4 mm."""
RED_THRESHOLD_PER_TEXTURE = 3
RED_RING_SPREAD_WEIGHT = 0.3
RED_DEPTH_RAMP = (0.035, 0.125)
"""Tuned, in log contrast of that channel, on real pimples and on composited ones of 4 mm."""
MIN_WEIGHT = 0.15
"""In mm. Alone, it scores about 5. Most fainter marks are color noise, judged from crops."""


def measure_breakouts(skin: Skin, blobs: Blobs, inflammation: Inflammation) -> Measurement:
    """Return the sum of the pimples' radii in mm, so that one scores alike in every zone."""
    groups = [
        _rate_dark_blobs(blobs, inflammation),
        _find_red_blobs(skin, inflammation),
        find_bumps(skin),
    ]
    marks = concatenate_marks([group.select(group.weights >= MIN_WEIGHT) for group in groups])
    marks = marks.select(find_distinct_indices(marks, skin.image.shape))
    return measure_marks(skin, marks, skin.bare_mask, area_exponent=0, min_weight=MIN_WEIGHT)


def _rate_dark_blobs(blobs: Blobs, inflammation: Inflammation) -> Marks:
    blobs = blobs.select(blobs.radii_mm == blobs.radii_mm.clip(*RADIUS_RANGE_MM))
    certainties = compute_ramp(compute_excess_depths(blobs), 0, FULL_EXCESS_DEPTH)
    certainties *= 1 - compute_ramp(blobs.depths / np.sqrt(blobs.radii_mm), *PIT_DEPTH_RAMP)
    return _weigh_blobs(blobs, certainties * inflammation.rate_blobs(blobs))


def _find_red_blobs(skin: Skin, inflammation: Inflammation) -> Marks:
    """Search by color alone, which neither steep shading nor the hairs of a beard disturb."""
    labels = skin.image.zone_labels
    beard_mask = skin.hair_mask & (labels > 0) & (labels != ZONE_LABELS[Zone.FOREHEAD])
    negative_erythema = skin.log_color @ NEGATIVE_ERYTHEMA_WEIGHTS
    blobs = find_blobs_at_scale(
        negative_erythema, skin.bare_mask | beard_mask, RED_SIGMA_MM, step=2
    )
    depths = blobs.depths - RED_RING_SPREAD_WEIGHT * blobs.ring_spreads
    certainties = compute_ramp(depths - RED_THRESHOLD_PER_TEXTURE * blobs.textures, *RED_DEPTH_RAMP)
    return _weigh_blobs(blobs, certainties * inflammation.rate_blobs(blobs))


def _weigh_blobs(blobs: Blobs, certainties: FloatArray) -> Marks:
    """The square keeps many doubtful marks from adding up to one certain pimple."""
    radii_mm = np.minimum(blobs.radii_mm, FULL_RADIUS_MM)
    return Marks(
        blobs.centers, blobs.radii_mm, (certainties * blobs.rate_roundness()) ** 2 * radii_mm
    )
