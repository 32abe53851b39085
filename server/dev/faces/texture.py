"""The plane on which the head is painted: the canonical mesh seen from the front.

Face coordinates are the mesh's, in mm: `x` points right, `y` down and `z` away from the camera.
A texture is an image of this plane at any resolution.
"""

import cv2
import numpy as np

from stipple.photos.arrays import FloatArray

ORIGIN_MM = np.array([-130, -170], np.float32)
SIZE_MM = (260, 340)
DETAIL_PIXELS_PER_MM = 5
DETAIL_SIZE = (SIZE_MM[0] * DETAIL_PIXELS_PER_MM, SIZE_MM[1] * DETAIL_PIXELS_PER_MM)


def convert_to_texels(points: FloatArray, pixels_per_mm: float) -> FloatArray:
    texels: FloatArray = (points - ORIGIN_MM) * pixels_per_mm - 0.5
    return texels


def create_point_grid(pixels_per_mm: float = 1) -> FloatArray:
    """Return the (height, width, 2) face coordinates of a texture's pixel centers."""
    axes = [(np.arange(size * pixels_per_mm) + 0.5) / pixels_per_mm for size in SIZE_MM]
    return np.dstack(np.meshgrid(*axes)).astype(np.float32) + ORIGIN_MM


def sample_texture(texture: FloatArray, points: FloatArray) -> FloatArray:
    """Interpolate `texture` at (height, width, 2) `points`."""
    texels = convert_to_texels(points, texture.shape[1] / SIZE_MM[0]).astype(np.float32)
    x, y = cv2.split(texels)
    return cv2.remap(texture, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)


def get_nearest_texels(texture: FloatArray, points: FloatArray) -> FloatArray:
    """Return the values of a 1 px/mm `texture` at (n, 2) `points`."""
    x, y = convert_to_texels(points, 1).round().astype(int).T
    values: FloatArray = texture[y, x]
    return values


def upsample_texture(texture: FloatArray) -> FloatArray:
    return cv2.resize(texture, DETAIL_SIZE)


def create_noise(rng: np.random.Generator, sigma_mm: float, pixels_per_mm: int) -> FloatArray:
    """Return a texture of unit-variance noise that is correlated over `sigma_mm`."""
    shape = (SIZE_MM[1] * pixels_per_mm, SIZE_MM[0] * pixels_per_mm)
    noise = cv2.GaussianBlur(rng.random(shape, np.float32) - 0.5, (0, 0), sigma_mm * pixels_per_mm)
    normalized: FloatArray = noise / noise.std()
    return normalized
