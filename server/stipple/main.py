"""Production entry point: `uvicorn --factory stipple.main:create_production_app`."""

from fastapi import FastAPI
from pydantic import ValidationError

from stipple.accounts.settings import AccountSettings
from stipple.accounts.wiring import create_account_services
from stipple.app import Services, create_app
from stipple.billing.settings import BillingSettings
from stipple.billing.wiring import create_billing_services
from stipple.core.database import create_database_engine, create_session_factory
from stipple.core.logs import configure_logging
from stipple.core.runtime import Runtime
from stipple.core.settings import DatabaseSettings
from stipple.plans.wiring import create_plan_services
from stipple.products.wiring import create_product_services
from stipple.research.clients import create_language_model
from stipple.research.settings import ResearchSettings
from stipple.scans.settings import ScanSettings
from stipple.scans.wiring import create_scan_services


class Settings(DatabaseSettings, AccountSettings, BillingSettings, ScanSettings, ResearchSettings):
    """Every setting of the production server."""


def load_settings() -> Settings:
    """Exit with the name of each missing or invalid setting."""
    try:
        return Settings()
    except ValidationError as error:
        causes = (
            f"{'.'.join(map(str, item['loc'])).upper()} ({item['msg']})" for item in error.errors()
        )
        raise SystemExit(f"Missing or invalid settings: {', '.join(causes)}") from None


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings()
    runtime = Runtime(create_session_factory(create_database_engine(settings.database_url)))
    services = Services(
        accounts=create_account_services(settings),
        billing=create_billing_services(settings),
        scans=create_scan_services(settings),
        products=create_product_services(settings),
        plans=create_plan_services(settings),
        language_model=create_language_model(settings),
    )
    return create_app(runtime, services)
