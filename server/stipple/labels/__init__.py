"""Reads the ingredient list, product name and brand from a photo of a label."""
