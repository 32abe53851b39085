"""Sign-in settings."""

from typing import Annotated, Literal, Self

from pydantic import AfterValidator, EmailStr, Field, FilePath, HttpUrl, SecretStr, model_validator

from stipple.core.settings import EnvironmentSettings

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")


def validate_public_url(text: str) -> str:
    url = HttpUrl(text)
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise ValueError("must use https, because sign-in links point to it")
    return text.rstrip("/")


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr


class PlatformSettings(EnvironmentSettings):
    google_ios_client_id: str | None = None
    google_android_client_id: str | None = None
    apple_sign_in_services_id: str = ""
    apple_sign_in_team_id: str = ""
    apple_sign_in_key_id: str = ""
    apple_sign_in_key_path: FilePath | None = None

    @model_validator(mode="after")
    def require_complete_apple_sign_in(self) -> Self:
        names = [name for name in PlatformSettings.model_fields if name.startswith("apple_")]
        missing_names = [name.upper() for name in names if not getattr(self, name)]
        if 0 < len(missing_names) < len(names):
            raise ValueError(f"Sign in with Apple also requires {', '.join(missing_names)}")
        return self


class AccountSettings(SmtpSettings, PlatformSettings):
    session_secret: str = Field(min_length=32)
    public_url: Annotated[str, AfterValidator(validate_public_url)]

    @model_validator(mode="after")
    def require_apple_beside_google_on_ios(self) -> Self:
        if self.google_ios_client_id and not self.apple_sign_in_services_id:
            raise ValueError(
                "GOOGLE_IOS_CLIENT_ID requires the APPLE_SIGN_IN_* settings (App Review rule 4.8)"
            )
        return self
