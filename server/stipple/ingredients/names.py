"""Splits one printed ingredient into its name and the synonyms printed with it."""

import re


def split_printed_name(printed_name: str) -> tuple[str, ...]:
    """Return the main name of `printed_name`, followed by its printed synonyms."""
    outer_name = " ".join(re.sub(r"\(.*?\)", " ", printed_name).split())
    names = [*outer_name.split("/"), *re.findall(r"\((.*?)\)$", printed_name)]
    return tuple(name.strip() for name in names if name.strip()) or (printed_name,)
