"""Runs the real OCR models on rendered labels."""

import textwrap
from concurrent.futures import ThreadPoolExecutor

import cv2
import numpy as np
import pytest
from PIL import ExifTags, Image, ImageDraw, ImageFont

from dev.labels import (
    INK_COLOR,
    PAPER_COLOR,
    SAMPLE_BRAND,
    SAMPLE_INGREDIENTS,
    SAMPLE_PRODUCT_NAME,
    draw_back_label,
    encode_jpeg,
    render_front_label,
    render_sample_label,
)
from stipple.labels.geometry import LineShape
from stipple.labels.reader import OcrLabelReader
from stipple.labels.types import LabelReading
from stipple.photos.errors import PhotoRejectedError

LIST_TEXT = f"Ingredients: {', '.join(SAMPLE_INGREDIENTS)}."
DIRECTIONS = "Apply a few drops to your face, morning and evening."


@pytest.fixture(scope="module")
def reader():
    return OcrLabelReader(thread_count=1)


@pytest.fixture(scope="module")
def sample_reading(reader):
    return reader.read_label(render_sample_label())


@pytest.fixture(scope="module")
def front_reading(reader):
    return reader.read_label(render_front_label())


def get_printed_names(reading):
    return tuple(item.ingredient.printed_name for item in reading.ingredients)


def read_names(reader, image):
    return get_printed_names(reader.read_label(encode_jpeg(image)))


def draw_text(image, position, text, font_size=36):
    ImageDraw.Draw(image).text(position, text, INK_COLOR, ImageFont.load_default(font_size))


def add_side_text(image, text):
    """Return `image` with a panel on its right, in which `text` runs upwards."""
    panel = Image.new("RGB", (image.height, 400), PAPER_COLOR)
    draw_text(panel, (50, 50), text)
    pack = Image.new("RGB", (image.width + panel.height, image.height))
    pack.paste(image)
    pack.paste(panel.rotate(90, expand=True), (image.width, 0))
    return pack


def wrap_around_cylinder(image):
    rows, columns = np.indices((image.height, image.width), np.float32)
    max_angle = 1.1
    angles = np.arcsin((2 * columns / image.width - 1) * np.sin(max_angle, dtype=np.float32))
    source_x = (angles / max_angle + 1) * image.width / 2
    source_y = rows + 200 * (1 - np.cos(angles))
    return Image.fromarray(cv2.remap(np.asarray(image), source_x, source_y, cv2.INTER_CUBIC))


def test_reads_the_list_without_directions_or_address(sample_reading):
    assert get_printed_names(sample_reading) == SAMPLE_INGREDIENTS


def test_clear_label_is_not_partial(sample_reading):
    assert not sample_reading.is_partial


def test_reads_name_and_brand_above_the_list(sample_reading):
    assert (sample_reading.product_name, sample_reading.brand) == (
        SAMPLE_PRODUCT_NAME,
        SAMPLE_BRAND,
    )


def test_front_of_pack_gives_name_and_brand_only(front_reading):
    assert front_reading == LabelReading((), False, SAMPLE_PRODUCT_NAME, SAMPLE_BRAND)


@pytest.mark.parametrize("degrees", [20, 45, 90, 180, 270])
def test_reads_a_rotated_photo(reader, degrees):
    image = draw_back_label().rotate(degrees, Image.Resampling.BICUBIC, expand=True)
    assert read_names(reader, image) == SAMPLE_INGREDIENTS


def test_applies_a_mirrored_exif_orientation(reader):
    image = draw_back_label().transpose(Image.Transpose.TRANSPOSE)
    image.getexif()[ExifTags.Base.Orientation] = 5
    assert read_names(reader, image) == SAMPLE_INGREDIENTS


def test_reads_curved_print(reader):
    assert read_names(reader, wrap_around_cylinder(draw_back_label())) == SAMPLE_INGREDIENTS


def test_reads_tightly_spaced_condensed_print_on_a_bottle(reader):
    image = draw_back_label(line_spacing=0.85).resize((780, 1200), Image.Resampling.LANCZOS)
    assert read_names(reader, wrap_around_cylinder(image)) == SAMPLE_INGREDIENTS


def test_reads_light_print_on_a_dark_label(reader):
    image = draw_back_label(paper_color="#1b2440", ink_color="#dde3f0")
    assert read_names(reader, image) == SAMPLE_INGREDIENTS


def test_reads_small_print_in_a_large_photo(reader):
    image = Image.new("RGB", (3000, 4000), "gray")
    image.paste(draw_back_label().reduce(2), (1200, 1700))
    assert read_names(reader, image) == SAMPLE_INGREDIENTS


def test_reads_small_print_far_from_a_large_name(reader):
    image = Image.new("RGB", (3000, 4000), PAPER_COLOR)
    draw_text(image, (300, 200), SAMPLE_PRODUCT_NAME, font_size=160)
    draw_text(image, (1200, 3000), textwrap.fill(LIST_TEXT, 54), font_size=19)
    assert read_names(reader, image) == SAMPLE_INGREDIENTS


def test_reads_a_condensed_list_beside_wider_print(reader):
    image = Image.new("RGB", (2000, 1500), PAPER_COLOR)
    draw_text(image, (50, 50), f"{DIRECTIONS} {DIRECTIONS}\n" * 3)
    image.paste(draw_back_label().resize((720, 1200), Image.Resampling.LANCZOS), (0, 300))
    assert read_names(reader, image) == SAMPLE_INGREDIENTS


def test_reads_a_list_that_is_printed_across_the_other_text(reader):
    image = Image.new("RGB", (1200, 1200), PAPER_COLOR)
    draw_text(image, (50, 50), f"{DIRECTIONS}\n" * 12)
    image = add_side_text(image, textwrap.fill(LIST_TEXT, 54))
    assert read_names(reader, image) == SAMPLE_INGREDIENTS


def test_names_printed_across_the_list_are_unread(reader):
    image = add_side_text(draw_back_label(), "Lanolin, Arachis Hypogaea Oil")
    assert reader.read_label(encode_jpeg(image)).unread_texts == ("Lanolin, Arachis Hypogaea Oil",)


def test_warning_printed_across_the_list_is_kept_for_the_avoid_check(reader):
    image = add_side_text(draw_back_label(), "This product contains peanuts")
    assert "contains peanuts" in reader.read_label(encode_jpeg(image)).other_text


def test_short_lines_across_the_list_are_kept_in_reading_order(reader):
    text = "Contains\nlanolin and\npeanut oil"
    image = add_side_text(draw_back_label(), text)
    assert text in reader.read_label(encode_jpeg(image)).other_text


@pytest.mark.parametrize("degrees", [0, 90], ids=["upright", "sideways"])
@pytest.mark.parametrize("text", ["Contains sesame", "With real\nsesame"])
def test_few_words_across_the_list_are_kept_in_a_large_photo(reader, text, degrees):
    image = Image.new("RGB", (3000, 4000), PAPER_COLOR)
    image.paste(add_side_text(draw_back_label().resize((2100, 2100)), text), (200, 600))
    photo = encode_jpeg(image.rotate(degrees, expand=True))
    assert "sesame" in reader.read_label(photo).other_text


def test_reads_a_label_whose_samples_gave_the_opposite_direction(reader, monkeypatch):
    monkeypatch.setattr("stipple.labels.reader.find_reading_direction", lambda *_: np.pi)
    assert read_names(reader, draw_back_label()) == SAMPLE_INGREDIENTS


def test_reads_the_lines_that_the_preview_missed(reader, monkeypatch):
    first_list_line = LineShape(np.linspace((100, 540), (900, 540), 24), height=40)
    monkeypatch.setattr("stipple.labels.reader.detect_previews", lambda *_: [[first_list_line]])
    assert read_names(reader, draw_back_label()) == SAMPLE_INGREDIENTS


def test_reads_a_list_that_spans_several_detector_bands(reader, monkeypatch):
    monkeypatch.setattr("stipple.labels.ocr_models.MAX_BAND_PIXEL_COUNT", 300_000)
    assert read_names(reader, draw_back_label()) == SAMPLE_INGREDIENTS


@pytest.mark.parametrize(
    "box",
    [(0, 0, 1200, 590), (0, 0, 700, 1200), (0, 560, 1200, 1200)],
    ids=["end", "side", "start"],
)
def test_list_cut_off_by_the_frame_is_partial(reader, box):
    assert reader.read_label(encode_jpeg(draw_back_label().crop(box))).is_partial


def test_list_with_a_row_hidden_by_glare_is_partial(reader):
    image = draw_back_label()
    ImageDraw.Draw(image).rectangle((0, 560, 1200, 606), PAPER_COLOR)
    assert reader.read_label(encode_jpeg(image)).is_partial


@pytest.mark.parametrize(
    "glare_box",
    [(598, 704, 900, 752), (679, 752, 950, 800)],
    ids=["before a long name", "last name"],
)
def test_list_with_glare_over_the_last_name_of_a_row_is_partial(reader, glare_box):
    image = draw_back_label()
    ImageDraw.Draw(image).rectangle(glare_box, "white")
    reading = reader.read_label(encode_jpeg(image))
    assert (len(reading.ingredients), reading.is_partial) == (len(SAMPLE_INGREDIENTS) - 1, True)


def test_white_sticker_over_a_row_end_on_white_paper_is_partial(reader):
    image = draw_back_label(paper_color="white")
    ImageDraw.Draw(image).rectangle((669, 517, 1000, 562), "white")
    reading = reader.read_label(encode_jpeg(image))
    assert ("Niacinamide" in get_printed_names(reading), reading.is_partial) == (False, True)


def test_list_on_white_paper_has_no_glare(reader):
    assert not reader.read_label(encode_jpeg(draw_back_label(paper_color="white"))).is_partial


@pytest.mark.parametrize("size", [(800, 600), (1, 1), (4000, 2)])
def test_photo_without_text_gives_an_empty_reading(reader, size):
    photo = encode_jpeg(Image.new("RGB", size, "white"))
    assert reader.read_label(photo) == LabelReading((), False, None, None)


def test_rejects_a_file_that_is_no_photo(reader):
    with pytest.raises(PhotoRejectedError, match="unreadable_file"):
        reader.read_label(b"Aqua, Glycerin")


def test_thread_count_does_not_change_the_reading(sample_reading):
    assert OcrLabelReader(thread_count=3).read_label(render_sample_label()) == sample_reading


def test_concurrent_calls_give_the_results_of_single_calls(reader, sample_reading, front_reading):
    with ThreadPoolExecutor() as executor:
        readings = executor.map(reader.read_label, (render_sample_label(), render_front_label()))
    assert list(readings) == [sample_reading, front_reading]
