"""Ingredient list parser, ingredient reference and matching. Imports no web or database code."""
