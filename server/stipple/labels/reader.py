"""The label reader that runs OCR on the server."""

from dataclasses import replace

import cv2

from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.parser import parse_ingredient_list
from stipple.labels.correction import correct_ingredient, is_legible
from stipple.labels.ingredient_block import find_ingredient_block
from stipple.labels.ocr_models import OcrModels
from stipple.labels.product_identity import find_product_identity
from stipple.labels.text_lines import TextLine, read_text_lines
from stipple.labels.types import LabelIngredient, LabelReading
from stipple.labels.upright_view import UprightView, create_upright_view
from stipple.photos.arrays import ByteImage
from stipple.photos.decoding import decode_photo
from stipple.photos.errors import PhotoRejectedError, RejectionCode

MAX_PHOTO_SIDE = 4096
MAX_CLOSE_UP_AREA_RATIO = 0.6


class OcrLabelReader:
    """A thread-safe `LabelReader`. Each call uses up to `thread_count` threads."""

    def __init__(self, thread_count: int = 2) -> None:
        self._models = OcrModels(thread_count)

    def read_label(self, photo: bytes) -> LabelReading:
        view = create_upright_view(self._models, _decode_bgr_image(photo))
        if view is None:
            return interpret_lines([])
        lines = read_text_lines(self._models, view)
        reading = interpret_lines(lines)
        if reading.is_partial and (close_up := self._read_close_up(view, lines)):
            best = max(reading, close_up, key=_score_reading)
            return replace(reading, ingredients=best.ingredients, is_partial=best.is_partial)
        return reading

    def _read_close_up(self, view: UprightView, lines: list[TextLine]) -> LabelReading | None:
        """Read the list again at a higher resolution, if it fills only a small part of `view`."""
        block = find_ingredient_block(lines)
        close_up_view = view.crop([line.shape for line in block.lines]) if block else view
        if close_up_view.image.size > MAX_CLOSE_UP_AREA_RATIO * view.image.size:
            return None
        return interpret_lines(read_text_lines(self._models, close_up_view))


def _decode_bgr_image(photo: bytes) -> ByteImage:
    decoded_photo = decode_photo(photo)
    bounds = decoded_photo.bounds
    scale = min(MAX_PHOTO_SIDE / max(bounds.width, bounds.height), 1)
    if scale * min(bounds.width, bounds.height) < 1:
        raise PhotoRejectedError(RejectionCode.UNREADABLE_FILE)
    return cv2.cvtColor(decoded_photo.read_region(bounds, scale), cv2.COLOR_RGB2BGR)


def _score_reading(reading: LabelReading) -> int:
    return sum(-1 if item.is_uncertain else 2 for item in reading.ingredients)


def interpret_lines(lines: list[TextLine]) -> LabelReading:
    block = find_ingredient_block(lines)
    product_name, brand = find_product_identity(lines, block.lines if block else [])
    if block is None:
        return LabelReading((), is_partial=False, product_name=product_name, brand=brand)
    ingredients = _read_ingredients(block.text)
    is_complete = block.is_complete and all(is_legible(item.ingredient) for item in ingredients)
    return LabelReading(ingredients, not is_complete, product_name, brand)


def _read_ingredients(text: str) -> tuple[LabelIngredient, ...]:
    items: dict[str, LabelIngredient] = {}
    for ingredient in parse_ingredient_list(text):
        for item in correct_ingredient(ingredient):
            items.setdefault(make_lookup_key(item.ingredient.printed_name), item)
    return tuple(items.values())
