"""Rendered labels of an invented product, for the dev entry point and for tests."""

import io
import textwrap
from collections.abc import Sequence

from PIL import Image, ImageDraw, ImageFont

SAMPLE_BRAND = "Fernhollow"
SAMPLE_PRODUCT_NAME = "Dewdrop Balancing Serum"
SAMPLE_INGREDIENTS = (
    "Aqua (Water)",
    "Glycerin",
    "Niacinamide",
    "Propanediol",
    "Caprylic/Capric Triglyceride",
    "Cetearyl Alcohol",
    "Salicylic Acid",
    "Zinc PCA",
    "Panthenol",
    "Sodium Hyaluronate",
    "Centella Asiatica Extract",
    "1,2-Hexanediol",
    "Xanthan Gum",
    "Citric Acid",
    "Phenoxyethanol",
    "Parfum",
    "Limonene",
    "Linalool",
)

LABEL_SIZE = (1200, 1200)
MARGIN = 100
PAPER_COLOR = "#f4efe6"
INK_COLOR = "#26352c"
BODY_FONT_SIZE = 36
BODY_LINE_LENGTH = 54


def draw_back_label(
    ingredients: Sequence[str] = SAMPLE_INGREDIENTS,
    paper_color: str = PAPER_COLOR,
    ink_color: str = INK_COLOR,
    line_spacing: float = 1.3,
) -> Image.Image:
    """Draw the brand, the name, directions, the ingredient list and an address."""
    paragraphs = (
        (SAMPLE_BRAND, 52),
        (SAMPLE_PRODUCT_NAME, 76),
        (
            "Directions: Apply a few drops to clean skin, morning and evening. "
            "If it gets into your eyes, rinse with water.",
            BODY_FONT_SIZE,
        ),
        (f"Ingredients: {', '.join(ingredients)}.", BODY_FONT_SIZE),
        (f"Made in the UK for {SAMPLE_BRAND} Ltd, 1 Example Street, Exampleton", BODY_FONT_SIZE),
        ("30 ml", 48),
    )
    image = Image.new("RGB", LABEL_SIZE, paper_color)
    draw = ImageDraw.Draw(image)
    top: float = MARGIN
    for text, font_size in paragraphs:
        font = ImageFont.load_default(font_size)
        for line in textwrap.wrap(text, BODY_LINE_LENGTH):
            draw.text((MARGIN, top), line, ink_color, font)
            top += line_spacing * font_size
        top += BODY_FONT_SIZE
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=90, exif=image.getexif())
    return buffer.getvalue()


def render_sample_label() -> bytes:
    """Return the back of the pack as a JPEG."""
    return encode_jpeg(draw_back_label())


def render_front_label() -> bytes:
    """Return the front of the pack, which has no ingredient list, as a JPEG."""
    image = Image.new("RGB", LABEL_SIZE, PAPER_COLOR)
    draw = ImageDraw.Draw(image)
    for text, font_size, y in (
        (SAMPLE_BRAND, 80, 220),
        (textwrap.fill(SAMPLE_PRODUCT_NAME, 16), 116, 520),
        ("with Niacinamide + Zinc PCA", 46, 780),
        ("30 ml", 46, 1020),
    ):
        font = ImageFont.load_default(font_size)
        draw.text((image.width / 2, y), text, INK_COLOR, font, anchor="mm", align="center")
    return encode_jpeg(image)
