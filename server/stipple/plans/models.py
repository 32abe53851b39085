"""The plan table."""

from decimal import Decimal

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from stipple.core.jobs import SavableJob
from stipple.core.schemas import Currency
from stipple.plans.schemas import Routine
from stipple.plans.types import PlanDepth, PlanKind, PlanSlots


class Plan(SavableJob):
    """Its `id` is also the id of its quota reservation."""

    __tablename__ = "plans"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    kind: Mapped[PlanKind]
    slots: Mapped[PlanSlots]
    budget: Mapped[Decimal]
    currency: Mapped[Currency]
    product_types: Mapped[list[str]] = mapped_column(default=list)
    avoid: Mapped[list[str]] = mapped_column(default=list)
    depth: Mapped[PlanDepth] = mapped_column(default=PlanDepth.STANDARD)
    routine_json: Mapped[dict[str, object]] = mapped_column(JSONB, default=dict)
    total_cost: Mapped[Decimal] = mapped_column(default=Decimal(0))
    completed_search_count: Mapped[int] = mapped_column(default=0)
    total_search_count: Mapped[int] = mapped_column(default=0)

    @property
    def routine(self) -> Routine:
        return Routine.model_validate(self.routine_json)

    @property
    def over_budget_amount(self) -> Decimal:
        return max(self.total_cost - self.budget, Decimal(0))

    def record_routine(self, routine: Routine) -> None:
        """A product that is used in both slots is counted once."""
        prices = {step.product_id: step.suggestions[0].est_price for step in routine.steps}
        self.routine_json = routine.model_dump(mode="json")
        self.total_cost = sum(prices.values(), Decimal(0))
