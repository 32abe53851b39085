"""Decodes a recognizer's output by connectionist temporal classification (CTC)."""

from dataclasses import dataclass
from statistics import fmean
from typing import NamedTuple

import numpy as np

from stipple.photos.arrays import FloatArray

# The columns of a strip for each step of the output.
STEP_WIDTH = 8
BLANK_CLASS = 0
SPACE_CLASS = -1
MIN_UNAMBIGUOUS_CONFIDENCE = 0.8


class Character(NamedTuple):
    text: str
    x: float
    """The column of the strip at which it was recognized."""
    confidence: float
    """From 0 to 1."""
    alternative_probability: float = 0
    """The probability that it is wrong, spurious, or followed by a dropped character."""


@dataclass(frozen=True)
class Recognition:
    characters: list[Character]

    @property
    def text(self) -> str:
        return " ".join("".join(character.text for character in self.characters).split())

    @property
    def confidence(self) -> float:
        return fmean([character.confidence for character in self.characters] or [0])


def decode_characters(probabilities: FloatArray, alphabet: list[str]) -> Recognition:
    """Take the best class in each row of `probabilities`, merge repeats, and drop the blanks."""
    classes = probabilities.argmax(axis=1)
    is_new_class = np.diff(classes, prepend=BLANK_CLASS) != 0
    starts = np.flatnonzero(is_new_class & (classes != BLANK_CLASS)).tolist()
    printed_starts = [start for start in starts if alphabet[classes[start]] != " "]
    characters = []
    for start in starts:
        stop = next((step for step in printed_starts if step > start), len(classes))
        peaks = probabilities[start:stop].max(axis=0)
        confidence = float(peaks[classes[start]])
        # The next character's probability rises a step before it starts.
        peaks[[BLANK_CLASS, SPACE_CLASS, *classes[start : stop + 1]]] = 0
        # A blank also takes probability from a correct character that lies between two steps.
        alternative_probability = max(float(peaks.max()), MIN_UNAMBIGUOUS_CONFIDENCE - confidence)
        x = (start + 0.5) * STEP_WIDTH
        characters.append(
            Character(alphabet[classes[start]], x, confidence, alternative_probability)
        )
    return Recognition(characters)
