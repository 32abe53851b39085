"""Calendar arithmetic of allowance resets."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta


@dataclass(frozen=True)
class AllowanceMonth:
    starts_at: datetime
    ends_at: datetime


def compute_allowance_month(anchor: datetime, now: datetime) -> AllowanceMonth:
    """Return the month that contains `now`, counted from `anchor`.

    Every boundary is an offset from `anchor`, so 31 January gives 28 February, then 31 March.
    """
    elapsed = relativedelta(max(now, anchor), anchor)
    month_count = elapsed.years * 12 + elapsed.months
    return AllowanceMonth(
        starts_at=anchor + relativedelta(months=month_count),
        ends_at=anchor + relativedelta(months=month_count + 1),
    )


def compute_day_end(day: date, time_zone: str) -> datetime:
    """Return the first instant after `day` in `time_zone`, in UTC."""
    return datetime.combine(day + timedelta(days=1), time.min, ZoneInfo(time_zone)).astimezone(UTC)
