"""Account services of the dev entry point: real ones where configured, otherwise stand-ins."""

from dev.accounts.identity_provider import create_local_apple_sign_in, create_local_google_sign_in
from dev.accounts.mailer import InboxMailer
from dev.settings import DevSettings, load_session_secret
from stipple.accounts.dependencies import AccountServices
from stipple.accounts.email_sign_in.mailer import SmtpMailer
from stipple.accounts.settings import PlatformSettings, SmtpSettings
from stipple.accounts.wiring import create_apple_sign_in, create_google_sign_in


class DevAccountSettings(DevSettings, PlatformSettings):
    smtp_host: str | None = None
    public_url: str = ""


def create_dev_account_services() -> AccountServices:
    settings = DevAccountSettings()
    public_url = settings.public_url.rstrip("/") or f"http://localhost:{settings.port}"
    return AccountServices(
        session_secret=load_session_secret(),
        public_url=public_url,
        app_url=f"http://localhost:{settings.expo_port}/",
        mailer=SmtpMailer(SmtpSettings()) if settings.smtp_host else InboxMailer(),
        google=create_google_sign_in(settings) or create_local_google_sign_in(),
        apple=create_apple_sign_in(settings, public_url) or create_local_apple_sign_in(public_url),
    )
