"""Product settings."""

from stipple.research.settings import ResearchSettings


class ProductSettings(ResearchSettings):
    """Product reports need only the research addresses."""
