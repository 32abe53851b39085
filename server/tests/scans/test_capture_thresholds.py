"""Runs the app's positioning rules and the server's gate on the same rendered faces."""

from dataclasses import replace

from dev.faces import Camera, Light, Pose, Scene, SkinTone, render_photo
from dev.scans.app_rules import apply_app_rules, create_app_sample, find_rejection
from dev.settings import FACE_MODEL_PATH
from stipple.analysis.analyzer import PhotoAnalyzer
from stipple.photos.decoding import decode_photo

CAMERA = Camera(pixels_per_mm=4, frame_size=(1218, 1624))


def create_scene(camera=None, **fields):
    return Scene(camera=replace(CAMERA, **camera or {}), **fields)


NEAR_LIMIT_SCENES = {
    "darkest skin in good light": create_scene(skin_tone=SkinTone.VERY_DARK),
    "darkest skin in dim light": create_scene({"exposure_ev": -1.5}, skin_tone=SkinTone.VERY_DARK),
    "lightest skin in bright light": create_scene(
        {"exposure_ev": 0.4}, skin_tone=SkinTone.VERY_LIGHT
    ),
    "side light": create_scene(light=Light(azimuth_degrees=45)),
    "turned and tilted": create_scene(pose=Pose(8, -8, 6)),
    "close and low": create_scene({"pixels_per_mm": 4.15, "face_center": (0.55, 0.53)}),
}

# The photo is not mirrored, so its right is the user's left.
SCENES_BY_INSTRUCTION = {
    "tooDark": create_scene({"exposure_ev": -3.5}),
    "tooBright": create_scene({"exposure_ev": 2}, skin_tone=SkinTone.LIGHT),
    "moveCloser": create_scene({"pixels_per_mm": 3}),
    "moveRight": create_scene({"face_center": (0.65, 0.5)}),
    "moveUp": create_scene({"face_center": (0.5, 0.62)}),
    "turnRight": create_scene(pose=Pose(yaw_degrees=16)),
    "chinDown": create_scene(pose=Pose(pitch_degrees=20)),
    "coloredLight": create_scene({"white_balance": (1.0, 0.35, 0.9)}),
    "overheadLight": create_scene(
        light=Light(elevation_degrees=85, key_fraction=0.9), camera={"exposure_ev": 1}
    ),
    "unevenLight": create_scene(light=Light(azimuth_degrees=75, key_fraction=0.85)),
}


def list_instructions(photos):
    samples = [create_app_sample(decode_photo(photo)) for photo in photos]
    return [result.instruction for result in apply_app_rules(samples)]


def test_faces_near_the_app_limits_are_captured_and_pass_the_gate():
    analyzer = PhotoAnalyzer(FACE_MODEL_PATH)
    photos = [render_photo(scene) for scene in NEAR_LIMIT_SCENES.values()]

    rejections = [find_rejection(analyzer, photo) for photo in photos]
    results = zip(list_instructions(photos), rejections, strict=True)

    expected = dict.fromkeys(NEAR_LIMIT_SCENES, ("holdStill", None))
    assert dict(zip(NEAR_LIMIT_SCENES, results, strict=True)) == expected


def test_faces_past_a_limit_get_its_instruction():
    photos = [render_photo(scene) for scene in SCENES_BY_INSTRUCTION.values()]

    assert list_instructions(photos) == list(SCENES_BY_INSTRUCTION)
