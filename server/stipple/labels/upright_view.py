"""Cuts the text out of a photo, turns it upright and flattens it."""

import math
from concurrent.futures import Executor
from dataclasses import dataclass

import cv2
import numpy as np

from stipple.labels.curvature import fit_curvature
from stipple.labels.geometry import (
    STRIP_HEIGHT,
    LineShape,
    choose_interpolation,
    estimate_small_print_height,
    resize_image,
    rotate_points,
)
from stipple.photos.arrays import ByteImage, FloatArray

CROP_MARGIN_IN_LINES = 4
MIN_MARGIN_IN_LINES = 1.5
EDGE_POINT_COUNT = 16
# The coordinates of a whole view would take ten times the memory of its pixels.
REMAP_ROW_COUNT = 128
MEAN_COLOR_STRIDE = 16


@dataclass(frozen=True, eq=False)
class UprightView:
    """A rotated, flattened crop of a photo. `photo_outline` is the photo's edge in its pixels."""

    image: ByteImage
    photo_outline: FloatArray
    small_print_height: float

    def shows_point(self, x: float, y: float) -> bool:
        return self._is_in_photo(x, y) and self._is_in_crop(x, y)

    def may_cut_off_text(self, shape: LineShape) -> bool:
        """Return whether the photo continues beside the horizontal `shape`, but the crop ends."""
        distance = MIN_MARGIN_IN_LINES * shape.height
        ends = shape.extend(distance).centerline[[0, -1]]
        return any(
            self._is_in_photo(x, y + offset) and not self._is_in_crop(x, y + offset)
            for x, y in ends.tolist()
            for offset in (-distance, distance)
        )

    def crop(self, shapes: list[LineShape], executor: Executor) -> "UprightView":
        return _crop_view(self.image, self.photo_outline, shapes, 0, CROP_MARGIN_IN_LINES, executor)

    def _is_in_photo(self, x: float, y: float) -> bool:
        return cv2.pointPolygonTest(self.photo_outline, (x, y), measureDist=False) > 0

    def _is_in_crop(self, x: float, y: float) -> bool:
        height, width = self.image.shape[:2]
        return bool(0 <= x <= width and 0 <= y <= height)


def create_upright_view(
    image: ByteImage,
    shapes: list[LineShape],
    angle: float,
    margin_in_lines: float,
    executor: Executor,
) -> UprightView:
    height, width = image.shape[:2]
    corners = np.array([(0, 0), (width, 0), (width, height), (0, height)])
    edges = np.linspace(corners, np.roll(corners, -1, axis=0), EDGE_POINT_COUNT, axis=1)
    return _crop_view(image, edges.reshape(-1, 2), shapes, angle, margin_in_lines, executor)


def _crop_view(
    image: ByteImage,
    photo_outline: FloatArray,
    shapes: list[LineShape],
    angle: float,
    margin_in_lines: float,
    executor: Executor,
) -> UprightView:
    """Cut out the area around `shapes`, rotated so that the direction `angle` points right."""
    # Reducing large print first saves time, and loses nothing that a strip could hold.
    scale = min(STRIP_HEIGHT / estimate_small_print_height(shapes), 1)
    # Sampling reduces by the remaining factor, which is under 2 and barely aliases.
    source_scale = 2.0 ** math.ceil(math.log2(scale))
    source = image if source_scale == 1 else resize_image(image, source_scale, source_scale)
    shapes = [shape.scale(scale, scale).rotate(-angle) for shape in shapes]
    small_print_height = estimate_small_print_height(shapes)
    curvature = fit_curvature(shapes)
    outline = curvature.flatten_points(rotate_points(photo_outline * scale, -angle))
    text_points = curvature.flatten_points(np.concatenate([shape.centerline for shape in shapes]))
    margin = max(margin_in_lines * small_print_height, *(shape.height for shape in shapes))
    origin = np.maximum(text_points.min(axis=0) - margin, outline.min(axis=0))
    size = np.minimum(text_points.max(axis=0) + margin, outline.max(axis=0)) - origin
    xs, ys = (origin[axis] + np.arange(math.ceil(size[axis])) for axis in (0, 1))
    row_bands = np.array_split(ys[:, np.newaxis], math.ceil(len(ys) / REMAP_ROW_COUNT))
    border_color = cv2.mean(source[::MEAN_COLOR_STRIDE, ::MEAN_COLOR_STRIDE])
    cosine, sine = (source_scale / scale * function(angle) for function in (math.cos, math.sin))

    def sample_rows(flat_ys: FloatArray) -> ByteImage:
        x = xs.astype(np.float32)
        y = (flat_ys + curvature.compute_offsets(xs, flat_ys)).astype(np.float32)
        return cv2.remap(
            source,
            cosine * x - sine * y,
            sine * x + cosine * y,
            choose_interpolation(small_print_height),
            borderValue=border_color,
        )

    cropped_image = np.concatenate(list(executor.map(sample_rows, row_bands)))
    return UprightView(cropped_image, (outline - origin).astype(np.float32), small_print_height)
