"""Store settings. The app sells nothing through a store that is not configured."""

from typing import Annotated, Self

from pydantic import BeforeValidator, EmailStr, FilePath, HttpUrl, model_validator
from pydantic_settings import NoDecode

from stipple.core.settings import EnvironmentSettings


def split_addresses(value: object) -> object:
    return value.lower().replace(",", " ").split() if isinstance(value, str) else value


EmailList = Annotated[tuple[EmailStr, ...], NoDecode, BeforeValidator(split_addresses)]


class BillingSettings(EnvironmentSettings):
    store_application_id: str = "app.stipple"
    app_store_app_id: int | None = None
    app_store_root_certificate_path: FilePath | None = None
    play_service_account_path: FilePath | None = None
    accept_sandbox_purchases: bool = False
    """From every account, as a staging server needs."""
    sandbox_account_emails: EmailList = ()
    terms_url: HttpUrl | None = None
    privacy_policy_url: HttpUrl | None = None

    @model_validator(mode="after")
    def require_complete_app_store(self) -> Self:
        if (self.app_store_app_id is None) != (self.app_store_root_certificate_path is None):
            raise ValueError("Set both APP_STORE_APP_ID and APP_STORE_ROOT_CERTIFICATE_PATH")
        return self

    @model_validator(mode="after")
    def require_legal_urls(self) -> Self:
        has_store = self.app_store_root_certificate_path or self.play_service_account_path
        if has_store and not (self.terms_url and self.privacy_policy_url):
            raise ValueError("Selling subscriptions requires TERMS_URL and PRIVACY_POLICY_URL")
        return self
