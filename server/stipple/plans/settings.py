"""Plan settings."""

from stipple.research.settings import ResearchSettings


class PlanSettings(ResearchSettings):
    """Plans need only the research addresses."""
