"""Creates the production account services and adds the feature to the application."""

from fastapi import FastAPI

from stipple.accounts.dependencies import AccountServices
from stipple.accounts.settings import AccountSettings
from stipple.core.runtime import Runtime


def create_account_services(settings: AccountSettings) -> AccountServices:
    return AccountServices(session_secret=settings.session_secret)


def register_accounts(app: FastAPI, runtime: Runtime, services: AccountServices) -> None:
    app.state.account_services = services
