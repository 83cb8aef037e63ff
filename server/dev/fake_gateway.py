import asyncio
import html
from pathlib import Path
from string import Template
from uuid import UUID

from portico.adapters.payment_gateway import CardFormRequest, Charge, ChargeRequest

APPROVED_TOKEN = "tok_approved"
DECLINED_TOKEN = "tok_declined"
SLOW_TOKEN = "tok_slow"
SLOW_CHARGE_SECONDS = 40
CARD_FORM = Template((Path(__file__).parent / "card_form.html").read_text(encoding="utf-8"))


class FakePaymentGateway:
    """Keeps charges in memory. `card_form.html` maps the test card numbers to the tokens above."""

    def __init__(self) -> None:
        self._charges: dict[UUID, asyncio.Task[Charge]] = {}

    async def render_card_form(self, request: CardFormRequest) -> str:
        return CARD_FORM.substitute(cardholder_name=html.escape(request.cardholder_name))

    async def create_charge(self, request: ChargeRequest) -> Charge:
        if request.payment_id not in self._charges:
            self._charges[request.payment_id] = asyncio.create_task(process_charge(request))
        # As at a real provider, the charge completes even if the caller times out.
        return await asyncio.shield(self._charges[request.payment_id])

    async def get_charge(self, payment_id: UUID) -> Charge | None:
        task = self._charges.get(payment_id)
        if task is None:
            return None
        return task.result() if task.done() else Charge(status="pending")


async def process_charge(request: ChargeRequest) -> Charge:
    provider_payment_id = f"ch_{request.payment_id.hex[:6].upper()}"
    if request.card_token == SLOW_TOKEN:
        await asyncio.sleep(SLOW_CHARGE_SECONDS)
    if request.card_token in (APPROVED_TOKEN, SLOW_TOKEN):
        return Charge("succeeded", provider_payment_id)
    reason = "Insufficient funds" if request.card_token == DECLINED_TOKEN else "This is not a test card"
    return Charge("failed", provider_payment_id, reason)
