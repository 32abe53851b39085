import weakref
from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace

import pytest
from PIL import Image

from stipple.photos.limits import MAX_DECODING_BYTES, estimate_decoding_bytes
from stipple.photos.memory import reserve_photo_memory
from tests.analysis.photos import encode_image

BLOCKED_TIMEOUT_SECONDS = 0.5
TIMEOUT_SECONDS = 30


def encode_blank_photo(width, height):
    return encode_image(Image.new("1", (width, height)), "PNG")


def reserve_and_release(photo):
    with reserve_photo_memory(photo, 0):
        return True


@pytest.fixture
def thread_pool():
    with ThreadPoolExecutor(2) as thread_pool:
        yield thread_pool


def test_two_12_megapixel_photos_run_at_once(thread_pool):
    photo = encode_blank_photo(3000, 4000)

    with reserve_photo_memory(photo, 0):
        assert thread_pool.submit(reserve_and_release, photo).result(TIMEOUT_SECONDS)


def test_two_64_megapixel_photos_run_in_turn(thread_pool):
    photo = encode_blank_photo(8000, 8000)

    with reserve_photo_memory(photo, 0):
        future = thread_pool.submit(reserve_and_release, photo)
        with pytest.raises(TimeoutError):
            future.result(BLOCKED_TIMEOUT_SECONDS)

    assert future.result(TIMEOUT_SECONDS)


def test_scan_waits_for_memory(thread_pool, create_user, complete_scan):
    with reserve_photo_memory(b"", 2 * MAX_DECODING_BYTES):
        future = thread_pool.submit(complete_scan, create_user())
        with pytest.raises(TimeoutError):
            future.result(BLOCKED_TIMEOUT_SECONDS)

    assert future.result(TIMEOUT_SECONDS)["status"] == "ready"


def test_small_photo_does_not_overtake_a_waiting_large_one(thread_pool):
    large_photo, small_photo = encode_blank_photo(8000, 8000), encode_blank_photo(100, 100)

    with reserve_photo_memory(large_photo, 0):
        for photo in (large_photo, small_photo):
            with pytest.raises(TimeoutError):
                thread_pool.submit(reserve_and_release, photo).result(BLOCKED_TIMEOUT_SECONDS)


def test_error_does_not_keep_the_decoded_photo():
    references = []

    def reject_photo():
        image = Image.new("RGB", (8, 8))
        references.append(weakref.ref(image))
        raise ValueError

    with pytest.raises(ValueError) as error_info, reserve_photo_memory(b"", 0):
        reject_photo()

    assert (error_info.type, references[0]()) == (ValueError, None)


@pytest.mark.parametrize(
    ("image_format", "info"),
    [
        ("JPEG", {"progressive": True}),
        ("HEIF", {"chroma": 420, "bit_depth": 8}),
        ("HEIF", {"chroma": 420, "bit_depth": 10, "tiling": {}}),
    ],
)
def test_64_megapixel_phone_photo_fits_the_memory_limit(image_format, info):
    header = SimpleNamespace(format=image_format, mode="RGB", width=9280, height=6944, info=info)

    assert estimate_decoding_bytes(header) <= MAX_DECODING_BYTES
