"""Product report tables. Matches and conflicts are not stored: they follow the profile."""

from datetime import datetime
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from stipple.core.database import Base
from stipple.core.jobs import JobStatus, SavableJob
from stipple.ingredients.normalization import make_lookup_key, normalize_name
from stipple.ingredients.parser import ParsedIngredient
from stipple.ingredients.reading import ListGap, ListReading
from stipple.ingredients.unread_text import is_understood_name
from stipple.labels.types import LabelReading
from stipple.products.types import FoundProduct, IngredientSource, ProductInput
from stipple.research.product_names import MAX_NAME_LENGTH, format_full_name
from stipple.research.safety import SafetyCheck, SafetyNotice, SafetyStatus, build_safety_check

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
    """Names that the label reader guessed."""
    confirmed_names: Mapped[list[str]] = mapped_column(default=list)
    """Uncertain or unrecognized names that the user checked."""
    original_names: Mapped[list[str]] = mapped_column(default=list)
    """The certain names before the first correction."""
    unread_texts: Mapped[list[str]] = mapped_column(default=list)
    other_text: Mapped[str] = mapped_column(default="")
    gaps: Mapped[list[str]] = mapped_column(default=list)
    is_partial: Mapped[bool] = mapped_column(default=False)
    """Part of the label was not read."""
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
        return [str(row["printed_name"]) for row in self.ingredient_rows or []]

    @property
    def reading(self) -> ListReading:
        gaps = tuple(map(ListGap, self.gaps))
        return ListReading(tuple(self.ingredients), tuple(self.unread_texts), self.other_text, gaps)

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

    def list_uncertain_names(self) -> list[str]:
        """Return the names that were misread or are not recognized, unless they are confirmed."""
        misread_names, confirmed_names = set(self.uncertain_names), set(self.confirmed_names)
        return [
            name
            for name in self.ingredient_names
            if name not in confirmed_names
            and (name in misread_names or not is_understood_name(name))
        ]

    def record_list(self, reading: ListReading, source: IngredientSource) -> None:
        self.ingredient_rows = INGREDIENT_LIST.dump_python(list(reading.ingredients), mode="json")
        self.ingredient_source = source
        self.unread_texts = list(reading.unread_texts)
        self.other_text = reading.other_text
        self.gaps = list(reading.gaps)
        self.uncertain_names = []
        self.confirmed_names = []
        self.is_partial = False
        self._update_search_text()

    def record_label(self, label: LabelReading) -> None:
        self.set_identity(label.product_name, label.brand)
        ingredients = tuple(item.ingredient for item in label.ingredients)
        reading = ListReading(ingredients, label.unread_texts, label.other_text, label.gaps)
        self.record_list(reading, IngredientSource.LABEL)
        self.uncertain_names = [
            item.ingredient.printed_name for item in label.ingredients if item.is_uncertain
        ]
        self.is_partial = label.is_partial

    def record_product(self, product: FoundProduct) -> None:
        self.sources = [source.model_dump(mode="json") for source in product.sources]
        if self.uses_web_list:
            self.set_identity(product.name, product.brand)
            reading = ListReading(
                product.ingredients, product.unread_texts, product.other_text, product.gaps
            )
            self.record_list(reading, IngredientSource.WEB)

    def record_safety(self, safety: SafetyCheck) -> None:
        """Keep the earlier notices too: a search that misses a recall does not end it."""
        earlier_notices = map(SafetyNotice.model_validate, self.safety_notices or [])
        notices_by_url = {notice.url: notice for notice in earlier_notices}
        for notice in safety.notices:
            if not notice.is_possibly_related or notice.url not in notices_by_url:
                notices_by_url[notice.url] = notice
        if notices_by_url:
            safety = build_safety_check(list(notices_by_url.values()))
        self.safety_status = safety.status
        self.safety_notices = [notice.model_dump(mode="json") for notice in safety.notices]

    def clear_research(self) -> None:
        self.sources = []
        self.safety_notices = []
        self.safety_status = SafetyStatus.COULD_NOT_CHECK

    def record_failure(self, error_code: str) -> None:
        """A report that was ready before stays ready, with the failure in `error_code`."""
        if self.checked_at is None:
            super().record_failure(error_code)
        else:
            self.status = JobStatus.READY
            self.error_code = error_code

    def _update_search_text(self) -> None:
        """The name is also stored without spaces, so that "loreal" finds "L'Oréal"."""
        full_name = f"{self.brand or ''} {self.product_name or ''}"
        words = normalize_name(" ".join((full_name, *self.ingredient_names)))
        self.search_text = f"{words} {make_lookup_key(full_name)}"


class PendingLabelPhoto(Base):
    """Holds a label photo until its job ends, so that another process can resume the job."""

    __tablename__ = "pending_label_photos"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey(ProductReport.id, ondelete="CASCADE"), primary_key=True
    )
    content: Mapped[bytes]
