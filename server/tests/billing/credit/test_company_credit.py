"""Credit notes, and the invoices that their credit pays. The `invoice` fixture is for 150.80."""

from datetime import date
from decimal import Decimal

import pytest

from portico.services.billing.payments.reconciliation import reconcile_payments
from tests.support.billing import fetch_invoice, pay_invoice, record_payment, reverse_payment, void_invoice
from tests.support.companies import add_pending_item
from tests.support.invoicing import post_invoice
from tests.support.responses import get_error


async def issue_credit_note(staff_client, member):
    """Issue 116.00 of credit, tax included."""
    await add_pending_item(staff_client, {"companyId": member.company_id}, "-100.00")
    return await post_invoice(staff_client, member, lines=[])


async def fetch_credit(member_client):
    return (await member_client.get("/invoices")).json()["credit"]


async def test_credit_pays_next_invoice(staff_client, member):
    await issue_credit_note(staff_client, member)

    invoice = await post_invoice(staff_client, member)

    [payment] = invoice["payments"]
    assert (payment["method"], payment["amount"], invoice["balance"]) == ("credit", "116.00", "464.00")


async def test_credit_beyond_invoice_remains(staff_client, member_client, member):
    await issue_credit_note(staff_client, member)

    invoice = await post_invoice(staff_client, member, [("1", "25.00")])

    assert (invoice["status"], await fetch_credit(member_client)) == ("paid", "87.00")


async def test_credit_pays_oldest_due_invoice_first(staff_client, member_client, member, factory, invoice):
    newer_invoice = await factory.create_invoice(member, lines=[("1", "50.00")])
    await factory.update_record(newer_invoice, due_date=date(2027, 1, 25))

    await issue_credit_note(staff_client, member)

    balances = [
        (await fetch_invoice(member_client, record))["balance"] for record in (newer_invoice, invoice)
    ]
    assert balances == ["0.00", "92.80"]


async def test_credit_pays_no_invoice_of_another_company(staff_client, member_client, factory, invoice):
    await issue_credit_note(staff_client, await factory.create_member())

    assert (await fetch_invoice(member_client, invoice))["balance"] == "150.80"


@pytest.mark.usefixtures("pending_payment")
async def test_credit_skips_invoice_with_pending_payment(staff_client, member_client, member):
    await issue_credit_note(staff_client, member)

    assert await fetch_credit(member_client) == "116.00"


async def test_credit_is_applied_after_failed_payment(
    staff_client, member_client, member, invoice, gateway, runtime, clock
):
    gateway.drops_requests = True
    await pay_invoice(member_client, invoice)
    await issue_credit_note(staff_client, member)
    clock.advance_time(minutes=5)

    await reconcile_payments(runtime)
    await runtime.tasks.wait_until_idle()

    assert (await fetch_invoice(member_client, invoice))["balance"] == "34.80"


async def test_credit_is_applied_after_reversal(staff_client, member_client, member, invoice):
    payment = (await record_payment(staff_client, invoice)).json()
    await issue_credit_note(staff_client, member)

    await reverse_payment(staff_client, payment)

    assert (await fetch_invoice(member_client, invoice))["balance"] == "34.80"


async def test_void_returns_credit(staff_client, member_client, member, invoice):
    await issue_credit_note(staff_client, member)

    response = await void_invoice(staff_client, invoice)

    assert (response.json()["paidAmount"], await fetch_credit(member_client)) == ("0.00", "116.00")


async def test_returned_credit_pays_another_invoice(staff_client, member_client, member, factory, invoice):
    other_invoice = await factory.create_invoice(member)
    await issue_credit_note(staff_client, member)

    await void_invoice(staff_client, invoice)

    assert (await fetch_invoice(member_client, other_invoice))["balance"] == "34.80"


async def test_credit_payment_cannot_be_reversed(staff_client, member):
    await issue_credit_note(staff_client, member)
    [payment] = (await post_invoice(staff_client, member))["payments"]

    assert get_error(await reverse_payment(staff_client, payment)) == (409, "payment_not_reversible")


@pytest.mark.usefixtures("credit")
async def test_credit_note_has_tax_percent_of_corrected_invoice(staff_client, member, factory):
    await factory.update_record(factory.center, tax_percent=Decimal(21))

    note = await post_invoice(staff_client, member, lines=[])

    assert (note["taxPercent"], note["total"]) == (16, "58.00")


@pytest.mark.usefixtures("invoice")
async def test_credit_notes_have_their_own_series(staff_client, member):
    notes = [await issue_credit_note(staff_client, member) for _ in range(2)]

    documents = [*notes, await post_invoice(staff_client, member)]

    assert [document["number"] for document in documents] == ["CN-00001", "CN-00002", "INV-00002"]


async def test_colleague_cannot_open_credit_note(staff_client, member, factory):
    note = await issue_credit_note(staff_client, member)
    client = await factory.create_client(await factory.create_member(colleague=member))

    assert (await client.get(f"/credit-notes/{note['id']}")).status_code == 404
