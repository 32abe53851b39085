"""Locates the text in a photo, measures its size, and turns it upright."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from stipple.labels.geometry import LineShape, rotate_points, straighten_line
from stipple.labels.ocr_models import OcrModels
from stipple.labels.tracing import trace_lines
from stipple.photos.arrays import ByteImage, FloatArray

PREVIEW_SCALE = 0.4
PREVIEW_PIXEL_COUNT_RANGE = (250_000, 1_600_000)
MAX_PREVIEW_SIDE = 2400
# The share of all characters that is at most as high as what counts as small print.
SMALL_PRINT_QUANTILE = 0.3
CROP_MARGIN_IN_LINES = 4
ORIENTATION_SAMPLE_COUNT = 3
ORIENTATION_SAMPLE_WIDTH = 320


@dataclass(frozen=True, eq=False)
class UprightView:
    """A rotated crop of a photo. `photo_outline` holds the photo's corners in the crop's pixels."""

    image: ByteImage
    photo_outline: FloatArray
    small_print_height: float

    def is_in_photo(self, x: float, y: float) -> bool:
        return cv2.pointPolygonTest(self.photo_outline, (x, y), measureDist=False) > 0

    def crop(self, shapes: list[LineShape]) -> "UprightView":
        return _crop_view(self.image, self.photo_outline, shapes, angle=0)


def create_upright_view(models: OcrModels, bgr_image: ByteImage) -> UprightView | None:
    """Return the part of `bgr_image` that holds text, or None if it holds none."""
    shapes = _detect_preview_lines(models, bgr_image)
    if not shapes:
        return None
    height, width = bgr_image.shape[:2]
    outline = np.array([(0, 0), (width, 0), (width, height), (0, height)])
    angle = _find_reading_direction(models, bgr_image, shapes)
    return _crop_view(bgr_image, outline, shapes, angle)


def _crop_view(
    image: ByteImage, photo_outline: FloatArray, shapes: list[LineShape], angle: float
) -> UprightView:
    """Cut out the area around `shapes`, rotated so that the direction `angle` points right."""
    small_print_height = _estimate_small_print_height(shapes)
    corners = rotate_points(photo_outline, -angle)
    text_points = rotate_points(np.concatenate([shape.centerline for shape in shapes]), -angle)
    margin = max(CROP_MARGIN_IN_LINES * small_print_height, *(shape.height for shape in shapes))
    origin = np.maximum(text_points.min(axis=0) - margin, corners.min(axis=0))
    size = np.minimum(text_points.max(axis=0) + margin, corners.max(axis=0)) - origin
    cropped_image = cv2.warpAffine(
        image,
        np.column_stack((rotate_points(np.eye(2), angle), -origin)),
        (math.ceil(size[0]), math.ceil(size[1])),
        flags=cv2.INTER_CUBIC,
        borderValue=cv2.mean(image),
    )
    return UprightView(cropped_image, (corners - origin).astype(np.float32), small_print_height)


def _detect_preview_lines(models: OcrModels, image: ByteImage) -> list[LineShape]:
    pixel_count = image.shape[0] * image.shape[1]
    preview_pixel_count = np.clip(pixel_count * PREVIEW_SCALE**2, *PREVIEW_PIXEL_COUNT_RANGE)
    scale = min(math.sqrt(preview_pixel_count / pixel_count), MAX_PREVIEW_SIDE / max(image.shape))
    return [shape.scale(1 / scale) for shape in trace_lines(models.detect_text(image, scale))]


def _estimate_character_count(shape: LineShape) -> float:
    return 2 * shape.length / shape.height


def _estimate_small_print_height(shapes: list[LineShape]) -> float:
    heights = [shape.height for shape in shapes]
    weights = [_estimate_character_count(shape) for shape in shapes]
    return float(np.quantile(heights, SMALL_PRINT_QUANTILE, weights=weights, method="inverted_cdf"))


def _find_reading_direction(models: OcrModels, image: ByteImage, shapes: list[LineShape]) -> float:
    """Average the lines' axes, then read samples both ways along the mean axis."""
    # Doubling the angles makes opposite directions add up instead of cancelling.
    vectors = (_estimate_character_count(shape) ** 2 * np.exp(2j * shape.angle) for shape in shapes)
    axis = float(np.angle(sum(vectors))) / 2
    samples = sorted(
        shapes,
        key=lambda shape: _estimate_character_count(shape) * math.cos(shape.angle - axis) ** 2,
    )[-ORIENTATION_SAMPLE_COUNT:]
    forward_margin = 0.0
    for shape in samples:
        strip = straighten_line(
            image, shape if math.cos(shape.angle - axis) > 0 else shape.reverse()
        )
        start = max(strip.shape[1] - ORIENTATION_SAMPLE_WIDTH, 0) // 2
        strip = strip[:, start : start + ORIENTATION_SAMPLE_WIDTH]
        forward_margin += _score_legibility(models, strip)
        forward_margin -= _score_legibility(models, cv2.rotate(strip, cv2.ROTATE_180))
    return axis if forward_margin >= 0 else axis + math.pi


def _score_legibility(models: OcrModels, strip: ByteImage) -> float:
    text, confidence = models.recognize_strip(strip)
    return len(text) * confidence**4
