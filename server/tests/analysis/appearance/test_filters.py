import cv2
import numpy as np
import pytest
from stipple.analysis.appearance.filters import compute_blob_depth

MAX_WIDTH_PX = 19
CENTER = (40, 40)


def create_image():
    return np.zeros((81, 81), np.float32)


def test_dark_disc_has_its_contrast_as_depth():
    image = cv2.circle(create_image(), CENTER, 3, -0.3, cv2.FILLED)
    assert compute_blob_depth(image, MAX_WIDTH_PX)[CENTER] == pytest.approx(0.3, abs=0.01)


def test_shading_does_not_change_the_depth():
    image = cv2.circle(create_image(), CENTER, 3, -0.3, cv2.FILLED)
    shading = np.linspace(0, -3, 81, dtype=np.float32)
    assert compute_blob_depth(image + shading, MAX_WIDTH_PX)[CENTER] == pytest.approx(0.3, abs=0.01)


@pytest.mark.parametrize(
    ("start", "end"), [((0, 40), (80, 40)), ((40, 0), (40, 80)), ((0, 0), (80, 80))]
)
def test_dark_line_has_no_depth(start, end):
    image = cv2.line(create_image(), start, end, -0.3, thickness=3)
    assert compute_blob_depth(image, MAX_WIDTH_PX)[CENTER] < 0.01


def test_shadow_edge_has_no_depth():
    image = create_image()
    image[:, 40:] = -0.5
    assert compute_blob_depth(image, MAX_WIDTH_PX).max() < 0.01
