import numpy as np
import pytest
from scipy.spatial.distance import pdist

from stipple.analysis.grid import CELL_PITCH_MM, build_grid
from stipple.analysis.zones import ZONE_OUTLINES
from stipple.domain.skin import Zone
from tests.analysis.photos import analyze_scene


@pytest.mark.parametrize("zone", Zone)
def test_neighboring_cells_are_one_pitch_apart(zone):
    assert pdist(build_grid(zone).map_points).min() == pytest.approx(CELL_PITCH_MM, abs=0.1)


@pytest.mark.parametrize("zone", Zone)
def test_outline_weights_reproduce_each_cell_on_the_map(zone):
    map_points, outline_weights = build_grid(zone)

    assert outline_weights @ list(ZONE_OUTLINES[zone].values()) == pytest.approx(map_points)


def test_the_left_cheek_is_on_the_left_of_the_map():
    assert build_grid(Zone.LEFT_CHEEK).map_points[:, 0].max() < 0


def test_a_bare_cheek_has_nearly_every_cell():
    grid = analyze_scene()[Zone.LEFT_CHEEK].grid

    assert len(grid) >= 0.8 * len(build_grid(Zone.LEFT_CHEEK).map_points)


def test_cells_under_glasses_are_left_out():
    grid = analyze_scene(has_glasses=True)[Zone.LEFT_CHEEK].grid

    assert 0 < len(grid) < len(analyze_scene()[Zone.LEFT_CHEEK].grid)


@pytest.mark.parametrize("cheek", [Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK])
def test_cells_show_pores_thinning_out_away_from_the_nose(cheek):
    grid = analyze_scene(pore_falloff=0.9)[cheek].grid

    distances, scores = np.transpose(
        [(abs(cell.x), cell.pore_size) for cell in grid if cell.pore_size is not None]
    )
    assert np.corrcoef(distances, scores)[0, 1] < -0.6
