"""Billing settings."""

from stipple.core.settings import EnvironmentSettings


class BillingSettings(EnvironmentSettings):
    pass
