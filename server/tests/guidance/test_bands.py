import pytest

from stipple.domain.bands import classify_band, needs_care
from stipple.domain.skin import Metric, Zone


@pytest.mark.parametrize(
    ("band", "min_score", "max_score"),
    [("minimal", 0, 19), ("mild", 20, 39), ("moderate", 40, 59), ("marked", 60, 100)],
)
def test_band_spans_its_range(band, min_score, max_score):
    assert classify_band(min_score) == classify_band(max_score) == band


@pytest.mark.parametrize(
    ("zone", "metric", "min_score"),
    [
        (Zone.NOSE, Metric.PORE_SIZE, 40),
        (Zone.FOREHEAD, Metric.BREAKOUTS, 20),
        (Zone.FOREHEAD, Metric.OIL, 40),
        (Zone.NOSE, Metric.OIL, 60),
        (Zone.NOSE, Metric.REDNESS, 40),
    ],
)
def test_care_starts_above_what_is_ordinary_in_the_zone(zone, metric, min_score):
    assert needs_care(zone, metric, min_score)
    assert not needs_care(zone, metric, min_score - 1)
