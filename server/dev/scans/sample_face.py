"""The sample face as the app's camera would frame it."""

from dataclasses import replace
from functools import lru_cache

from dev.faces import Camera, create_sample_scene, render_photo

# A frame 210 mm wide puts the face at the app's target distance.
SAMPLE_CAMERA = Camera(pixels_per_mm=10, frame_size=(2100, 2800))


@lru_cache(maxsize=8)
def render_framed_sample(seed: int) -> bytes:
    return render_photo(replace(create_sample_scene(seed), camera=SAMPLE_CAMERA))
