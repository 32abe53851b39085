import numpy as np
import pytest

from dev.faces import Camera, Pores, Pose, SkinTone, ZoneSkin
from dev.faces.marks import MarkStyle
from stipple.analysis.zones import CORE_INDICES
from stipple.domain.measurements import NoShapeReason
from stipple.domain.pore_shape import is_shape_clear
from stipple.domain.skin import PoreShape, Zone
from tests.analysis.photos import analyze_scene, render_closeup

PORELESS_SKIN = ZoneSkin(Pores(count_per_cm2=0))


def classify_scene(**scene_fields):
    """Return the distinct shapes, or reasons for none, of a scene's zones."""
    return {
        zone.pore_shape or zone.no_shape_reason for zone in analyze_scene(**scene_fields).values()
    }


@pytest.mark.parametrize("skin_tone", [SkinTone.VERY_LIGHT, SkinTone.VERY_DARK])
@pytest.mark.parametrize("shape", PoreShape)
def test_recovers_the_shape_in_every_zone(shape, skin_tone):
    assert classify_scene(skin_tone=skin_tone, skin=ZoneSkin(Pores(shape), oil=0.3)) == {shape}


def test_foreshortened_round_pores_stay_round():
    assert classify_scene(pose=Pose(yaw_degrees=10, pitch_degrees=15)) == {PoreShape.ROUND}


def test_teardrops_are_recognized_on_a_leaning_head():
    skin = ZoneSkin(Pores(PoreShape.TEARDROP))

    assert classify_scene(skin=skin, pose=Pose(roll_degrees=20)) == {PoreShape.TEARDROP}


@pytest.mark.parametrize("motion_mm", [(0.5, 0), (0, 0.5), (0.35, 0.35)])
def test_motion_gives_no_shape(motion_mm):
    assert classify_scene(camera=Camera(motion_mm=motion_mm)) == {NoShapeReason.MOTION_BLUR}


def test_a_sharp_photo_of_skin_without_pores_gives_fine_pores():
    assert classify_scene(skin=PORELESS_SKIN) == {NoShapeReason.FINE_PORES}


def test_a_noisy_photo_does_not_show_that_pores_are_fine():
    camera = Camera(pixels_per_mm=7, noise_sigma=3.5)

    assert NoShapeReason.FINE_PORES not in classify_scene(skin=PORELESS_SKIN, camera=camera)


def test_pores_that_barely_exceed_the_noise_give_no_clear_reading():
    skin, camera = ZoneSkin(Pores(contrast=0.03)), Camera(pixels_per_mm=8, noise_sigma=2.5)

    zones = analyze_scene(skin=skin, camera=camera).values()

    assert not any(is_shape_clear(zone.shape_evidence) for zone in zones)


def test_stubble_on_the_chin_is_not_elongated_pores():
    chin = analyze_scene(zones={Zone.CHIN: ZoneSkin(stubble_per_cm2=60)})[Zone.CHIN]

    assert chin.pore_shape is not PoreShape.ELONGATED


@pytest.mark.parametrize("lit_contrast", [-0.15, -0.3])
def test_side_light_does_not_elongate_round_pores(photo_analyzer, lit_contrast):
    closeup = render_closeup(pixels_per_mm=10, skin=PORELESS_SKIN)
    centers = closeup.scatter_points(CORE_INDICES[Zone.FOREHEAD], count_per_cm2=40)
    shaded_wall, lit_wall = (
        MarkStyle((0.3, 0.4), (value, value), (1, 1, 1)) for value in (0.5, lit_contrast)
    )
    closeup = closeup.add_marks(shaded_wall, centers).add_marks(lit_wall, np.add(centers, (2, 0)))

    forehead, *_ = photo_analyzer.analyze_photo(closeup.encode_photo()).zones

    assert forehead.pore_shape in (PoreShape.ROUND, None)
