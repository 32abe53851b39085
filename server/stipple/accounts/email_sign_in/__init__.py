"""Passwordless sign-in by an e-mailed link or code."""
