"""The sRGB transfer function of IEC 61966-2-1."""

import numpy as np

_SRGB_LEVELS = np.arange(256, dtype=np.float32) / 255
LINEAR_LEVELS = np.where(
    _SRGB_LEVELS <= 0.04045, _SRGB_LEVELS / 12.92, ((_SRGB_LEVELS + 0.055) / 1.055) ** 2.4
)
"""The linear light, from 0 to 1, of each 8-bit level."""
