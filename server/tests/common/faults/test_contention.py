import asyncio
from collections import Counter
from datetime import timedelta

from portico.models.booking import Booking
from portico.models.invoice import Invoice
from portico.models.payment import Payment
from portico.models.usage import UsageEntry
from tests.common.faults.ledger_gateway import list_charges
from tests.support.deployment import post_with_retries
from tests.support.requests import build_booking_request, build_payment_request
from tests.support.waiting import wait_until


async def post_concurrently(clients, path, body):
    attempts = await asyncio.gather(*(post_with_retries(client, path, body) for client in clients))
    return [responses[-1] for responses in attempts]


async def test_200_requests_for_one_slot_create_one_booking(deployment, server, factory):
    clients = [await deployment.create_client(server, await factory.create_member()) for _ in range(20)]
    body = build_booking_request(await factory.create_room(), day=factory.now.date() + timedelta(days=2))

    responses = await post_concurrently(clients * 10, "/bookings", body)

    outcomes = Counter((response.status_code, response.json().get("code")) for response in responses)
    assert outcomes == {(201, None): 1, (409, "booking_conflict"): 199}
    [booking] = await factory.list_records(Booking)
    assert [entry.source_id for entry in await factory.list_records(UsageEntry)] == [booking.id]


async def test_50_requests_to_pay_one_invoice_charge_once(deployment, server, factory, member, ledger_path):
    invoice = await factory.create_invoice(member)
    client = await deployment.create_client(server, member)

    async def fetch_paid_amount():
        return (await factory.list_records(Invoice))[0].paid_amount

    responses = await post_concurrently(
        [client] * 50, f"/invoices/{invoice.id}/payments", build_payment_request(invoice)
    )

    assert Counter(response.status_code for response in responses) == {202: 1, 409: 49}
    assert await wait_until(fetch_paid_amount) == invoice.total
    [payment] = await factory.list_records(Payment)
    assert await list_charges(ledger_path) == [str(payment.id)]
