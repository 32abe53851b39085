"""The vocabulary that every feature shares: zones, metrics, goals and measurements."""
