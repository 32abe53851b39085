from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest
from PIL import ExifTags, Image

from dev.analyze import analyze_file
from dev.faces import ZoneSkin, create_sample_scene, render_sample_photo
from stipple.domain.measurements import HiddenReason, NoShapeReason, ZoneMeasurement
from stipple.domain.skin import Zone
from tests.analysis.photos import encode_image, render_small_face


def encode_png(rgb):
    return encode_image(rgb, "PNG", compress_level=0)


@pytest.fixture(scope="module")
def face_pixels():
    return render_small_face(zones={Zone.LEFT_CHEEK: ZoneSkin(redness=1)})


@pytest.fixture(scope="module")
def analysis(photo_analyzer, face_pixels):
    return photo_analyzer.analyze_photo(encode_png(face_pixels))


def test_the_sample_face_gives_its_five_pore_shapes(photo_analyzer):
    scene = create_sample_scene()

    zones = photo_analyzer.analyze_photo(render_sample_photo()).zones

    assert [zone.pore_shape for zone in zones] == [
        scene.get_skin(zone).pores.shape for zone in Zone
    ]


def test_a_low_resolution_photo_keeps_its_scores_without_a_shape(analysis):
    assert [zone.zone for zone in analysis.zones if zone.scores] == list(Zone)
    assert {zone.no_shape_reason for zone in analysis.zones} == {NoShapeReason.LOW_RESOLUTION}


def test_a_hidden_zone_has_only_its_reason(photo_analyzer):
    zones = photo_analyzer.analyze_photo(encode_png(render_small_face(has_beard=True))).zones

    assert zones[-1] == ZoneMeasurement(Zone.CHIN, hidden_reason=HiddenReason.BEARD)


def test_left_is_the_subjects_left(analysis):
    assert max(analysis.zones, key=lambda zone: zone.scores.redness).zone is Zone.LEFT_CHEEK


def test_a_mirrored_photo_gives_the_same_zones(photo_analyzer, face_pixels, analysis):
    photo = encode_png(np.fliplr(face_pixels))

    assert photo_analyzer.analyze_photo(photo, is_mirrored=True).zones == analysis.zones


def test_a_mirrored_photo_with_exif_rotation_gives_the_same_zones(
    photo_analyzer, face_pixels, analysis
):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = encode_image(np.rot90(np.fliplr(face_pixels)), "PNG", exif=exif)

    assert photo_analyzer.analyze_photo(photo, is_mirrored=True).zones == analysis.zones


@pytest.mark.parametrize("turn_count", [1, 2, 3])
def test_a_rotated_photo_without_exif_gives_the_same_zones(
    photo_analyzer, face_pixels, analysis, turn_count
):
    photo = encode_png(np.rot90(face_pixels, turn_count))

    assert photo_analyzer.analyze_photo(photo).zones == analysis.zones


def test_concurrent_calls_give_the_sequential_results(photo_analyzer, face_pixels):
    photos = [encode_png(face_pixels), encode_png(np.fliplr(face_pixels))]
    expected = [photo_analyzer.analyze_photo(photo) for photo in photos]

    with ThreadPoolExecutor(max_workers=4) as executor:
        assert list(executor.map(photo_analyzer.analyze_photo, photos * 4)) == expected * 4


def test_the_analyze_command_reports_zones_as_the_api_does(
    photo_analyzer, face_pixels, analysis, tmp_path
):
    photo_path = tmp_path / "face.png"
    photo_path.write_bytes(encode_png(face_pixels))

    record = analyze_file(photo_analyzer, str(photo_path))

    assert record["errorCode"] is None
    assert record["zones"][0]["poreSize"] == analysis.zones[0].scores.pore_size


def test_the_analyze_command_reports_limited_detail(photo_analyzer, face_pixels, tmp_path):
    photo_path = tmp_path / "face.png"
    photo_path.write_bytes(encode_png(face_pixels))

    assert analyze_file(photo_analyzer, str(photo_path))["hasLimitedDetail"] is True


def test_the_analyze_command_reports_a_refusal(photo_analyzer):
    record = analyze_file(photo_analyzer, __file__)

    assert (record["errorCode"], record["zones"]) == ("unreadable_file", [])
