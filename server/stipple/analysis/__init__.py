"""Measures five facial zones in a photo. Imports no web or database code."""
