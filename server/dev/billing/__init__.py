"""Store stand-ins."""
