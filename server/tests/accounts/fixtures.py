from dataclasses import replace
from unittest.mock import Mock

import httpx
import pytest

from dev.accounts.identity_provider import (
    create_local_apple_sign_in,
    create_local_google_sign_in,
    handle_apple_request,
)
from dev.accounts.mailer import InboxMailer
from stipple.accounts.dependencies import AccountServices
from stipple.accounts.wiring import APP_URL

PUBLIC_URL = "https://api.stipple.test"


@pytest.fixture
def mailer():
    return InboxMailer()


@pytest.fixture
def apple_server():
    """Records and answers the requests to Apple's token and revocation endpoints."""
    return Mock(side_effect=handle_apple_request)


@pytest.fixture
def account_services(mailer, apple_server):
    apple_http_client = httpx.Client(transport=httpx.MockTransport(apple_server))
    return AccountServices(
        session_secret="test-session-secret-of-32-characters",
        public_url=PUBLIC_URL,
        app_url=APP_URL,
        mailer=mailer,
        google=create_local_google_sign_in(),
        apple=replace(create_local_apple_sign_in(PUBLIC_URL), http_client=apple_http_client),
    )
