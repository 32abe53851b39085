"""Creates the production billing services and adds the feature to the application."""

from fastapi import FastAPI

from stipple.billing.dependencies import BillingServices
from stipple.billing.settings import BillingSettings
from stipple.core.runtime import Runtime


def create_billing_services(settings: BillingSettings) -> BillingServices:
    return BillingServices()


def register_billing(app: FastAPI, runtime: Runtime, services: BillingServices) -> None:
    app.state.billing_services = services
