import pytest

from stipple.domain.bands import classify_band, needs_care
from stipple.domain.skin import Metric


@pytest.mark.parametrize(
    ("band", "min_score", "max_score"),
    [("minimal", 0, 19), ("mild", 20, 39), ("moderate", 40, 59), ("marked", 60, 100)],
)
def test_band_spans_its_range(band, min_score, max_score):
    assert classify_band(min_score) == classify_band(max_score) == band


@pytest.mark.parametrize(("metric", "min_score"), [(Metric.PORE_SIZE, 40), (Metric.BREAKOUTS, 20)])
def test_care_starts_at_the_metrics_band(metric, min_score):
    assert needs_care(metric, min_score)
    assert not needs_care(metric, min_score - 1)
