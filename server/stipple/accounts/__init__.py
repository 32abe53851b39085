"""Sign-in, sessions and profiles."""
