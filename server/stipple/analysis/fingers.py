"""Finds a hand on a cheek by its fingers, because its color is the face's.

Two adjacent fingers are three straight, parallel creases with smooth skin between them. The folds
of a smile, strands of hair and frames do not come in threes.
"""

import cv2
import numpy as np

from stipple.analysis.face_image import MM_GRID, ZONE_LABELS, FaceImage
from stipple.analysis.imaging import close_image, compute_local_mean
from stipple.domain.skin import Zone
from stipple.photos.arrays import ByteImage, FloatArray, Mask

SEARCHED_ZONES = (Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK)
"""The forehead, the nose and the mouth have parallel creases of their own."""
DIRECTION_COUNT = 12
"""Over `MIN_CREASE_LENGTH_MM`, a crease stays within one column of the nearest direction."""
SEARCH_WIDTH_MM = 180
"""The height of a face."""
COLUMN_WIDTH_MM = 2
ROW_HEIGHT_MM = 4
"""The sampling intervals across and along a finger."""
FINGER_WIDTHS_MM = range(14, 23, COLUMN_WIDTH_MM)
"""From an adult's little finger to the middle finger."""
MAX_CREASE_WIDTH_MM = 10
MIN_CREASE_LENGTH_MM = 32
"""Tuned. Over a shorter length, deep wrinkles pass for fingers."""
LEVELS_PER_LOG_UNIT = 100
SKIN_LEVEL = 170
"""Log light is filtered as 8-bit levels, which is faster than floats."""
MIN_CREASE_CONTRAST = 7
"""In those levels, beyond the roughness of the fingers. Sharpened bare cheeks have at most 4."""
NON_SKIN_ROUGHNESS = 255
"""In those levels. It outweighs any crease."""


def find_zones_under_fingers(image: FaceImage, log_light: FloatArray, is_skin: Mask) -> list[Zone]:
    """`log_light` is relative to the face's skin. It and `is_skin` are on `MM_GRID`."""
    levels = (SKIN_LEVEL + LEVELS_PER_LOG_UNIT * log_light).clip(0, 255).astype(np.uint8)
    levels = compute_local_mean(levels, COLUMN_WIDTH_MM)
    roughness = close_image(levels, MAX_CREASE_WIDTH_MM) - levels
    roughness[~is_skin] = NON_SKIN_ROUGHNESS
    transforms = _build_transforms(levels.shape)
    contrasts = _map_finger_pairs(
        _stack_rotations(levels, transforms, border_value=SKIN_LEVEL),
        _stack_rotations(roughness, transforms, border_value=NON_SKIN_ROUGHNESS),
    )
    is_pair = contrasts >= MIN_CREASE_CONTRAST
    if not is_pair.any():
        return []
    labels = _stack_rotations(image.zone_labels[MM_GRID], transforms, border_value=0)[is_pair]
    return [zone for zone in SEARCHED_ZONES if ZONE_LABELS[zone] in labels]


def _build_transforms(shape: tuple[int, ...]) -> FloatArray:
    """Return for each direction the (2, 3) matrix from a rotated map's pixels to the map's."""
    across = np.exp(1j * np.linspace(0, np.pi, DIRECTION_COUNT, endpoint=False))
    along = 1j * across
    origins = (complex(shape[1], shape[0]) - SEARCH_WIDTH_MM * (across + along)) / 2
    vectors = np.column_stack([COLUMN_WIDTH_MM * across, ROW_HEIGHT_MM * along, origins])
    return np.stack([vectors.real, vectors.imag], axis=1)


def _stack_rotations(values: ByteImage, transforms: FloatArray, border_value: int) -> ByteImage:
    """Stack the rotated maps vertically, so that one filter searches every direction."""
    size = SEARCH_WIDTH_MM // COLUMN_WIDTH_MM, SEARCH_WIDTH_MM // ROW_HEIGHT_MM
    flags = cv2.INTER_NEAREST | cv2.WARP_INVERSE_MAP
    return np.vstack(
        [
            cv2.warpAffine(values, transform, size, flags=flags, borderValue=(border_value,))
            for transform in transforms
        ]
    )


def _map_finger_pairs(levels: ByteImage, roughness: ByteImage) -> ByteImage:
    """Return the contrast of the weakest of three vertical creases, at the middle one."""
    row_count = MIN_CREASE_LENGTH_MM // ROW_HEIGHT_MM
    depths = close_image(levels, MAX_CREASE_WIDTH_MM / COLUMN_WIDTH_MM, height=1) - levels
    depths, roughness = (cv2.dilate(values, np.ones((1, 3))) for values in (depths, roughness))
    creases = cv2.erode(depths, np.ones((row_count, 1), np.uint8))
    fingers = cv2.subtract(_pair_columns(creases), cv2.blur(roughness, (1, row_count)))
    return _pair_columns(fingers)


def _pair_columns(values: ByteImage) -> ByteImage:
    """Return the highest value that two columns a finger's width apart both reach, between them."""
    columns = cv2.transpose(values)
    pairs = np.zeros_like(columns)
    for width_mm in FINGER_WIDTHS_MM:
        distance = width_mm // COLUMN_WIDTH_MM
        midpoints = pairs[distance // 2 : distance // 2 - distance]
        np.maximum(midpoints, np.minimum(columns[:-distance], columns[distance:]), out=midpoints)
    return cv2.transpose(pairs)
