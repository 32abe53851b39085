"""Draws eyes, brows, nose, lips and glasses where the canonical mesh has them."""

import numpy as np

from dev.faces.canvas import Canvas, Shape, create_curve, create_ellipse, create_pair, join_curves
from dev.faces.hair import HAIR_COLOR

SCLERA_COLOR = (0.74, 0.7, 0.67)
LASH_COLOR = (0.012, 0.008, 0.006)
PUPIL_CENTER = (31.5, -27.2)


def draw_eyes(canvas: Canvas) -> None:
    upper_lid = create_curve(
        (18.3, -25.2), (23.5, -29.8), (31.5, -31.9), (39.5, -30.4), (45, -26.8)
    )
    lower_lid = create_curve((18.3, -25.2), (24, -23.4), (32, -22.3), (39.5, -23.5), (45, -26.8))
    crease = create_curve((18.5, -28.5), (24, -33.2), (32, -35), (41, -33.2), (47, -29))
    socket = create_pair(create_ellipse((32, -30), 15, 6))
    canvas.multiply_color(Shape(*socket, blur_mm=2.5), (0.84, 0.8, 0.8))
    canvas.multiply_color(
        Shape(*create_pair(crease), stroke_mm=0.4, blur_mm=0.45), (0.6, 0.53, 0.5)
    )

    opening = Shape(*create_pair(join_curves(upper_lid, lower_lid)))
    canvas.fill_color(opening, SCLERA_COLOR)
    for radius, blur_mm, color in [
        (5.9, 0.15, (0.022, 0.012, 0.007)),
        (4.7, 0.5, (0.13, 0.062, 0.022)),
        (2.2, 0.2, (0.004, 0.004, 0.004)),
    ]:
        discs = create_pair(create_ellipse(PUPIL_CENTER, radius, radius))
        canvas.fill_color(Shape(*discs, blur_mm=blur_mm).clip_to(opening), color)
    lid_shadow = Shape(*create_pair(upper_lid), stroke_mm=2.4, blur_mm=0.8).clip_to(opening)
    canvas.multiply_color(lid_shadow, (0.5, 0.46, 0.46))
    catchlights = [
        disc + np.array([1.6, -1.6]) for disc in create_pair(create_ellipse(PUPIL_CENTER, 0.7, 0.7))
    ]
    canvas.fill_color(Shape(*catchlights), (0.9, 0.9, 0.9))

    lash_line = create_curve(
        (18.3, -25.3), (23.3, -30.2), (31.5, -32.6), (40, -31.3), (46.4, -27.4)
    )
    canvas.fill_color(Shape(*create_pair(join_curves(upper_lid, lash_line))), LASH_COLOR)
    canvas.multiply_color(
        Shape(*create_pair(lower_lid), stroke_mm=0.4, blur_mm=0.25), (0.6, 0.45, 0.43)
    )


def draw_brows(canvas: Canvas, rng: np.random.Generator) -> None:
    upper_edge = create_curve((13, -46), (26, -49), (40, -50), (50, -46.8), (56, -41.5))
    lower_edge = create_curve((12.5, -41.8), (26, -44.3), (39, -45.5), (49, -44), (56, -41.5))
    brows = create_pair(join_curves(upper_edge, lower_edge))
    canvas.fill_color(Shape(*brows, blur_mm=0.55), HAIR_COLOR, opacity=0.8)
    hairs = []
    for index in rng.integers(0, len(upper_edge) - 5, 90):
        height = rng.uniform(0, 0.6)
        root = lower_edge[index] + height * (upper_edge[index] - lower_edge[index])
        tip = lower_edge[index + 4] + (height + 0.45) * (upper_edge - lower_edge)[index + 4]
        hairs += list(create_pair(np.array([root, tip])))
    canvas.fill_color(Shape(*hairs, stroke_mm=0.2), LASH_COLOR, opacity=0.55)


def draw_nose(canvas: Canvas) -> None:
    wing = create_curve((15.8, 5), (18, 11), (16.8, 16), (13, 18.4))
    nostril = create_curve((5, 17.8), (8, 15.7), (11.8, 15.6), (9.5, 17.5), (5, 17.8))
    canvas.multiply_color(Shape(create_ellipse((0, 20), 13, 2.5), blur_mm=1.6), (0.86, 0.82, 0.8))
    canvas.multiply_color(Shape(*create_pair(wing), stroke_mm=0.6, blur_mm=0.7), (0.62, 0.55, 0.53))
    canvas.multiply_color(Shape(*create_pair(nostril), blur_mm=0.5), (0.2, 0.13, 0.12))


def draw_lips(canvas: Canvas) -> None:
    upper_edge = create_curve(
        (-26, 40), (-15, 36.2), (-6, 33.8), (0, 34.9), (6, 33.8), (15, 36.2), (26, 40)
    )
    parting = create_curve(
        (-27, 39.6), (-17, 41.6), (-7, 41.6), (0, 42.4), (7, 41.6), (17, 41.6), (27, 39.6)
    )
    lower_edge = create_curve((-26, 40), (-15, 49.4), (0, 52.6), (15, 49.4), (26, 40))
    canvas.multiply_color(Shape(join_curves(upper_edge, parting), blur_mm=0.4), (0.78, 0.44, 0.55))
    canvas.multiply_color(Shape(join_curves(parting, lower_edge), blur_mm=0.45), (0.92, 0.53, 0.66))
    canvas.multiply_color(Shape(parting, stroke_mm=0.6, blur_mm=0.3), (0.3, 0.22, 0.22))
    canvas.fill_color(Shape(create_ellipse((0, 46.4), 8, 1), blur_mm=1.1), (1, 0.85, 0.85), 0.07)


def draw_glasses(canvas: Canvas) -> None:
    rims = create_pair(create_ellipse((34, -23), 25, 20))
    bridge = create_curve((-10, -28), (0, -31), (10, -28))
    temples = create_pair(create_curve((58, -29), (78, -31)))
    canvas.fill_color(Shape(*rims, bridge, *temples, stroke_mm=2.6), (0.012, 0.012, 0.015))
