"""A center that bills in yen, which have no decimal places, with 10% tax."""

import pytest

from portico.models.invoice import Invoice
from tests.support.billing import pay_invoice
from tests.support.companies import (
    OFFICE_PLAN,
    bill_month,
    create_plan,
    fetch_last_invoice,
    get_totals,
    invite_member,
    send_json,
)
from tests.support.invoicing import post_invoice


@pytest.fixture(autouse=True)
async def yen_center(staff_client):
    await send_json(staff_client, "PATCH", "/desk/center", {"currency": "JPY", "taxPercent": "10"})


@pytest.fixture
async def yen_invoice(staff_client, member):
    return await post_invoice(staff_client, member, [("1", "1234")])


async def test_api_writes_whole_yen_with_two_places(yen_invoice):
    assert get_totals(yen_invoice) == ("1234.00", "123.00", "1357.00")


@pytest.mark.usefixtures("yen_invoice")
async def test_email_has_no_decimal_places(email_sender):
    assert [email.subject for email in email_sender.emails] == ["Invoice INV-00001 for ¥1,357"]


@pytest.mark.usefixtures("yen_invoice")
async def test_card_is_charged_whole_yen(member_client, factory, gateway):
    [invoice] = await factory.list_records(Invoice)

    await pay_invoice(member_client, invoice)

    [request] = gateway.charge_requests
    assert (str(request.amount), request.currency) == ("1357.00", "JPY")


async def test_prorated_fee_is_whole_yen(staff_client):
    await invite_member(staff_client, await create_plan(staff_client, OFFICE_PLAN), startDate="2027-01-18")

    await bill_month(staff_client, "2027-01")

    assert get_totals(await fetch_last_invoice(staff_client)) == ("212.00", "21.00", "233.00")
