"""Serves the Stipple API in production."""

import argparse

from stipple.core.serving import run_server
from stipple.settings import load_settings


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m stipple", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--workers", type=int, default=1, help="number of API processes")
    arguments = parser.parse_args()
    # Each worker loads them again. An error here is reported once, with a failing exit code.
    load_settings()
    run_server(
        "stipple.main:create_production_app", arguments.host, arguments.port, arguments.workers
    )


if __name__ == "__main__":
    main()
