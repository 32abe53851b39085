"""Settings and local paths of the dev entry point."""

import secrets

from stipple.core.settings import SERVER_DIRECTORY, DatabaseSettings

REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent
DATA_DIRECTORY = SERVER_DIRECTORY / "var"
FACE_MODEL_PATH = (
    REPOSITORY_DIRECTORY / "node_modules/@mediapipe/face_mesh/face_mesh_solution_packed_assets.data"
)


class DevSettings(DatabaseSettings):
    database_url: str = "postgresql:///stipple_dev"
    port: int = 8000
    expo_port: int = 8081


def load_session_secret() -> str:
    """Return this checkout's random secret, so that sessions survive a restart."""
    secret_path = DATA_DIRECTORY / "session_secret"
    if not secret_path.exists():
        DATA_DIRECTORY.mkdir(mode=0o700, exist_ok=True)
        secret_path.write_text(secrets.token_urlsafe(32))
    return secret_path.read_text()
