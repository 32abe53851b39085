"""Fits the curvature that the lines on a bottle share, so that a view can be flattened."""

from dataclasses import dataclass

import numpy as np
from numpy.polynomial.polynomial import polyval, polyvander2d

from stipple.labels.geometry import LineShape
from stipple.photos.arrays import FloatArray

# The offset is a polynomial of this degree in x, and changes linearly with y by perspective.
X_DEGREE = 4
# A shorter line, relative to its height, shows too little of the curve.
MIN_LINE_ASPECT = 6
# The curve of a single line is mostly the detector's noise.
MIN_LINE_COUNT = 2
# Favors no offset wherever no line gives evidence.
RIDGE_WEIGHT = 0.02
# A line that misses the fit by this fraction of its height counts half in the next iteration.
OUTLIER_RESIDUAL = 0.15
ITERATION_COUNT = 3


@dataclass(frozen=True, eq=False)
class Curvature:
    """`coefficients` apply to coordinates in which the fitted lines span -1 to 1."""

    coefficients: FloatArray
    center: FloatArray
    half_size: FloatArray

    def compute_offsets(self, x: FloatArray, y: FloatArray) -> FloatArray:
        """Return how far below `y` the flattened row `y` lies at `x`. The arguments broadcast."""
        unit_x, unit_y = self.normalize_points(x, y)
        constant, slope = polyval(unit_x, self.coefficients)
        return np.asarray(constant + slope * unit_y)

    def normalize_points(self, x: FloatArray, y: FloatArray) -> tuple[FloatArray, FloatArray]:
        """Clips, because the polynomial diverges beyond the lines that it was fitted to."""
        return (
            np.clip((x - self.center[0]) / self.half_size[0], -1, 1),
            np.clip((y - self.center[1]) / self.half_size[1], -1, 1),
        )

    def flatten_points(self, points: FloatArray) -> FloatArray:
        x, y = points.T
        flat_y = y
        for _ in range(ITERATION_COUNT):
            flat_y = y - self.compute_offsets(x, flat_y)
        return np.column_stack((x, flat_y))


def fit_curvature(shapes: list[LineShape]) -> Curvature:
    """Fit roughly horizontal `shapes` by iteratively reweighted least squares."""
    lines = [
        shape for shape in shapes if abs(shape.right - shape.left) >= MIN_LINE_ASPECT * shape.height
    ]
    coefficients: FloatArray = np.zeros((X_DEGREE + 1, 2))
    if len(lines) < MIN_LINE_COUNT:
        return Curvature(coefficients, center=np.zeros(2), half_size=np.ones(2))
    points = np.concatenate([line.centerline for line in lines])
    half_size = np.ptp(points, axis=0) / 2 + 1
    curvature = Curvature(coefficients, points.min(axis=0) + half_size, half_size)
    for iteration in range(ITERATION_COUNT):
        normal_matrix = RIDGE_WEIGHT * np.eye(coefficients.size)
        moments = np.zeros(coefficients.size)
        for line in lines:
            x, y = line.centerline.T
            flat_y = curvature.flatten_points(line.centerline)[:, 1]
            residual = flat_y.std() / line.height if iteration else 0
            weight = np.ptp(x) / half_size[0] / (1 + (residual / OUTLIER_RESIDUAL) ** 2)
            unit_points = curvature.normalize_points(x, np.full_like(y, flat_y.mean()))
            terms = polyvander2d(*unit_points, [X_DEGREE, 1])
            # Subtracting the means removes the line's own unknown row from the equations.
            terms -= terms.mean(axis=0)
            normal_matrix += weight * terms.T @ terms
            moments += weight * terms.T @ (y - y.mean())
        coefficients = np.linalg.solve(normal_matrix, moments).reshape(coefficients.shape)
        curvature = Curvature(coefficients, curvature.center, half_size)
    return curvature
