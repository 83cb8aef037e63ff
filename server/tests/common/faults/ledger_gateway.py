import asyncio
import os
from dataclasses import replace
from pathlib import Path

from dev.fake_gateway import APPROVED_TOKEN, FakePaymentGateway

LEDGER_VARIABLE = "TEST_LEDGER_PATH"
UNANSWERED_TOKEN = "tok_unanswered"


class FakeLedgerGateway(FakePaymentGateway):
    """Appends each request's payment id to a file, which outlives the server and shows a repeated charge."""

    def __init__(self, ledger_path=None):
        self._ledger_path = ledger_path or Path(os.environ[LEDGER_VARIABLE])
        super().__init__(self._ledger_path.with_suffix(".jsonl"))

    async def create_charge(self, request):
        is_unanswered = request.card_token == UNANSWERED_TOKEN
        charge = await super().create_charge(
            replace(request, card_token=APPROVED_TOKEN) if is_unanswered else request
        )
        # After the charge is stored, because a test kills the server as soon as this line appears.
        with self._ledger_path.open("a") as ledger:
            ledger.write(f"{request.payment_id}\n")
        if is_unanswered:
            await asyncio.Event().wait()
        return charge


async def list_charges(ledger_path):
    return ledger_path.read_text().split()
