"""FastAPI dependencies of the billing routes."""

from dataclasses import dataclass


@dataclass(frozen=True)
class BillingServices:
    pass
