"""Writes the band table and the detail limit to `src/api/generated/bands.json`."""

import json

from pydantic.alias_generators import to_camel

from stipple.core.settings import SERVER_DIRECTORY
from stipple.domain.bands import MIN_SCORE_BY_BAND, get_min_care_score
from stipple.domain.measurements import MIN_FULL_DETAIL_PIXELS_PER_MM
from stipple.domain.skin import Metric, Zone

OUTPUT_PATH = SERVER_DIRECTORY.parent / "src/api/generated/bands.json"

if __name__ == "__main__":
    table = {
        "minFullDetailPixelsPerMm": MIN_FULL_DETAIL_PIXELS_PER_MM,
        "minScoreByBand": MIN_SCORE_BY_BAND,
        "minCareScoresByZone": {
            zone: {to_camel(metric): get_min_care_score(zone, metric) for metric in Metric}
            for zone in Zone
        },
    }
    OUTPUT_PATH.write_text(f"{json.dumps(table, indent=2)}\n")
