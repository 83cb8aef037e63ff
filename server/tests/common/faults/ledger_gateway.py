import asyncio
import os
from pathlib import Path

from portico.adapters.payment_gateway import Charge

LEDGER_VARIABLE = "TEST_LEDGER_PATH"
UNANSWERED_TOKEN = "tok_unanswered"


class FakeLedgerGateway:
    """Appends each charge's payment id to a file, which outlives the server and shows a repeated charge."""

    def __init__(self):
        self._ledger_path = Path(os.environ[LEDGER_VARIABLE])

    async def render_card_form(self, _request):
        return "<form></form>"

    async def create_charge(self, request):
        with self._ledger_path.open("a") as ledger:
            ledger.write(f"{request.payment_id}\n")
        if request.card_token == UNANSWERED_TOKEN:
            await asyncio.Event().wait()
        return await self.get_charge(request.payment_id)

    async def get_charge(self, payment_id):
        is_charged = str(payment_id) in self._ledger_path.read_text()
        return Charge("succeeded", f"ch_{payment_id.hex}") if is_charged else None


async def list_charges(ledger_path):
    return ledger_path.read_text().split()
