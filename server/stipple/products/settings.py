"""Product settings."""

from stipple.core.settings import EnvironmentSettings


class ProductSettings(EnvironmentSettings):
    pass
