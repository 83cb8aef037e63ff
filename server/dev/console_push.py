from collections.abc import Sequence

from portico.adapters.push import PushTicket


class ConsolePushSender:
    async def send(
        self, tokens: Sequence[str], title: str, body: str, deep_link: str | None = None
    ) -> list[PushTicket]:
        print(f"\nPush that opens {deep_link}: {title}\n{body}\n", flush=True)
        return [PushTicket(token, "accepted") for token in tokens]
