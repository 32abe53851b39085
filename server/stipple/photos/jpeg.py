"""Repairs the harmless faults of phone JPEGs, so that libjpeg's strict mode refuses only damage."""

import re

import simplejpeg

END_MARKER = b"\xff\xd9"
# After the first scan header, only tables, scan headers and restart markers continue the image.
TERMINATING_MARKER = re.compile(rb"\xff[^\x00\xc4\xd0-\xd7\xda\xdb\xdd\xff]")
SEQUENTIAL_SCAN_PARAMETERS = bytes([0, 63, 0])
"""All 64 coefficients at full precision (ITU-T T.81, table B.3)."""
AC_SCAN_HEADER = b"\xff\xda\x00\x08\x01"
"""Starts a scan of one component, as the later scans of a progressive JPEG are."""
SURPLUS_WARNING = re.compile(r"(?P<length>\d+) extraneous bytes before marker 0x(?P<code>\w\w)")
"""libjpeg's message for data that is left after a scan or a restart interval."""
MAX_ALIGNMENT_BYTES = 16
"""Padding to a 128-bit boundary. Damage leaves whole MCUs: 48 bytes or more in selfies."""
MAX_DECODE_COUNT = 4
"""libjpeg does not count the surplus that it has read ahead, so one trim can leave a few bytes."""


class UncheckedScanError(ValueError):
    """libjpeg reports only its first warning, so a harmless one leaves later data unchecked."""


def repair_scan_header(photo: bytes, scan_offset: int) -> bytes:
    """Samsung phones leave the last three bytes at zero, which only a lenient decoder ignores."""
    if not photo.endswith(bytes(3), 0, scan_offset):
        return photo
    return photo[: scan_offset - 3] + SEQUENTIAL_SCAN_PARAMETERS + photo[scan_offset:]


def extract_intact_jpeg(photo: bytes, scan_offset: int, *, is_progressive: bool) -> bytes:
    """Return `photo` up to its last pixel, or raise `ValueError` if its scans are damaged.

    Some phones pad the last scan, or omit the end marker and append a motion photo directly.
    """
    marker = TERMINATING_MARKER.search(photo, scan_offset)
    marker_offset = marker.start() if marker else len(photo)
    try:
        content = _trim_surplus(photo[:marker_offset])
    except UncheckedScanError as error:
        if not marker:
            raise ValueError("No marker follows the scan data, so it is truncated.") from error
        content = photo[:marker_offset]
    if photo.startswith(END_MARKER, marker_offset):
        surplus = photo[len(content) : marker_offset].rstrip(b"\x00\xff")
        if len(surplus) > MAX_ALIGNMENT_BYTES:
            raise ValueError(f"{len(surplus)} bytes of scan data follow the last pixel.")
    elif is_progressive and AC_SCAN_HEADER in photo[marker_offset:]:
        raise ValueError(f"An invalid marker at offset {marker_offset} precedes the last scan.")
    return content + END_MARKER


def _trim_surplus(content: bytes) -> bytes:
    """Decode again after each trim, because a warning of surplus suppresses any later warning."""
    for _ in range(MAX_DECODE_COUNT):
        surplus_length = _count_surplus_bytes(content + END_MARKER)
        if not surplus_length:
            return content
        content = content.rstrip(b"\xff")[:-surplus_length]
    raise ValueError(f"Surplus scan data remains after {MAX_DECODE_COUNT} decodes.")


def _count_surplus_bytes(photo: bytes) -> int:
    """Decode strictly at the smallest scale, and raise `ValueError` for any other scan warning."""
    try:
        _, _, color_space, _ = simplejpeg.decode_jpeg_header(photo, strict=True)
    except ValueError as error:
        raise UncheckedScanError from error
    output_color_space = "CMYK" if color_space in ("CMYK", "YCCK") else "RGB"
    try:
        simplejpeg.decode_jpeg(photo, output_color_space, min_height=1, min_width=1, strict=True)
    except ValueError as error:
        surplus = SURPLUS_WARNING.search(str(error))
        if surplus and int(surplus["code"], 16) == END_MARKER[1]:
            return int(surplus["length"])
        if surplus and int(surplus["length"]) <= MAX_ALIGNMENT_BYTES:
            raise UncheckedScanError from error
        raise
    return 0
