"""Account services of the dev entry point."""

from dev.settings import load_session_secret
from stipple.accounts.dependencies import AccountServices


def create_dev_account_services() -> AccountServices:
    return AccountServices(session_secret=load_session_secret())
