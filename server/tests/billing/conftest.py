import pytest

from dev.fake_gateway import APPROVED_TOKEN
from tests.support.requests import build_payment_request


@pytest.fixture
async def invoice(factory, member):
    return await factory.create_invoice(member)


@pytest.fixture
def pay_invoice(member_client, invoice):
    def pay_invoice(card_token=APPROVED_TOKEN):
        return member_client.post(
            f"/invoices/{invoice.id}/payments", json=build_payment_request(invoice, card_token)
        )

    return pay_invoice


@pytest.fixture
def fetch_invoice(member_client, invoice):
    async def fetch_invoice():
        return (await member_client.get(f"/invoices/{invoice.id}")).json()

    return fetch_invoice
