"""Draws hair, a fringe and a beard."""

import numpy as np

from dev.faces.canvas import (
    Canvas,
    Shape,
    create_curve,
    create_ellipse,
    create_symmetric_outline,
    join_curves,
)
from stipple.photos.arrays import FloatArray

HAIR_COLOR = (0.03, 0.017, 0.011)
STRAND_COLORS = [(0.01, 0.006, 0.004), (0.075, 0.042, 0.024)]


def draw_bun(canvas: Canvas, rng: np.random.Generator) -> None:
    outer_edge = create_curve((-30, -118), (-29, -139), (2, -153), (33, -139), (34, -118))
    _draw_lock(canvas, rng, outer_edge, create_curve((-4, -116), (2, -121), (8, -116)))
    canvas.multiply_color(Shape(create_ellipse((2, -126), 26, 8), blur_mm=2), (0.5, 0.5, 0.5))


def draw_hair(canvas: Canvas, rng: np.random.Generator) -> None:
    """Draw two locks that sweep from a side parting to the ears."""
    for hairline, outer_edge in [
        (
            create_curve((-13, -101), (18, -96), (48, -83), (66, -58), (75.5, -18)),
            create_curve((-17, -131), (28, -130), (68, -107), (86, -66), (81, -27)),
        ),
        (
            create_curve((-12, -101), (-34, -96), (-56, -81), (-69, -55), (-75.5, -18)),
            create_curve((-16, -131), (-46, -123), (-74, -99), (-86, -62), (-81, -27)),
        ),
    ]:
        canvas.multiply_color(Shape(hairline[:-6], stroke_mm=3, blur_mm=1.6), (0.6, 0.56, 0.54))
        _draw_lock(canvas, rng, hairline, outer_edge)
        gloss_band = np.linspace(hairline[18], outer_edge[18], 6)[1:-1]
        gloss = Shape(gloss_band, stroke_mm=10, blur_mm=6)
        canvas.multiply_color(
            gloss.clip_to(
                Shape(
                    0.85 * join_curves(hairline, outer_edge)
                    + 0.15 * join_curves(outer_edge, hairline),
                    blur_mm=1.5,
                )
            ),
            (3.0, 2.9, 2.8),
        )


def draw_fringe(canvas: Canvas, rng: np.random.Generator) -> None:
    left_edge = create_curve((-30, -120), (-62, -90), (-71, -46))
    right_edge = create_curve((20, -122), (60, -90), (71, -46))
    _draw_lock(canvas, rng, left_edge, right_edge, strand_count=400)


def draw_beard(canvas: Canvas, rng: np.random.Generator) -> None:
    outline = create_symmetric_outline(
        (0, 25), (20, 27), (38, 37), (58, 31), (74, 12), (70, 52), (44, 90), (0, 106)
    )
    canvas.fill_color(Shape(outline, blur_mm=1.5), HAIR_COLOR, opacity=0.93)
    for color in STRAND_COLORS:
        roots = rng.uniform((-76, 5), (76, 106), (3000, 2))
        tips = roots + rng.normal((0, 5), 1.5, roots.shape)
        strands = Shape(*np.stack([roots, tips], axis=1), stroke_mm=0.2)
        canvas.fill_color(strands.clip_to(Shape(outline, blur_mm=1.5)), color)


def _draw_lock(
    canvas: Canvas,
    rng: np.random.Generator,
    first_edge: FloatArray,
    second_edge: FloatArray,
    strand_count: int = 90,
) -> None:
    """Fill the area between two curves with strands that follow them."""
    canvas.fill_color(Shape(join_curves(first_edge, second_edge), blur_mm=0.25), HAIR_COLOR)
    for color in STRAND_COLORS:
        strands = [
            (first_edge + position * (second_edge - first_edge))[start : start + 32]
            for position, start in zip(
                rng.uniform(-0.01, 1.01, strand_count),
                rng.integers(-10, 28, strand_count).clip(0),
                strict=True,
            )
        ]
        canvas.fill_color(Shape(*strands, stroke_mm=0.2), color, opacity=0.55)
