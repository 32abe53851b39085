"""The days on which a product is used."""

from enum import StrEnum


class Weekday(StrEnum):
    MON = "mon"
    TUE = "tue"
    WED = "wed"
    THU = "thu"
    FRI = "fri"
    SAT = "sat"
    SUN = "sun"


EVERY_DAY = tuple(Weekday)

INTRO_WEEK_COUNT = 2
"""The weeks for which a new active ingredient is used on fewer days."""
