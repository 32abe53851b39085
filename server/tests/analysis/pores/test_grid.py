import numpy as np
import pytest
from scipy.spatial.distance import pdist
from stipple.analysis.pores.grid import CELL_PITCH_MM, build_grid

from stipple.analysis.zones import ZONE_OUTLINES
from stipple.domain.skin import Zone


@pytest.mark.parametrize("zone", Zone)
def test_neighboring_cells_are_one_pitch_apart(zone):
    assert pdist(build_grid(zone).map_points).min() == pytest.approx(CELL_PITCH_MM, abs=0.1)


@pytest.mark.parametrize("zone", Zone)
def test_outline_weights_reproduce_each_cell_on_the_map(zone):
    map_points, outline_weights = build_grid(zone)

    assert outline_weights @ list(ZONE_OUTLINES[zone].values()) == pytest.approx(map_points)


def test_the_left_cheek_is_on_the_left_of_the_map():
    assert build_grid(Zone.LEFT_CHEEK).map_points[:, 0].max() < 0


def test_bare_cheeks_have_every_cell(measure_scene):
    grid = measure_scene()[Zone.LEFT_CHEEK].grid

    assert len(grid) == len(build_grid(Zone.LEFT_CHEEK).map_points)


def test_cells_under_glasses_are_left_out(measure_scene):
    grid = measure_scene(has_glasses=True)[Zone.LEFT_CHEEK].grid

    assert 0 < len(grid) < len(build_grid(Zone.LEFT_CHEEK).map_points)


@pytest.mark.parametrize("cheek", [Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK])
def test_cells_show_pores_thinning_out_away_from_the_nose(measure_scene, cheek):
    grid = measure_scene(pore_falloff=0.9)[cheek].grid

    distances, scores = np.transpose([(abs(cell.x), cell.pore_size) for cell in grid])
    assert np.corrcoef(distances, scores)[0, 1] < -0.6
