"""Measures the properties of a photo that the quality gate judges."""

import math

import cv2
import numpy as np

from stipple.analysis.imaging import LOG_LEVELS, blur_image
from stipple.analysis.patch import FacePatches, ZonePatch
from stipple.analysis.subject import Subject
from stipple.analysis.zones import ZONE_LANDMARK_INDICES
from stipple.domain.skin import Zone
from stipple.photos.arrays import ByteImage

CLIPPED_LEVEL = 250
CHROMA_THUMBNAIL_SIDE = 64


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
    eye_luma = np.concatenate([eye.luma[eye.zone_mask] for eye in patches.eyes])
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


def _sample_luma(patch: ZonePatch) -> ByteImage:
    return cv2.cvtColor(_sample_colors(patch)[np.newaxis], cv2.COLOR_RGB2GRAY).ravel()


def _sample_colors(patch: ZonePatch) -> ByteImage:
    """Return about one pixel for each mm² of the zone."""
    step = math.ceil(patch.pixels_per_mm)
    return patch.rgb[::step, ::step][patch.zone_mask[::step, ::step]]
