from collections import defaultdict, deque
from collections.abc import Sequence

from portico.adapters.push import PushStatus, PushTicket

RETAINED_PUSH_COUNT = 20

Push = dict[str, str | None]


class ConsolePushSender:
    """Prints each push, and keeps the latest ones per token for the end-to-end tests."""

    def __init__(self) -> None:
        self._pushes: dict[str, deque[Push]] = defaultdict(lambda: deque(maxlen=RETAINED_PUSH_COUNT))

    async def send(
        self, tokens: Sequence[str], title: str, body: str, deep_link: str | None = None
    ) -> list[PushTicket]:
        for token in tokens:
            self._pushes[token].append({"title": title, "body": body, "deepLink": deep_link})
        print(f"\nPush that opens {deep_link}: {title}\n{body}\n", flush=True)
        return [PushTicket(token, "accepted") for token in tokens]

    async def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushStatus]:
        return dict.fromkeys(ticket_ids, "accepted")

    async def list_pushes(self, token: str) -> list[Push]:
        return list(self._pushes.get(token, ()))
