"""Composes the unlit illustration: backdrop, shoulders, head and features."""

from dataclasses import dataclass
from functools import lru_cache

import numpy as np

from dev.faces import features, hair
from dev.faces.canvas import (
    Canvas,
    Shape,
    create_curve,
    create_ellipse,
    create_pair,
    create_symmetric_outline,
)
from dev.faces.texture import create_point_grid, upsample_texture
from stipple.photos.arrays import FloatArray

BACKDROP_CENTER_COLOR = np.array([0.7, 0.72, 0.69], np.float32)
BACKDROP_EDGE_COLOR = np.array([0.47, 0.53, 0.51], np.float32)
SHIRT_COLOR = (0.76, 0.72, 0.64)
HEAD_OUTLINE = create_symmetric_outline(
    (0, -122), (44, -110), (71, -74), (76, -28), (74.5, 8), (67, 44), (49, 72), (24, 90), (0, 95)
)


@dataclass(frozen=True)
class Portrait:
    """Textures of `DETAIL_SIZE`. See `Canvas` for the first two."""

    paint: FloatArray
    skin_tint: FloatArray
    head_coverage: FloatArray
    """1 where the surface is the head's, and 0 on the flat backdrop, ears and neck."""


@lru_cache(maxsize=2)
def draw_portrait(has_beard: bool, has_fringe: bool, has_glasses: bool) -> Portrait:
    rng = np.random.default_rng(0)
    canvas = Canvas(_create_backdrop())
    head = Shape(HEAD_OUTLINE, blur_mm=0.2)
    hair.draw_bun(canvas, rng)
    _draw_shoulders(canvas)
    _draw_ears(canvas)
    canvas.fill_skin(head)
    features.draw_eyes(canvas)
    features.draw_brows(canvas, rng)
    features.draw_nose(canvas)
    if has_beard:
        hair.draw_beard(canvas, rng)
        canvas.fill_skin(Shape(create_ellipse((0, 44), 22, 7), blur_mm=1))
    features.draw_lips(canvas)
    hair.draw_hair(canvas, rng)
    if has_fringe:
        hair.draw_fringe(canvas, rng)
    if has_glasses:
        features.draw_glasses(canvas)
    head_coverage = np.zeros(canvas.paint.shape[:2], np.float32)
    head_coverage[head.window] = head.coverage
    return Portrait(canvas.paint, canvas.skin_tint, head_coverage)


def _create_backdrop() -> FloatArray:
    distance_mm = np.linalg.norm(create_point_grid(), axis=2, keepdims=True)
    glow = np.exp(-((distance_mm / 170) ** 2))
    return upsample_texture(glow * BACKDROP_CENTER_COLOR + (1 - glow) * BACKDROP_EDGE_COLOR)


def _draw_shoulders(canvas: Canvas) -> None:
    neck = Shape(
        create_symmetric_outline((50, 40), (47, 80), (49, 108), (62, 126), (72, 148), (60, 190))
    )
    canvas.fill_skin(neck, (0.8, 0.8, 0.82))
    jaw_shadow = Shape(create_ellipse((0, 68), 58, 40), blur_mm=7)
    canvas.multiply_color(jaw_shadow.clip_to(neck), (0.56, 0.51, 0.49))
    sides = create_pair(create_curve((48, 70), (49, 108), (62, 127)))
    canvas.multiply_color(Shape(*sides, stroke_mm=12, blur_mm=7).clip_to(neck), (0.7, 0.67, 0.65))

    neckline = create_curve((0, 160), (32, 154), (55, 139), (63, 124))
    shoulder = create_curve((63, 124), (100, 138), (135, 152))
    halves = create_pair(np.vstack([neckline, shoulder, [(135, 175), (0, 175)]]))
    canvas.fill_color(Shape(*halves, blur_mm=0.25), SHIRT_COLOR)
    collar = Shape(*create_pair(neckline), stroke_mm=9, blur_mm=0.4).clip_to(Shape(*halves))
    canvas.multiply_color(collar, (0.86, 0.85, 0.83))


def _draw_ears(canvas: Canvas) -> None:
    outline = create_curve((73, -20), (81, -30), (88, -23), (87, -4), (81, 13), (76, 19), (70, 14))
    helix = create_curve((78, -19), (81.5, -25), (85, -20), (84, -6), (80, 5))
    concha = create_pair(create_ellipse((76.5, -4), 3.5, 8))
    canvas.fill_skin(Shape(*create_pair(outline), blur_mm=0.2), (0.78, 0.7, 0.69))
    canvas.multiply_color(Shape(*create_pair(helix), stroke_mm=1.2, blur_mm=0.8), (0.62, 0.53, 0.5))
    canvas.multiply_color(Shape(*concha, blur_mm=1.3), (0.55, 0.46, 0.44))
