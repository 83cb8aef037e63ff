from datetime import UTC, datetime, timedelta

from portico.adapters.email import EmailDeliveryError
from tests.support.times import START_TIME


class FakeClock:
    def __init__(self):
        self.now = START_TIME.astimezone(UTC)

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)

    def set_time(self, instant):
        self.now = datetime.fromisoformat(instant)


class FakeEmailSender:
    def __init__(self):
        self.emails = []
        self.is_reachable = True

    async def check_connection(self):
        if not self.is_reachable:
            raise EmailDeliveryError("connection refused")

    async def send(self, email):
        await self.check_connection()
        self.emails.append(email)
