"""Signed transactions and server notifications of the App Store."""
