"""Marks that the renderer does not have, composited on its faces."""

from dataclasses import replace

import numpy as np
import pytest

from benchmarks.analysis.scores import load_analyzer
from dev.faces import SkinTone, ZoneSkin
from dev.faces.marks import MarkStyle
from dev.faces.skin import DARK_SPOT_STYLE, PIMPLE_STYLE, STUBBLE_STYLE
from stipple.analysis.appearance.dark_spots import BRIDGE_INDEX
from stipple.analysis.zones import CORE_INDICES
from stipple.domain.skin import Zone
from tests.analysis.photos import render_closeup

CHEEK = Zone.LEFT_CHEEK
PIMPLE = replace(PIMPLE_STYLE, diameter_mm=(4, 4))


@pytest.fixture(scope="module")
def closeup():
    return render_closeup(skin_tone=SkinTone.LIGHT, skin=ZoneSkin(oil=0.3))


def paint_disc(closeup, zone, diameter_mm, gains, y_offset_mm=0):
    center = closeup.landmarks[CORE_INDICES[zone]].mean(axis=0, keepdims=True)
    center[:, 1] += y_offset_mm * closeup.pixels_per_mm
    return closeup.add_marks(MarkStyle((diameter_mm,) * 2, (1, 1), tuple(-np.log(gains))), center)


def score_zones(closeup):
    zones = load_analyzer().analyze_photo(closeup.encode_photo()).zones
    return {zone.zone: zone.scores for zone in zones}


def test_reddish_brown_mole_is_a_dark_spot_and_not_a_pimple(closeup):
    scores = score_zones(paint_disc(closeup, CHEEK, 4, (0.4, 0.3, 0.27)))[CHEEK]
    assert scores.dark_spots >= 15
    assert scores.breakouts <= 5


def test_age_spot_of_9_mm_is_a_dark_spot(closeup):
    assert score_zones(paint_disc(closeup, CHEEK, 9, (0.8, 0.74, 0.69)))[CHEEK].dark_spots >= 20


def test_shaded_hollow_is_not_a_dark_spot(closeup):
    hollow = closeup
    for diameter_mm in range(5, 25, 2):
        hollow = paint_disc(hollow, CHEEK, diameter_mm, (0.94, 0.94, 0.94))
    assert score_zones(hollow)[CHEEK].dark_spots <= 5


def test_knot_in_a_dark_line_is_not_a_dark_spot(closeup):
    center = closeup.landmarks[CORE_INDICES[CHEEK]].mean(axis=0, keepdims=True)
    line = MarkStyle((4, 4), (0.8, 0.8), (1, 1, 1), aspect_ratio=(16, 16))
    knot = MarkStyle((1.2, 1.2), (0.4, 0.4), (1, 1, 1))
    marked = closeup.add_marks(line, center).add_marks(knot, center)
    assert score_zones(marked)[CHEEK].dark_spots - score_zones(closeup)[CHEEK].dark_spots <= 2


def test_reflection_in_the_bridge_of_wire_glasses_is_not_a_dark_spot(closeup):
    center = closeup.landmarks[[BRIDGE_INDEX]]
    wire = MarkStyle((4, 4), (-0.8, -0.8), (1, 1, 1), aspect_ratio=(9, 9))
    reflection = MarkStyle((1.4, 1.4), (1.5, 1.5), (1, 1, 1))
    marked = closeup.add_marks(wire, center).add_marks(reflection, center)
    assert (
        score_zones(marked)[Zone.NOSE].dark_spots - score_zones(closeup)[Zone.NOSE].dark_spots <= 2
    )


def test_mole_on_the_bridge_of_the_nose_is_a_dark_spot(closeup):
    mole = replace(DARK_SPOT_STYLE, diameter_mm=(2, 2), contrast=(0.8, 0.8))
    marked = closeup.add_marks(mole, closeup.landmarks[[BRIDGE_INDEX]])
    assert score_zones(marked)[Zone.NOSE].dark_spots >= 20


def test_gaps_between_glints_on_dark_skin_are_not_dark_spots():
    closeup = render_closeup(skin_tone=SkinTone.DARK, skin=ZoneSkin(oil=0.8))
    assert max(scores.dark_spots for scores in score_zones(closeup).values()) < 20


def test_pimple_between_beard_hairs_counts(closeup):
    hair = replace(STUBBLE_STYLE, diameter_mm=(0.6, 0.8))
    bearded = closeup.add_marks(hair, closeup.scatter_points([411, 376, 288, 365, 430, 432], 40))
    center = closeup.landmarks[[416]]
    assert score_zones(bearded)[CHEEK].breakouts == 0
    assert score_zones(bearded.add_marks(PIMPLE, center))[CHEEK].breakouts >= 20


def test_score_rises_gradually_with_the_contrast_of_a_pimple(closeup):
    center = closeup.landmarks[CORE_INDICES[CHEEK]].mean(axis=0, keepdims=True)
    styles = [replace(PIMPLE, contrast=(contrast,) * 2) for contrast in np.linspace(0, 0.3, 11)]
    scores = [score_zones(closeup.add_marks(style, center))[CHEEK].breakouts for style in styles]
    assert np.abs(np.diff(scores)).max() < scores[-1] / 2


def test_red_earlobe_at_the_edge_of_a_cheek_is_not_a_pimple(closeup):
    center = closeup.landmarks[[323]] - (7 * closeup.pixels_per_mm, 0)
    assert score_zones(closeup.add_marks(PIMPLE, center))[CHEEK].breakouts <= 5


def test_pimple_is_not_a_dark_spot(closeup):
    center = closeup.landmarks[CORE_INDICES[CHEEK]].mean(axis=0, keepdims=True)
    marked = closeup.add_marks(PIMPLE, center)
    assert score_zones(marked)[CHEEK].dark_spots - score_zones(closeup)[CHEEK].dark_spots <= 3


def test_dense_reddish_freckles_are_not_breakouts(closeup):
    freckle = replace(DARK_SPOT_STYLE, absorbance=(0.55, 1, 1.05))
    freckled = closeup.add_marks(freckle, closeup.scatter_points(CORE_INDICES[CHEEK], 4))
    assert score_zones(freckled)[CHEEK].breakouts < 20


def test_bump_without_red_color_is_a_pimple_on_shiny_dark_skin():
    closeup = render_closeup(skin_tone=SkinTone.VERY_DARK, skin=ZoneSkin(oil=0.3))
    closeup = paint_disc(closeup, Zone.FOREHEAD, 1.6, (1.6, 1.9, 2.1), y_offset_mm=-0.8)
    closeup = paint_disc(closeup, Zone.FOREHEAD, 1.6, (0.6, 0.45, 0.36), y_offset_mm=0.8)
    assert score_zones(closeup)[Zone.FOREHEAD].breakouts >= 8


def test_skin_colored_bump_is_a_pimple_on_light_skin(closeup):
    closeup = paint_disc(closeup, CHEEK, 1.8, (1.2, 1.2, 1.2), y_offset_mm=-0.8)
    closeup = paint_disc(closeup, CHEEK, 1.8, (0.8, 0.8, 0.8), y_offset_mm=0.8)
    assert score_zones(closeup)[CHEEK].breakouts >= 8


@pytest.mark.parametrize(
    "landmark_indices",
    [[416], [364, 434], [287, 432], [430], [301, 298]],
    ids=["lower cheek", "jaw", "beside the mouth", "border of cheek and chin", "temple"],
)
def test_a_pimple_counts_in_every_part_of_a_zone(closeup, landmark_indices):
    center = closeup.landmarks[landmark_indices].mean(axis=0, keepdims=True)
    zones = score_zones(closeup.add_marks(PIMPLE, center))
    assert max(scores.breakouts for scores in zones.values()) >= 20
