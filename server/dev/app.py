"""The production application plus the `/dev` routes and CORS for the browser preview."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.accounts.router import router as accounts_router
from dev.billing.router import router as billing_router
from dev.products.router import router as products_router
from dev.scans.router import router as scans_router
from dev.sessions import router as sessions_router
from stipple.app import Services, create_app
from stipple.core.runtime import Runtime

DEV_ROUTERS = (sessions_router, accounts_router, billing_router, scans_router, products_router)


def create_dev_app(runtime: Runtime, services: Services, expo_port: int) -> FastAPI:
    app = create_app(runtime, services)
    app.state.services = services
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev")
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[f"http://localhost:{expo_port}", f"http://127.0.0.1:{expo_port}"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
