"""Decodes uploaded photos, within the upload limits."""
