import pytest

from benchmarks.analysis.scores import load_analyzer
from dev.faces import create_sample_scene, render_sample_photo
from stipple.domain.pore_type import classify_pore_type
from stipple.domain.skin import PoreType, Zone


@pytest.mark.parametrize("seed", [0, 1])
def test_sample_face_has_every_pore_type(seed):
    zones = load_analyzer().analyze_photo(render_sample_photo(seed)).zones
    pore_types = {
        zone.zone: zone.pore_shape and classify_pore_type(zone.pore_shape, zone.scores.oil)
        for zone in zones
    }
    assert pore_types == {
        Zone.FOREHEAD: PoreType.OIL_PRONE,
        Zone.NOSE: PoreType.OIL_PRONE,
        Zone.LEFT_CHEEK: PoreType.FIRMNESS_RELATED,
        Zone.RIGHT_CHEEK: PoreType.FIRMNESS_RELATED,
        Zone.CHIN: PoreType.MIXED,
    }


def test_seed_varies_the_skin():
    assert create_sample_scene(0).zones != create_sample_scene(1).zones
