"""The five zones, as outlines on the face mesh and on the app's zone map."""

from typing import TypeAlias

from stipple.domain.skin import Zone

Outline: TypeAlias = dict[int, tuple[float, float]]
"""Maps each mesh vertex of a zone's border to the matching border point on the zone map."""

# fmt: off
ZONE_OUTLINES: dict[Zone, Outline] = {
    Zone.FOREHEAD: {
        67: (46, -86), 109: (24, -97), 10: (0, -99), 338: (-24, -97), 297: (-46, -86),
        333: (-60, -60), 299: (-34, -62), 337: (-20, -59), 336: (-10, -52), 8: (0, -45),
        107: (10, -52), 108: (20, -59), 69: (34, -62), 104: (60, -60),
    },
    Zone.NOSE: {
        6: (0, -35), 351: (-6, -30), 399: (-8.5, -15), 420: (-11, -6), 360: (-13, 0),
        344: (-13.5, 7), 457: (-8, 12), 1: (0, 13.5), 237: (8, 12), 115: (13.5, 7),
        131: (13, 0), 198: (11, -6), 174: (8.5, -15), 122: (6, -30),
    },
    Zone.LEFT_CHEEK: {
        346: (-66, -14), 347: (-48, -9), 348: (-33, -8), 329: (-20, -9), 371: (-22, 3),
        266: (-29, 18), 425: (-40, 38), 427: (-50, 45), 411: (-60, 29), 352: (-66, 5),
    },
    Zone.RIGHT_CHEEK: {
        117: (66, -14), 118: (48, -9), 119: (33, -8), 100: (20, -9), 142: (22, 3),
        36: (29, 18), 205: (40, 38), 207: (50, 45), 187: (60, 29), 123: (66, 5),
    },
    Zone.CHIN: {
        194: (21, 64), 201: (10, 64.5), 200: (0, 65), 421: (-10, 64.5), 418: (-21, 64),
        262: (-27, 72), 369: (-21, 83), 396: (-11, 88.5), 175: (0, 90),
        171: (11, 88.5), 140: (21, 83), 32: (27, 72),
    },
}
# fmt: on

ZONE_LANDMARK_INDICES = {zone: list(outline) for zone, outline in ZONE_OUTLINES.items()}

EYE_LANDMARK_INDICES = (
    [33, 7, 163, 144, 145, 153, 154, 155, 133, 173, 157, 158, 159, 160, 161, 246],
    [263, 249, 390, 373, 374, 380, 381, 382, 362, 398, 384, 385, 386, 387, 388, 466],
)
"""The lids of the subject's right eye, then of the left."""
