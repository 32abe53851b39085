import numpy as np
import pytest
from benchmarks.analysis.pores_compositor import STRONG_CONTRAST, Condition
from benchmarks.analysis.pores_shape import run_trials

from dev.faces import Camera, Pores, Pose, Scene, SkinTone, ZoneSkin, render_photo
from stipple.domain.measurements import NoShapeReason
from stipple.domain.skin import PoreShape, Zone

PORELESS_SKIN = ZoneSkin(Pores(count_per_cm2=0))


@pytest.fixture
def classify_scene(measure_scene):
    """Return a function that gives the distinct shapes, or reasons for none, of a scene's zones."""

    def classify_zones(**scene_fields):
        estimates = (measure_scene(**scene_fields)[zone].shape_estimate for zone in Zone)
        return {estimate.shape or estimate.no_shape_reason for estimate in estimates}

    return classify_zones


@pytest.mark.parametrize("skin_tone", [SkinTone.VERY_LIGHT, SkinTone.VERY_DARK])
@pytest.mark.parametrize("shape", PoreShape)
def test_recovers_the_shape_in_every_zone(classify_scene, shape, skin_tone):
    assert classify_scene(skin_tone=skin_tone, skin=ZoneSkin(Pores(shape), oil=0.3)) == {shape}


def test_foreshortened_round_pores_stay_round(classify_scene):
    assert classify_scene(pose=Pose(yaw_degrees=10, pitch_degrees=15)) == {PoreShape.ROUND}


def test_teardrops_are_recognized_on_a_leaning_head(classify_scene):
    skin = ZoneSkin(Pores(PoreShape.TEARDROP))

    assert classify_scene(skin=skin, pose=Pose(roll_degrees=20)) == {PoreShape.TEARDROP}


@pytest.mark.parametrize("motion_mm", [(0.5, 0), (0, 0.5), (0.35, 0.35)])
def test_motion_gives_no_shape(classify_scene, motion_mm):
    assert classify_scene(camera=Camera(motion_mm=motion_mm)) == {NoShapeReason.MOTION_BLUR}


def test_skin_without_pores_gives_no_shape(classify_scene):
    assert classify_scene(skin=PORELESS_SKIN) == {NoShapeReason.TOO_FEW_PORES}


def test_side_light_does_not_elongate_round_pores(photo_analyzer):
    face = photo_analyzer.extract_patches(render_photo(Scene(skin=PORELESS_SKIN)))
    condition = Condition(STRONG_CONTRAST, wall_shading=1)

    trials = run_trials(face, condition, np.random.default_rng(0))

    given_shapes = {given for expected, given in trials if given and expected is PoreShape.ROUND}
    assert given_shapes == {PoreShape.ROUND}
