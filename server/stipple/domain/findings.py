"""Where in its photo a scan found each metric.

A point is (x, y) as fractions of the uploaded photo's width and height, as a viewer that applies
the EXIF orientation displays it. This holds for a mirrored or sideways photo too.
"""

from dataclasses import dataclass
from typing import TypeAlias

from stipple.domain.skin import Metric, Zone

Polygon: TypeAlias = tuple[tuple[float, float], ...]


@dataclass(frozen=True)
class Mark:
    """One pore, dark spot, breakout or blackhead."""

    metric: Metric
    x: float
    y: float
    radius: float
    """A fraction of the photo's width."""


@dataclass(frozen=True)
class Region:
    """An area of shine or redness."""

    metric: Metric
    outline: Polygon


@dataclass(frozen=True)
class ZoneFindings:
    zone: Zone
    outline: Polygon
    marks: tuple[Mark, ...]
    """Of the pores, only the most visible are listed."""
    regions: tuple[Region, ...]


@dataclass(frozen=True)
class Findings:
    face_box: tuple[float, float, float, float]
    """The left, top, right and bottom of the face."""
    quarter_turn_count: int
    """The clockwise quarter turns that make the displayed face upright."""
    zones: tuple[ZoneFindings, ...]
    """The visible zones."""
