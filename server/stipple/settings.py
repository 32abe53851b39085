"""Every setting of the production server."""

import sys

from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from stipple.accounts.settings import AccountSettings
from stipple.billing.settings import BillingSettings
from stipple.core.settings import DatabaseSettings
from stipple.research.settings import ResearchSettings
from stipple.scans.settings import ScanSettings


class Settings(DatabaseSettings, AccountSettings, BillingSettings, ScanSettings, ResearchSettings):
    pass


def load_settings() -> Settings:
    """Name each missing or invalid setting, and exit with the code that Uvicorn does not retry."""
    try:
        return Settings()
    except ValidationError as error:
        causes = (
            f"{'.'.join(map(str, item['loc'])).upper()} ({item['msg']})".lstrip()
            for item in error.errors()
        )
        print(f"Missing or invalid settings: {', '.join(causes)}", file=sys.stderr)
        sys.exit(STARTUP_FAILURE)
