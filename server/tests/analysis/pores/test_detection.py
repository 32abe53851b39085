import numpy as np
import pytest
from scipy.spatial.distance import cdist

from dev.faces import Camera, Pores, Scene, ZoneSkin, encode_jpeg, render_face
from stipple.analysis.pores import detection
from stipple.domain.skin import Metric, Zone
from tests.analysis.photos import analyze_scene


def test_listed_pores_lie_on_rendered_pores(photo_analyzer):
    face = render_face(Scene())
    forehead, *_ = photo_analyzer.analyze_photo(encode_jpeg(face.rgb)).findings.zones

    pores = [(mark.x, mark.y) for mark in forehead.marks if mark.metric is Metric.PORE_SIZE]
    expected = face.projection.project_points(face.marks[Zone.FOREHEAD].pores.centers)
    distances_px = cdist(np.multiply(pores, face.rgb.shape[1::-1]), expected).min(axis=1)
    assert np.mean(distances_px < 3) >= 0.95


def test_recovers_the_density_on_matte_skin():
    forehead = analyze_scene(skin=ZoneSkin(Pores(count_per_cm2=40)))[Zone.FOREHEAD]

    assert forehead.pores_per_cm2 == pytest.approx(40, rel=0.25)


def test_sensor_noise_is_not_counted_as_pores():
    skin, camera = ZoneSkin(Pores(count_per_cm2=0)), Camera(pixels_per_mm=7, noise_sigma=3.5)

    assert analyze_scene(skin=skin, camera=camera)[Zone.FOREHEAD].pores_per_cm2 < 2


def create_peaks(saliences, speck_saliences):
    return detection.Pores(
        np.zeros((len(saliences), 2), int),
        np.array(saliences),
        np.zeros((len(speck_saliences), 2), int),
        np.array(speck_saliences),
    )


def test_deep_pits_are_significant_among_as_many_faint_specks():
    assert detection.compute_significance([create_peaks([5.0] * 30, [3.5] * 30)]) > 3


def test_equally_strong_pits_and_specks_are_not_significant():
    assert detection.compute_significance([create_peaks([5.0] * 30, [5.0] * 30)]) == 0
