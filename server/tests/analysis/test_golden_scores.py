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
        [64, 40, 2, 42, 49, 21],
        [58, 43, 10, 37, 35, 67],
        [78, 13, 22, 6, 0, 0],
        [79, 10, 1, 66, 0, 1],
        [71, 21, 2, 29, 59, 26],
    ],
    "2.1": [
        [62, 41, 2, 31, 51, 22],
        [53, 46, 10, 37, 39, 67],
        [75, 16, 21, 3, 0, 0],
        [75, 13, 1, 57, 0, 1],
        [66, 30, 2, 17, 60, 26],
    ],
    "2.2": [
        [62, 40, 2, 31, 49, 22],
        [54, 37, 10, 36, 41, 67],
        [75, 15, 22, 3, 0, 0],
        [76, 14, 1, 58, 0, 1],
        [67, 31, 2, 16, 58, 26],
    ],
}
"""One row for each `Zone`, and one column for each `Metric`."""


def test_scores_match_the_analyzer_version():
    expected = np.array(SCORES_BY_VERSION[ANALYZER_VERSION])

    # The tolerance covers rounding that differs between processors.
    assert score_scene(create_varied_scene(seed=0)) == pytest.approx(expected, abs=2)
