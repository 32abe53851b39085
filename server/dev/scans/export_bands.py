"""Writes the band table to `src/api/generated/bands.json`."""

import json

from pydantic.alias_generators import to_camel

from stipple.core.settings import SERVER_DIRECTORY
from stipple.domain.bands import MIN_CARE_BAND_BY_METRIC, MIN_SCORE_BY_BAND

OUTPUT_PATH = SERVER_DIRECTORY.parent / "src/api/generated/bands.json"

if __name__ == "__main__":
    table = {
        "minScoreByBand": MIN_SCORE_BY_BAND,
        "minCareScoreByMetric": {
            to_camel(metric): MIN_SCORE_BY_BAND[band]
            for metric, band in MIN_CARE_BAND_BY_METRIC.items()
        },
    }
    OUTPUT_PATH.write_text(f"{json.dumps(table, indent=2)}\n")
