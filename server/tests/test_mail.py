"""Sends through SmtpMailSender to a real SMTP server on loopback."""

import ssl
from contextlib import ExitStack
from email import message_from_bytes, policy

import psutil
import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from anyio.from_thread import start_blocking_portal
from pydantic import AnyUrl

from doorfolio.mail import Mail, MailDeliveryError, SmtpMailSender
from tests.support.accounts import sign_up_agent
from tests.support.concurrency import wait_until
from tests.support.live_server import find_free_port
from tests.support.plans import post_upgrade_request

MAIL = Mail(recipient="ana@example.com", subject="Código de recuperação", body="Olá, João")
CREDENTIALS = (b"mailer@example.com", b"p@ss:word")
URL_CREDENTIALS = "mailer%40example.com:p%40ss%3Aword"


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.recipients = []
        self.logins = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients.extend(envelope.rcpt_tos)
        return "250 OK"

    def check_login(self, _server, _session, _envelope, _mechanism, login):
        self.logins.append(login)
        return AuthResult(success=login == CREDENTIALS, handled=False)


def has_open_connection(port):
    connections = psutil.Process().net_connections("tcp")
    return any(item.raddr and port in (item.laddr.port, item.raddr.port) for item in connections)


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture(scope="module")
def send_mail():
    """The event loop outlives each call, because a TLS connection closes in the background."""
    with start_blocking_portal() as portal:

        def send_mail_through_url(smtp_url, mail=MAIL):
            sender = SmtpMailSender(AnyUrl(smtp_url), "Doorfolio <no-reply@example.com>")
            portal.call(sender.send_mail, mail)

        yield send_mail_through_url


@pytest.fixture
def start_smtp_server(handler):
    """Return a function that starts a server with aiosmtpd's options and returns its address."""
    with ExitStack() as stack:

        def start_server(**options):
            port = find_free_port()
            server = Controller(
                handler,
                hostname="127.0.0.1",
                port=port,
                server_hostname="localhost",
                authenticator=handler.check_login,
                ready_timeout=60,
                **options,
            )
            server.start()
            stack.callback(server.stop)
            # Stopping the server would leak a connection that is still closing.
            stack.callback(wait_until, lambda: not has_open_connection(port))
            return f"127.0.0.1:{port}"

        yield start_server


@pytest.fixture
def tls_context(monkeypatch, tmp_path):
    """A server context whose certificate the sender trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


def test_mail_arrives_with_its_accents(send_mail, start_smtp_server, handler):
    send_mail(f"smtp://{start_smtp_server()}")

    [message] = handler.messages
    assert (message["To"], message["Subject"]) == (MAIL.recipient, MAIL.subject)
    assert message.get_content().strip() == MAIL.body


def test_sender_logs_in_over_starttls(send_mail, start_smtp_server, handler, tls_context):
    address = start_smtp_server(tls_context=tls_context, require_starttls=True, auth_required=True)

    send_mail(f"smtp://{URL_CREDENTIALS}@{address}")

    assert handler.recipients == [MAIL.recipient]


def test_smtps_url_uses_implicit_tls(send_mail, start_smtp_server, handler, tls_context):
    send_mail(f"smtps://{start_smtp_server(ssl_context=tls_context)}")

    assert handler.recipients == [MAIL.recipient]


def test_credentials_are_never_sent_without_tls(send_mail, start_smtp_server, handler):
    address = start_smtp_server(auth_require_tls=False)

    with pytest.raises(MailDeliveryError):
        send_mail(f"smtp://{URL_CREDENTIALS}@{address}")

    assert handler.logins == []


def test_untrusted_certificate_is_refused(send_mail, start_smtp_server, tls_context, monkeypatch):
    address = start_smtp_server(tls_context=tls_context)
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailDeliveryError):
        send_mail(f"smtp://{URL_CREDENTIALS}@{address}")


def test_wrong_password_is_a_delivery_error(send_mail, start_smtp_server, tls_context):
    address = start_smtp_server(tls_context=tls_context)

    with pytest.raises(MailDeliveryError):
        send_mail(f"smtp://mailer:wrong@{address}")


@pytest.mark.parametrize(
    "name", ["Ana\r\nCc: other@example.com", "Ana =?utf-8?q?=0D=0ACc:_other@example.com?="]
)
def test_line_break_in_a_name_cannot_add_a_header(
    send_mail, client, sent_mail, start_smtp_server, handler, name
):
    post_upgrade_request(sign_up_agent(client, name=name))

    send_mail(f"smtp://{start_smtp_server()}", sent_mail[0])

    [message] = handler.messages
    assert "Cc" not in message
    assert "other@example.com" in message["Subject"]
