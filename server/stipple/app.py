"""Composes the features into one FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import partial

from fastapi import Depends, FastAPI
from starlette.middleware.gzip import GZipMiddleware

from stipple.accounts.dependencies import AccountServices
from stipple.accounts.router import router as accounts_router
from stipple.accounts.wiring import register_accounts
from stipple.ai_guidance.router import router as ai_guidance_router
from stipple.ai_guidance.wiring import register_ai_guidance
from stipple.billing.dependencies import BillingServices
from stipple.billing.router import router as billing_router
from stipple.billing.wiring import register_billing
from stipple.capabilities import router as capabilities_router
from stipple.core.body_limit import BodyLimitMiddleware
from stipple.core.error_handlers import register_error_handlers
from stipple.core.errors import ErrorBody
from stipple.core.health import check_database
from stipple.core.health import router as health_router
from stipple.core.middleware import NoStoreMiddleware, RequestLogMiddleware
from stipple.core.photo_uploads import MAX_CONCURRENT_UPLOADS, limit_concurrent_uploads
from stipple.core.process_tuning import tune_process
from stipple.core.rate_limits import delete_expired_counters
from stipple.core.runtime import Runtime
from stipple.plans.dependencies import PlanServices
from stipple.plans.router import router as plans_router
from stipple.plans.wiring import register_plans
from stipple.products.dependencies import ProductServices
from stipple.products.router import router as products_router
from stipple.products.wiring import register_products
from stipple.progress.router import router as progress_router
from stipple.research.language_model import LanguageModel
from stipple.scans.dependencies import ScanServices
from stipple.scans.router import router as scans_router
from stipple.scans.wiring import register_scans
from stipple.user_data.router import router as user_data_router

ROUTERS = (
    health_router,
    capabilities_router,
    accounts_router,
    user_data_router,
    billing_router,
    scans_router,
    progress_router,
    products_router,
    ai_guidance_router,
    plans_router,
)


@dataclass(frozen=True)
class Services:
    """The implementations that an entry point chooses."""

    accounts: AccountServices
    billing: BillingServices
    scans: ScanServices
    products: ProductServices
    plans: PlanServices
    language_model: LanguageModel | None
    """Writes AI guidance. None on a server that lacks its address."""


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    tune_process()
    with app.state.scheduler.run_in_background():
        yield


def create_api() -> FastAPI:
    """Return the routes without services, which suffices to generate the OpenAPI document."""
    app = FastAPI(
        title="Stipple API",
        version="2.2.0",
        lifespan=run_lifespan,
        dependencies=[Depends(limit_concurrent_uploads, scope="function")],
        docs_url=None,
        redoc_url=None,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(runtime: Runtime, services: Services) -> FastAPI:
    app = create_api()
    app.state.scheduler = runtime.scheduler
    app.state.session_factory = runtime.session_factory
    app.state.session_semaphore = asyncio.Semaphore(runtime.max_request_sessions)
    app.state.upload_semaphore = asyncio.Semaphore(MAX_CONCURRENT_UPLOADS)
    app.state.readiness_probe = runtime.readiness_probe
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    runtime.readiness_probe.add_check("database", partial(check_database, runtime.session_factory))
    runtime.scheduler.add_task(
        "delete_expired_counters", partial(delete_expired_counters, runtime.session_factory)
    )

    register_accounts(app, runtime, services.accounts)
    register_billing(app, runtime, services.billing)
    register_scans(app, runtime, services.scans)
    register_products(app, runtime, services.products)
    register_ai_guidance(app, runtime, services.language_model)
    register_plans(app, runtime, services.plans)
    return app
