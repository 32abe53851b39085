"""Where each zone's skin is painted. A region contains its zone with a margin."""

from functools import cache

import cv2
import numpy as np

from dev.faces.canvas import mirror_curve
from dev.faces.texture import SIZE_MM, convert_to_texels
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray

FEATHER_MM = 2.0
LEFT_CHEEK_OUTLINE = np.array(
    [(15, -17), (60, -19), (70, -4), (68, 20), (56, 40), (40, 40), (22, 17), (17.5, 2)]
)
REGION_OUTLINES = {
    Zone.FOREHEAD: np.array(
        [
            (-42, -89),
            (38, -89),
            (58, -64),
            (52, -54),
            (14, -53),
            (6, -38),
            (-6, -38),
            (-14, -53),
            (-52, -54),
            (-58, -64),
        ]
    ),
    Zone.NOSE: np.array(
        [(-7, -37), (7, -37), (14, -17), (17, 5), (9, 13), (-9, 13), (-17, 5), (-14, -17)]
    ),
    Zone.LEFT_CHEEK: LEFT_CHEEK_OUTLINE,
    Zone.RIGHT_CHEEK: mirror_curve(LEFT_CHEEK_OUTLINE),
    Zone.CHIN: np.array([(-24, 59), (24, 59), (33, 73), (28, 86), (0, 93), (-28, 86), (-33, 73)]),
}


@cache
def create_region_weight(zone: Zone) -> FloatArray:
    """Return a texture at 1 px/mm that is 1 inside the region and fades to 0 at its border."""
    weight = np.zeros(SIZE_MM[::-1], np.float32)
    cv2.fillPoly(weight, [convert_to_texels(REGION_OUTLINES[zone], 1).round().astype(np.int32)], 1)
    return cv2.GaussianBlur(weight, (0, 0), FEATHER_MM)


def paint_regions(amounts: dict[Zone, float]) -> FloatArray:
    """Return a texture at 1 px/mm that has each zone's amount in its region.

    Skin outside all regions takes a slowly fading amount, so that no region has a visible border.
    """
    weights = np.dstack([create_region_weight(zone) for zone in amounts])
    inside = weights @ np.array(list(amounts.values()), np.float32)
    outside = cv2.GaussianBlur(cv2.dilate(inside, np.ones((11, 11))), (0, 0), 6)
    texture: FloatArray = inside + (1 - weights.sum(axis=2)).clip(0) * outside
    return texture
