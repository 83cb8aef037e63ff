from portico.adapters.email import Email


class ConsoleEmailSender:
    """Prints each e-mail, and keeps the last one per address for the end-to-end tests."""

    def __init__(self) -> None:
        self._last_bodies: dict[str, str] = {}

    async def check_connection(self) -> None:
        """The console is always available."""

    async def send(self, email: Email) -> None:
        self._last_bodies[email.recipient] = email.body
        print(f"\nE-mail to {email.recipient}: {email.subject}\n{email.body}\n", flush=True)

    async def get_last_body(self, recipient: str) -> str:
        return self._last_bodies.get(recipient, "")
