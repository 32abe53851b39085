import pytest

from dev.faces import Pose, encode_jpeg
from dev.settings import FACE_MODEL_PATH
from stipple.analysis.face_locator import FaceLocator
from stipple.analysis.face_model import load_face_model
from stipple.photos.decoding import decode_photo
from tests.analysis.photos import render_small_face


def locate_face(pose):
    photo = decode_photo(encode_jpeg(render_small_face(pose=pose)))
    (face,) = FaceLocator(load_face_model(FACE_MODEL_PATH)).locate_faces(photo)
    return face


def test_recovers_the_scale():
    assert locate_face(Pose()).pixels_per_mm == pytest.approx(4, rel=0.05)


def test_yaw_is_positive_toward_the_right_of_the_photo():
    assert locate_face(Pose(yaw_degrees=12)).yaw_degrees == pytest.approx(12, abs=4)


def test_pitch_is_positive_with_the_chin_raised():
    assert locate_face(Pose(pitch_degrees=12)).pitch_degrees == pytest.approx(12, abs=4)


def test_roll_is_negative_for_a_clockwise_lean():
    assert locate_face(Pose(roll_degrees=12)).roll_degrees == pytest.approx(-12, abs=2)


def test_refuses_a_model_file_with_a_wrong_checksum(tmp_path):
    model_path = tmp_path / "model.data"
    model_path.write_bytes(FACE_MODEL_PATH.read_bytes()[:-1])

    with pytest.raises(ValueError, match="fails its checksum"):
        load_face_model(model_path)
