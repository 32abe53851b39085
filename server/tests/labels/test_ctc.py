import numpy as np
import pytest

from stipple.labels.ctc import decode_characters

ALPHABET = ["", "a", "o", ",", " "]


def decode_steps(*steps):
    rows = [[step.get(character, 0) for character in ALPHABET] for step in steps]
    return decode_characters(np.array(rows, float), ALPHABET)


def test_merges_repeats_unless_a_blank_separates_them():
    assert decode_steps({"a": 1}, {"a": 1}, {"": 1}, {"a": 1}).text == "aa"


def test_blank_output_has_zero_confidence():
    assert decode_steps({"": 1}).confidence == 0


@pytest.mark.parametrize(
    ("steps", "expected_probability"),
    [
        ([{"a": 0.8, "o": 0.2}], 0.2),
        ([{"a": 1}, {"": 0.7, ",": 0.3}], 0.3),
        ([{"a": 1}, {"": 0.7, "o": 0.3}, {"o": 1}], 0),
    ],
    ids=["substitution", "dropped comma", "start of the next character"],
)
def test_measures_the_alternative_to_a_character(steps, expected_probability):
    assert decode_steps(*steps).characters[0].alternative_probability == expected_probability
