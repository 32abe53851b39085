"""The five zones and the facial features, as outlines on the face mesh."""

from typing import TypeAlias

from stipple.domain.skin import Zone

Outline: TypeAlias = dict[int, tuple[float, float]]
"""Maps each mesh vertex of a zone's border to the matching point on the app's zone map."""
Border: TypeAlias = list[tuple[int, int, int, int]]
"""Each item is a left vertex, its mirror image on the right, and the latter's zone-map x and y."""


def _build_right_outline(points: Border) -> Outline:
    return {right_index: (x, y) for _, right_index, x, y in points}


def _build_left_outline(points: Border) -> Outline:
    return {left_index: (-x, y) for left_index, _, x, y in points}


def _build_central_outline(points: Border) -> Outline:
    return _build_right_outline(points) | _build_left_outline(points[::-1])


# fmt: off
_FOREHEAD = [
    (10, 10, 0, -103), (338, 109, 22, -101), (297, 67, 39, -94), (332, 103, 53, -83),
    (284, 54, 63, -68), (251, 21, 68, -52), (389, 162, 69, -38), (383, 156, 62, -38),
    (300, 70, 60, -47), (293, 63, 52, -52), (334, 105, 42, -55), (296, 66, 28, -54),
    (336, 107, 13, -49), (285, 55, 10, -42), (417, 193, 7, -37), (168, 168, 0, -38),
]
_NOSE = [
    (168, 168, 0, -35), (417, 193, 6, -34), (465, 245, 8, -26), (343, 114, 10, -17),
    (437, 217, 12, -10), (429, 209, 15, -1), (279, 49, 17, 5), (344, 115, 14, 10),
    (457, 237, 8, 14), (1, 1, 0, 15),
]
_CHEEK = [
    (343, 114, 14, -14), (349, 120, 24, -12), (348, 119, 34, -11), (347, 118, 45, -12),
    (346, 117, 54, -16), (372, 143, 62, -24), (356, 127, 70, -25), (454, 234, 70, -10),
    (323, 93, 69, 8), (361, 132, 66, 27), (288, 58, 60, 44), (397, 172, 53, 56),
    (365, 136, 47, 64), (379, 150, 40, 72), (430, 210, 39, 58), (432, 212, 38, 44),
    (436, 216, 35, 32), (426, 206, 30, 23), (423, 203, 25, 14), (358, 129, 22, 9),
    (279, 49, 20, 4), (429, 209, 18, -2), (437, 217, 15, -10),
]
_CHIN = [
    (17, 17, 0, 59), (314, 84, 8, 58), (405, 181, 16, 55), (321, 91, 22, 51),
    (291, 61, 28, 43), (409, 185, 25, 37), (322, 92, 23, 31), (426, 206, 27, 25),
    (436, 216, 32, 33), (432, 212, 35, 44), (430, 210, 36, 58), (379, 150, 37, 75),
    (378, 149, 30, 82), (400, 176, 22, 88), (377, 148, 12, 93), (152, 152, 0, 95),
]

ZONE_OUTLINES = {
    Zone.FOREHEAD: _build_central_outline(_FOREHEAD),
    Zone.NOSE: _build_central_outline(_NOSE),
    Zone.LEFT_CHEEK: _build_left_outline(_CHEEK),
    Zone.RIGHT_CHEEK: _build_right_outline(_CHEEK),
    Zone.CHIN: _build_central_outline(_CHIN),
}

CORE_INDICES = {
    Zone.FOREHEAD: [67, 109, 10, 338, 297, 333, 299, 337, 336, 8, 107, 108, 69, 104],
    Zone.NOSE: [6, 351, 399, 420, 360, 344, 457, 1, 237, 115, 131, 198, 174, 122],
    Zone.LEFT_CHEEK: [346, 347, 348, 329, 371, 266, 425, 427, 411, 352],
    Zone.RIGHT_CHEEK: [117, 118, 119, 100, 142, 36, 205, 207, 187, 123],
    Zone.CHIN: [204, 182, 83, 18, 313, 406, 424, 262, 369, 396, 175, 171, 140, 32],
}
"""The part of each zone that faces the camera, where pores, oil and blackheads are measured."""

# Each pair lists the subject's right side first.
EYE_INDICES = (
    [33, 7, 163, 144, 145, 153, 154, 155, 133, 173, 157, 158, 159, 160, 161, 246],
    [263, 249, 390, 373, 374, 380, 381, 382, 362, 398, 384, 385, 386, 387, 388, 466],
)
BROW_INDICES = (
    [107, 66, 105, 63, 70, 46, 53, 52, 65, 55],
    [336, 296, 334, 293, 300, 276, 283, 282, 295, 285],
)
LIP_INDICES = [
    61, 185, 40, 39, 37, 0, 267, 269, 270, 409, 291, 375, 321, 405, 314, 17, 84, 181, 91, 146,
]
NOSTRIL_INDICES = [129, 48, 218, 237, 19, 457, 438, 278, 358, 327, 2, 98]
MID_FACE_INDICES = [
    117, 118, 119, 100, 198, 195, 420, 329, 348, 347, 346, 280, 266, 360, 4, 131, 36, 50,
]
"""The nose and the upper cheeks, which no beard, fringe or head covering reaches."""

MESH_TOP_INDICES = [54, 103, 67, 109, 10, 338, 297, 332, 284]
MESH_SECOND_ROW_INDICES = [68, 104, 69, 108, 151, 337, 299, 333, 298]
"""The two highest rows of the mesh, from the subject's right."""
# fmt: on
