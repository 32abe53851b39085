"""Creates the production application in each process that `python -m stipple` starts."""

from fastapi import FastAPI

from stipple.accounts.wiring import create_account_services
from stipple.app import Services, create_app
from stipple.billing.wiring import create_billing_services
from stipple.core.logs import configure_logging
from stipple.core.runtime import create_runtime
from stipple.photos.heap import configure_heap
from stipple.plans.wiring import create_plan_services
from stipple.products.wiring import create_product_services
from stipple.research.clients import create_language_model
from stipple.scans.wiring import create_scan_services
from stipple.settings import Settings, load_settings


def create_services(settings: Settings) -> Services:
    return Services(
        accounts=create_account_services(settings),
        billing=create_billing_services(settings),
        scans=create_scan_services(settings),
        products=create_product_services(settings),
        plans=create_plan_services(settings),
        language_model=create_language_model(settings),
    )


def create_production_app() -> FastAPI:
    configure_heap()
    configure_logging()
    settings = load_settings()
    runtime = create_runtime(settings.database_url, settings.database_pool_size)
    return create_app(runtime, create_services(settings))
