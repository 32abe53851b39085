"""Product reports."""
