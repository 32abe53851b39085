"""Give the steps of stored plans their weekdays, ingredient family and suggestion ids."""

from collections.abc import Callable
from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0008"
down_revision = "0007"

Step = dict[str, Any]

PLANS = sa.table("plans", sa.column("id"), sa.column("routine_json", JSONB))

# By product id: the family id, and the keywords.
FAMILIES = {
    "clay_mask": ("clay", "clay kaolin bentonite"),
    "hydrating_mask": ("soothing", "hydrating panthenol"),
    "zinc_toner": ("zinc_salt", "zinc"),
    "hydrating_toner": ("soothing", "hydrating allantoin"),
    "salicylic_exfoliant": ("bha", ""),
    "lactic_exfoliant": ("aha", ""),
    "pha_exfoliant": ("pha", ""),
    "niacinamide_serum": ("niacinamide", ""),
    "vitamin_c_serum": ("vitamin_c", ""),
    "centella_serum": ("soothing", "centella cica madecassoside"),
    "peptide_serum": ("peptide", ""),
    "hyaluronic_serum": ("hyaluronic_acid", "hyaluronic hyaluronate"),
    "benzoyl_peroxide_gel": ("benzoyl_peroxide", ""),
    "azelaic_cream": ("azelaic_acid", ""),
    "sulfur_gel": ("sulfur", "sulfur"),
    "retinol_serum": ("retinoid", ""),
}
# By product id: the weekdays, and those of the first two weeks.
SCHEDULES = {
    "clay_mask": ("sun", ""),
    "hydrating_mask": ("sun", ""),
    "salicylic_exfoliant": ("mon thu", "mon"),
    "lactic_exfoliant": ("mon thu", "mon"),
    "pha_exfoliant": ("mon thu", "mon"),
    "retinol_serum": ("tue sat", "sat"),
    "vitamin_c_serum": ("wed fri sun", "wed sun"),
    "benzoyl_peroxide_gel": ("wed fri sun", "wed sun"),
    "sulfur_gel": ("wed fri sun", "wed sun"),
}
DAILY_SCHEDULE = ("mon tue wed thu fri sat sun", "")


def upgrade_step(step: Step) -> Step:
    family_id, keywords = FAMILIES.get(step["product_id"], (None, ""))
    weekdays, intro_weekdays = SCHEDULES.get(step["product_id"], DAILY_SCHEDULE)
    return step | {
        "family_id": family_id,
        "keywords": keywords.split(),
        "weekdays": weekdays.split(),
        "intro": {"weekdays": intro_weekdays.split(), "week_count": 2} if intro_weekdays else None,
        "suggestions": [item | {"id": index} for index, item in enumerate(step["suggestions"])],
    }


def downgrade_step(step: Step) -> Step:
    return {"frequency": ", ".join(step["weekdays"]).title()} | step


def convert_steps(convert_step: Callable[[Step], Step]) -> None:
    connection = op.get_bind()
    query = sa.select(PLANS).where(PLANS.c.routine_json.has_key("steps"))
    for plan_id, routine in connection.execute(query.execution_options(yield_per=500)):
        converted = routine | {"steps": list(map(convert_step, routine["steps"]))}
        connection.execute(PLANS.update().where(PLANS.c.id == plan_id), {"routine_json": converted})


def upgrade() -> None:
    convert_steps(upgrade_step)
    op.execute(
        "UPDATE plans SET is_saved = false, expires_at = now() + interval '1 day' "
        "WHERE is_saved AND routine_json -> 'steps' = '[]'"
    )


def downgrade() -> None:
    convert_steps(downgrade_step)
