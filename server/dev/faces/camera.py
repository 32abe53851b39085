"""Turns scene radiance into a photo: blur, exposure, sRGB encoding, noise and JPEG."""

from functools import cache

import cv2
import numpy as np

from dev.faces.scene import Camera
from stipple.photos.arrays import ByteImage, FloatArray, IntArray

NOISE_TILE_SIZE = 509
CHROMA_NOISE_RATIO = 0.5
MOTION_OVERSAMPLING = 9


def capture_photo(radiance: FloatArray, camera: Camera, rng: np.random.Generator) -> ByteImage:
    """Return the sRGB photo of linear RGB `radiance`."""
    if any(camera.motion_mm):
        kernel = _create_motion_kernel(np.multiply(camera.motion_mm, camera.pixels_per_mm))
        radiance = cv2.filter2D(radiance, -1, kernel)
    if camera.blur_sigma_px:
        cv2.GaussianBlur(radiance, (0, 0), camera.blur_sigma_px, dst=radiance)
    return add_sensor_noise(encode_srgb(radiance), camera.noise_sigma, rng)


def add_sensor_noise(rgb: ByteImage, noise_sigma: float, rng: np.random.Generator) -> ByteImage:
    samples = rng.normal(0, noise_sigma, (NOISE_TILE_SIZE, NOISE_TILE_SIZE, 4))
    tile = (samples[..., :1] + CHROMA_NOISE_RATIO * samples[..., 1:]).round().astype(np.int8)
    height, width = rgb.shape[:2]
    noise = np.tile(tile, (height // NOISE_TILE_SIZE + 1, width // NOISE_TILE_SIZE + 1, 1))
    return cv2.add(rgb, noise[:height, :width], dtype=cv2.CV_8U)


def encode_srgb(linear_rgb: FloatArray) -> ByteImage:
    """Values outside 0 to 1 are clipped."""
    levels: IntArray = cv2.addWeighted(linear_rgb, 65535, linear_rgb, 0, 0, dtype=cv2.CV_16U)
    encoded: ByteImage = _create_srgb_table()[levels]
    return encoded


def encode_jpeg(rgb: ByteImage, quality: int = 92) -> bytes:
    bgr = cv2.cvtColor(rgb, cv2.COLOR_RGB2BGR)
    return cv2.imencode(".jpg", bgr, [cv2.IMWRITE_JPEG_QUALITY, quality])[1].tobytes()


@cache
def _create_srgb_table() -> ByteImage:
    linear = np.linspace(0, 1, 65536)
    encoded = np.where(linear <= 0.0031308, 12.92 * linear, 1.055 * linear ** (1 / 2.4) - 0.055)
    return np.round(255 * encoded).astype(np.uint8)


def _create_motion_kernel(motion_px: FloatArray) -> FloatArray:
    """Return a line of the length and direction of `motion_px`, with bilinear weights."""
    radius = int(np.abs(motion_px).max() / 2) + 1
    path = np.linspace(-motion_px / 2, motion_px / 2, MOTION_OVERSAMPLING * radius)
    weights = (1 - np.abs(path[..., None] - np.arange(-radius, radius + 1))).clip(0)
    kernel: FloatArray = weights[:, 1].T @ weights[:, 0] / len(path)
    return kernel
