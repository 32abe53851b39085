import numpy as np
import pytest

from stipple.analysis.imaging import compute_curvatures, compute_percentile


@pytest.mark.parametrize("shape", [(1,), (100,), (101, 3)])
@pytest.mark.parametrize("percent", [0, 1.5, 50, 100])
def test_percentile_matches_numpy(shape, percent):
    values = np.random.default_rng(0).normal(size=shape)

    expected = np.percentile(values, percent, axis=0)
    assert compute_percentile(values, percent) == pytest.approx(expected)


def test_curvatures_follow_the_eigenvalues_of_the_hessian():
    y, x = np.indices((5, 5), np.float32)
    smaller, larger = np.linalg.eigvalsh([(6, 4), (4, 2)])

    mean_curvature, anisotropy = compute_curvatures(3 * x**2 + 4 * x * y + y**2)

    assert mean_curvature[2, 2] == pytest.approx((larger + smaller) / 2)
    assert anisotropy[2, 2] == pytest.approx((larger - smaller) / 2)
