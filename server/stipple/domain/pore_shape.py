"""Decides a pore shape from the evidence of one photo or of several."""

from collections.abc import Sequence
from statistics import NormalDist, fmean
from typing import NamedTuple

from stipple.domain.measurements import ShapeEvidence
from stipple.domain.skin import PoreShape

MAX_ROUND_ELONGATION = 0.068
MIN_TEARDROP_TAPER = 0.025
MIN_CONFIDENCE = 0.65
MIN_CLEAR_CONFIDENCE = 0.97


class ShapeDecision(NamedTuple):
    shape: PoreShape
    confidence: float
    """From 0.5 to 1, that the pores are or are not round."""


def pool_shape_evidence(evidence: Sequence[ShapeEvidence]) -> ShapeEvidence:
    """Return the inverse-variance mean of `evidence`, which must not be empty."""
    weights = [item.standard_error**-2 for item in evidence]
    return ShapeEvidence(
        elongation=fmean([item.elongation for item in evidence], weights),
        taper=fmean([item.taper for item in evidence], weights),
        standard_error=sum(weights) ** -0.5,
    )


def decide_shape(evidence: ShapeEvidence) -> ShapeDecision | None:
    """Return None if `evidence` is inconclusive."""
    margin = evidence.elongation - MAX_ROUND_ELONGATION
    confidence = round(NormalDist(0, evidence.standard_error).cdf(abs(margin)), 2)
    if confidence < MIN_CONFIDENCE:
        return None
    if margin < 0:
        return ShapeDecision(PoreShape.ROUND, confidence)
    is_teardrop = evidence.taper > MIN_TEARDROP_TAPER
    return ShapeDecision(PoreShape.TEARDROP if is_teardrop else PoreShape.ELONGATED, confidence)


def is_shape_clear(evidence: ShapeEvidence | None) -> bool:
    """Whether a second photo is expected to agree on round or not round."""
    decision = decide_shape(evidence) if evidence else None
    return decision is not None and decision.confidence >= MIN_CLEAR_CONFIDENCE
