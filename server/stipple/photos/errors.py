"""Why a photo is refused."""

from enum import StrEnum


class RejectionCode(StrEnum):
    """Why a photo cannot be analyzed."""

    NO_FACE = "no_face"
    MULTIPLE_FACES = "multiple_faces"
    FACE_TOO_SMALL = "face_too_small"
    FACE_CROPPED = "face_cropped"
    ANGLE = "angle"
    BLUR = "blur"
    TOO_DARK = "too_dark"
    TOO_BRIGHT = "too_bright"
    UNEVEN_LIGHT = "uneven_light"
    BACKLIGHT = "backlight"
    COLORED_LIGHT = "colored_light"
    HAZE = "haze"
    NOISE = "noise"
    FACE_COVERED = "face_covered"
    NOT_IN_COLOR = "not_in_color"
    UNREADABLE_FILE = "unreadable_file"
    TOO_MANY_PIXELS = "too_many_pixels"


class PhotoRejectedError(Exception):
    def __init__(
        self, code: RejectionCode, quality_score: int = 0, pixels_per_mm: float | None = None
    ) -> None:
        super().__init__(f"Photo rejected: code={code}, quality_score={quality_score}")
        self.code = code
        self.quality_score = quality_score
        self.pixels_per_mm = pixels_per_mm
