import numpy as np
import pytest

from benchmarks.analysis.statistics import compute_icc, compute_mean_change, compute_spearman

SCORES = np.array([10.0, 20, 30])


def test_icc_counts_a_constant_offset_as_disagreement():
    # The subjects' variance is 100 and the sessions' is 50.
    assert compute_icc(SCORES, SCORES + 10) == pytest.approx(100 / 150)


def test_spearman_gives_tied_scores_their_mean_rank():
    assert compute_spearman(SCORES, np.array([5.0, 5, 90])) == pytest.approx(0.866, abs=0.001)


def test_hidden_zone_is_left_out_of_the_mean_change():
    assert compute_mean_change(SCORES, np.array([12, np.nan, 26])) == 3
