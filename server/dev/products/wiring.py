"""Product services of the dev entry point."""

from stipple.products.dependencies import ProductServices


def create_dev_product_services() -> ProductServices:
    return ProductServices()
