"""Renders faces of no real person, with known pose, light and skin."""

from dev.faces.camera import encode_jpeg
from dev.faces.render import RenderedFace, render_face, render_photo
from dev.faces.sample import create_sample_scene, render_sample_photo
from dev.faces.scene import Camera, Light, Pores, Pose, Scene, SkinTone, ZoneSkin

__all__ = [
    "Camera",
    "Light",
    "Pores",
    "Pose",
    "RenderedFace",
    "Scene",
    "SkinTone",
    "ZoneSkin",
    "create_sample_scene",
    "encode_jpeg",
    "render_face",
    "render_photo",
    "render_sample_photo",
]
