"""Optional AI-written tips for a face scan. They are stored apart from its scores."""
