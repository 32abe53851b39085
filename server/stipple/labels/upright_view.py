"""Locates the text in a photo, measures its size, turns it upright and flattens it."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from stipple.labels.curvature import fit_curvature
from stipple.labels.geometry import STRIP_HEIGHT, LineShape, cut_sample, rotate_points
from stipple.labels.ocr_models import OcrModels
from stipple.labels.tracing import trace_lines
from stipple.photos.arrays import ByteImage, FloatArray

PREVIEW_SCALE = 0.4
PREVIEW_PIXEL_COUNT_RANGE = (250_000, 1_600_000)
MAX_PREVIEW_SIDE = 2400
# The quantile of the character heights that is taken as the height of small print.
SMALL_PRINT_QUANTILE = 0.3
CROP_MARGIN_IN_LINES = 4
EDGE_POINT_COUNT = 16
# The coordinates of a whole view would take ten times the memory of its pixels.
REMAP_ROW_COUNT = 512
ORIENTATION_SAMPLE_COUNT = 3


@dataclass(frozen=True, eq=False)
class UprightView:
    """A rotated, flattened crop of a photo. `photo_outline` is the photo's edge in its pixels."""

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
    corners = np.array([(0, 0), (width, 0), (width, height), (0, height)])
    edges = np.linspace(corners, np.roll(corners, -1, axis=0), EDGE_POINT_COUNT, axis=1)
    outline = edges.reshape(-1, 2)
    angle = _find_reading_direction(models, bgr_image, shapes)
    return _crop_view(bgr_image, outline, shapes, angle)


def _crop_view(
    image: ByteImage, photo_outline: FloatArray, shapes: list[LineShape], angle: float
) -> UprightView:
    """Cut out the area around `shapes`, rotated so that the direction `angle` points right."""
    # Reducing large print first saves time, and loses nothing that a strip could hold.
    scale = min(STRIP_HEIGHT / _estimate_small_print_height(shapes), 1)
    image = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    shapes = [shape.scale(scale, scale).rotate(-angle) for shape in shapes]
    small_print_height = _estimate_small_print_height(shapes)
    curvature = fit_curvature(shapes)
    outline = curvature.flatten_points(rotate_points(photo_outline * scale, -angle))
    text_points = curvature.flatten_points(np.concatenate([shape.centerline for shape in shapes]))
    margin = max(CROP_MARGIN_IN_LINES * small_print_height, *(shape.height for shape in shapes))
    origin = np.maximum(text_points.min(axis=0) - margin, outline.min(axis=0))
    size = np.minimum(text_points.max(axis=0) + margin, outline.max(axis=0)) - origin
    xs, ys = (origin[axis] + np.arange(math.ceil(size[axis])) for axis in (0, 1))
    row_bands = np.array_split(ys[:, np.newaxis], math.ceil(len(ys) / REMAP_ROW_COUNT))
    cropped_image = np.concatenate(
        [
            _sample_rotated(image, xs, band + curvature.compute_offsets(xs, band), angle)
            for band in row_bands
        ]
    )
    return UprightView(cropped_image, (outline - origin).astype(np.float32), small_print_height)


def _sample_rotated(image: ByteImage, x: FloatArray, y: FloatArray, angle: float) -> ByteImage:
    """Return the pixels at the points (`x`, `y`) rotated by `angle`. The arguments broadcast."""
    cosine, sine = math.cos(angle), math.sin(angle)
    return cv2.remap(
        image,
        (cosine * x - sine * y).astype(np.float32),
        (sine * x + cosine * y).astype(np.float32),
        cv2.INTER_CUBIC,
        borderValue=cv2.mean(image),
    )


def _detect_preview_lines(models: OcrModels, image: ByteImage) -> list[LineShape]:
    pixel_count = image.shape[0] * image.shape[1]
    preview_pixel_count = np.clip(pixel_count * PREVIEW_SCALE**2, *PREVIEW_PIXEL_COUNT_RANGE)
    scale = min(math.sqrt(preview_pixel_count / pixel_count), MAX_PREVIEW_SIDE / max(image.shape))
    shapes = trace_lines(models.detect_text(image, scale, scale))
    return [shape.scale(1 / scale, 1 / scale) for shape in shapes]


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
    strips = [
        cut_sample(image, shape if math.cos(shape.angle - axis) > 0 else shape.reverse())
        for shape in samples
    ]
    rotated_strips = [cv2.rotate(strip, cv2.ROTATE_180) for strip in strips]
    legibility_scores = [
        len(text) * confidence**4
        for text, confidence in models.recognize_strips([*strips, *rotated_strips])
    ]
    is_forward = sum(legibility_scores[: len(strips)]) >= sum(legibility_scores[len(strips) :])
    return axis if is_forward else axis + math.pi
