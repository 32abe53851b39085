"""Store settings. The app sells nothing through a store that is not configured."""

from typing import Self

from pydantic import FilePath, HttpUrl, model_validator

from stipple.core.settings import EnvironmentSettings


class BillingSettings(EnvironmentSettings):
    store_application_id: str = "app.stipple"
    app_store_app_id: int | None = None
    app_store_root_certificate_path: FilePath | None = None
    play_service_account_path: FilePath | None = None
    accept_sandbox_purchases: bool = False
    terms_url: HttpUrl | None = None
    privacy_policy_url: HttpUrl | None = None

    @model_validator(mode="after")
    def require_complete_app_store(self) -> Self:
        if (self.app_store_app_id is None) != (self.app_store_root_certificate_path is None):
            raise ValueError("Set both APP_STORE_APP_ID and APP_STORE_ROOT_CERTIFICATE_PATH")
        return self
