"""FastAPI dependencies that identify the caller and provide the account services."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from stipple.accounts.email_sign_in.mailer import Mailer
from stipple.accounts.models import Profile, Provider, UserSession
from stipple.accounts.platform_sign_in.apple import AppleSignIn
from stipple.accounts.platform_sign_in.google import GoogleSignIn
from stipple.accounts.sessions import authenticate_token
from stipple.core.database import DatabaseSession
from stipple.core.errors import UnauthorizedError


@dataclass(frozen=True)
class AccountServices:
    session_secret: str
    public_url: str
    """The API's address, without a trailing slash."""
    app_url: str
    """The prefix of the app's deep links, with its trailing slash."""
    mailer: Mailer
    google: GoogleSignIn | None
    apple: AppleSignIn | None

    def find_verifier(self, provider: Provider) -> GoogleSignIn | AppleSignIn | None:
        return self.google if provider is Provider.GOOGLE else self.apple


async def get_account_services(request: Request) -> AccountServices:
    services: AccountServices = request.app.state.account_services
    return services


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
InjectedAccountServices = Annotated[AccountServices, Depends(get_account_services)]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_user_session(
    credentials: BearerCredentials, session: DatabaseSession, services: InjectedAccountServices
) -> UserSession:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    return authenticate_token(session, credentials.credentials, services.session_secret)


CurrentUserSession = Annotated[UserSession, Depends(get_current_user_session)]


async def get_current_profile(user_session: CurrentUserSession) -> Profile:
    return user_session.profile


CurrentProfile = Annotated[Profile, Depends(get_current_profile)]
