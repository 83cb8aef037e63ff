import pytest

from dev.fake_gateway import APPROVED_TOKEN
from tests.support.requests import build_payment_request


@pytest.fixture
async def invoice(factory, member, runtime, email_sender):
    """An unpaid invoice of 150.80, due on 2027-02-03, whose own e-mail is discarded."""
    invoice = await factory.create_invoice(member)
    await runtime.tasks.wait_until_idle()
    email_sender.emails.clear()
    return invoice


@pytest.fixture
def pay_invoice(member_client, invoice):
    def pay_invoice(card_token=APPROVED_TOKEN):
        return member_client.post(
            f"/invoices/{invoice.id}/payments", json=build_payment_request(invoice, card_token)
        )

    return pay_invoice


@pytest.fixture
async def pending_payment(pay_invoice, gateway):
    """An approved charge whose response was lost."""
    gateway.drops_responses = True
    return (await pay_invoice()).json()


@pytest.fixture
def fetch_invoice(member_client, invoice):
    async def fetch_invoice():
        return (await member_client.get(f"/invoices/{invoice.id}")).json()

    return fetch_invoice


@pytest.fixture
def record_payment(staff_client, invoice):
    def record_payment(amount="150.80", **overrides):
        body = {"amount": amount, "method": "cash", **overrides}
        return staff_client.post(f"/desk/invoices/{invoice.id}/payments", json=body)

    return record_payment


@pytest.fixture
def reverse_payment(staff_client, invoice):
    def reverse_payment(payment):
        return staff_client.post(f"/desk/invoices/{invoice.id}/payments/{payment['id']}/reverse")

    return reverse_payment


@pytest.fixture
def void_invoice(staff_client, invoice):
    def void_invoice(reason="Issued twice"):
        return staff_client.post(f"/desk/invoices/{invoice.id}/void", json={"reason": reason})

    return void_invoice


@pytest.fixture
def list_desk_numbers(staff_client):
    async def list_desk_numbers(**params):
        page = (await staff_client.get("/desk/invoices", params=params)).json()
        return [invoice["number"] for invoice in page["items"]]

    return list_desk_numbers
