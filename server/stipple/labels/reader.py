"""The label reader that runs OCR on the server."""

import cv2

from stipple.analysis.photo import decode_photo
from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.parser import parse_ingredient_list
from stipple.labels.correction import correct_ingredient, is_legible
from stipple.labels.ingredient_block import find_ingredient_block
from stipple.labels.ocr_models import OcrModels
from stipple.labels.product_identity import find_product_identity
from stipple.labels.text_lines import TextLine, read_text_lines
from stipple.labels.types import LabelIngredient, LabelReading

MAX_PHOTO_SIDE = 4096


class OcrLabelReader:
    """A thread-safe `LabelReader`. Each call uses up to `thread_count` threads."""

    def __init__(self, thread_count: int = 2) -> None:
        self._models = OcrModels(thread_count)

    def read_label(self, photo: bytes) -> LabelReading:
        decoded_photo = decode_photo(photo)
        bounds = decoded_photo.bounds
        scale = min(MAX_PHOTO_SIDE / max(bounds.width, bounds.height), 1)
        bgr_image = cv2.cvtColor(decoded_photo.read_region(bounds, scale), cv2.COLOR_RGB2BGR)
        return interpret_lines(read_text_lines(self._models, bgr_image))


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
