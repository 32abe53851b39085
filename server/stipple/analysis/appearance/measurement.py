"""Scores the appearance of every visible zone."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import cv2
import numpy as np

from stipple.analysis.appearance.blobs import compute_blob_depth, compute_ramp
from stipple.analysis.appearance.skin_image import create_skin_image
from stipple.analysis.imaging import blur_image, compute_log_luminance, convert_to_linear
from stipple.analysis.patch import ZonePatch
from stipple.analysis.scoring import ScoreScale
from stipple.analysis.types import Zone


@dataclass(frozen=True)
class AppearanceScores:
    oil: int
    redness: int
    dark_spots: int
    breakouts: int
    blackheads: int


def measure_appearance(
    zone_patches: Mapping[Zone, ZonePatch], eye_patches: Sequence[ZonePatch]
) -> dict[Zone, AppearanceScores]:
    if not zone_patches:
        return {}
    skins = {zone: create_skin_image(patch) for zone, patch in zone_patches.items()}
    weights = np.array([[1, -2, 1]], np.float32)
    erythema = {
        zone: cv2.transform(np.log(skin.diffuse_rgb), weights)[skin.mask]
        for zone, skin in skins.items()
    }
    baseline = np.percentile(np.concatenate(list(erythema.values())), 15)
    skin_level = np.mean([skin.diffuse_rgb[skin.mask, 1].mean() for skin in skins.values()])
    eye_level = max(
        np.percentile(convert_to_linear(eye.rgb)[eye.zone_mask, 1], 92) for eye in eye_patches
    )
    scores = {}
    for zone, skin in skins.items():
        log_rgb = blur_image(np.log(skin.linear_rgb), 1.2)
        darkness = compute_blob_depth(log_rgb[..., 1], 19)[skin.mask]
        red_depth = compute_blob_depth(-cv2.transform(log_rgb, weights), 19)[skin.mask]
        dots = compute_blob_depth(compute_log_luminance(skin.detail_rgb), 7)[skin.detail_mask]
        scores[zone] = AppearanceScores(
            ScoreScale(0.06, 1.2).compute_score(
                skin.reflection[skin.mask].mean() / max(eye_level, skin_level / 0.8)
            ),
            ScoreScale(0.14, 1.5).compute_score((erythema[zone] - baseline).clip(0).mean()),
            ScoreScale(0.002, 0.8).compute_score((darkness - red_depth - 0.04).clip(0).mean()),
            ScoreScale(0.002, 0.8).compute_score(
                (np.minimum(darkness, red_depth) - 0.06).clip(0).mean()
            ),
            ScoreScale(0.005, 1.0).compute_score(compute_ramp(dots, 0.45, 0.8).mean()),
        )
    return scores
