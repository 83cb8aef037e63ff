import asyncio
from decimal import Decimal

from dev.fake_gateway import DECLINED_TOKEN
from portico.models.payment import Payment
from tests.support.billing import fetch_invoice, pay_invoice
from tests.support.responses import get_error


async def test_payment_is_accepted_as_pending(member_client, invoice):
    response = await pay_invoice(member_client, invoice)

    assert (response.status_code, response.json()["status"]) == (202, "pending")


async def test_approved_charge_pays_invoice(member_client, invoice):
    await pay_invoice(member_client, invoice)

    details = await fetch_invoice(member_client, invoice)
    assert (details["status"], details["paidAmount"], details["balance"]) == ("paid", "150.80", "0.00")


async def test_declined_payment_has_reason(member_client, invoice):
    payment_id = (await pay_invoice(member_client, invoice, DECLINED_TOKEN)).json()["id"]

    payment = (await member_client.get(f"/payments/{payment_id}")).json()

    assert (payment["status"], payment["failureReason"]) == ("failed", "Insufficient funds")


async def test_declined_payment_leaves_invoice_unpaid(member_client, invoice):
    await pay_invoice(member_client, invoice, DECLINED_TOKEN)

    assert (await fetch_invoice(member_client, invoice))["status"] == "unpaid"


async def test_retry_after_decline_pays_invoice(member_client, invoice):
    await pay_invoice(member_client, invoice, DECLINED_TOKEN)

    await pay_invoice(member_client, invoice)

    assert (await fetch_invoice(member_client, invoice))["status"] == "paid"


async def test_concurrent_payments_charge_once(member_client, invoice, gateway):
    responses = await asyncio.gather(*(pay_invoice(member_client, invoice) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [202] + [409] * 9
    assert len(gateway.charge_requests) == 1


async def test_changed_balance_conflicts(member_client, invoice, factory):
    await factory.update_record(invoice, paid_amount=Decimal(50))

    assert (await pay_invoice(member_client, invoice)).json()["code"] == "balance_changed"


async def test_card_form_of_unreachable_gateway_is_unavailable(member_client, invoice, gateway):
    gateway.is_reachable = False

    response = await member_client.get(f"/invoices/{invoice.id}/card-form")

    assert get_error(response) == (503, "card_form_unavailable")


async def test_payment_without_gateway_conflicts(member_client, invoice, runtime):
    runtime.adapters.payment_gateway = None

    assert (await pay_invoice(member_client, invoice)).json()["code"] == "cards_not_accepted"


async def test_opening_card_form_creates_no_payment(member_client, invoice, factory):
    (await member_client.get(f"/invoices/{invoice.id}/card-form")).raise_for_status()

    assert await factory.list_records(Payment) == []


async def test_card_form_escapes_member_name(member_client, member, invoice, factory):
    await factory.update_record(member, name='Ana "<b>"')

    response = await member_client.get(f"/invoices/{invoice.id}/card-form")

    assert "Ana &quot;&lt;b&gt;&quot;" in response.json()["html"]


async def test_payment_of_another_member_is_not_found(member_client, invoice, factory):
    payment_id = (await pay_invoice(member_client, invoice)).json()["id"]
    other_client = await factory.create_client(await factory.create_member())

    assert (await other_client.get(f"/payments/{payment_id}")).status_code == 404


async def test_charge_has_rounded_total(member, member_client, factory, gateway):
    invoice = await factory.create_invoice(member, lines=[("1.5", "10.03")] * 2)

    await pay_invoice(member_client, invoice)

    assert gateway.charge_requests[0].amount == Decimal("34.92")
