"""Writes `openapi.json`, from which the app's API types are generated."""

import json

from stipple.app import create_api
from stipple.core.settings import SERVER_DIRECTORY

if __name__ == "__main__":
    document = json.dumps(create_api().openapi(), indent=2)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n")
