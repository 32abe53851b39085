"""Builds the photos that the analysis tests share."""

import io

from PIL import Image

from benchmarks.analysis.scores import load_analyzer
from dev.faces import Camera, Scene, render_face, render_photo
from dev.faces.compositing import Closeup

_zones_by_scene = {}


def analyze_scene(**scene_fields):
    """Return each zone's measurement. A scene is rendered once for each process."""
    scene = Scene(**scene_fields)
    if repr(scene) not in _zones_by_scene:
        zones = load_analyzer().analyze_photo(render_photo(scene)).zones
        _zones_by_scene[repr(scene)] = {zone.zone: zone for zone in zones}
    return _zones_by_scene[repr(scene)]


def render_closeup(pixels_per_mm=7, **scene_fields):
    """Return a face that marks and camera faults can be added to."""
    face = render_face(Scene(camera=Camera(pixels_per_mm), **scene_fields))
    return Closeup(face.rgb, face.landmarks, pixels_per_mm)


def render_small_face(**scene_fields):
    """Return a face at a resolution that passes the gate and renders quickly."""
    return render_face(Scene(camera=Camera(pixels_per_mm=4), **scene_fields)).rgb


def encode_image(pixels, image_format, **save_options):
    image = pixels if isinstance(pixels, Image.Image) else Image.fromarray(pixels)
    buffer = io.BytesIO()
    image.save(buffer, image_format, **save_options)
    return buffer.getvalue()
