from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, Protocol

PushStatus = Literal["accepted", "unregistered", "retryable", "rejected"]


class PushDeliveryError(Exception):
    """The push service was unreachable or refused the whole request."""


@dataclass(frozen=True)
class PushTicket:
    """The push service's response for one token. With a `ticket_id`, the final status comes in a receipt."""

    token: str
    status: PushStatus
    ticket_id: str | None = None


class PushSender(Protocol):
    async def send(
        self, tokens: Sequence[str], title: str, body: str, deep_link: str | None = None
    ) -> list[PushTicket]:
        """Return one ticket per token. Raise PushDeliveryError."""

    async def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushStatus]:
        """Return the status of each ticket whose receipt is ready. Raise PushDeliveryError."""
