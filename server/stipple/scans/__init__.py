"""Face scan uploads and reports."""
