"""Breakouts: pimples, found by their red color or by their raised shape."""

import numpy as np

from stipple.analysis.appearance.blobs import (
    Blobs,
    compute_ring_radii,
    find_blobs_at_scale,
    find_distinct_indices,
)
from stipple.analysis.appearance.bumps import find_bumps
from stipple.analysis.face_image import PIXELS_PER_MM
from stipple.analysis.imaging import (
    blur_image,
    compute_ramp,
    compute_weighted_mean,
    sample_map,
    sample_rings,
)
from stipple.analysis.measurement import Marks, Measurement, concatenate_marks, measure_marks
from stipple.analysis.skin import Skin
from stipple.photos.arrays import FloatArray

HUE_WEIGHTS = np.array([-1, 3, -2])
"""On a mark's absorbances over its green one, they give 1.1 for blood and -0.2 for melanin."""
HUE_RANGE = (-1, 1.5)
COLOR_SIGMA_MM = 0.6
"""Phones store color about this coarsely."""
HUE_RAMP = (0.1, 0.8)
"""Tuned."""
FRECKLE_PRIOR_DEPTH = 3.0
MAX_FRECKLE_HUE = 0.5
"""Once a face's marks add up to that depth, their mean hue is its pigment's, up to this."""
RADIUS_RANGE_MM = (0.9, 3)
"""A smaller red mark is a pore or a vessel, and a larger one is redness."""
FULL_RADIUS_MM = 1.7
"""A larger pimple counts no more, because its radius is known only to the nearest scale."""
PIT_DEPTH_RAMP = (0.35, 0.55)
"""Of the depth over the root radius. So dark a mark is a mole, a pit or jewelry."""
MIN_DEPTH = 0.03
THRESHOLD_PER_TEXTURE = 9
RING_SPREAD_WEIGHT = 0.7
"""Tuned: the depth that noise, texture and creases can account for."""
FULL_EXCESS_DEPTH = 0.1
"""A pimple counts in full from this depth on, so that faint red on dark skin counts too."""
NEGATIVE_ERYTHEMA_WEIGHTS = np.array([-1, 1.7, -0.7], np.float32)
"""On log R, G and B, they give a channel in which only blood is dark."""
RED_SIGMA_MM = 1.0
RED_FILL_WINDOW_PX = 21
RED_THRESHOLD_PER_TEXTURE = 5
RED_DEPTH_RAMP = (0.05, 0.14)
"""Tuned, on real pimples and on composited ones of 4 mm."""
MIN_LISTED_WEIGHT = 0.15
"""Alone, it scores about 5."""


def rate_inflammation(skin: Skin, blobs: Blobs) -> FloatArray:
    """Return 1 for each blob with the hue of blood, and 0 for one with the hue of freckles."""
    hues = _measure_hues(skin, blobs)
    depths = _compute_excess_depths(blobs)
    freckle_hue = np.clip(hues @ depths / (depths.sum() + FRECKLE_PRIOR_DEPTH), 0, MAX_FRECKLE_HUE)
    return compute_ramp(hues - freckle_hue, *HUE_RAMP)


def measure_breakouts(skin: Skin, blobs: Blobs, inflammation: FloatArray) -> Measurement:
    """Return the sum of the pimples' radii in mm, so that one scores alike in every zone."""
    groups = [_rate_dark_blobs(blobs, inflammation), _find_red_blobs(skin), find_bumps(skin)]
    marks = concatenate_marks([group.select(group.weights > 0) for group in groups])
    marks = marks.select(find_distinct_indices(marks, skin.image.shape))
    return measure_marks(skin, marks, skin.bare_mask, area_exponent=0, min_weight=MIN_LISTED_WEIGHT)


def _rate_dark_blobs(blobs: Blobs, inflammation: FloatArray) -> Marks:
    certainties = inflammation * compute_ramp(_compute_excess_depths(blobs), 0, FULL_EXCESS_DEPTH)
    certainties *= 1 - compute_ramp(blobs.depths / np.sqrt(blobs.radii_mm), *PIT_DEPTH_RAMP)
    certainties *= blobs.radii_mm == blobs.radii_mm.clip(*RADIUS_RANGE_MM)
    return _weigh_blobs(blobs, certainties)


def _find_red_blobs(skin: Skin) -> Marks:
    """Search by color alone, which steep shading at the jaw and the mouth does not disturb."""
    negative_erythema, is_bare = (
        skin.log_color @ NEGATIVE_ERYTHEMA_WEIGHTS,
        skin.bare_mask[::2, ::2],
    )
    # Lips, hair and the background would otherwise break the ring of a pimple next to them.
    skin_negative_erythema = compute_weighted_mean(
        negative_erythema, is_bare.astype(np.float32), RED_FILL_WINDOW_PX
    )
    negative_erythema = np.where(is_bare, negative_erythema, skin_negative_erythema)
    blobs = find_blobs_at_scale(negative_erythema, skin.bare_mask, RED_SIGMA_MM, step=2)
    depths = blobs.depths - blobs.ring_spreads - RED_THRESHOLD_PER_TEXTURE * blobs.textures
    inflammation = compute_ramp(_measure_hues(skin, blobs), *HUE_RAMP)
    return _weigh_blobs(blobs, inflammation * compute_ramp(depths, *RED_DEPTH_RAMP))


def _weigh_blobs(blobs: Blobs, certainties: FloatArray) -> Marks:
    """The square keeps many doubtful marks from adding up to one certain pimple."""
    return Marks(
        blobs.centers, blobs.radii_mm, certainties**2 * np.minimum(blobs.radii_mm, FULL_RADIUS_MM)
    )


def _measure_hues(skin: Skin, blobs: Blobs) -> FloatArray:
    """Return 0 for a blob that is not darker in green than its ring, as color noise is not."""
    log_color = blur_image(skin.log_color, COLOR_SIGMA_MM * PIXELS_PER_MM / 2)
    centers = blobs.centers / 2 + 0.5
    rings = sample_rings(log_color, centers, compute_ring_radii(blobs.radii_mm) / 2)
    absorbances = (rings[0] + rings[1]).mean(axis=1) / 2 - sample_map(log_color, centers)
    depths = absorbances[:, 1]
    hues = (absorbances @ HUE_WEIGHTS / depths.clip(MIN_DEPTH)).clip(*HUE_RANGE)
    return np.where(depths > MIN_DEPTH, hues, 0)


def _compute_excess_depths(blobs: Blobs) -> FloatArray:
    threshold = np.hypot(THRESHOLD_PER_TEXTURE * blobs.textures, MIN_DEPTH)
    return np.asarray((blobs.depths - RING_SPREAD_WEIGHT * blobs.ring_spreads - threshold).clip(0))
