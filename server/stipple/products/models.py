"""Product report tables. Matches and conflicts are not stored: they follow the profile."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from stipple.core.database import Base
from stipple.core.jobs import SavableJob
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.parser import ParsedIngredient
from stipple.labels.types import LabelReading
from stipple.products.types import FoundProduct, IngredientSource, ProductInput
from stipple.research.product_names import MAX_NAME_LENGTH, format_full_name
from stipple.research.safety import SafetyCheck, SafetyStatus
from stipple.research.verification import is_ingredient_list

MAX_CORRECTIONS = 3
MAX_RENAMES = 3

INGREDIENT_LIST = TypeAdapter(list[ParsedIngredient])

JsonRows = list[dict[str, object]]


class ProductReport(SavableJob):
    """The job runs again for a refresh or a rename. `checked_at` is None until it first ends."""

    __tablename__ = "product_reports"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    input: Mapped[ProductInput]
    query: Mapped[str] = mapped_column(default="")
    product_name: Mapped[str | None]
    brand: Mapped[str | None]
    ingredient_rows: Mapped[JsonRows] = mapped_column(JSONB, default=list)
    ingredient_source: Mapped[IngredientSource | None]
    uncertain_names: Mapped[list[str]] = mapped_column(default=list)
    is_partial: Mapped[bool] = mapped_column(default=False)
    """Part of the label was not read, or most of the names are unfamiliar."""
    safety_status: Mapped[SafetyStatus] = mapped_column(default=SafetyStatus.COULD_NOT_CHECK)
    safety_notices: Mapped[JsonRows] = mapped_column(JSONB, default=list)
    sources: Mapped[JsonRows] = mapped_column(JSONB, default=list)
    candidates: Mapped[JsonRows] = mapped_column(JSONB, default=list)
    checked_at: Mapped[datetime | None]
    search_text: Mapped[str] = mapped_column(default="")
    remaining_corrections: Mapped[int] = mapped_column(default=MAX_CORRECTIONS)
    remaining_renames: Mapped[int] = mapped_column(default=MAX_RENAMES)
    reservation_id: Mapped[UUID] = mapped_column(default=uuid4)
    """The quota reservation of the first run or of the latest refresh."""
    is_refresh: Mapped[bool] = mapped_column(default=False)
    """Whether the job's latest run is a refresh."""
    refresh_key: Mapped[UUID | None]
    """The idempotency key of the latest refresh."""

    @property
    def ingredients(self) -> list[ParsedIngredient]:
        return INGREDIENT_LIST.validate_python(self.ingredient_rows or [])

    @property
    def ingredient_names(self) -> list[str]:
        return [ingredient.printed_name for ingredient in self.ingredients]

    @property
    def uses_web_list(self) -> bool:
        """False for a photographed or typed list, which overrides a list from the web."""
        return self.ingredient_source in (None, IngredientSource.WEB)

    @property
    def lookup_query(self) -> str:
        return format_full_name(self.product_name, self.brand) if self.product_name else self.query

    def set_identity(self, product_name: str | None, brand: str | None) -> None:
        self.product_name = product_name[:MAX_NAME_LENGTH] if product_name else None
        self.brand = brand[:MAX_NAME_LENGTH] if brand else None
        self._update_search_text()

    def set_ingredients(
        self, ingredients: Sequence[ParsedIngredient], source: IngredientSource
    ) -> None:
        self.ingredient_rows = INGREDIENT_LIST.dump_python(list(ingredients), mode="json")
        self.ingredient_source = source
        self.uncertain_names = []
        self.is_partial = not is_ingredient_list(ingredients)
        self._update_search_text()

    def record_label(self, label: LabelReading) -> None:
        self.set_identity(label.product_name, label.brand)
        self.set_ingredients(
            [item.ingredient for item in label.ingredients], IngredientSource.LABEL
        )
        self.uncertain_names = [
            item.ingredient.printed_name for item in label.ingredients if item.is_uncertain
        ]
        self.is_partial = label.is_partial

    def record_product(self, product: FoundProduct) -> None:
        self.sources = [source.model_dump(mode="json") for source in product.sources]
        if self.uses_web_list:
            self.set_identity(product.name, product.brand)
            self.set_ingredients(product.ingredients, IngredientSource.WEB)

    def record_safety(self, safety: SafetyCheck) -> None:
        self.safety_status = safety.status
        self.safety_notices = [notice.model_dump(mode="json") for notice in safety.notices]

    def _update_search_text(self) -> None:
        names = filter(None, (self.brand, self.product_name, *self.ingredient_names))
        self.search_text = normalize_name(" ".join(names))


class PendingLabelPhoto(Base):
    """Holds a label photo until its job ends, so that another process can resume the job."""

    __tablename__ = "pending_label_photos"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey(ProductReport.id, ondelete="CASCADE"), primary_key=True
    )
    content: Mapped[bytes]
