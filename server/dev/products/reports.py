"""Builds product reports without a database, for tests and benchmarks."""

from uuid import uuid4

from stipple.core.clock import get_current_time
from stipple.core.jobs import JobStatus
from stipple.ingredients.reading import read_ingredient_text
from stipple.products.models import MAX_CORRECTIONS, MAX_RENAMES, ProductReport
from stipple.products.types import IngredientSource, ProductInput


def build_pasted_report(text: str) -> ProductReport:
    """Return the ready report of a pasted `text`, as it would be loaded from the database."""
    report = ProductReport(
        id=uuid4(),
        status=JobStatus.READY,
        input=ProductInput.TEXT,
        query="",
        candidates=[],
        is_saved=True,
        remaining_corrections=MAX_CORRECTIONS,
        remaining_renames=MAX_RENAMES,
        created_at=get_current_time(),
        checked_at=get_current_time(),
    )
    report.clear_research()
    report.record_list(read_ingredient_text(text), IngredientSource.USER)
    return report
