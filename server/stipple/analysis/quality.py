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
EDGE_SIGMAS_MM = (0.17, 0.42)
EDGE_PIXEL_COUNT = 400
LID_SOFTNESS_MM = 0.25
EDGE_DIRECTIONS = np.array([(1, 0), (1, 1), (0, 1), (-1, 1)], np.float32)


def measure_frame_margin(subject: Subject) -> float:
    """Return the least distance in mm from a zone to the photo's edge; negative past the edge."""
    photo, face = subject
    points = face.landmarks[np.concatenate(list(ZONE_LANDMARK_INDICES.values())), :2]
    margins = np.minimum(points, (photo.bounds.width, photo.bounds.height) - points)
    return float(margins.min()) / face.pixels_per_mm


def measure_chroma_spread(subject: Subject) -> float:
    """Return the RMS chroma that luma does not predict across the face, over the mean luma.

    It is near 0 in a gray photo, and also in a tinted one such as sepia.
    """
    photo, face = subject
    thumbnail = photo.read_thumbnail(face.box.intersect(photo.bounds), CHROMA_THUMBNAIL_SIDE)
    denoised = blur_image(thumbnail.astype(np.float32), sigma=1)
    pixels = cv2.cvtColor(denoised, cv2.COLOR_RGB2YCrCb).reshape(-1, 3).astype(float)
    luma_powers, chroma = np.vander(pixels[:, 0] / 255, 5), pixels[:, 1:]
    residuals = chroma - luma_powers @ np.linalg.lstsq(luma_powers, chroma)[0]
    return math.sqrt(np.square(residuals).sum(axis=1).mean()) / float(pixels[:, 0].mean())


def measure_light_level(patches: FacePatches) -> float:
    """Return the 8-bit level of the whites of the eyes, or of the skin if that is brighter.

    The eyes show that dark skin is well lit, which its own level cannot.
    """
    eye_luma = np.concatenate([_convert_to_luma(eye)[eye.zone_mask] for eye in patches.eyes])
    skin_luma = np.concatenate([_sample_luma(patch) for patch in patches.zones.values()])
    return float(max(np.percentile(eye_luma, 90), np.percentile(skin_luma, 90)))


def measure_clipped_share(patches: FacePatches) -> float:
    """Return the share of the zones' color samples that are saturated."""
    samples = np.concatenate([_sample_colors(patch) for patch in patches.zones.values()])
    return float(np.mean(samples >= CLIPPED_LEVEL))


def measure_light_imbalance(patches: FacePatches) -> float:
    """Return the difference between the cheeks' median luminance, in stops."""
    left, right = (
        np.median(LOG_LEVELS[_sample_luma(patches.zones[zone])])
        for zone in (Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK)
    )
    return float(abs(left - right)) / math.log(2)


def measure_blur(patches: FacePatches) -> float:
    """Return the Gaussian sigma in mm of the eyes' sharpest edges, in the worst direction."""
    gradients = np.concatenate([_compute_gradients(eye) for eye in patches.eyes], axis=2)
    estimates = []
    for direction in EDGE_DIRECTIONS:
        fine_slopes, coarse_slopes = slopes = np.abs(direction @ gradients)
        estimates.append(_estimate_edge_blur(slopes, ranking=fine_slopes))
        # Under heavy blur the sharpest edges are noise, and only the strongest ones are real.
        estimates.append(_estimate_edge_blur(slopes, ranking=coarse_slopes) - LID_SOFTNESS_MM)
    return max(estimates)


def _estimate_edge_blur(slopes: FloatArray, ranking: FloatArray) -> float:
    """Return the blur of the pixels that are highest in `ranking`.

    A step edge's peak slope is proportional to `1 / hypot(blur, smoothing)`, so the ratio of the
    peaks at two smoothing scales gives the blur, whatever the edge's contrast.
    """
    is_edge = ranking >= np.partition(ranking, -EDGE_PIXEL_COUNT)[-EDGE_PIXEL_COUNT]
    fine_peak, coarse_peak = slopes @ is_edge + 1
    squared_ratio = max(fine_peak / coarse_peak, 1.001) ** 2
    fine_sigma, coarse_sigma = EDGE_SIGMAS_MM
    variance = (coarse_sigma**2 - squared_ratio * fine_sigma**2) / (squared_ratio - 1)
    return math.sqrt(max(variance, 0))


def _compute_gradients(eye: ZonePatch) -> FloatArray:
    """Return an array whose axes are the smoothing scale, x or y, and the pixel."""
    scale = EDGE_PIXELS_PER_MM / eye.pixels_per_mm
    luma = cv2.resize(
        _convert_to_luma(eye).astype(np.float32), None, None, scale, scale, cv2.INTER_CUBIC
    )
    images = (blur_image(luma, sigma * EDGE_PIXELS_PER_MM) for sigma in EDGE_SIGMAS_MM)
    gradients = [(cv2.Scharr(image, -1, 1, 0), cv2.Scharr(image, -1, 0, 1)) for image in images]
    return np.reshape(gradients, (2, 2, -1))


def _convert_to_luma(patch: ZonePatch) -> ByteImage:
    return cv2.cvtColor(patch.rgb, cv2.COLOR_RGB2GRAY)


def _sample_luma(patch: ZonePatch) -> ByteImage:
    return cv2.cvtColor(_sample_colors(patch)[np.newaxis], cv2.COLOR_RGB2GRAY).ravel()


def _sample_colors(patch: ZonePatch) -> ByteImage:
    """Return about one pixel for each mm² of the zone."""
    step = math.ceil(patch.pixels_per_mm)
    return patch.rgb[::step, ::step][patch.zone_mask[::step, ::step]]
