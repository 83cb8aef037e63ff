import asyncio
import html
import time
from contextvars import ContextVar
from pathlib import Path
from string import Template
from uuid import UUID

from pydantic import BaseModel

from portico.adapters.payment_gateway import CardFormRequest, Charge, ChargeRequest
from portico.core.money import format_money

APPROVED_TOKEN = "tok_approved"
CHALLENGE_TOKEN = "tok_challenge"
DECLINED_TOKEN = "tok_declined"
SLOW_TOKEN = "tok_slow"
STALLED_TOKEN = "tok_stalled"
SLOW_CHARGE_SECONDS = 40
CHALLENGE_PATH = "/dev/challenges/{payment_id}"
CARD_FORM = Template((Path(__file__).parent / "card_form.html").read_text(encoding="utf-8"))

# The dev server's origin as the current request names it, which differs between a phone and the preview.
request_origin = ContextVar("request_origin", default="https://provider.test")


class ChargeRecord(BaseModel):
    payment_id: UUID
    formatted_amount: str
    return_url: str
    # The charge is reported as pending until this Unix time.
    ready_at: float
    charge: Charge


class FakePaymentGateway:
    """`card_form.html` maps the test card numbers to the tokens above.

    With `storage_path`, every change is appended to that file, so the charges survive a restart.
    """

    def __init__(self, storage_path: Path | None = None) -> None:
        self._storage_path = storage_path
        lines = storage_path.read_bytes().splitlines() if storage_path and storage_path.exists() else []
        self.records = {record.payment_id: record for record in map(ChargeRecord.model_validate_json, lines)}

    async def render_card_form(self, request: CardFormRequest) -> str:
        return CARD_FORM.substitute(cardholder_name=html.escape(request.cardholder_name))

    async def create_charge(self, request: ChargeRequest) -> Charge:
        if request.payment_id not in self.records:
            self._save_record(build_record(request))
        record = self.records[request.payment_id]
        await asyncio.sleep(record.ready_at - time.time())
        return record.charge

    async def get_charge(self, payment_id: UUID, **_lookup_fields: object) -> Charge | None:
        record = self.records.get(payment_id)
        if record is None:
            return None
        if time.time() < record.ready_at:
            return Charge("pending", record.charge.provider_payment_id)
        return record.charge

    async def cancel_charge(self, payment_id: UUID, **_lookup_fields: object) -> Charge:
        return self._end_challenge(payment_id, failure_reason="The payment was cancelled")

    def approve_challenge(self, payment_id: UUID) -> None:
        self._end_challenge(payment_id, failure_reason=None)

    def fail_challenge(self, payment_id: UUID) -> None:
        self._end_challenge(payment_id, failure_reason="The bank couldn't confirm that it was you")

    def _end_challenge(self, payment_id: UUID, *, failure_reason: str | None) -> Charge:
        """Only the first result of a challenge counts."""
        record = self.records[payment_id]
        if record.charge.action_url:
            record.charge = Charge(
                "failed" if failure_reason else "succeeded", record.charge.provider_payment_id, failure_reason
            )
            self._save_record(record)
        return record.charge

    def _save_record(self, record: ChargeRecord) -> None:
        self.records[record.payment_id] = record
        if self._storage_path:
            with self._storage_path.open("a", encoding="utf-8") as file:
                file.write(record.model_dump_json() + "\n")


def build_record(request: ChargeRequest) -> ChargeRecord:
    return ChargeRecord(
        payment_id=request.payment_id,
        formatted_amount=format_money(request.amount, request.currency),
        return_url=request.return_url,
        ready_at=time.time() + (SLOW_CHARGE_SECONDS if request.card_token == SLOW_TOKEN else 0),
        charge=build_charge(request),
    )


def build_charge(request: ChargeRequest) -> Charge:
    provider_payment_id = f"ch_{request.payment_id.hex[:6].upper()}"
    if request.card_token in (APPROVED_TOKEN, SLOW_TOKEN):
        return Charge("succeeded", provider_payment_id)
    if request.card_token == CHALLENGE_TOKEN:
        action_url = request_origin.get() + CHALLENGE_PATH.format(payment_id=request.payment_id)
        return Charge("pending", provider_payment_id, action_url=action_url)
    if request.card_token == STALLED_TOKEN:
        return Charge("pending", provider_payment_id)
    reason = "Insufficient funds" if request.card_token == DECLINED_TOKEN else "This is not a test card"
    return Charge("failed", provider_payment_id, reason)
