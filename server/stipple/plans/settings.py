"""Plan settings."""

from stipple.core.settings import EnvironmentSettings


class PlanSettings(EnvironmentSettings):
    pass
