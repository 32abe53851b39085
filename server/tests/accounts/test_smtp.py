import socket
import ssl
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from datetime import timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ed25519
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from structlog.testing import capture_logs

from dev.accounts.mailer import read_sign_in_message
from stipple.accounts.email_sign_in.mailer import MAX_CONCURRENT_DELIVERIES, SmtpMailer
from stipple.accounts.settings import SmtpSettings
from stipple.core.clock import get_current_time
from tests.accounts.api import EMAIL, get_error, start_sign_in, verify_code

HOST = "127.0.0.1"
MAIL_UNAVAILABLE = (503, "mail_unavailable")


class RecordingHandler:
    def __init__(self, recipient_reply):
        self.recipient_reply = recipient_reply
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def authenticate_client(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"stipple", b"password"), handled=False)


@pytest.fixture
def certificate_path(tmp_path):
    """A PEM file with a self-signed certificate for `HOST` and its key."""
    key = ed25519.Ed25519PrivateKey.generate()
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    now = get_current_time()
    certificate = (
        x509.CertificateBuilder(
            name, name, key.public_key(), 1, now - timedelta(days=1), now + timedelta(days=1)
        )
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), False)
        .sign(key, None)
    )
    path = tmp_path / "smtp.pem"
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(key_pem + certificate.public_bytes(Encoding.PEM))
    return path


@pytest.fixture
def tls_context(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context


@pytest.fixture
def smtp_port():
    with socket.create_server((HOST, 0)) as probe:
        return probe.getsockname()[1]


@pytest.fixture
def start_smtp_server(request, smtp_port):
    """Start a server and return the list that receives its messages."""

    def start_server(recipient_reply="250 OK", **options):
        controller = Controller(RecordingHandler(recipient_reply), HOST, smtp_port, **options)
        controller.start()
        request.addfinalizer(controller.stop)
        return controller.handler.messages

    return start_server


@pytest.fixture
def smtp_options():
    return {}


@pytest.fixture
def is_certificate_trusted():
    return True


@pytest.fixture
def mailer(smtp_port, smtp_options, certificate_path, is_certificate_trusted, monkeypatch):
    if is_certificate_trusted:
        monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    options = {"smtp_host": HOST, "smtp_port": smtp_port, "mail_from": "hello@example.com"}
    return SmtpMailer(SmtpSettings(_env_file=None, **options, **smtp_options))


def test_code_delivered_over_starttls_signs_in(client, start_smtp_server, tls_context):
    messages = start_smtp_server(tls_context=tls_context, require_starttls=True)

    start_sign_in(client)

    [message] = messages
    assert (message["From"], message["To"]) == ("Stipple <hello@example.com>", EMAIL)
    assert verify_code(client, read_sign_in_message(message).code).status_code == 200


@pytest.mark.parametrize("smtp_options", [{"smtp_security": "tls"}])
def test_implicit_tls_delivers(client, start_smtp_server, tls_context):
    messages = start_smtp_server(ssl_context=tls_context)

    start_sign_in(client)

    assert len(messages) == 1


@pytest.mark.parametrize("smtp_options", [{"smtp_security": "none"}])
def test_plain_connection_delivers_if_configured(client, start_smtp_server):
    messages = start_smtp_server()

    start_sign_in(client)

    assert len(messages) == 1


@pytest.mark.parametrize(
    ("smtp_options", "expected_status"),
    [
        ({"smtp_username": "stipple", "smtp_password": "password"}, 204),
        ({"smtp_username": "stipple", "smtp_password": "wrong"}, 503),
    ],
)
def test_credentials_are_sent(client, start_smtp_server, tls_context, expected_status):
    start_smtp_server(
        tls_context=tls_context, auth_required=True, authenticator=authenticate_client
    )

    assert start_sign_in(client).status_code == expected_status


@pytest.mark.parametrize("is_certificate_trusted", [False])
def test_untrusted_certificate_gets_no_mail(client, start_smtp_server, tls_context):
    messages = start_smtp_server(tls_context=tls_context)

    assert get_error(start_sign_in(client)) == MAIL_UNAVAILABLE
    assert messages == []


def test_server_without_tls_gets_no_mail_by_default(client, start_smtp_server):
    messages = start_smtp_server()

    assert get_error(start_sign_in(client)) == MAIL_UNAVAILABLE
    assert messages == []


def test_stopped_server_answers_503(client):
    assert get_error(start_sign_in(client)) == MAIL_UNAVAILABLE


def test_stalled_server_gets_a_limited_number_of_connections(client, smtp_port):
    with ThreadPoolExecutor(MAX_CONCURRENT_DELIVERIES) as pool, ExitStack() as sockets:
        listener = sockets.enter_context(socket.create_server((HOST, smtp_port)))
        listener.settimeout(30)
        for index in range(MAX_CONCURRENT_DELIVERIES):
            pool.submit(start_sign_in, client, f"user{index}@example.com")
            sockets.enter_context(listener.accept()[0])

        response = start_sign_in(client)

    assert "already pending" in response.json()["message"]


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("550 No such user", (422, "email_refused")), ("451 Try later", MAIL_UNAVAILABLE)],
)
def test_only_a_permanent_refusal_is_reported_as_email_refused(
    client, start_smtp_server, tls_context, reply, expected_error
):
    start_smtp_server(reply, tls_context=tls_context)

    assert get_error(start_sign_in(client)) == expected_error


def test_failure_log_omits_the_address(client, start_smtp_server, tls_context):
    start_smtp_server(f"550 {EMAIL} is unknown", tls_context=tls_context)

    with capture_logs() as logs:
        start_sign_in(client)

    assert [log["event"] for log in logs] == ["mail_not_sent", "request_ended"]
    assert EMAIL not in str(logs)
