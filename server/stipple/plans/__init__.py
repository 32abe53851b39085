"""Routine plans."""
