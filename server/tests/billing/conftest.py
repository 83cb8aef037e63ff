import pytest

from tests.support.billing import pay_invoice
from tests.support.companies import bill_month, send_json


@pytest.fixture
async def invoice(factory, member, runtime, email_sender):
    """An unpaid invoice of 150.80, due on 2027-02-03, whose own e-mail is discarded."""
    invoice = await factory.create_invoice(member)
    await runtime.tasks.wait_until_idle()
    email_sender.emails.clear()
    return invoice


@pytest.fixture
async def pending_payment(member_client, invoice, gateway):
    """An approved charge whose response was lost."""
    gateway.drops_responses = True
    return (await pay_invoice(member_client, invoice)).json()


@pytest.fixture
async def credit_note(staff_client, member_client, member):
    """A credit note of 369.33, for a last day of January 10 after January was invoiced."""
    await bill_month(staff_client, "2027-01")
    await send_json(staff_client, "PATCH", f"/desk/members/{member.id}", {"endDate": "2027-01-10"})
    await bill_month(staff_client, "2027-02")
    [summary] = (await send_json(member_client, "GET", "/invoices"))["creditNotes"]
    return await send_json(member_client, "GET", f"/credit-notes/{summary['id']}")
