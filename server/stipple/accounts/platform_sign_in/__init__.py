"""Sign-in with Google and Apple."""
