"""Outgoing mail."""

import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str
    reply_to: str | None = None


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver mail, or raise MailDeliveryError."""


@dataclass(frozen=True)
class SmtpMailSender:
    smtp_url: AnyUrl
    sender_address: str

    async def send_mail(self, mail: Mail) -> None:
        url = self.smtp_url
        uses_implicit_tls = url.scheme == "smtps"
        # Credentials require STARTTLS. None means that it is used if the server offers it.
        start_tls = True if url.username and not uses_implicit_tls else None
        try:
            await aiosmtplib.send(
                _build_message(mail, self.sender_address),
                hostname=url.host,
                port=url.port,
                username=unquote(url.username) if url.username else None,
                password=unquote(url.password) if url.password else None,
                use_tls=uses_implicit_tls,
                start_tls=start_tls,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(f"SMTP delivery through {url.host} failed") from error


async def try_send_mail(mail_sender: MailSender, mail: Mail) -> None:
    """Send mail and log a delivery failure. For background tasks, which have no caller to tell."""
    try:
        await mail_sender.send_mail(mail)
    except MailDeliveryError:
        logger.exception("Mail delivery failed; check SMTP_URL")


def _build_message(mail: Mail, sender_address: str) -> EmailMessage:
    sender_domain = parseaddr(sender_address)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = sender_address
    message["To"] = mail.recipient
    message["Subject"] = _sanitize_header_text(mail.subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_domain)
    if mail.reply_to:
        message["Reply-To"] = mail.reply_to
    message.set_content(mail.body, cte="quoted-printable")
    return message


def _sanitize_header_text(text: str) -> str:
    """Keep user text on one line.

    "=?" starts an RFC 2047 encoded word, which EmailMessage decodes, line breaks included.
    """
    return " ".join(text.split()).replace("=?", "= ?")
