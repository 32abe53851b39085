"""Finds the connected components of a graph."""

from collections.abc import Callable
from typing import TypeVar

Item = TypeVar("Item")


def group_connected(
    items: list[Item], are_linked: Callable[[Item, Item], bool]
) -> list[list[Item]]:
    groups: list[list[Item]] = []
    for item in items:
        linked_groups = [
            group for group in groups if any(are_linked(item, other) for other in group)
        ]
        groups = [group for group in groups if group not in linked_groups]
        groups.append([item, *(other for group in linked_groups for other in group)])
    return groups
