"""Runs the real analyzer on one thread and prints one JSON line for each photo."""

import argparse
import json
import time
from pathlib import Path

import cv2

from dev.settings import FACE_MODEL_PATH
from stipple.analysis.analyzer import PhotoAnalyzer
from stipple.analysis.types import ScanAnalysis, ScanAnalyzer
from stipple.photos.errors import PhotoRejectedError
from stipple.photos.heap import configure_heap
from stipple.scans.schemas import MeasuredZone


def analyze_file(analyzer: ScanAnalyzer, file_path: str) -> dict[str, object]:
    photo = Path(file_path).read_bytes()
    start_time = time.perf_counter()
    outcome: ScanAnalysis | PhotoRejectedError
    try:
        outcome = analyzer.analyze_photo(photo)
        error_code, zones = None, outcome.zones
    except PhotoRejectedError as rejection:
        outcome, error_code, zones = rejection, rejection.code, ()
    return {
        "filePath": file_path,
        "qualityScore": outcome.quality_score,
        "errorCode": error_code,
        "pixelsPerMm": outcome.pixels_per_mm,
        "hasLimitedDetail": isinstance(outcome, ScanAnalysis) and outcome.has_limited_detail,
        "durationMs": round(1000 * (time.perf_counter() - start_time)),
        "zones": [
            MeasuredZone.from_measurement(zone).model_dump(mode="json", by_alias=True)
            for zone in zones
        ],
    }


def main() -> None:
    parser = argparse.ArgumentParser(prog="npm run analyze --", description=__doc__)
    parser.add_argument("file_paths", metavar="PHOTO", nargs="+")
    file_paths = parser.parse_args().file_paths
    if missing_paths := [path for path in file_paths if not Path(path).is_file()]:
        parser.error(f"no such file: {', '.join(missing_paths)}")

    cv2.setNumThreads(1)
    configure_heap()
    analyzer = PhotoAnalyzer(FACE_MODEL_PATH)
    for file_path in file_paths:
        print(json.dumps(analyze_file(analyzer, file_path)), flush=True)


if __name__ == "__main__":
    main()
