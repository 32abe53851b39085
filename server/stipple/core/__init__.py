"""Infrastructure that every feature shares."""
