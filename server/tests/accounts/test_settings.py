import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import ValidationError

from stipple.accounts.settings import AccountSettings
from stipple.accounts.wiring import create_account_services

REQUIRED_SETTINGS = {
    "session_secret": "s" * 32,
    "public_url": "https://api.example.com/",
    "smtp_host": "mail.example.com",
    "mail_from": "hello@example.com",
}


def create_services(**settings):
    return create_account_services(AccountSettings(_env_file=None, **REQUIRED_SETTINGS | settings))


def test_platform_sign_in_is_off_by_default():
    services = create_services()

    assert (services.google, services.apple) == (None, None)


def test_google_is_offered_only_where_it_has_a_client_id():
    assert create_services(google_android_client_id="id").google.client_ids == {"android": "id"}


def test_google_on_ios_is_refused_without_apple():
    with pytest.raises(ValidationError, match="GOOGLE_IOS_CLIENT_ID requires the APPLE_SIGN_IN"):
        create_services(google_ios_client_id="ios-id")


def test_apple_posts_to_the_public_url(tmp_path):
    key = ec.generate_private_key(ec.SECP256R1())
    key_path = tmp_path / "key.p8"
    key_path.write_bytes(key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()))

    services = create_services(
        apple_sign_in_services_id="app.stipple.sign-in",
        apple_sign_in_team_id="TEAM",
        apple_sign_in_key_id="KEY",
        apple_sign_in_key_path=key_path,
        google_ios_client_id="ios-id",
    )

    assert services.apple.redirect_uri == "https://api.example.com/auth/apple/callback"


def test_incomplete_apple_settings_are_named():
    with pytest.raises(ValidationError, match="APPLE_SIGN_IN_KEY_ID, APPLE_SIGN_IN_KEY_PATH"):
        create_services(apple_sign_in_services_id="id", apple_sign_in_team_id="TEAM")


def test_public_url_must_use_https():
    with pytest.raises(ValidationError, match="must use https"):
        create_services(public_url="http://api.example.com")
