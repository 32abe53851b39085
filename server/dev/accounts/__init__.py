"""Sign-in stand-ins."""
