"""Per-day history and the rolling skin profile."""
