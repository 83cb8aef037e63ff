import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from portico.core.settings import ProductionSettings

SEND_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class Attachment:
    """A PDF file."""

    file_name: str
    content: bytes


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str
    attachment: Attachment | None = None


class EmailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class EmailSender(Protocol):
    async def send(self, email: Email) -> None:
        """Raise EmailDeliveryError if the message is not accepted."""


class SmtpEmailSender:
    def __init__(self, settings: ProductionSettings) -> None:
        self._settings = settings

    async def send(self, email: Email) -> None:
        settings = self._settings
        try:
            # aiosmtplib's own timeout applies to each socket operation, not to the whole exchange.
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    build_message(email, sender=settings.smtp_from),
                    recipients=[email.recipient],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise EmailDeliveryError(f"SMTP_HOST={settings.smtp_host} failed: {error!r}") from error


def build_message(email: Email, *, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email.recipient
    # A subject can hold users' text, and a header cannot hold a line break.
    message["Subject"] = " ".join(email.subject.split())
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].partition("@")[2])
    message.set_content(email.body)
    if attachment := email.attachment:
        message.add_attachment(
            attachment.content, maintype="application", subtype="pdf", filename=attachment.file_name
        )
    return message
