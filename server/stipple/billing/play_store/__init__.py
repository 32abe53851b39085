"""Subscription purchases of Google Play."""
