"""The renderer's input, which is also the ground truth of its output."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import Enum

from stipple.domain.skin import PoreShape, Zone


class SkinTone(Enum):
    """Diffuse reflectance in linear RGB."""

    VERY_LIGHT = (0.66, 0.46, 0.37)
    LIGHT = (0.58, 0.37, 0.27)
    MEDIUM = (0.47, 0.27, 0.175)
    TAN = (0.34, 0.18, 0.105)
    DARK = (0.2, 0.098, 0.055)
    VERY_DARK = (0.105, 0.052, 0.03)


@dataclass(frozen=True)
class Pores:
    shape: PoreShape = PoreShape.ROUND
    diameter_mm: float = 0.35
    """The mean width at half contrast of a circle with the pore's area."""
    contrast: float = 0.35
    """The mean drop in log luminance at a pore's center."""
    count_per_cm2: float = 40


@dataclass(frozen=True)
class ZoneSkin:
    pores: Pores = field(default_factory=Pores)
    oil: float = 0.0
    """0 is matte. 1 is very shiny on the forehead; the narrow nose needs about twice that."""
    redness: float = 0.0
    """From 0 to 1 (strongly flushed)."""
    dark_spots_per_cm2: float = 0.0
    pimples_per_cm2: float = 0.0
    blackheads_per_cm2: float = 0.0
    stubble_per_cm2: float = 0.0


@dataclass(frozen=True)
class Pose:
    yaw_degrees: float = 0.0
    """Positive turns the face to the right of the photo."""
    pitch_degrees: float = 0.0
    """Positive raises the chin."""
    roll_degrees: float = 0.0
    """Positive is clockwise in the photo."""


@dataclass(frozen=True)
class Light:
    """A key light, plus ambient light and a fill light at the camera."""

    azimuth_degrees: float = 0.0
    """Positive moves the key light to the right of the photo."""
    elevation_degrees: float = 15.0
    key_fraction: float = 0.45
    """The key light's share of all light, from 0 to 1."""


@dataclass(frozen=True)
class Camera:
    pixels_per_mm: float = 10.0
    frame_size: tuple[int, int] | None = None
    """(width, height) in pixels. `None` frames the face closely."""
    face_center: tuple[float, float] = (0.5, 0.5)
    """(x, y) as fractions of the frame."""
    exposure_ev: float = 0.0
    white_balance: tuple[float, float, float] = (1.0, 1.0, 1.0)
    """Gains of linear R, G and B."""
    blur_sigma_px: float = 0.7
    motion_mm: tuple[float, float] = (0.0, 0.0)
    """The (x, y) distance that the face moves during the exposure."""
    noise_sigma: float = 1.5
    """Luminance noise in 8-bit levels. Each channel has half as much noise of its own."""


@dataclass(frozen=True)
class Scene:
    seed: int = 0
    skin_tone: SkinTone = SkinTone.MEDIUM
    skin: ZoneSkin = field(default_factory=ZoneSkin)
    """Applies to every zone that `zones` omits."""
    zones: Mapping[Zone, ZoneSkin] = field(default_factory=dict)
    pore_falloff: float = 0.0
    """From 0 (uniform) to 1: how much pores thin out with distance from the nose."""
    sheen: float = 0.5
    """The broad surface reflection that dry skin has too, from 0 to 1."""
    has_beard: bool = False
    has_fringe: bool = False
    has_glasses: bool = False
    pose: Pose = field(default_factory=Pose)
    light: Light = field(default_factory=Light)
    camera: Camera = field(default_factory=Camera)

    def get_skin(self, zone: Zone) -> ZoneSkin:
        return self.zones.get(zone, self.skin)
