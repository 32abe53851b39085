"""Offset pagination for list routes."""

from typing import Annotated, Generic, TypeVar

from fastapi import Query
from sqlalchemy import Select
from sqlalchemy.orm import Session

from stipple.core.schemas import ResponseModel

PAGE_SIZE = 20

ItemT = TypeVar("ItemT")

PageOffset = Annotated[int, Query(ge=0, le=1_000_000)]


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_offset: int | None


def fetch_page(
    session: Session, query: Select[ItemT], offset: int
) -> tuple[list[ItemT], int | None]:
    """Return the rows of an ordered `query` from `offset`, and the next page's offset."""
    rows = list(session.scalars(query.offset(offset).limit(PAGE_SIZE + 1)))
    return rows[:PAGE_SIZE], offset + PAGE_SIZE if len(rows) > PAGE_SIZE else None
