"""Stored scores are compared within one analyzer version, so one version has one set of scores.

If this test fails, raise `ANALYZER_VERSION` and add the new version's scores.
"""

import numpy as np
import pytest

from benchmarks.analysis.scenes import create_varied_scene
from benchmarks.analysis.scores import score_scene
from stipple.analysis.analyzer import ANALYZER_VERSION

SCORES_BY_VERSION = {
    "2.0": [
        [73, 47, 2, 41, 47, 19],
        [64, 57, 10, 30, 39, 67],
        [82, 20, 22, 8, 0, 0],
        [82, 19, 1, 67, 0, 1],
        [77, 29, 2, 30, 60, 26],
    ],
}
"""One row for each `Zone`, and one column for each `Metric`."""


def test_scores_match_the_analyzer_version():
    expected = np.array(SCORES_BY_VERSION[ANALYZER_VERSION])

    # The tolerance covers rounding that differs between processors.
    assert score_scene(create_varied_scene(seed=0)) == pytest.approx(expected, abs=2)
