"""The dev routes and the seed, with the real analyzer."""

from datetime import date, timedelta

import pytest

from dev.scans.sample_face import SAMPLE_CAMERA
from dev.scans.seed import CHEEK_PORE_DROP
from dev.settings import FACE_MODEL_PATH
from stipple.analysis.analyzer import PhotoAnalyzer
from stipple.analysis.face import EYE_DISTANCE_MM
from stipple.core.clock import get_current_time


@pytest.fixture(scope="module")
def scan_analyzer():
    return PhotoAnalyzer(FACE_MODEL_PATH)


@pytest.fixture
def sample_photo(client):
    return client.get("/dev/sample-face").content


@pytest.fixture
def seeded_scans(client):
    body = {"email": "history@example.com", "tier": "max", "hasHistory": True}
    token = client.post("/dev/sessions", json=body).json()["token"]
    return client.get("/scans", headers={"Authorization": f"Bearer {token}"}).json()["items"]


def test_sample_face_gives_five_complete_zones(create_user, complete_scan, sample_photo):
    zones = complete_scan(create_user(), photo=sample_photo)["zones"]

    assert len(zones) == 5
    assert all(zone["poreType"] and zone["grid"] and zone["guidance"] for zone in zones)


@pytest.mark.parametrize("byte_count", [0, 10, 5000])
def test_truncated_photo_fails_as_unreadable(create_user, complete_scan, sample_photo, byte_count):
    scan = complete_scan(create_user(), photo=sample_photo[:byte_count])

    assert scan["errorCode"] == "unreadable_file"


def test_face_detection_locates_the_eyes(client, sample_photo):
    [face] = client.post("/dev/face-detections", files={"image": sample_photo}).json()

    right_eye, left_eye = face["eyes"]
    expected_distance = EYE_DISTANCE_MM * SAMPLE_CAMERA.pixels_per_mm
    assert left_eye["x"] - right_eye["x"] == pytest.approx(expected_distance, rel=0.05)


def test_face_detection_refuses_an_unreadable_image(client):
    assert client.post("/dev/face-detections", files={"image": b"text"}).status_code == 422


def test_seeded_history_ends_yesterday(seeded_scans):
    yesterday = (get_current_time() - timedelta(days=1)).astimezone().date()

    assert date.fromisoformat(seeded_scans[0]["scanDay"]) == yesterday


def test_seeded_pores_improve_on_the_cheeks_only(seeded_scans):
    improved_zones = [
        newest["zone"]
        for newest, oldest in zip(seeded_scans[0]["zones"], seeded_scans[-1]["zones"], strict=True)
        if oldest["poreSize"] - newest["poreSize"] > CHEEK_PORE_DROP / 2
    ]

    assert improved_zones == ["left_cheek", "right_cheek"]
