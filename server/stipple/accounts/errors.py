"""Account errors. A refused credential is a 422, because the app reads 401 as a lost session."""

from http import HTTPStatus

from stipple.core.errors import (
    DomainError,
    RateLimitedError,
    ServiceUnavailableError,
    UnauthorizedError,
)


class AccountDeletedError(UnauthorizedError):
    code = "account_deleted"


class UnderageError(DomainError):
    status = HTTPStatus.FORBIDDEN
    code = "underage"


class BirthYearRequiredError(DomainError):
    code = "birth_year_required"


class InvalidCodeError(DomainError):
    code = "invalid_code"


class TooManyAttemptsError(RateLimitedError):
    code = "too_many_attempts"


class EmailRefusedError(DomainError):
    code = "email_refused"


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"


class InvalidIdTokenError(DomainError):
    code = "invalid_id_token"


class ProviderUnavailableError(ServiceUnavailableError):
    code = "provider_unavailable"


class AvoidListFullError(DomainError):
    code = "avoid_list_full"
