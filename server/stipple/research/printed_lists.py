"""Finds the passages of a page's text that are ingredient lists."""

import re
from collections.abc import Iterator, Sequence
from functools import lru_cache
from itertools import islice, pairwise, takewhile

from stipple.ingredients.lexicon import is_lexicon_word, list_words
from stipple.ingredients.parser import MAX_LIST_LENGTH, parse_ingredient_list
from stipple.ingredients.prose import has_prose_word, resembles_ingredient
from stipple.ingredients.reference import find_reference_ingredient
from stipple.ingredients.reference_table import Role
from stipple.ingredients.sections import has_heading, split_sections
from stipple.research.text_blocks import CELL_SEPARATOR, TextBlock

MIN_INGREDIENT_FRACTION = 0.5
MIN_LEXICON_WORD_FRACTION = 0.25
MAX_CAPTION_WORD_COUNT = 8
MAX_INTERRUPTION_BLOCK_COUNT = 2
MAX_FOOTNOTE_BLOCK_COUNT = 3
SECTION_HEADING_LEVEL = 2
MIN_UNTITLED_LIST_LENGTH = 5
# A formula has ingredients with these roles. A menu or a list of highlights names actives alone.
BASE_ROLES = frozenset((Role.SOLVENT, Role.PRESERVATIVE, Role.EMULSIFIER, Role.TEXTURE))
MIN_BASE_INGREDIENT_COUNT = 2

ROW_NUMBER = re.compile(rf"^\d+\.?{re.escape(CELL_SEPARATOR)}")
ELLIPSIS = re.compile(r"…|\.{3}")
# What follows such a caption is not the product's list.
OTHER_CAPTION = re.compile(
    r"\b(?:free (?:from|of)|without|leave out|not? (?:in|contain|use)|never|key|hero|star|featured"
    r"|highlights?|benefits|shop by|categor(?:y|ies)|directions?|how to|reviews?|also like|ohne"
    r"|sans|anwendung)\b",
    re.IGNORECASE,
)
ADDENDUM = re.compile(
    r"\W*(?:(?:also |may )?contains?|allerg|\+/-|(?:see|view) (?:the )?full ingr)", re.IGNORECASE
)
LIST_PART_HEADING = re.compile(r"\b(?:inactive|active|other|medicinal) ingr", re.IGNORECASE)
LIST_SUBHEADING = re.compile(
    r"\d ?%|\b(?:per ?cent|preservatives?|colou?rants|allergens|may contain)\b", re.IGNORECASE
)
WATER_OPENING = re.compile(r"(?:[\w ]+: ?)?(?:aqua|water|eau) ?(?:[,/(•]|$)", re.IGNORECASE)


def find_printed_lists(blocks: Sequence[TextBlock]) -> Iterator[str]:
    """Yield each list as text for the parser."""
    return (join_blocks(blocks[start:end]) for start, end in find_list_spans(blocks))


def find_list_notes(blocks: Sequence[TextBlock]) -> Iterator[str]:
    """Yield the text outside the lists that may name an ingredient.

    That is the first list's further table columns and footnotes, names under the next heading,
    and any "Contains" warning.
    """
    for start, end in islice(find_list_spans(blocks), 1):
        for block in blocks[start:end]:
            first_cell, _, other_cells = block.text.partition(CELL_SEPARATOR)
            if other_cells and not is_heading(first_cell):
                yield other_cells
        next_blocks = blocks[end : end + MAX_FOOTNOTE_BLOCK_COUNT]
        yield from (block.text for block in takewhile(may_be_footnote, next_blocks))
        for block in takewhile(lambda block: not is_other_caption(block), next_blocks):
            if ", " in block.text and is_list_block(block):
                yield block.text
    yield from (block.text for block in blocks if ADDENDUM.match(block.text) and not block.is_link)


def may_be_footnote(block: TextBlock) -> bool:
    return not (block.heading_level or block.is_link or is_other_caption(block))


def find_list_spans(blocks: Sequence[TextBlock]) -> Iterator[tuple[int, int]]:
    start = 0
    while start < len(blocks):
        if not is_list_block(blocks[start]):
            start += 1
            continue
        end = find_list_end(blocks, start)
        text = join_blocks(blocks[start:end])
        if is_product_list(blocks[start:end], text, blocks[start - 1] if start else None):
            yield start, end
        start = end


def find_list_end(blocks: Sequence[TextBlock], start: int) -> int:
    """A list continues past a subheading such as "Less than 1%", and past unfamiliar names."""
    end = start + 1
    for index in range(start + 1, len(blocks)):
        block = blocks[index]
        if ends_list(blocks[start:end], block):
            break
        if is_list_block(block) or (index == end and continues_list(blocks[end - 1], block)):
            end = index + 1
        elif not is_caption(block) or index - end >= MAX_INTERRUPTION_BLOCK_COUNT:
            break
    return end


def ends_list(list_blocks: Sequence[TextBlock], block: TextBlock) -> bool:
    """Return whether `block` starts another section, or the next list of a set of products."""
    entry_blocks = (item for item in list_blocks if not is_heading(item.text))
    first_entry = next((item.text for item in entry_blocks if is_list_block(item)), None)
    if is_other_caption(block):
        return True
    if has_heading(block.text):
        return first_entry is not None and not LIST_PART_HEADING.search(block.text)
    if block.heading_level and not is_list_block(block):
        list_level = list_blocks[0].heading_level or SECTION_HEADING_LEVEL
        return block.heading_level <= list_level and not LIST_SUBHEADING.search(block.text)
    return all(WATER_OPENING.match(text or "") for text in (first_entry, block.text))


def continues_list(previous: TextBlock, block: TextBlock) -> bool:
    """Return whether a block without familiar names belongs to the list above it."""
    if block.heading_level or is_heading(previous.text):
        return False
    if previous.text.endswith(",") or ADDENDUM.match(block.text):
        return True
    if block.parent_index != previous.parent_index:
        return False
    has_one_entry_per_block = ", " not in get_entry_text(previous.text)
    if has_one_entry_per_block:
        return is_caption(block)
    return ", " in block.text and not has_prose_word(block.text)


def join_blocks(blocks: Sequence[TextBlock]) -> str:
    """Leave out tab labels, subheadings, and a preview that the next block repeats in full."""
    texts = [
        get_entry_text(block.text)
        for block in blocks
        if is_list_block(block) or not is_subheading(block)
    ]
    leading_texts = [
        ELLIPSIS.sub("", text).rstrip(", ")
        for text, next_text in pairwise(texts)
        if not (ELLIPSIS.search(text) and ELLIPSIS.sub("", text).strip() in next_text)
    ]
    lines = (f"{text}\n" if is_heading(text) else f"{text},\n" for text in leading_texts)
    # A final ellipsis stays, because it shows that the list is cut off.
    return "".join(lines) + re.sub(rf"(?:{ELLIPSIS.pattern})(?!$)", "", texts[-1])


def is_product_list(blocks: Sequence[TextBlock], text: str, caption: TextBlock | None) -> bool:
    entry_blocks = [block for block in blocks if not is_heading(block.text)]
    if not entry_blocks or len(text) > MAX_LIST_LENGTH:
        return False
    if has_heading(text) and not entry_blocks[0].is_link:
        return True
    return is_formula(text) and (has_heading(text) or not (caption and is_other_caption(caption)))


def is_formula(text: str) -> bool:
    entries = [find_reference_ingredient(item.printed_name) for item in parse_ingredient_list(text)]
    base_count = sum(not BASE_ROLES.isdisjoint(entry.roles) for entry in entries if entry)
    return len(entries) >= MIN_UNTITLED_LIST_LENGTH and base_count >= MIN_BASE_INGREDIENT_COUNT


def is_list_block(block: TextBlock) -> bool:
    """A heading such as "Night Balm" has an ingredient word, but is no entry."""
    if block.heading_level and is_caption(block) and not has_heading(block.text):
        return is_heading(block.text) or find_reference_ingredient(block.text) is not None
    return is_list_text(block.text)


@lru_cache(maxsize=256)
def is_list_text(text: str) -> bool:
    """Return whether `text` is a list's heading, or consists mostly of ingredient names."""
    text = get_entry_text(text)[:MAX_LIST_LENGTH]
    words = list_words(text)
    # Parsing every block of a long page would take seconds.
    has_lexicon_words = sum(map(is_lexicon_word, words)) > MIN_LEXICON_WORD_FRACTION * len(words)
    entries = parse_ingredient_list(text) if has_lexicon_words or has_heading(text) else []
    if not entries:
        return is_heading(text)
    ingredient_count = sum(resembles_ingredient(entry.printed_name) for entry in entries)
    return ingredient_count >= MIN_INGREDIENT_FRACTION * len(entries)


def get_entry_text(text: str) -> str:
    """A table row holds a heading and the list, or one ingredient and remarks about it."""
    first_cell, _, other_cells = ROW_NUMBER.sub("", text).partition(CELL_SEPARATOR)
    return f"{first_cell}\n{other_cells}" if other_cells and is_heading(first_cell) else first_cell


def is_heading(text: str) -> bool:
    return not any(section.text for section in split_sections(text))


def is_caption(block: TextBlock) -> bool:
    return len(get_entry_text(block.text).split()) <= MAX_CAPTION_WORD_COUNT


def is_subheading(block: TextBlock) -> bool:
    return bool(block.heading_level) or block.is_control or block.text.endswith((":", "%"))


def is_other_caption(block: TextBlock) -> bool:
    """A name such as "Star Anise Oil" is no caption."""
    is_entry = ", " in block.text or resembles_ingredient(get_entry_text(block.text))
    return is_caption(block) and bool(OTHER_CAPTION.search(block.text)) and not is_entry
