import pytest

from tests.support.billing import pay_invoice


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
