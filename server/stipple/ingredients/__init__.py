"""Parses and matches ingredient lists. Imports no web or database code."""
