import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from portico.adapters.email import LOGO_CONTENT_ID, Email
from portico.adapters.smtp_errors import classify_error
from portico.core.settings import ProductionSettings

# For each step up to the login. It expires before SEND_TIMEOUT_SECONDS, so that the error names the step.
CONNECT_TIMEOUT_SECONDS = 15
# For the whole exchange.
SEND_TIMEOUT_SECONDS = 30


class SmtpEmailSender:
    def __init__(self, settings: ProductionSettings) -> None:
        self._settings = settings

    async def send(self, email: Email) -> None:
        message = build_message(email, sender=self._settings.smtp_from)
        async with self._open_session(email.recipient) as client:
            await client.send_message(message, recipients=[email.recipient], timeout=SEND_TIMEOUT_SECONDS)

    async def check_connection(self) -> None:
        async with self._open_session(recipient=None) as client:
            await client.mail(parseaddr(self._settings.smtp_from)[1], encoding="utf-8")

    @asynccontextmanager
    async def _open_session(self, recipient: str | None) -> AsyncIterator[aiosmtplib.SMTP]:
        settings = self._settings
        client = aiosmtplib.SMTP(
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=CONNECT_TIMEOUT_SECONDS,
        )
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS), client:
                yield client
        except (aiosmtplib.SMTPException, OSError) as error:
            raise classify_error(error, settings, recipient) from error


def build_message(email: Email, *, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email.recipient
    # A subject can hold users' text, and a header cannot hold a line break.
    message["Subject"] = " ".join(email.subject.split())
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].partition("@")[2])
    message.set_content(email.body)
    message.make_alternative()
    message.attach(build_html_part(email))
    if attachment := email.attachment:
        message.add_attachment(
            attachment.content, maintype="application", subtype="pdf", filename=attachment.file_name
        )
    return message


def build_html_part(email: Email) -> EmailMessage:
    part = EmailMessage()
    part.set_content(email.html, subtype="html", cte="quoted-printable")
    if email.logo:
        part.add_related(
            email.logo,
            maintype="image",
            subtype="jpeg",
            cid=f"<{LOGO_CONTENT_ID}>",
            disposition="inline",
            filename="logo.jpg",
        )
        # RFC 2387 requires the type of the root part.
        part.set_param("type", "text/html")
    return part
