"""Selects and replaces uncertain words, without running OCR."""

from unittest.mock import Mock

import numpy as np
import pytest

from stipple.labels.ctc import Character, Recognition
from stipple.labels.geometry import STRIP_HEIGHT
from stipple.labels.refinement import refine_recognitions
from stipple.labels.word_spans import find_uncertain_spans, replace_span

CHARACTER_WIDTH = 16


def create_recognition(text, uncertain_characters="", left=0, alternative_probability=0.3):
    """An underscore in `text` is a character that the recognizer dropped."""
    return Recognition(
        [
            Character(
                character,
                left + (index + 0.5) * CHARACTER_WIDTH,
                confidence=0.9,
                alternative_probability=alternative_probability
                * (character in uncertain_characters),
            )
            for index, character in enumerate(text)
            if character != "_"
        ]
    )


def list_uncertain_texts(text, uncertain_characters=""):
    recognition = create_recognition(text, uncertain_characters)
    spans = find_uncertain_spans(recognition, len(text) * CHARACTER_WIDTH)
    return [Recognition(span.characters).text for span in spans]


def replace_uncertain_word(text, uncertain_characters, second_recognition):
    recognition = create_recognition(text, uncertain_characters)
    (span,) = find_uncertain_spans(recognition, len(text) * CHARACTER_WIDTH)
    return replace_span(recognition, span, second_recognition.characters).text


def test_confident_known_words_are_not_uncertain():
    assert list_uncertain_texts("Aqua, Cetyl Alcohol") == []


def test_adjacent_uncertain_words_form_one_span():
    assert list_uncertain_texts("Aqua, Cetyl Alcohol, Urea", "yh") == ["Cetyl Alcohol,"]


def test_confident_misspelling_is_uncertain():
    assert list_uncertain_texts("Aqua, Cetyl Alcohal") == ["Alcohal"]


def test_words_around_dropped_characters_are_uncertain():
    assert list_uncertain_texts("Aqua, Mica, ________ Urea") == ["Mica, Urea"]


@pytest.mark.parametrize("shift", [-16, 0, 16])
def test_replaces_only_the_span_despite_shifted_columns(shift):
    second_recognition = create_recognition("___x, Lanolin, X", left=shift)
    text = replace_uncertain_word("Aqua, Lan0lin, Urea", "0", second_recognition)
    assert text == "Aqua, Lanolin, Urea"


def test_fills_a_line_that_the_first_recognition_left_empty():
    assert replace_uncertain_word("_______", "", create_recognition("Lanolin")) == "Lanolin"


@pytest.mark.parametrize("second_text", ["", "______Lxnolin"], ids=["empty", "unknown"])
def test_keeps_a_known_word_against_a_worse_recognition(second_text):
    text = replace_uncertain_word("Aqua, Lanolin", "o", create_recognition(second_text))
    assert text == "Aqua, Lanolin"


def test_keeps_a_misread_word_that_the_second_recognition_dropped():
    text = replace_uncertain_word("Aqua, Lan0lin, Urea", "0", create_recognition("_____________,"))
    assert text == "Aqua, Lan0lin, Urea"


def test_width_limit_admits_the_most_uncertain_span_first():
    models = Mock(recognize_strips=lambda crops, size: [create_recognition("Lanolin")] * len(crops))
    strip = np.zeros((STRIP_HEIGHT, 7 * CHARACTER_WIDTH, 3), np.uint8)
    recognitions = [
        create_recognition("Lan0lin", "0", alternative_probability=probability)
        for probability in (0.2, 0.4)
    ]
    refined = refine_recognitions(models, [strip] * 2, recognitions, max_total_width=strip.shape[1])
    assert [recognition.text for recognition in refined] == ["Lan0lin", "Lanolin"]
