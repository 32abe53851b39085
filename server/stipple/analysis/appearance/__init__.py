"""Measures oil, redness, dark spots, breakouts and blackheads."""

from stipple.analysis.appearance.measurement import AppearanceScores, measure_appearance

__all__ = ["AppearanceScores", "measure_appearance"]
