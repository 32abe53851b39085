import pytest

from stipple.accounts.dependencies import AccountServices


@pytest.fixture
def account_services():
    return AccountServices(session_secret="test-session-secret-of-32-characters")
