"""Decides a pore shape from the evidence of one photo or of several."""

import math
from collections.abc import Sequence
from statistics import fmean
from typing import NamedTuple

from stipple.domain.measurements import ShapeEvidence
from stipple.domain.skin import PoreShape

STRETCHED_ELONGATION = 0.13
"""Of composited pores 1.5 to 2.3 times as long as wide. Round pores have about 0."""
ROUND_PRIOR_ODDS = 3
"""Most real zones pool to round. These odds alone stay below `MIN_CONFIDENCE`."""
MIN_ROUND_ELONGATION = -0.13
"""Pores that look this much wider than long show lines or overhead light, and not their shape."""
MIN_TEARDROP_TAPER = 0.02
"""About half the taper of rendered teardrops."""
MIN_CONFIDENCE = 0.8
MIN_CLEAR_CONFIDENCE = 0.99
MAX_CLEAR_ROUND_ERROR = 0.04
MAX_CLEAR_STRETCHED_ERROR = 0.024
"""A retest confirms round pores, but seldom stretched ones, which need more than one photo."""


class ShapeDecision(NamedTuple):
    shape: PoreShape
    confidence: float
    """The probability that the pores are, or are not, round."""


def pool_shape_evidence(evidence: Sequence[ShapeEvidence]) -> ShapeEvidence:
    """Return the inverse-variance mean of `evidence`, which must not be empty."""
    weights = [item.standard_error**-2 for item in evidence]
    return ShapeEvidence(
        elongation=fmean([item.elongation for item in evidence], weights),
        taper=fmean([item.taper for item in evidence], weights),
        standard_error=sum(weights) ** -0.5,
    )


def decide_shape(evidence: ShapeEvidence) -> ShapeDecision | None:
    """Weigh round against stretched pores by Bayes' rule. Return None if neither is likely."""
    margin = STRETCHED_ELONGATION / 2 - evidence.elongation
    log_likelihood_ratio = STRETCHED_ELONGATION * margin / evidence.standard_error**2
    round_log_odds = log_likelihood_ratio + math.log(ROUND_PRIOR_ODDS)
    confidence = round(1 / (1 + math.exp(-abs(round_log_odds))), 2)
    if confidence < MIN_CONFIDENCE or evidence.elongation < MIN_ROUND_ELONGATION:
        return None
    if round_log_odds > 0:
        return ShapeDecision(PoreShape.ROUND, confidence)
    is_teardrop = evidence.taper > MIN_TEARDROP_TAPER
    return ShapeDecision(PoreShape.TEARDROP if is_teardrop else PoreShape.ELONGATED, confidence)


def is_shape_clear(evidence: ShapeEvidence | None) -> bool:
    """Whether a second photo is expected to agree on round or not round."""
    if evidence is None or (decision := decide_shape(evidence)) is None:
        return False
    is_round = decision.shape is PoreShape.ROUND
    max_error = MAX_CLEAR_ROUND_ERROR if is_round else MAX_CLEAR_STRETCHED_ERROR
    return decision.confidence >= MIN_CLEAR_CONFIDENCE and evidence.standard_error <= max_error
