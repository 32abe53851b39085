"""FastAPI dependencies of the product routes."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from stipple.core.job_runner import JobRunner
from stipple.labels.types import LabelReader
from stipple.products.checker import ProductCheck
from stipple.products.errors import LookupUnavailableError
from stipple.products.models import ProductReport
from stipple.products.types import ProductLookup

ProductRunner = JobRunner[ProductReport, ProductCheck]


@dataclass(frozen=True)
class ProductServices:
    label_reader: LabelReader
    lookup: ProductLookup | None
    """None on a server that lacks `SEARXNG_URL`."""

    def require_lookup(self) -> None:
        if self.lookup is None:
            raise LookupUnavailableError("SEARXNG_URL is not set.")


async def get_product_services(request: Request) -> ProductServices:
    services: ProductServices = request.app.state.product_services
    return services


async def get_product_runner(request: Request) -> ProductRunner:
    runner: ProductRunner = request.app.state.product_runner
    return runner


InjectedProductServices = Annotated[ProductServices, Depends(get_product_services)]
InjectedProductRunner = Annotated[ProductRunner, Depends(get_product_runner)]
