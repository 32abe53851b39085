import pytest
from stipple.analysis.pores.measurement import measure_pores

from dev.faces import Scene, render_photo


@pytest.fixture(scope="session")
def measure_scene(photo_analyzer):
    """Return a function from the fields of a `Scene` to the pore measurement of each zone."""
    measurements = {}

    def measure_once(**scene_fields):
        scene = Scene(**scene_fields)
        if repr(scene) not in measurements:
            patches = photo_analyzer.extract_patches(render_photo(scene))
            measurements[repr(scene)] = measure_pores(patches)
        return measurements[repr(scene)]

    return measure_once
