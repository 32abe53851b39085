"""Composites marks of known size and color on a real or a rendered photo."""

from dataclasses import dataclass, replace
from typing import Self

import cv2
import numpy as np

from dev.faces.camera import encode_jpeg, encode_srgb
from dev.faces.faults import Faults, apply_faults
from dev.faces.marks import AXIS_JITTER_RADIANS, Marks, MarkStyle, create_halton_points, draw_marks
from dev.faces.projection import Projection
from stipple.analysis.face import get_bounding_box
from stipple.analysis.imaging import MM2_PER_CM2, blur_image, convert_to_linear
from stipple.analysis.subject import Subject
from stipple.photos.arrays import ByteImage, FloatArray

MARGIN_MM = 30
LENS_SIGMA_PX = 0.7
JPEG_QUALITY = 95


@dataclass(frozen=True)
class Closeup:
    """The part of a photo around its face."""

    rgb: ByteImage
    landmarks: FloatArray
    """(468, 2) in pixels."""
    pixels_per_mm: float

    @classmethod
    def from_subject(cls, subject: Subject) -> Self:
        face = subject.face
        box = get_bounding_box(face.landmarks, MARGIN_MM * face.pixels_per_mm)
        box = box.intersect(subject.photo.bounds)
        rgb = subject.photo.read_region(box)
        return cls(rgb, face.landmarks[:, :2] - box[:2], face.pixels_per_mm)

    def encode_photo(self) -> bytes:
        return encode_jpeg(self.rgb, JPEG_QUALITY)

    def add_faults(self, faults: Faults) -> Self:
        center = self.landmarks.mean(axis=0)
        return replace(self, rgb=apply_faults(self.rgb, faults, center, self.pixels_per_mm))

    def scatter_points(self, outline_indices: list[int], count_per_cm2: float) -> FloatArray:
        """Return evenly spread points inside an outline of landmarks."""
        outline = self.landmarks[outline_indices].astype(np.float32)
        size = np.ptp(outline, axis=0)
        count = round(count_per_cm2 * size.prod() / self.pixels_per_mm**2 / MM2_PER_CM2)
        points = outline.min(axis=0) + size * create_halton_points(np.arange(1, count + 1))
        is_inside = [cv2.pointPolygonTest(outline, point, False) > 0 for point in points.tolist()]
        return np.asarray(points[is_inside])

    def add_marks(self, style: MarkStyle, centers: FloatArray) -> Self:
        """Add marks whose long axis points down the photo."""
        ranges = np.array([style.diameter_mm, style.contrast, style.aspect_ratio, (-1.7, 1.7)])
        samples = np.random.default_rng(0).uniform(ranges[:, 0], ranges[:, 1], (len(centers), 4))
        diameters, contrasts, aspect_ratios, jitter = samples.T
        down = 1j * np.exp(1j * jitter * AXIS_JITTER_RADIANS) * diameters / 2 * self.pixels_per_mm
        axes = np.column_stack([down * np.sqrt(aspect_ratios), -1j * down / np.sqrt(aspect_ratios)])
        marks = Marks(
            style,
            centers=np.pad(centers, ((0, 0), (0, 1))),
            semi_axes=np.dstack([axes.real, axes.imag, np.zeros(axes.shape)]),
            contrasts=contrasts,
        )
        transmittance = np.ones(self.rgb.shape, np.float32)
        frame_size = self.rgb.shape[1], self.rgb.shape[0]
        draw_marks(transmittance, marks, Projection(np.eye(3), 1, np.zeros(2), frame_size))
        radiance = convert_to_linear(self.rgb) * blur_image(transmittance, LENS_SIGMA_PX)
        return replace(self, rgb=encode_srgb(radiance))
