"""Creates the production product services and adds the feature to the application."""

from fastapi import FastAPI

from stipple.core.runtime import Runtime
from stipple.products.dependencies import ProductServices
from stipple.products.settings import ProductSettings


def create_product_services(settings: ProductSettings) -> ProductServices:
    return ProductServices()


def register_products(app: FastAPI, runtime: Runtime, services: ProductServices) -> None:
    app.state.product_services = services
