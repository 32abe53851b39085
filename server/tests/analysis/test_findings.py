from dataclasses import replace

import cv2
import numpy as np
import pytest

from dev.faces import ZoneSkin, encode_jpeg
from dev.faces.skin import PIMPLE_STYLE
from stipple.domain.skin import Metric, Zone
from tests.analysis.photos import render_closeup

PIMPLE_LANDMARK_INDEX = 50
LEFT_CHEEK_LANDMARK_INDEX = 280


@pytest.fixture(scope="module")
def closeup():
    closeup = render_closeup(4, zones={Zone.LEFT_CHEEK: ZoneSkin(redness=1)})
    style = replace(PIMPLE_STYLE, diameter_mm=(4, 4))
    return closeup.add_marks(style, closeup.landmarks[[PIMPLE_LANDMARK_INDEX]])


def orient_image(image, turn_count, is_mirrored):
    return np.ascontiguousarray(np.rot90(np.fliplr(image) if is_mirrored else image, turn_count))


@pytest.mark.parametrize("is_mirrored", [False, True])
@pytest.mark.parametrize("turn_count", [0, 1, 2, 3])
class TestOrientation:
    @pytest.fixture
    def findings(self, photo_analyzer, closeup, turn_count, is_mirrored):
        photo = encode_jpeg(orient_image(closeup.rgb, turn_count, is_mirrored))
        return photo_analyzer.analyze_photo(photo, is_mirrored=is_mirrored).findings

    def test_a_mark_lies_on_its_pimple(self, findings, closeup, turn_count, is_mirrored):
        center = closeup.landmarks[PIMPLE_LANDMARK_INDEX].astype(int).tolist()
        expected = cv2.circle(np.zeros(closeup.rgb.shape[:2], np.uint8), center, 4, 1, cv2.FILLED)
        expected = orient_image(expected, turn_count, is_mirrored)

        marks = [mark for zone in findings.zones for mark in zone.marks]
        [pimple] = [mark for mark in marks if mark.metric is Metric.BREAKOUTS]

        assert expected[int(pimple.y * expected.shape[0]), int(pimple.x * expected.shape[1])]

    def test_the_quarter_turns_make_the_face_upright(self, findings, turn_count):
        assert findings.quarter_turn_count == turn_count


def test_a_redness_region_contains_the_flushed_cheek(photo_analyzer, closeup):
    findings = photo_analyzer.analyze_photo(closeup.encode_photo()).findings

    [regions] = [zone.regions for zone in findings.zones if zone.zone is Zone.LEFT_CHEEK]
    [flush] = [region for region in regions if region.metric is Metric.REDNESS]
    cheek = closeup.landmarks[LEFT_CHEEK_LANDMARK_INDEX] / closeup.rgb.shape[1::-1]
    assert cv2.pointPolygonTest(np.float32(flush.outline), cheek.tolist(), False) > 0
