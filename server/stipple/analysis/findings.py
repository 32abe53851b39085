"""Locates what was measured in the uploaded photo, so that the app can draw it there."""

from collections import defaultdict
from collections.abc import Mapping

import cv2
import numpy as np

from stipple.analysis.face_image import PIXELS_PER_MM, ZONE_LABELS, FaceImage
from stipple.analysis.imaging import sample_map
from stipple.analysis.measurement import Measurement
from stipple.analysis.skin import Skin
from stipple.analysis.subject import Subject
from stipple.domain.bands import MIN_SCORE_BY_BAND, Band
from stipple.domain.findings import Findings, Mark, Polygon, Region, ZoneFindings
from stipple.domain.skin import Metric, Zone
from stipple.photos.arrays import FloatArray, Mask

AREA_METRICS = (Metric.OIL, Metric.REDNESS)
MIN_REGION_AREA_MM2 = 20
OUTLINE_TOLERANCE_MM = 0.7
"""Smaller regions and finer outlines do not show on a phone's screen."""
DECIMAL_COUNT = 4
"""Half a pixel of a 12 MP photo."""


def locate_findings(
    subject: Subject,
    skin: Skin,
    metrics: Mapping[Metric, Measurement],
    local_scores: Mapping[Metric, FloatArray],
    *,
    is_mirrored: bool,
) -> Findings:
    image, bounds, turn_count = skin.image, subject.photo.bounds, subject.quarter_turn_count
    uploaded_width_mm = (
        bounds.height if turn_count % 2 else bounds.width
    ) / image.photo_pixels_per_mm

    def convert_points(points: FloatArray) -> Polygon:
        pixels = image.box[:2] + (points + 0.5) * image.photo_pixels_per_mm / PIXELS_PER_MM
        x, y = (pixels / (bounds.width, bounds.height)).clip(0, 1).T
        for _ in range(turn_count):
            x, y = y, 1 - x
        fractions = np.column_stack([1 - x if is_mirrored else x, y])
        return tuple(map(tuple, fractions.round(DECIMAL_COUNT).tolist()))

    marks_by_label: dict[int, list[Mark]] = defaultdict(list)
    for metric in Metric:
        marks = metrics[metric].marks
        labels = sample_map(image.zone_labels, marks.centers).tolist()
        radii = (marks.radii_mm / uploaded_width_mm).round(DECIMAL_COUNT).tolist()
        for label, (x, y), radius in zip(labels, convert_points(marks.centers), radii, strict=True):
            marks_by_label[label].append(Mark(metric, x, y, radius))

    corners = convert_points(np.array([(0, 0), image.shape[::-1]]) - 0.5)
    (left, top), (right, bottom) = np.sort(corners, axis=0).tolist()
    return Findings(
        face_box=(left, top, right, bottom),
        quarter_turn_count=-turn_count % 4 if is_mirrored else turn_count,
        zones=tuple(
            ZoneFindings(
                zone=zone,
                outline=convert_points(_trace_zone(image, zone)),
                marks=tuple(marks_by_label[ZONE_LABELS[zone]]),
                regions=tuple(
                    Region(metric, convert_points(outline))
                    for metric in AREA_METRICS
                    for outline in _trace_regions(image, zone, local_scores[metric])
                ),
            )
            for zone in skin.visible_zones
        ),
    )


def _trace_zone(image: FaceImage, zone: Zone) -> FloatArray:
    outlines = _trace_outlines(image.coarse_zone_masks[zone])
    return max(outlines, key=cv2.contourArea)


def _trace_regions(image: FaceImage, zone: Zone, scores: FloatArray) -> list[FloatArray]:
    is_notable = scores >= MIN_SCORE_BY_BAND[Band.MODERATE]
    return _trace_outlines(image.coarse_zone_masks[zone] & is_notable)


def _trace_outlines(mask: Mask) -> list[FloatArray]:
    """Return the outlines of a mask on `MM_GRID`, in pixels of the color image."""
    contours, _ = cv2.findContours(mask.view(np.uint8), cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    return [
        cv2.approxPolyDP(contour, OUTLINE_TOLERANCE_MM, closed=True)[:, 0] * PIXELS_PER_MM + 1
        for contour in contours
        if cv2.contourArea(contour) >= MIN_REGION_AREA_MM2
    ]
