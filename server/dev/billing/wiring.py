"""Billing services of the dev entry point."""

from stipple.billing.dependencies import BillingServices


def create_dev_billing_services() -> BillingServices:
    return BillingServices()
