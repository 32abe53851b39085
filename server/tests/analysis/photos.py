"""Builds the photos that the analysis tests share."""

import io

from PIL import Image

from dev.faces import Camera, Scene, render_face


def render_small_face(**scene_fields):
    """Return a face at a resolution that passes the gate and renders quickly."""
    return render_face(Scene(camera=Camera(pixels_per_mm=4), **scene_fields)).rgb


def encode_image(pixels, image_format, **save_options):
    image = pixels if isinstance(pixels, Image.Image) else Image.fromarray(pixels)
    buffer = io.BytesIO()
    image.save(buffer, image_format, **save_options)
    return buffer.getvalue()
