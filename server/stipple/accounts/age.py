"""The age gate."""

from stipple.accounts.errors import UnderageError
from stipple.accounts.schemas import AgeDeclaration
from stipple.core.clock import get_current_time

ADULT_AGE = 18


def require_adult(declaration: AgeDeclaration) -> None:
    """An omitted `birth_year` passes, because `get_or_create_profile` then creates no account."""
    if declaration.birth_year is None:
        return
    age_at_year_end = get_current_time().year - declaration.birth_year
    if age_at_year_end > ADULT_AGE or (age_at_year_end == ADULT_AGE and declaration.has_turned_18):
        return
    raise UnderageError(f"birthYear {declaration.birth_year} is below the age of {ADULT_AGE}.")
