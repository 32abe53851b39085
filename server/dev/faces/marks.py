"""Places small marks on the head's surface and draws them with foreshortening."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np

from dev.faces.canvas import Color
from dev.faces.projection import Projection
from dev.faces.regions import REGION_OUTLINES, create_region_weight
from dev.faces.surface import load_surface
from dev.faces.texture import get_nearest_texels
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, IntArray

MAX_AREA_RATIO = 2.0
"""Surface area per frontal area up to which the density of marks is exact."""
AXIS_JITTER_RADIANS = 0.2
FALLOFF_CENTER_MM = (0, -12)
FALLOFF_RADII_MM = (42, 85)


@dataclass(frozen=True)
class MarkStyle:
    """Each pair is the range of a uniform distribution."""

    diameter_mm: tuple[float, float]
    contrast: tuple[float, float]
    absorbance: Color
    """The drop in log R, G and B per unit of contrast."""
    aspect_ratio: tuple[float, float] = (1.0, 1.2)
    taper: float = 0.0
    """0 gives an ellipse. A positive value narrows and fades the lower end."""


@dataclass(frozen=True)
class Marks:
    style: MarkStyle
    centers: FloatArray
    """(n, 3) face coordinates."""
    semi_axes: FloatArray
    """(n, 2, 3): the major and the minor semi-axis, tangent to the surface."""
    contrasts: FloatArray


def place_marks(
    zone: Zone, style: MarkStyle, count_per_cm2: float, indices: Iterator[int], falloff: float = 0
) -> Marks:
    """Spread marks evenly over the region of `zone`, thinned away from the nose by `falloff`.

    `indices` selects their positions from the Halton sequence, and seeds their sizes.
    """
    surface = load_surface()
    lower, upper = REGION_OUTLINES[zone].min(axis=0), REGION_OUTLINES[zone].max(axis=0)
    candidate_count = int(np.ceil(np.prod(upper - lower) / 100 * count_per_cm2 * MAX_AREA_RATIO))
    rng = np.random.default_rng(next(indices))
    unit_points = create_halton_points(np.fromiter(indices, int, candidate_count))
    points = lower + unit_points * (upper - lower)
    normals = get_nearest_texels(surface.normals, points)
    distances = np.linalg.norm((points - FALLOFF_CENTER_MM) / FALLOFF_RADII_MM, axis=1)
    prominence = 1 - falloff * (1 - np.exp(-(distances**2)))
    density = get_nearest_texels(create_region_weight(zone), points) * prominence
    is_kept = np.linspace(0, MAX_AREA_RATIO, candidate_count) < density / -normals[:, 2]

    ranges = np.array([style.diameter_mm, style.contrast, style.aspect_ratio, (-1.7, 1.7)])
    samples = rng.uniform(ranges[:, 0], ranges[:, 1], (candidate_count, 4))
    diameters, contrasts, aspect_ratios, jitter = samples.T
    radii = diameters / 2 * prominence**0.3
    angles = jitter * AXIS_JITTER_RADIANS
    down = np.column_stack([np.sin(angles), np.cos(angles), np.zeros_like(angles)])
    minor = np.cross(normals, down)
    minor /= np.linalg.norm(minor, axis=1, keepdims=True)
    major = np.cross(minor, normals) * (radii * np.sqrt(aspect_ratios))[:, None]
    minor *= (radii / np.sqrt(aspect_ratios))[:, None]
    semi_axes = np.stack([major, minor], axis=1)
    return Marks(
        style, surface.lift_points(points)[is_kept], semi_axes[is_kept], contrasts[is_kept]
    )


def draw_marks(image: FloatArray, marks: Marks, projection: Projection) -> None:
    """Darken linear RGB `image` in place. A mark that crosses the image's border is skipped."""
    centers = projection.project_points(marks.centers)
    semi_axes = projection.project_vectors(marks.semi_axes)
    radius = int(np.ceil(1.6 * np.abs(semi_axes).max(initial=0)))
    size = 2 * radius + 1
    corners = centers.round().astype(int) - radius
    window = np.dstack(np.meshgrid(np.arange(size), np.arange(size))).reshape(-1, 2)
    offsets = window.astype(np.float32) + (corners - centers).astype(np.float32)[:, None]
    along, across = np.moveaxis(offsets @ np.linalg.inv(semi_axes).astype(np.float32), 2, 0)
    width = 1 - marks.style.taper * along.clip(-1, 1)
    squared_distance = along**2 + (across / width) ** 2
    profiles = (
        np.exp2(-(np.minimum(squared_distance, 5) ** 2))
        * marks.contrasts.astype(np.float32)[:, None]
    )
    absorbance = np.array(marks.style.absorbance, np.float32)
    transmittances = np.exp(profiles.reshape(-1, size, size, 1) * -absorbance)

    is_inside = ((corners >= 0) & (corners + size <= projection.frame_size)).all(axis=1)
    is_facing_camera = np.linalg.det(semi_axes) < 0
    for index in np.flatnonzero(is_inside & is_facing_camera):
        left, top = corners[index]
        image[top : top + size, left : left + size] *= transmittances[index]


def create_halton_points(indices: IntArray) -> FloatArray:
    """Return points in the unit square. Those of consecutive `indices` never cluster."""
    exponents = np.arange(16)
    return np.column_stack(
        [
            (indices[:, None] // base**exponents % base) @ (1 / base ** (exponents + 1))
            for base in (2, 3)
        ]
    )
