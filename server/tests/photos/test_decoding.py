import cv2
import numpy as np
import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from stipple.photos.decoding import Box, decode_photo
from stipple.photos.errors import PhotoRejectedError, RejectionCode
from stipple.photos.limits import open_photo
from tests.analysis.photos import encode_image

SKIN_COLOR = (200, 150, 120)
PLAIN_IMAGE = Image.new("RGB", (64, 48), SKIN_COLOR)
NOISE_PIXELS = np.random.default_rng(0).integers(256, size=(48, 64, 3), dtype=np.uint8)


def decode_pixels(photo):
    decoded_photo = decode_photo(photo)
    return decoded_photo.read_region(decoded_photo.bounds)


@pytest.mark.parametrize(
    ("mode", "image_format", "save_options"),
    [
        ("RGB", "JPEG", {}),
        ("RGB", "JPEG", {"progressive": True}),
        ("CMYK", "JPEG", {}),
        ("RGB", "MPO", {"save_all": True, "append_images": [Image.new("RGB", (64, 48))]}),
        ("RGBA", "PNG", {}),
        ("RGB", "WEBP", {"lossless": True}),
        ("RGB", "HEIF", {}),
    ],
)
def test_decodes_each_supported_format(mode, image_format, save_options):
    photo = encode_image(PLAIN_IMAGE.convert(mode), image_format, **save_options)

    assert decode_pixels(photo)[24, 32].tolist() == pytest.approx(SKIN_COLOR, abs=3)


def test_scales_16_bit_levels_to_8_bits():
    photo = encode_image(np.full((8, 8), 100 * 256, np.uint16), "PNG")

    assert (decode_pixels(photo) == 100).all()


def test_composites_transparent_pixels_on_white():
    photo = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert (decode_pixels(photo) == 255).all()


@pytest.mark.parametrize("orientation", range(1, 9))
def test_reads_a_region_in_upright_coordinates(orientation):
    image = Image.fromarray(NOISE_PIXELS)
    image.getexif()[ExifTags.Base.Orientation] = orientation
    photo = decode_photo(encode_image(image, "PNG", exif=image.getexif()))
    box = Box(3, 5, 20, 40)

    assert np.array_equal(photo.read_region(box), ImageOps.exif_transpose(image).crop(box))


def test_reads_luma_in_upright_coordinates():
    photo = decode_photo(encode_image(NOISE_PIXELS, "PNG")).rotate_clockwise()
    box = Box(3, 5, 20, 40)

    expected_luma = cv2.cvtColor(photo.read_region(box), cv2.COLOR_RGB2GRAY)
    assert np.array_equal(photo.read_luma(box), expected_luma)


@pytest.mark.parametrize("factor", [2, 3, 4])
def test_reduces_by_averaging_whole_blocks_from_the_upright_corner(factor):
    photo = decode_photo(encode_image(NOISE_PIXELS, "PNG")).rotate_clockwise()

    reduced = photo.read_region(Box(0, 0, 25, 37), 1 / factor)

    upright_image = Image.fromarray(np.rot90(NOISE_PIXELS, -1))
    expected = np.asarray(upright_image.reduce(factor, (0, 0, 24, 36)), float)
    assert reduced == pytest.approx(expected, abs=1)


@pytest.mark.parametrize("turn_count", [1, 2, 3])
def test_rotates_clockwise(turn_count):
    photo = decode_photo(encode_image(NOISE_PIXELS, "PNG"))

    for _ in range(turn_count):
        photo = photo.rotate_clockwise()

    assert np.array_equal(photo.read_region(photo.bounds), np.rot90(NOISE_PIXELS, -turn_count))


def test_converts_an_embedded_profile_to_srgb():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = b"bXYZ".join(
        part.replace(b"bXYZ", b"rXYZ") for part in srgb_profile.split(b"rXYZ")
    )
    photo = encode_image(PLAIN_IMAGE, "PNG", icc_profile=swapped_profile)

    assert decode_pixels(photo)[0, 0].tolist() == pytest.approx(SKIN_COLOR[::-1], abs=1)


def test_ignores_a_damaged_profile():
    photo = encode_image(PLAIN_IMAGE, "PNG", icc_profile=b"not a profile")

    assert (decode_pixels(photo) == SKIN_COLOR).all()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("exif", [b"Exif\0\0MM\0*", b"Exif\0\0not a TIFF header"])
def test_ignores_damaged_exif_data(image_format, exif):
    photo = encode_image(PLAIN_IMAGE, image_format, exif=exif)

    assert decode_photo(photo).bounds == Box(0, 0, *PLAIN_IMAGE.size)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_decodes_a_36_megapixel_photo_at_half_scale(image_format):
    image = Image.linear_gradient("L").resize((6000, 6000), Image.Resampling.NEAREST)

    photo = decode_photo(encode_image(image, image_format, method=0))

    assert photo.bounds == Box(0, 0, 3000, 3000)
    last_column = photo.read_region(Box(2999, 0, 3000, 3000))[:, 0, 1]
    assert last_column.tolist() == pytest.approx(np.linspace(0, 255, 3000), abs=4)


def test_header_check_refuses_a_format_that_needs_too_much_memory():
    photo = encode_image(Image.new("RGBA", (6000, 6000)), "WEBP", lossless=True, method=0)

    with pytest.raises(PhotoRejectedError, match=RejectionCode.TOO_MANY_PIXELS):
        open_photo(photo)


@pytest.mark.parametrize("trailer", [b"", b"\0\0\0\x18ftypmp42\xff\xcd\x01\xff\xd9SEFT"])
@pytest.mark.parametrize("is_progressive", [False, True])
def test_decodes_a_jpeg_without_an_end_marker(trailer, is_progressive):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = encode_image(NOISE_PIXELS, "JPEG", progressive=is_progressive, exif=exif)

    assert np.array_equal(decode_pixels(photo[:-2] + trailer), decode_pixels(photo))


def zero_scan_parameters(photo):
    return photo.replace(b"\x03\x11\x00\x3f\x00", b"\x03\x11\x00\x00\x00", 1)


def test_decodes_a_jpeg_with_zeroed_scan_parameters():
    photo = encode_image(NOISE_PIXELS, "JPEG")

    assert zero_scan_parameters(photo) != photo
    assert np.array_equal(decode_pixels(zero_scan_parameters(photo)), decode_pixels(photo))


def test_refuses_a_truncated_jpeg_with_zeroed_scan_parameters():
    photo = zero_scan_parameters(encode_image(NOISE_PIXELS, "JPEG"))

    with pytest.raises(PhotoRejectedError, match=RejectionCode.UNREADABLE_FILE):
        decode_photo(photo[:-50])


@pytest.mark.parametrize("is_progressive", [False, True])
def test_refuses_a_jpeg_that_lacks_its_last_blocks(is_progressive):
    photo = encode_image(NOISE_PIXELS, "JPEG", progressive=is_progressive)

    with pytest.raises(PhotoRejectedError, match=RejectionCode.UNREADABLE_FILE):
        decode_photo(photo[:-50])


@pytest.mark.parametrize(
    "replacement",
    [b"", bytes(300), NOISE_PIXELS.tobytes()[:300], bytes(range(255)) * 4],
    ids=["deleted", "zeroed", "random", "lengthened"],
)
@pytest.mark.parametrize(
    ("mode", "save_options"),
    [
        ("RGB", {}),
        ("RGB", {"progressive": True}),
        ("RGB", {"restart_marker_rows": 1}),
        ("CMYK", {}),
    ],
)
def test_refuses_a_jpeg_with_damaged_scan_data(replacement, mode, save_options):
    photo = encode_image(Image.fromarray(NOISE_PIXELS).convert(mode), "JPEG", **save_options)
    offset = len(photo) // 2

    with pytest.raises(PhotoRejectedError, match=RejectionCode.UNREADABLE_FILE):
        decode_photo(photo[:offset] + replacement + photo[offset + 300 :])


@pytest.mark.parametrize(
    ("original", "replacement"),
    [
        pytest.param(b"\xff\xd9", bytes(4096) + b"\xff\xd9", id="zero padding"),
        pytest.param(b"\xff\xd9", b"\x55" * 15 + b"\xff\xd9", id="alignment bytes"),
        pytest.param(b"\xff\xd9", b"\xff\xd9ftypmp42\xff\xcd\xff\xd9SEFT", id="trailing data"),
        pytest.param(b"\xff\xdb", b"\0\0\0\xff\xdb", id="bytes between header segments"),
        pytest.param(b"JFIF\0\1", b"JFIF\0\2", id="unknown JFIF version"),
    ],
)
@pytest.mark.parametrize("is_progressive", [False, True])
def test_decodes_a_jpeg_with_a_harmless_fault(original, replacement, is_progressive):
    photo = encode_image(NOISE_PIXELS, "JPEG", progressive=is_progressive)
    faulty_photo = photo.replace(original, replacement, 1)

    assert faulty_photo != photo
    assert np.array_equal(decode_pixels(faulty_photo), decode_pixels(photo))


def test_decodes_a_jpeg_with_padding_before_restart_markers():
    photo = encode_image(NOISE_PIXELS, "JPEG", restart_marker_rows=1)
    padded_photo = photo.replace(b"\xff\xd0", bytes(8) + b"\xff\xd0")

    assert padded_photo != photo
    assert np.array_equal(decode_pixels(padded_photo), decode_pixels(photo))


def test_refuses_a_truncated_jpeg_with_a_harmless_header_fault():
    photo = encode_image(NOISE_PIXELS, "JPEG").replace(b"\xff\xdb", b"\0\0\0\xff\xdb", 1)

    with pytest.raises(PhotoRejectedError, match=RejectionCode.UNREADABLE_FILE):
        decode_photo(photo[: len(photo) // 2])


def encode_nclx_photo(color, primaries, transfer_function=13):
    return encode_image(
        Image.new("RGB", (64, 64), color),
        "HEIF",
        quality=-1,
        save_nclx_profile=True,
        color_primaries=primaries,
        transfer_characteristics=transfer_function,
    )


@pytest.mark.parametrize(
    ("primaries", "stored_color"),
    [(1, SKIN_COLOR), (12, (192, 152, 125)), (9, (182, 154, 126))],
    ids=["sRGB", "Display P3", "BT.2020"],
)
def test_converts_the_primaries_of_an_nclx_box_to_srgb(primaries, stored_color):
    photo = encode_nclx_photo(stored_color, primaries)

    assert decode_pixels(photo)[0, 0].tolist() == pytest.approx(SKIN_COLOR, abs=3)


def test_refuses_hdr_levels():
    with pytest.raises(PhotoRejectedError, match=RejectionCode.UNREADABLE_FILE):
        decode_photo(encode_nclx_photo(SKIN_COLOR, 9, transfer_function=16))


@pytest.mark.parametrize("size", [(8100, 8100), (14000, 14000)])
def test_header_check_refuses_more_than_64_megapixels(size):
    header = encode_image(Image.new("1", size), "PNG")[:100]

    with pytest.raises(PhotoRejectedError, match=RejectionCode.TOO_MANY_PIXELS):
        open_photo(header)


@pytest.mark.parametrize("content", [b"", b"plain text", b"\xff\xd8\xff\xe0 damaged"])
def test_header_check_refuses_a_file_that_is_no_photo(content):
    with pytest.raises(PhotoRejectedError, match=RejectionCode.UNREADABLE_FILE):
        open_photo(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_refuses_a_truncated_file(image_format):
    photo = encode_image(NOISE_PIXELS, image_format)

    with pytest.raises(PhotoRejectedError, match=RejectionCode.UNREADABLE_FILE):
        decode_photo(photo[: len(photo) // 2])
