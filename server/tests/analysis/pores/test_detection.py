import numpy as np
import pytest
from benchmarks.analysis.pores_compositor import (
    MODERATE_CONTRAST,
    STRONG_CONTRAST,
    Condition,
    composite_pores,
)
from benchmarks.analysis.pores_detection import Sample, compute_f1, locate_pores

from dev.faces import Pores, Scene, ZoneSkin, render_photo
from stipple.domain.skin import PoreShape, Zone


@pytest.fixture(scope="module")
def poreless_forehead(photo_analyzer):
    photo = render_photo(Scene(skin=ZoneSkin(Pores(count_per_cm2=0), oil=0.3)))
    return photo_analyzer.extract_patches(photo).zones[Zone.FOREHEAD]


@pytest.mark.parametrize(
    ("contrast", "min_f1"), [(MODERATE_CONTRAST, 0.8), (STRONG_CONTRAST, 0.92)]
)
def test_finds_composited_pores(poreless_forehead, contrast, min_f1):
    rng = np.random.default_rng(0)
    sample = Sample(*composite_pores(poreless_forehead, PoreShape.ROUND, Condition(contrast), rng))

    assert compute_f1(locate_pores, [sample]) >= min_f1


@pytest.mark.parametrize("oil", [0, 1])
def test_recovers_the_density_on_matte_and_shiny_skin(measure_scene, oil):
    forehead = measure_scene(skin=ZoneSkin(Pores(count_per_cm2=40), oil=oil))[Zone.FOREHEAD]

    assert forehead.pores_per_cm2 == pytest.approx(40, rel=0.25)
