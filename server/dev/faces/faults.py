"""Simulates what a phone's camera and a room's light do to a real or a rendered photo."""

from dataclasses import dataclass

import cv2
import numpy as np

from dev.faces.camera import add_sensor_noise, encode_srgb
from stipple.analysis.imaging import blur_image, convert_to_linear
from stipple.photos.arrays import ByteImage, FloatArray

LAMP_TRANSITION_MM = 30
HEAD_RADII_MM = (85, 125)
DENOISING_SIGMA_MM = 0.5
SHARPENING_SIGMA_PX = 1.5
MID_GRAY = 0.18


@dataclass(frozen=True)
class Faults:
    """The defaults change nothing. Fields apply in their order, as in a camera."""

    light_gains: tuple[float, float, float] = (1, 1, 1)
    """Of linear R, G and B."""
    side_light_gains: tuple[float, float, float] = (1, 1, 1)
    """Of a second lamp, on the photo's right side of the face."""
    is_backlit: bool = False
    """Clips everything around the head to white."""
    haze: float = 0
    """The fraction of all light that the lens scatters evenly."""
    defocus_sigma_mm: float = 0
    contrast: float = 1
    """The exponent of a tone curve around mid-gray."""
    noise_sigma: float = 0
    """In 8-bit levels."""
    denoising_sigma: float = 0
    """The contrast in 8-bit levels below which an edge-preserving filter removes detail."""
    sharpening: float = 0
    """The amount of an unsharp mask."""


def apply_faults(
    rgb: ByteImage, faults: Faults, face_center: FloatArray, pixels_per_mm: float
) -> ByteImage:
    """Return sRGB `rgb` with `faults`. `face_center` is (x, y) in pixels."""
    rows, columns = np.ogrid[: rgb.shape[0], : rgb.shape[1]]
    x_mm, y_mm = (columns - face_center[0]) / pixels_per_mm, (rows - face_center[1]) / pixels_per_mm
    lamp_weights = (1 + np.tanh(x_mm / LAMP_TRANSITION_MM))[..., np.newaxis] / 2
    gains = faults.light_gains * np.power(faults.side_light_gains, lamp_weights)
    radiance = convert_to_linear(rgb) * gains.astype(np.float32)
    if faults.is_backlit:
        radiance[np.hypot(x_mm / HEAD_RADII_MM[0], y_mm / HEAD_RADII_MM[1]) > 1] = 1
    radiance += faults.haze * (radiance.mean() - radiance)
    if faults.defocus_sigma_mm:
        radiance = blur_image(radiance, faults.defocus_sigma_mm * pixels_per_mm)
    rgb = encode_srgb(MID_GRAY * (radiance / MID_GRAY) ** faults.contrast)
    rgb = add_sensor_noise(rgb, faults.noise_sigma, np.random.default_rng(rgb.shape))
    if faults.denoising_sigma:
        sigma_px = DENOISING_SIGMA_MM * pixels_per_mm
        rgb = cv2.bilateralFilter(rgb, 0, faults.denoising_sigma, sigma_px)
    blurred = blur_image(rgb, SHARPENING_SIGMA_PX)
    return cv2.addWeighted(rgb, 1 + faults.sharpening, blurred, -faults.sharpening, 0)
