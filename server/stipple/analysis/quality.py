"""Measures the properties of a photo that the quality gate judges."""

import math

import cv2
import numpy as np

from stipple.analysis.arrays import ByteImage, FloatArray
from stipple.analysis.imaging import LOG_LEVELS, blur_image
from stipple.analysis.patch import FacePatches, ZonePatch
from stipple.analysis.subject import Subject
from stipple.analysis.types import Zone
from stipple.analysis.zones import ZONE_LANDMARK_INDICES

CLIPPED_LEVEL = 250
CHROMA_THUMBNAIL_SIDE = 64
EDGE_PIXELS_PER_MM = 6.0
EDGE_SIGMAS_MM = (0.2, 0.7)
EDGE_PERCENTILE = 99


def measure_frame_margin(subject: Subject) -> float:
    """Return the least distance in mm from a zone to the photo's edge; negative past the edge."""
    photo, face = subject
    points = face.landmarks[np.concatenate(list(ZONE_LANDMARK_INDICES.values())), :2]
    margins = np.minimum(points, (photo.bounds.width, photo.bounds.height) - points)
    return float(margins.min()) / face.pixels_per_mm


def measure_chroma_spread(subject: Subject) -> float:
    """Return the RMS chroma, in 8-bit levels, that luma does not predict across the face.

    It is near 0 in a gray photo, and also in a tinted one such as sepia.
    """
    photo, face = subject
    thumbnail = photo.read_thumbnail(face.box.intersect(photo.bounds), CHROMA_THUMBNAIL_SIDE)
    pixels = cv2.cvtColor(thumbnail, cv2.COLOR_RGB2YCrCb).reshape(-1, 3).astype(float)
    luma_powers, chroma = np.vander(pixels[:, 0] / 255, 5), pixels[:, 1:]
    residuals = chroma - luma_powers @ np.linalg.lstsq(luma_powers, chroma)[0]
    return math.sqrt(np.square(residuals).sum(axis=1).mean())


def measure_light_level(patches: FacePatches) -> float:
    """Return the 8-bit level of the whites of the eyes, or of the skin if that is brighter.

    The eyes show that dark skin is well lit, which its own level cannot.
    """
    eye_luma = np.concatenate([_convert_to_luma(eye)[eye.zone_mask] for eye in patches.eyes])
    skin_luma = np.concatenate([_sample_luma(patch) for patch in patches.zones.values()])
    return float(max(np.percentile(eye_luma, 90), np.percentile(skin_luma, 90)))


def measure_clipped_share(patches: FacePatches) -> float:
    """Return the share of the zones' color samples that are saturated."""
    samples = np.concatenate([_sample_zone(patch, patch.rgb) for patch in patches.zones.values()])
    return float(np.mean(samples >= CLIPPED_LEVEL))


def measure_light_imbalance(patches: FacePatches) -> float:
    """Return the difference between the cheeks' median luminance, in stops."""
    left, right = (
        np.median(LOG_LEVELS[_sample_luma(patches.zones[zone])])
        for zone in (Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK)
    )
    return float(abs(left - right)) / math.log(2)


def measure_blur(patches: FacePatches) -> FloatArray:
    """Return the Gaussian sigma in mm of the eyes' sharpest edges along each of four directions.

    A step edge's peak gradient is proportional to `1 / hypot(blur, smoothing)`, so the ratio of
    the peaks at two smoothing scales gives the blur, whatever the edge's contrast.
    """
    fine_peaks, coarse_peaks = (
        sum(_measure_peak_gradients(eye, sigma_mm) for eye in patches.eyes)
        for sigma_mm in EDGE_SIGMAS_MM
    )
    fine_sigma, coarse_sigma = EDGE_SIGMAS_MM
    squared_ratio = np.maximum(fine_peaks / (coarse_peaks + 1e-6), 1.01) ** 2
    variance = (coarse_sigma**2 - squared_ratio * fine_sigma**2) / (squared_ratio - 1)
    return np.asarray(np.sqrt(np.maximum(variance, 0)))


def _measure_peak_gradients(eye: ZonePatch, sigma_mm: float) -> FloatArray:
    scale = EDGE_PIXELS_PER_MM / eye.pixels_per_mm
    luma = _convert_to_luma(eye).astype(np.float32)
    luma = cv2.resize(luma, None, None, scale, scale, cv2.INTER_CUBIC)
    y_gradient, x_gradient = np.gradient(blur_image(luma, sigma_mm * EDGE_PIXELS_PER_MM))
    angles = np.radians([[0], [45], [90], [135]], dtype=np.float32)
    gradients = np.cos(angles) * x_gradient.ravel() + np.sin(angles) * y_gradient.ravel()
    return np.asarray(np.percentile(np.abs(gradients), EDGE_PERCENTILE, axis=1))


def _convert_to_luma(patch: ZonePatch) -> ByteImage:
    return cv2.cvtColor(patch.rgb, cv2.COLOR_RGB2GRAY)


def _sample_luma(patch: ZonePatch) -> ByteImage:
    return _sample_zone(patch, _convert_to_luma(patch))


def _sample_zone(patch: ZonePatch, image: ByteImage) -> ByteImage:
    """Return about one pixel of `image` for each mm² of the zone."""
    step = math.ceil(patch.pixels_per_mm)
    return image[::step, ::step][patch.zone_mask[::step, ::step]]
