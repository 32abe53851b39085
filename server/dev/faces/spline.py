"""Interpolation for curves and surfaces. SciPy's import would add seconds to every dev start."""

import numpy as np

from stipple.photos.arrays import FloatArray


def interpolate_spline(
    knots: FloatArray, values: FloatArray, points: FloatArray, smoothing: float = 0.0
) -> FloatArray:
    """Evaluate at (m, d) `points` the polyharmonic spline through `values` at (n, d) `knots`.

    It is the natural cubic spline for d = 1 and the thin-plate spline for d = 2.
    """

    def compute_basis(positions: FloatArray) -> FloatArray:
        radii = np.sqrt(
            sum(np.subtract.outer(*pair) ** 2 for pair in zip(positions.T, knots.T, strict=True))
        )
        kernel = radii**3 if knots.shape[1] == 1 else radii**2 * np.log(radii + 1e-9)
        return np.column_stack([kernel, np.ones(len(positions)), positions])

    knot_count = len(knots)
    basis = compute_basis(knots)
    system = np.zeros((basis.shape[1], basis.shape[1]))
    system[:knot_count] = basis + smoothing * np.eye(knot_count, basis.shape[1])
    system[knot_count:, :knot_count] = basis[:, knot_count:].T
    weights = np.linalg.solve(system, np.eye(len(system), knot_count) @ values)
    return np.concatenate([compute_basis(chunk) @ weights for chunk in np.array_split(points, 16)])
