"""The head's shape: the canonical mesh, smoothed and continued over the skull."""

from dataclasses import dataclass
from functools import cache

import cv2
import numpy as np

from dev.faces.spline import interpolate_spline
from dev.faces.texture import SIZE_MM, create_point_grid, get_nearest_texels
from dev.settings import FACE_MODEL_PATH
from stipple.analysis.face_model import load_face_model
from stipple.photos.arrays import FloatArray

BACKDROP_DEPTH_MM = 25.0
SKULL_VERTICES = np.array(
    [(0, -104, -34), (0, -124, -6)]
    + [
        (side * x, y, z)
        for side in (-1, 1)
        for x, y, z in [(32, -101, -27), (57, -92, -6), (36, -118, 3), (73, -78, 18)]
    ]
)


@dataclass(frozen=True)
class Surface:
    vertices: FloatArray
    """The (468, 3) canonical mesh."""
    depth: FloatArray
    """A texture of `z` at 1 px/mm."""
    normals: FloatArray
    """A texture of unit vectors at 1 px/mm. A surface that faces the camera has (0, 0, -1)."""

    def lift_points(self, points: FloatArray) -> FloatArray:
        """Return the (n, 3) surface points behind (n, 2) `points`."""
        return np.column_stack([points, get_nearest_texels(self.depth, points)])


@cache
def load_surface() -> Surface:
    vertices = load_face_model(FACE_MODEL_PATH).mesh.vertices
    known_points = np.vstack([vertices, SKULL_VERTICES])
    grid = create_point_grid(pixels_per_mm=0.5)
    depth = interpolate_spline(
        known_points[:, :2], known_points[:, 2], grid.reshape(-1, 2), smoothing=20
    )
    depth = depth.reshape(grid.shape[:2]).astype(np.float32)
    depth = cv2.GaussianBlur(cv2.resize(depth, SIZE_MM), (0, 0), 1.5)
    y_slope, x_slope = np.gradient(depth)
    normals = np.dstack([x_slope, y_slope, -np.ones_like(depth)])
    normals /= np.linalg.norm(normals, axis=2, keepdims=True)
    return Surface(vertices, np.minimum(depth, BACKDROP_DEPTH_MM), normals)
