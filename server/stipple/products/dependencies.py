"""FastAPI dependencies of the product routes."""

from dataclasses import dataclass


@dataclass(frozen=True)
class ProductServices:
    pass
