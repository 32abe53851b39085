"""Creates the production product services and adds the feature to the application."""

from functools import partial

from fastapi import FastAPI

from stipple.core.job_runner import JobRunner
from stipple.core.runtime import Runtime
from stipple.core.workers import Workload
from stipple.labels.reader import OcrLabelReader
from stipple.products.checker import ProductChecker
from stipple.products.dependencies import ProductServices
from stipple.products.job_handler import ProductJobHandler
from stipple.products.service import delete_expired_reports
from stipple.products.web_lookup import WebProductLookup
from stipple.research.clients import create_research_clients
from stipple.research.settings import ResearchSettings

WORKER_COUNTS = {Workload.CPU: 1, Workload.NETWORK: 16}
MAX_PENDING_REPORTS = 100


def create_product_services(settings: ResearchSettings) -> ProductServices:
    clients = create_research_clients(settings)
    return ProductServices(
        label_reader=OcrLabelReader(),
        lookup=WebProductLookup(clients) if clients else None,
    )


def register_products(app: FastAPI, runtime: Runtime, services: ProductServices) -> None:
    checker = ProductChecker(services.label_reader, services.lookup)
    app.state.product_services = services
    app.state.product_runner = JobRunner(
        runtime,
        ProductJobHandler(checker, runtime.session_factory),
        worker_counts=WORKER_COUNTS,
        max_pending_jobs=MAX_PENDING_REPORTS,
    )
    runtime.scheduler.add_task(
        "delete_expired_reports", partial(delete_expired_reports, runtime.session_factory)
    )
