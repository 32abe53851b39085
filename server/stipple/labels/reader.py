"""The label reader that runs OCR on the server."""

import math
from collections.abc import Iterable
from dataclasses import replace
from statistics import fmean
from typing import NamedTuple

from rapidfuzz import fuzz

from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.parser import ParsedIngredient
from stipple.ingredients.reading import read_ingredient_text
from stipple.labels.completeness import has_missing_row
from stipple.labels.correction import correct_ingredient, is_legible
from stipple.labels.direction import find_reading_direction, group_by_direction
from stipple.labels.geometry import LineShape
from stipple.labels.ingredient_block import find_ingredient_block
from stipple.labels.layout import arrange_rows
from stipple.labels.ocr_models import OcrModels
from stipple.labels.preview import detect_previews
from stipple.labels.product_identity import find_product_identity
from stipple.labels.remaining_text import collect_crosswise_text, collect_remaining_text
from stipple.labels.text_lines import FIRST_READING, SECOND_READING, TextLine, read_text_lines
from stipple.labels.types import LabelIngredient, LabelReading
from stipple.labels.upright_view import CROP_MARGIN_IN_LINES, UprightView, create_upright_view
from stipple.photos.arrays import ByteImage
from stipple.photos.decoding import decode_photo
from stipple.photos.errors import PhotoRejectedError, RejectionCode
from stipple.photos.memory import reserve_photo_memory

# A process reads one label at a time. On four cores this leaves one for requests.
DEFAULT_THREAD_COUNT = 3
MAX_PHOTO_SIDE = 4096
# The peak memory of one reading, beyond the decoded photo.
READING_BYTES = 430_000_000
MAX_CLOSE_UP_AREA_RATIO = 0.6
# A close-up does not settle a few uncertain names: they are rare names, or blurred.
MAX_UNCERTAIN_FRACTION = 0.2
# A list with more low-confidence lines is read again, widened, which suits condensed type.
MAX_LOW_CONFIDENCE_FRACTION = 0.25
LOW_CONFIDENCE = 0.92
SECOND_READING_WIDENING = 1.5
# Unread text that is this similar to a part of the second reading has been read after all.
MIN_REREAD_SIMILARITY = 85
# Lines with a lower mean confidence may be upside down.
MIN_UPRIGHT_CONFIDENCE = 0.85
VIEW_MARGINS_IN_LINES = (CROP_MARGIN_IN_LINES, 12, 36)
# A shorter line may be a symbol.
MIN_WORD_LENGTH = 4


class Panel(NamedTuple):
    """The text of a photo that runs in one direction."""

    reading: LabelReading
    lines: list[TextLine]
    view: UprightView


class OcrLabelReader:
    """A thread-safe `LabelReader`. Each call uses up to `thread_count` threads."""

    def __init__(self, thread_count: int = DEFAULT_THREAD_COUNT) -> None:
        self._models = OcrModels(thread_count)

    def read_label(self, photo: bytes) -> LabelReading:
        with reserve_photo_memory(photo, READING_BYTES):
            return self._read_photo(photo)

    def _read_photo(self, photo: bytes) -> LabelReading:
        image = _decode_rgb_image(photo)
        for shapes in detect_previews(self._models, image):
            reading = self._read_panels(image, shapes)
            if reading.ingredients:
                break
        return reading

    def _read_panels(self, image: ByteImage, shapes: list[LineShape]) -> LabelReading:
        """Each panel's view can be as large as `image`, and is freed on return."""
        panels = [self._read_panel(image, group) for group in group_by_direction(shapes)]
        return merge_panels(self._improve_best_panel(panels))

    def _read_panel(self, image: ByteImage, shapes: list[LineShape]) -> Panel:
        """The samples of lines that the preview merged are illegible, and can give either angle."""
        angle = find_reading_direction(self._models, image, shapes)
        panel = self._read_at_angle(image, shapes, angle)
        is_upright = _measure_confidence(panel) >= MIN_UPRIGHT_CONFIDENCE
        if is_upright or panel.reading.ingredients or not panel.lines:
            return panel
        rotated_panel = self._read_at_angle(image, shapes, angle + math.pi)
        return max(panel, rotated_panel, key=_measure_confidence)

    def _read_at_angle(self, image: ByteImage, shapes: list[LineShape], angle: float) -> Panel:
        """Widen the view while text reaches its edge, because the preview can miss small print."""
        for margin in VIEW_MARGINS_IN_LINES:
            view = create_upright_view(image, shapes, angle, margin, self._models.executor)
            lines = read_text_lines(self._models, view, FIRST_READING)
            if not any(view.may_cut_off_text(line.shape) for line in lines if _has_words(line)):
                break
        return Panel(interpret_lines(lines), lines, view)

    def _improve_best_panel(self, panels: list[Panel]) -> list[Panel]:
        """Return `panels`, with a second reading merged into the one with the longest list."""
        best = max(panels, key=_count_ingredients, default=None)
        if best is None or not best.lines or not (second_reading := self._reread_list(best)):
            return panels
        improved = best._replace(reading=merge_readings(best.reading, second_reading))
        return [improved if panel is best else panel for panel in panels]

    def _reread_list(self, panel: Panel) -> LabelReading | None:
        """Read a partial list again if it was hard to read, or is faulty and small in its view."""
        reading, lines, view = panel
        if reading.ingredients and not reading.is_partial:
            return None
        block = find_ingredient_block(lines)
        list_lines = block.lines if block else lines
        list_shapes = [line.shape for line in list_lines]
        low_confidence_count = sum(line.confidence < LOW_CONFIDENCE for line in list_lines)
        if low_confidence_count > MAX_LOW_CONFIDENCE_FRACTION * len(list_lines):
            return self._read_view(
                view.crop(list_shapes, self._models.executor), SECOND_READING_WIDENING
            )
        uncertain_count = sum(item.is_uncertain for item in reading.ingredients)
        has_few_faults = uncertain_count <= MAX_UNCERTAIN_FRACTION * len(reading.ingredients)
        # A close-up does not restore a heading or a line's end that the photo lacks.
        is_clearly_read = not low_confidence_count and not has_missing_row(arrange_rows(list_lines))
        if block and has_few_faults and (block.is_complete or is_clearly_read):
            return None
        list_view = view.crop(list_shapes, self._models.executor)
        is_small = list_view.image.size <= MAX_CLOSE_UP_AREA_RATIO * view.image.size
        return self._read_view(list_view, widening=1) if is_small else None

    def _read_view(self, view: UprightView, widening: float) -> LabelReading:
        return interpret_lines(read_text_lines(self._models, view, SECOND_READING, widening))


def _decode_rgb_image(photo: bytes) -> ByteImage:
    # The models need no exact colors, so the color profile is not applied.
    decoded_photo = replace(decode_photo(photo), convert_to_srgb=None)
    bounds = decoded_photo.bounds
    scale = min(MAX_PHOTO_SIDE / max(bounds.width, bounds.height), 1)
    if scale * min(bounds.width, bounds.height) < 1:
        raise PhotoRejectedError(RejectionCode.UNREADABLE_FILE)
    return decoded_photo.read_region(bounds, scale)


def _has_words(line: TextLine) -> bool:
    letter_count = sum(map(str.isalpha, line.text))
    return letter_count >= MIN_WORD_LENGTH and line.confidence >= MIN_UPRIGHT_CONFIDENCE


def _measure_confidence(panel: Panel) -> float:
    """Return the mean confidence of the characters in `panel`."""
    return fmean([line.confidence for line in panel.lines for _ in line.text] or [0])


def _count_ingredients(panel: Panel) -> int:
    return len(panel.reading.ingredients)


def merge_panels(panels: list[Panel]) -> LabelReading:
    """Take the best list, or else the first panel, and account for the other panels' lines."""
    if not panels:
        return interpret_lines([])
    best, *others = sorted(panels, key=_count_ingredients, reverse=True)
    crosswise = collect_crosswise_text([line for panel in others for line in panel.lines])
    named_reading = next(
        (panel.reading for panel in panels if panel.reading.product_name), best.reading
    )
    return replace(
        best.reading,
        product_name=named_reading.product_name,
        brand=named_reading.brand,
        unread_texts=(*best.reading.unread_texts, *crosswise.unread_texts),
        other_text="\n".join((best.reading.other_text, *crosswise.other_texts)).strip(),
    )


def merge_readings(photo_reading: LabelReading, list_reading: LabelReading) -> LabelReading:
    """Take the better list. What only `photo_reading` saw is kept as unread text."""
    if _score_reading(list_reading) <= _score_reading(photo_reading):
        return photo_reading
    names = (item.ingredient.printed_name for item in list_reading.ingredients)
    list_key = make_lookup_key(" ".join((*names, *list_reading.unread_texts)))
    certain_names = (
        item.ingredient.printed_name for item in photo_reading.ingredients if not item.is_uncertain
    )
    missed_texts = [
        text
        for text in (*certain_names, *photo_reading.unread_texts)
        if fuzz.partial_ratio(make_lookup_key(text), list_key) < MIN_REREAD_SIMILARITY
    ]
    return replace(
        list_reading,
        product_name=photo_reading.product_name,
        brand=photo_reading.brand,
        unread_texts=(*list_reading.unread_texts, *missed_texts),
        other_text=f"{photo_reading.other_text}\n{list_reading.other_text}".strip(),
    )


def _score_reading(reading: LabelReading) -> int:
    return sum(-1 if item.is_uncertain else 2 for item in reading.ingredients)


def interpret_lines(lines: list[TextLine]) -> LabelReading:
    block = find_ingredient_block(lines)
    product_name, brand = find_product_identity(lines, block.lines if block else [])
    if block is None:
        return LabelReading((), is_partial=False, product_name=product_name, brand=brand)
    list_reading = read_ingredient_text(block.text)
    ingredients = _correct_ingredients(list_reading.ingredients)
    remaining = collect_remaining_text(lines, block)
    is_complete = block.is_complete and all(is_legible(item.ingredient) for item in ingredients)
    return LabelReading(
        ingredients,
        is_partial=not is_complete,
        product_name=product_name,
        brand=brand,
        unread_texts=(*list_reading.unread_texts, *remaining.unread_texts),
        other_text="\n".join((list_reading.other_text, *remaining.other_texts)).strip(),
        gaps=list_reading.gaps,
    )


def _correct_ingredients(ingredients: Iterable[ParsedIngredient]) -> tuple[LabelIngredient, ...]:
    items: dict[str, LabelIngredient] = {}
    for ingredient in ingredients:
        for item in correct_ingredient(ingredient):
            items.setdefault(make_lookup_key(item.ingredient.printed_name), item)
    return tuple(items.values())
