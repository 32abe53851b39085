import numpy as np

from stipple.labels.curvature import fit_curvature
from stipple.labels.geometry import LineShape

LINE_HEIGHT = 20


def create_arc(row, left=0, right=600):
    """Lower rows bend more, as they do on a bottle that is seen from above."""
    x = np.linspace(left, right, 24)
    return LineShape(np.column_stack((x, row - (40 + row / 5) * (x / 300 - 1) ** 2)), LINE_HEIGHT)


def measure_flattened_spread(shapes, shape):
    return np.ptp(fit_curvature(shapes).flatten_points(shape.centerline)[:, 1])


def test_flattens_a_line_between_the_fitted_ones():
    assert measure_flattened_spread([create_arc(0), create_arc(200)], create_arc(100)) < 2


def test_ignores_a_stray_diagonal_shape():
    stray = LineShape(np.linspace((100, 0), (400, 160), 24), LINE_HEIGHT)
    shapes = [*map(create_arc, range(0, 201, 25)), stray]
    assert measure_flattened_spread(shapes, create_arc(100)) < 2


def test_short_lines_leave_the_view_unchanged():
    shape = create_arc(0, right=60)
    assert (fit_curvature([shape]).flatten_points(shape.centerline) == shape.centerline).all()
