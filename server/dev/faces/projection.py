"""The orthographic projection of the posed head into the photo."""

from dataclasses import dataclass

import cv2
import numpy as np

from dev.faces.scene import Camera, Pose
from dev.faces.surface import BACKDROP_DEPTH_MM, load_surface
from dev.faces.texture import DETAIL_PIXELS_PER_MM, DETAIL_SIZE, convert_to_texels, sample_texture
from stipple.photos.arrays import FloatArray

CLOSE_FRAME_SIZE_MM = (186, 248)
RAY_STEP_MM = 3.0


@dataclass(frozen=True)
class Projection:
    rotation: FloatArray
    """(3, 3), from face coordinates to camera axes."""
    pixels_per_mm: float
    origin: FloatArray
    """The pixel at which the origin of face coordinates appears."""
    frame_size: tuple[int, int]

    def project_vectors(self, vectors: FloatArray) -> FloatArray:
        projected: FloatArray = vectors @ self.rotation[:2].T * self.pixels_per_mm
        return projected

    def project_points(self, points: FloatArray) -> FloatArray:
        projected: FloatArray = self.project_vectors(points) + self.origin
        return projected

    def project_texture(self, texture: FloatArray) -> FloatArray:
        """Return the photo of the head with `texture`, of `DETAIL_SIZE`, on it."""
        texels = convert_to_texels(self._trace_rays(), DETAIL_PIXELS_PER_MM).astype(np.float32)
        x, y = (cv2.resize(coordinate, self.frame_size) for coordinate in cv2.split(texels))
        return cv2.remap(texture, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)

    def _trace_rays(self) -> FloatArray:
        """Return the face (x, y) that the camera sees, for about one ray per mm of the frame."""
        axes = []
        for size in self.frame_size:
            ray_count = round(size / self.pixels_per_mm)
            axes.append((np.arange(ray_count) + 0.5) * size / ray_count - 0.5)
        offsets = (np.dstack(np.meshgrid(*axes)) - self.origin) / self.pixels_per_mm
        ray_origins = offsets @ np.linalg.inv(self.rotation[:2, :2]).T
        ray_slope = self.rotation[2, :2] / self.rotation[2, 2]

        # The march runs toward the camera, so the last intersection is the visible one.
        surface_depth = load_surface().depth
        hit_depth = np.full(offsets.shape[:2], BACKDROP_DEPTH_MM)
        previous_gap = np.full(offsets.shape[:2], RAY_STEP_MM)
        for depth in np.arange(BACKDROP_DEPTH_MM, surface_depth.min() - RAY_STEP_MM, -RAY_STEP_MM):
            gap = depth - sample_texture(surface_depth, ray_origins + depth * ray_slope)
            is_hit = (gap < 0) & (previous_gap >= 0)
            fraction = gap[is_hit] / (gap[is_hit] - previous_gap[is_hit])
            hit_depth[is_hit] = depth + fraction * RAY_STEP_MM
            previous_gap = gap
        hits: FloatArray = ray_origins + hit_depth[..., None] * ray_slope
        return hits


TEXTURE_PROJECTION = Projection(
    np.eye(3),
    DETAIL_PIXELS_PER_MM,
    convert_to_texels(np.zeros(2), DETAIL_PIXELS_PER_MM),
    DETAIL_SIZE,
)


def create_projection(pose: Pose, camera: Camera) -> Projection:
    angles = (-pose.pitch_degrees, -pose.yaw_degrees, pose.roll_degrees)
    pitch, yaw, roll = (cv2.Rodrigues(vector)[0] for vector in np.diag(np.radians(angles)))
    rotation = roll @ yaw @ pitch
    width, height = camera.frame_size or (
        round(size * camera.pixels_per_mm) for size in CLOSE_FRAME_SIZE_MM
    )
    # The head turns about the mesh's mean depth, so that the face stays at `face_center`.
    pivot_offset = rotation[:2, 2] * load_surface().vertices[:, 2].mean() * camera.pixels_per_mm
    origin = np.multiply(camera.face_center, (width, height)) - pivot_offset
    return Projection(rotation, camera.pixels_per_mm, origin, (width, height))
