"""Mail delivery over SMTP."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from threading import BoundedSemaphore
from typing import Protocol

import structlog

from stipple.accounts.errors import EmailRefusedError, MailUnavailableError
from stipple.accounts.settings import SmtpSettings
from stipple.core.database import MAX_REQUEST_SESSIONS

SMTP_TIMEOUT_SECONDS = 8
MIN_PERMANENT_REPLY_CODE = 500
# A delivery occupies a request slot, so without a limit a stalled SMTP server blocks every route.
MAX_CONCURRENT_DELIVERIES = MAX_REQUEST_SESSIONS // 2

logger = structlog.get_logger()


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Raise `EmailRefusedError` or `MailUnavailableError` unless `message` is accepted."""
        ...


def _is_permanent_refusal(error: OSError) -> bool:
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        reply_code >= MIN_PERMANENT_REPLY_CODE for reply_code, _ in error.recipients.values()
    )


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # Without an explicit context, smtplib verifies neither the certificate nor the host name.
        self._tls_context = ssl.create_default_context()
        self._delivery_slots = BoundedSemaphore(MAX_CONCURRENT_DELIVERIES)

    def send_message(self, message: EmailMessage) -> None:
        if not self._delivery_slots.acquire(blocking=False):
            raise MailUnavailableError(f"{MAX_CONCURRENT_DELIVERIES} messages are already pending.")
        try:
            self._deliver_message(message)
        finally:
            self._delivery_slots.release()

    def _deliver_message(self, message: EmailMessage) -> None:
        sender = self._settings.mail_from
        message["From"] = f"Stipple <{sender}>"
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
        try:
            with self._open_connection() as connection:
                self._authenticate_connection(connection)
                connection.send_message(message)
        except OSError as error:
            # Only the type is logged, because an SMTP reply can quote the recipient's address.
            logger.warning("mail_not_sent", cause=type(error).__name__)
            if _is_permanent_refusal(error):
                raise EmailRefusedError("The SMTP server refused the recipient.") from error
            raise MailUnavailableError("The SMTP server did not accept the message.") from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _authenticate_connection(self, connection: smtplib.SMTP) -> None:
        settings = self._settings
        if settings.smtp_security == "starttls":
            connection.starttls(context=self._tls_context)
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
