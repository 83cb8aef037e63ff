from dataclasses import dataclass
from typing import Protocol

LOGO_CONTENT_ID = "logo@portico"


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
    html: str
    # A JPEG file, which `html` references by LOGO_CONTENT_ID.
    logo: bytes | None = None
    attachment: Attachment | None = None


class EmailDeliveryError(Exception):
    """The mail server did not accept the message. Unless a subclass says otherwise, a retry can succeed."""


class EmailSettingsError(EmailDeliveryError):
    """No message can be sent until the operator corrects the named setting or restores the mail server."""


class EmailRejectedError(EmailDeliveryError):
    """The mail server permanently refused this recipient or message. Other messages are not affected."""


class EmailSender(Protocol):
    async def send(self, email: Email) -> None:
        """Raise EmailDeliveryError if the message is not accepted."""

    async def check_connection(self) -> None:
        """Raise EmailDeliveryError if the connection, the login or the sender is refused. Send nothing."""
