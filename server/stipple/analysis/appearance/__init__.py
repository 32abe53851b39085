"""Measures oil, redness, dark spots and breakouts in the color image."""
