"""Creates the production account services and adds the feature to the application."""

from functools import partial

import httpx
import jwt
from fastapi import FastAPI
from google.auth.transport.requests import Request

from stipple.accounts.cleanup import delete_expired_rows
from stipple.accounts.dependencies import AccountServices
from stipple.accounts.email_sign_in.mailer import SmtpMailer
from stipple.accounts.platform_sign_in.apple import (
    APPLE_CALLBACK_PATH,
    APPLE_KEYS_URL,
    CLIENT_SECRET_ALGORITHM,
    AppleSignIn,
)
from stipple.accounts.platform_sign_in.claims import PROVIDER_TIMEOUT_SECONDS
from stipple.accounts.platform_sign_in.google import GoogleSignIn
from stipple.accounts.schemas import OperatingSystem
from stipple.accounts.settings import AccountSettings, PlatformSettings
from stipple.core.runtime import Runtime

APP_URL = "stipple://"


def create_google_sign_in(settings: PlatformSettings) -> GoogleSignIn | None:
    client_ids = {
        operating_system: client_id
        for operating_system, client_id in (
            (OperatingSystem.IOS, settings.google_ios_client_id),
            (OperatingSystem.ANDROID, settings.google_android_client_id),
        )
        if client_id
    }
    return GoogleSignIn(client_ids, Request()) if client_ids else None


def create_apple_sign_in(settings: PlatformSettings, public_url: str) -> AppleSignIn | None:
    key_path = settings.apple_sign_in_key_path
    if key_path is None:
        return None
    return AppleSignIn(
        services_id=settings.apple_sign_in_services_id,
        team_id=settings.apple_sign_in_team_id,
        key_id=settings.apple_sign_in_key_id,
        private_key=jwt.Key.load(key_path.read_bytes(), CLIENT_SECRET_ALGORITHM),
        redirect_uri=public_url + APPLE_CALLBACK_PATH,
        jwks_client=jwt.PyJWKClient(APPLE_KEYS_URL, timeout=PROVIDER_TIMEOUT_SECONDS),
        http_client=httpx.Client(timeout=PROVIDER_TIMEOUT_SECONDS),
    )


def create_account_services(settings: AccountSettings) -> AccountServices:
    return AccountServices(
        session_secret=settings.session_secret,
        public_url=settings.public_url,
        app_url=APP_URL,
        mailer=SmtpMailer(settings),
        google=create_google_sign_in(settings),
        apple=create_apple_sign_in(settings, settings.public_url),
    )


def register_accounts(app: FastAPI, runtime: Runtime, services: AccountServices) -> None:
    app.state.account_services = services
    runtime.scheduler.add_task(
        "delete_expired_account_rows", partial(delete_expired_rows, runtime.session_factory)
    )
