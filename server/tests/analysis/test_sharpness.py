import pytest

from benchmarks.analysis.scores import measure_photo
from dev.faces import SkinTone
from dev.faces.faults import Faults
from tests.analysis.photos import render_closeup


def measure_scene_sharpness(faults=None, **scene_fields):
    closeup = render_closeup(pixels_per_mm=8, **scene_fields).add_faults(faults or Faults())
    return measure_photo(closeup.encode_photo()).sharpness


def test_defocus_lowers_sharpness():
    defocused = measure_scene_sharpness(Faults(defocus_sigma_mm=0.2))

    assert defocused < 0.9 * measure_scene_sharpness()


def test_sharpening_raises_sharpness():
    assert measure_scene_sharpness(Faults(sharpening=0.7)) > 1.05 * measure_scene_sharpness()


def test_skin_tone_does_not_change_sharpness():
    lightest = measure_scene_sharpness(skin_tone=SkinTone.VERY_LIGHT)
    darkest = measure_scene_sharpness(skin_tone=SkinTone.VERY_DARK)

    assert darkest == pytest.approx(lightest, rel=0.1)
