"""Vector drawing on a texture, in face coordinates."""

from collections.abc import Sequence
from typing import TypeAlias

import cv2
import numpy as np
from numpy.typing import ArrayLike

from dev.faces.spline import interpolate_spline
from dev.faces.texture import DETAIL_PIXELS_PER_MM, DETAIL_SIZE, convert_to_texels
from stipple.photos.arrays import FloatArray

Color: TypeAlias = tuple[float, float, float]
"""Linear RGB."""

SUBPIXEL_BITS = 4


class Shape:
    """The coverage of polygons, or of polylines if `stroke_mm` is given."""

    def __init__(
        self, *curves: FloatArray, stroke_mm: float | None = None, blur_mm: float = 0.1
    ) -> None:
        texels = [convert_to_texels(curve, DETAIL_PIXELS_PER_MM) for curve in curves]
        margin = (3 * blur_mm + (stroke_mm or 0) + 1) * DETAIL_PIXELS_PER_MM
        left, top = np.clip(np.vstack(texels).min(axis=0) - margin, 0, DETAIL_SIZE).astype(int)
        right, bottom = np.clip(np.vstack(texels).max(axis=0) + margin, 0, DETAIL_SIZE).astype(int)
        points = [((curve - (left, top)) * 2**SUBPIXEL_BITS).astype(np.int32) for curve in texels]
        mask = np.zeros((bottom - top, right - left), np.uint8)
        if stroke_mm is None:
            cv2.fillPoly(mask, points, 255, cv2.LINE_AA, SUBPIXEL_BITS)
        else:
            thickness = round(stroke_mm * DETAIL_PIXELS_PER_MM)
            cv2.polylines(mask, points, False, 255, thickness, cv2.LINE_AA, SUBPIXEL_BITS)
        sigma = blur_mm * DETAIL_PIXELS_PER_MM
        self.window = np.s_[top:bottom, left:right]
        self.coverage: FloatArray = cv2.GaussianBlur(mask / np.float32(255), (0, 0), sigma)

    def clip_to(self, other: "Shape") -> "Shape":
        other_coverage = np.zeros(DETAIL_SIZE[::-1], np.float32)
        other_coverage[other.window] = other.coverage
        self.coverage *= other_coverage[self.window]
        return self


class Canvas:
    """An illustration whose reflectance is `skin_tint * skin color + paint`, for any skin color."""

    def __init__(self, background: FloatArray) -> None:
        self.paint = background
        self.skin_tint = np.zeros_like(background)

    def fill_color(self, shape: Shape, color: Color, opacity: float = 1.0) -> None:
        self._blend_layers(shape, opacity, color, (0, 0, 0))

    def fill_skin(self, shape: Shape, tint: Color = (1, 1, 1)) -> None:
        self._blend_layers(shape, 1.0, (0, 0, 0), tint)

    def multiply_color(self, shape: Shape, gain: Color) -> None:
        for layer in (self.paint, self.skin_tint):
            layer[shape.window] *= 1 + shape.coverage[..., None] * (np.array(gain, np.float32) - 1)

    def _blend_layers(self, shape: Shape, opacity: float, paint: Color, skin_tint: Color) -> None:
        alpha = shape.coverage[..., None] * opacity
        for layer, color in ((self.paint, paint), (self.skin_tint, skin_tint)):
            layer[shape.window] += alpha * (np.array(color, np.float32) - layer[shape.window])


def create_curve(*points: ArrayLike, point_count: int = 48) -> FloatArray:
    """Return a smooth open curve through `points`."""
    knots, parameters = (np.linspace(0, 1, count)[:, None] for count in (len(points), point_count))
    return interpolate_spline(knots, np.array(points), parameters)


def create_ellipse(center: Sequence[float], x_radius: float, y_radius: float) -> FloatArray:
    angles = np.linspace(0, 2 * np.pi, 64)
    ellipse: FloatArray = np.column_stack([x_radius * np.cos(angles), y_radius * np.sin(angles)])
    ellipse += center
    return ellipse


def join_curves(first: FloatArray, second: FloatArray) -> FloatArray:
    """Return the polygon between two curves that run in the same direction."""
    return np.vstack([first, second[::-1]])


def mirror_curve(curve: FloatArray) -> FloatArray:
    return np.column_stack([-curve[:, 0], curve[:, 1]])


def create_pair(curve: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return `curve` on both sides of the face."""
    return curve, mirror_curve(curve)


def create_symmetric_outline(*points: ArrayLike) -> FloatArray:
    """Return the polygon whose right half passes through `points`."""
    return join_curves(*create_pair(create_curve(*points, point_count=96)))
