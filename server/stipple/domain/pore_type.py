"""Derives a zone's pore type from its pore shape and oil score."""

from stipple.domain.skin import PoreShape, PoreType

MIN_OIL_PRONE_SCORE = 60
MIN_MIXED_OIL_SCORE = 40


def classify_pore_type(shape: PoreShape, oil_score: float) -> PoreType:
    if shape is PoreShape.ROUND and oil_score >= MIN_OIL_PRONE_SCORE:
        return PoreType.OIL_PRONE
    if shape is not PoreShape.ROUND and oil_score < MIN_MIXED_OIL_SCORE:
        return PoreType.FIRMNESS_RELATED
    return PoreType.MIXED
