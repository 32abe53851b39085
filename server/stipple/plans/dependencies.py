"""FastAPI dependencies of the plan routes."""

from dataclasses import dataclass


@dataclass(frozen=True)
class PlanServices:
    pass
