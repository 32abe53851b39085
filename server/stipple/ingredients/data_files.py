"""Access to the package's data files."""

import tomllib
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_data_file(file_name: str) -> str:
    return (DATA_DIRECTORY / file_name).read_text(encoding="utf-8")


def read_toml_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads(read_data_file(file_name))
