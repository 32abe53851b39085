"""A fault that the gate accepts moves the metric that it resembles by little."""

import numpy as np
import pytest

from benchmarks.analysis.scores import score_photo, select_metric
from dev.faces import Pores, ZoneSkin
from dev.faces.faults import Faults
from stipple.domain.skin import Metric
from tests.analysis.photos import render_closeup


@pytest.fixture(scope="module")
def closeup():
    return render_closeup(
        skin=ZoneSkin(Pores(diameter_mm=0.45, contrast=0.2), dark_spots_per_cm2=0.3)
    )


@pytest.mark.parametrize(
    ("faults", "metric"),
    [
        (Faults(noise_sigma=2), Metric.PORE_SIZE),
        (Faults(defocus_sigma_mm=0.17), Metric.PORE_SIZE),
        (Faults(sharpening=0.7), Metric.PORE_SIZE),
        (Faults(contrast=1.2), Metric.OIL),
        (Faults(haze=0.1), Metric.DARK_SPOTS),
        (Faults(side_light_gains=(1.25, 1, 1)), Metric.REDNESS),
        (Faults(side_light_gains=(0.55, 0.45, 0.4)), Metric.REDNESS),
    ],
    ids=["noise", "defocus", "sharpening", "tone curve", "haze", "red lamp", "warm shadow"],
)
def test_a_fault_moves_the_score_by_at_most_6_points(closeup, faults, metric):
    photos = (closeup.encode_photo(), closeup.add_faults(faults).encode_photo())

    before, after = (select_metric(score_photo(photo), metric) for photo in photos)

    assert np.abs(after - before).mean() <= 6
