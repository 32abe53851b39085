"""Product services of the dev entry point."""

from dataclasses import replace

from dev.products.fakes import SampleProductLookup
from stipple.products.dependencies import ProductServices
from stipple.products.wiring import create_product_services
from stipple.research.settings import ResearchSettings


def create_dev_product_services() -> ProductServices:
    """The real services, with the sample lookup if research is not configured."""
    services = create_product_services(ResearchSettings())
    return replace(services, lookup=services.lookup or SampleProductLookup())
