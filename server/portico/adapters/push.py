from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, Protocol


class PushDeliveryError(Exception):
    """The push service was unreachable or refused the whole request."""


@dataclass(frozen=True)
class PushTicket:
    """The push service's answer for one token."""

    token: str
    status: Literal["accepted", "unregistered", "retryable", "rejected"]
    ticket_id: str | None = None


class PushSender(Protocol):
    async def send(
        self, tokens: Sequence[str], title: str, body: str, deep_link: str | None = None
    ) -> list[PushTicket]:
        """Return one ticket per token. Raises PushDeliveryError."""
