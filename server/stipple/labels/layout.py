"""Groups text lines into blocks, and a block's lines into rows in reading order."""

from graphlib import CycleError, TopologicalSorter

from stipple.labels.geometry import LineShape
from stipple.labels.grouping import group_connected
from stipple.labels.text_lines import TextLine

Row = list[TextLine]

# Distances in line heights.
MAX_LINE_SPACING = 2.2
MAX_ROW_OFFSET = 0.45


def group_blocks(lines: list[TextLine]) -> list[list[TextLine]]:
    """Group lines that are stacked closely, which keeps columns and distant paragraphs apart."""
    return group_connected(lines, lambda first, second: are_stacked(first.shape, second.shape))


def arrange_rows(lines: list[TextLine]) -> list[Row]:
    """Return rows from top to bottom. Justified text and barcodes split a row into lines."""
    groups = group_connected(
        lines, lambda first, second: _are_side_by_side(first.shape, second.shape)
    )
    rows = [sorted(group, key=lambda line: line.shape.left) for group in groups]
    rows.sort(key=lambda row: row[0].shape.centerline[:, 1].mean())
    # On a bottle, a short line at the edge can be higher than the mean of the line above it.
    indices_above = {
        index: [other_index for other_index, other in enumerate(rows) if is_above(other, row)]
        for index, row in enumerate(rows)
    }
    try:
        return [rows[index] for index in TopologicalSorter(indices_above).static_order()]
    except CycleError:
        return rows


def are_stacked(first: LineShape, second: LineShape) -> bool:
    max_offset = MAX_LINE_SPACING * min(first.height, second.height)
    return first.measure_overlap(second) > 0 and abs(first.measure_offset(second)) < max_offset


def _are_side_by_side(first: LineShape, second: LineShape) -> bool:
    height = min(first.height, second.height)
    return (
        first.measure_overlap(second) < 2 * height
        and abs(first.measure_offset(second)) < MAX_ROW_OFFSET * height
    )


def is_above(upper_row: Row, lower_row: Row) -> bool:
    return upper_row is not lower_row and any(
        upper.shape.measure_overlap(lower.shape) > 0 and upper.shape.measure_offset(lower.shape) > 0
        for upper in upper_row
        for lower in lower_row
    )
