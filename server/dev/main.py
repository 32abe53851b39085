"""Dev entry point: creates and migrates the database, then serves the API with stand-ins."""

import argparse
import logging
import signal
import sys
from contextlib import nullcontext

from sqlalchemy.exc import DBAPIError

from dev.accounts.wiring import create_dev_account_services
from dev.app import create_dev_app
from dev.billing.wiring import create_dev_billing_services
from dev.databases import create_database_if_missing, create_temporary_database, migrate_database
from dev.plans.wiring import create_dev_plan_services
from dev.products.wiring import create_dev_product_services
from dev.scans.wiring import create_dev_scan_services
from dev.settings import DevSettings
from stipple.app import Services
from stipple.core.logs import configure_logging
from stipple.core.runtime import create_runtime
from stipple.core.serving import run_server
from stipple.photos.heap import configure_heap
from stipple.research.clients import create_language_model
from stipple.research.settings import ResearchSettings


def create_dev_services() -> Services:
    return Services(
        accounts=create_dev_account_services(),
        billing=create_dev_billing_services(),
        scans=create_dev_scan_services(),
        products=create_dev_product_services(),
        plans=create_dev_plan_services(),
        language_model=create_language_model(ResearchSettings()),
    )


def serve_api(settings: DevSettings, database_url: str) -> None:
    create_database_if_missing(database_url)
    migrate_database(database_url)
    runtime = create_runtime(database_url, settings.database_pool_size)
    app = create_dev_app(runtime, create_dev_services(), settings.expo_port)
    print(f"Stipple API: http://localhost:{settings.port}", flush=True)
    # Listens on every interface so that a phone on the local network can connect.
    run_server(app, "0.0.0.0", settings.port)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    arguments = parser.parse_args()
    configure_heap()
    configure_logging(logging.WARNING)
    settings = DevSettings()
    # Uvicorn raises SIGTERM again after its shutdown, and the default handler skips cleanup.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    try:
        with (
            create_temporary_database()
            if arguments.temporary_database
            else nullcontext(settings.database_url)
        ) as database_url:
            serve_api(settings, database_url)
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(
            f"Start PostgreSQL, or set DATABASE_URL to a role that can create databases ({cause})"
        )


if __name__ == "__main__":
    main()
