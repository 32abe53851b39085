"""HTTP API of the Stipple app."""
