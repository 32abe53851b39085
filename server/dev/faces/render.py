"""Renders a scene."""

from dataclasses import dataclass

import cv2
import numpy as np

from dev.faces.camera import capture_photo, encode_jpeg
from dev.faces.marks import draw_marks
from dev.faces.portrait import draw_portrait
from dev.faces.projection import TEXTURE_PROJECTION, Projection, create_projection
from dev.faces.scene import Scene
from dev.faces.shading import compute_irradiance, compute_reflection
from dev.faces.skin import ZoneMarks, create_skin_color, place_zone_marks
from dev.faces.surface import load_surface
from dev.faces.texture import upsample_texture
from stipple.domain.skin import Zone
from stipple.photos.arrays import ByteImage, FloatArray


@dataclass(frozen=True)
class RenderedFace:
    rgb: ByteImage
    landmarks: FloatArray
    """The (468, 2) pixel positions of the mesh's vertices."""
    marks: dict[Zone, ZoneMarks]
    projection: Projection
    """Maps the centers of `marks` to pixels."""


def render_face(scene: Scene) -> RenderedFace:
    """The same `scene` always gives the same pixels."""
    projection = create_projection(scene.pose, scene.camera)
    marks = {zone: place_zone_marks(scene, zone) for zone in Zone}
    radiance = projection.project_texture(_render_texture(scene, marks, projection.rotation))
    # These marks are finer than the texture, and they interrupt the surface reflection too.
    for zone_marks in marks.values():
        for fine_marks in (zone_marks.pores, zone_marks.blackheads, zone_marks.stubble):
            draw_marks(radiance, fine_marks, projection)
    rgb = capture_photo(radiance, scene.camera, np.random.default_rng(scene.seed))
    return RenderedFace(rgb, projection.project_points(load_surface().vertices), marks, projection)


def render_photo(scene: Scene) -> bytes:
    """Return the scene as a JPEG."""
    return encode_jpeg(render_face(scene).rgb)


def _render_texture(scene: Scene, marks: dict[Zone, ZoneMarks], rotation: FloatArray) -> FloatArray:
    """Return the lit head in linear RGB, scaled by the camera's exposure and white balance."""
    portrait = draw_portrait(scene.has_beard, scene.has_fringe, scene.has_glasses)
    texture = upsample_texture(create_skin_color(scene))
    for zone_marks in marks.values():
        for pigment_marks in (zone_marks.dark_spots, zone_marks.pimples):
            draw_marks(texture, pigment_marks, TEXTURE_PROJECTION)
    texture *= portrait.skin_tint
    texture += portrait.paint

    irradiance = upsample_texture(compute_irradiance(scene.light, rotation))
    texture *= cv2.merge([1 + portrait.head_coverage * (irradiance - 1)] * 3)
    bare_skin = portrait.head_coverage * portrait.skin_tint[..., 0]
    texture += cv2.merge([bare_skin * compute_reflection(scene, rotation)] * 3)
    gains = np.multiply(scene.camera.white_balance, 2**scene.camera.exposure_ev)
    return cv2.transform(texture, np.diag(gains))
