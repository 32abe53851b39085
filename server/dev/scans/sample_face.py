"""The sample face as the app's camera would frame it."""

from dataclasses import replace
from functools import lru_cache

from dev.faces import Camera, create_sample_scene, render_photo

# Close enough for auto-capture, and wide enough to show the whole head.
SAMPLE_CAMERA = Camera(pixels_per_mm=10, frame_size=(2312, 3084))


@lru_cache(maxsize=8)
def render_framed_sample(seed: int) -> bytes:
    return render_photo(replace(create_sample_scene(seed), camera=SAMPLE_CAMERA))
