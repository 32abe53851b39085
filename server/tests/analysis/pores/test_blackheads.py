"""The glints of a shiny nose neither add blackheads nor hide them."""

from dataclasses import replace

from dev.faces import Camera, Pores, SkinTone, ZoneSkin
from stipple.domain.bands import MIN_SCORE_BY_BAND, Band
from stipple.domain.skin import Zone
from tests.analysis.photos import analyze_scene

SHINY_SKIN = ZoneSkin(Pores(diameter_mm=0.2, contrast=0.1), oil=1)


def score_nose(skin):
    zones = analyze_scene(skin_tone=SkinTone.DARK, skin=skin, camera=Camera(pixels_per_mm=7))
    return zones[Zone.NOSE].scores.blackheads


def test_gaps_between_glints_are_not_blackheads():
    assert score_nose(SHINY_SKIN) <= 5


def test_blackheads_count_among_glints():
    score = score_nose(replace(SHINY_SKIN, blackheads_per_cm2=3))
    assert score >= MIN_SCORE_BY_BAND[Band.MODERATE]
