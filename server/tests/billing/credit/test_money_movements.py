import asyncio

import pytest

from tests.support.billing import pay_invoice, record_payment, reverse_payment
from tests.support.companies import fetch_last_invoice, send_json
from tests.support.credit import (
    fetch_totals,
    issue_invoice,
    list_paid_amounts,
    post_movement,
    record_movement,
    reverse_movement,
)
from tests.support.responses import get_error


@pytest.mark.usefixtures("transfer")
async def test_one_payment_covers_two_invoices_and_rest_is_credit(staff_client, member):
    assert await list_paid_amounts(staff_client) == [("paid", "545.20"), ("paid", "348.00")]
    assert await fetch_totals(staff_client, member) == ("0.00", "106.80", "0.00")


@pytest.mark.usefixtures("open_invoices")
async def test_preview_splits_amount_oldest_first(staff_client, member):
    path = f"/desk/companies/{member.company_id}/payments/preview"

    preview = await send_json(staff_client, "POST", path, {"amount": "600.00"})

    parts = [(part["amount"], part["remainingBalance"]) for part in preview["allocations"]]
    assert (parts, preview["creditAmount"]) == ([("545.20", "0.00"), ("54.80", "293.20")], "0.00")


async def test_reversal_reopens_invoice_that_took_its_credit(staff_client, member, transfer):
    await issue_invoice(staff_client, member, "470.00")

    await reverse_movement(staff_client, transfer)

    assert await list_paid_amounts(staff_client) == [("unpaid", "0.00")] * 3
    assert await fetch_totals(staff_client, member) == ("1438.40", "0.00", "0.00")


async def test_reversal_undoes_newest_credit_payment_first(staff_client, member, clock):
    await record_movement(staff_client, member, "payments", "200.00")
    mistake = await record_movement(staff_client, member, "payments", "32.00")
    await issue_invoice(staff_client, member, "100.00")
    clock.advance_time(days=1)
    await issue_invoice(staff_client, member, "100.00")

    await reverse_movement(staff_client, mistake)

    assert await list_paid_amounts(staff_client) == [("paid", "116.00"), ("unpaid", "84.00")]


async def test_reversal_is_refused_once_its_credit_is_refunded(staff_client, member, transfer):
    await record_movement(staff_client, member, "refunds", "0.01")

    response = await reverse_movement(staff_client, transfer)

    assert get_error(response) == (409, "credit_already_refunded")
    assert await fetch_totals(staff_client, member) == ("0.00", "106.79", "0.00")


@pytest.mark.usefixtures("transfer")
async def test_reversal_from_one_invoice_undoes_whole_payment(staff_client):
    [payment] = (await fetch_last_invoice(staff_client))["payments"]

    await reverse_payment(staff_client, payment)

    assert await list_paid_amounts(staff_client) == [("unpaid", "0.00")] * 2


async def test_concurrent_reversals_apply_once(staff_client, transfer):
    responses = await asyncio.gather(*(reverse_movement(staff_client, transfer) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_chargeback_reopens_invoice(staff_client, member_client, invoice):
    payment = (await pay_invoice(member_client, invoice)).json()

    await reverse_payment(staff_client, payment)

    assert await list_paid_amounts(staff_client) == [("unpaid", "0.00")]


@pytest.mark.usefixtures("pending_payment")
async def test_payment_skips_invoice_with_pending_card_payment(staff_client, member):
    await record_movement(staff_client, member, "payments", "100.00")

    assert await fetch_totals(staff_client, member) == ("150.80", "100.00", "0.00")


async def test_deposit_is_no_sale(staff_client, member):
    await record_movement(staff_client, member, "deposits", "940.00")

    assert await list_paid_amounts(staff_client) == []
    assert await fetch_totals(staff_client, member) == ("0.00", "0.00", "940.00")


@pytest.fixture
async def deposit(staff_client, member):
    """A deposit of 940.00, held while 175.87 is owed."""
    await issue_invoice(staff_client, member, "151.61")
    return await record_movement(staff_client, member, "deposits", "940.00")


@pytest.fixture
async def release(staff_client, member, deposit):
    return await record_movement(staff_client, member, "deposit-releases", "940.00")


@pytest.mark.usefixtures("deposit")
async def test_held_deposit_pays_no_invoice(member_client):
    statement = await send_json(member_client, "GET", "/invoices")

    assert (statement["balance"], statement["deposit"]) == ("175.87", "940.00")


@pytest.mark.usefixtures("release")
async def test_released_deposit_pays_invoice(staff_client, member):
    assert await list_paid_amounts(staff_client) == [("paid", "175.87")]
    assert await fetch_totals(staff_client, member) == ("0.00", "764.13", "0.00")


@pytest.mark.usefixtures("deposit")
async def test_release_beyond_deposit_is_refused(staff_client, member):
    response = await post_movement(staff_client, member, "deposit-releases", "940.01")

    assert get_error(response) == (422, "amount_exceeds_deposit")


@pytest.mark.usefixtures("release")
async def test_refund_beyond_credit_is_refused(staff_client, member):
    response = await post_movement(staff_client, member, "refunds", "764.14")

    assert get_error(response) == (422, "amount_exceeds_credit")


@pytest.mark.usefixtures("release")
async def test_refund_takes_credit(staff_client, member):
    await record_movement(staff_client, member, "refunds", "764.13")

    assert await fetch_totals(staff_client, member) == ("0.00", "0.00", "0.00")


@pytest.mark.usefixtures("release")
async def test_concurrent_refunds_pay_credit_out_once(staff_client, member):
    responses = await asyncio.gather(
        *(post_movement(staff_client, member, "refunds", "764.13") for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [201, 422]


@pytest.mark.usefixtures("release")
async def test_reversed_refund_is_credit_again(staff_client, member):
    refund = await record_movement(staff_client, member, "refunds", "764.13")
    await issue_invoice(staff_client, member, "100.00")

    await reverse_movement(staff_client, refund)

    assert await fetch_totals(staff_client, member) == ("0.00", "648.13", "0.00")


async def test_held_deposit_can_be_reversed(staff_client, member, deposit):
    await reverse_movement(staff_client, deposit)

    assert await fetch_totals(staff_client, member) == ("175.87", "0.00", "0.00")


@pytest.mark.usefixtures("release")
async def test_released_deposit_cannot_be_reversed(staff_client, deposit):
    assert get_error(await reverse_movement(staff_client, deposit)) == (409, "deposit_already_released")


async def test_reversed_release_holds_deposit_again(staff_client, member, release):
    await reverse_movement(staff_client, release)

    assert await fetch_totals(staff_client, member) == ("175.87", "0.00", "940.00")


@pytest.mark.parametrize("received_on", ["2026-01-20", "2026-11-20"])
async def test_payment_long_before_invoice_is_field_error(staff_client, invoice, received_on):
    response = await record_payment(staff_client, invoice, receivedOn=received_on)

    [error] = response.json()["fieldErrors"]
    assert (error["field"], error["code"]) == ("receivedOn", "payment_date_too_early")


async def test_payment_sixty_days_before_invoice_is_recorded(staff_client, invoice):
    assert (await record_payment(staff_client, invoice, receivedOn="2026-11-21")).status_code == 201


async def test_deposit_fixes_currency(staff_client, member):
    await record_movement(staff_client, member, "deposits", "940.00")

    response = await staff_client.patch("/desk/center", json={"currency": "EUR"})

    assert get_error(response) == (409, "currency_fixed")


async def test_preview_for_one_invoice_skips_older_one(staff_client, member, open_invoices):
    path = f"/desk/companies/{member.company_id}/payments/preview"

    preview = await send_json(
        staff_client, "POST", path, {"amount": "400.00", "invoiceId": open_invoices[1]["id"]}
    )

    assert ([part["amount"] for part in preview["allocations"]], preview["creditAmount"]) == (
        ["348.00"],
        "52.00",
    )


@pytest.mark.parametrize("path", ["payments", "deposits"])
async def test_fraction_of_yen_is_refused(staff_client, member, path):
    await staff_client.patch("/desk/center", json={"currency": "JPY"})

    assert get_error(await post_movement(staff_client, member, path, "100.50")) == (422, "amount_not_whole")


async def test_fraction_of_yen_on_one_invoice_is_refused(factory, staff_client, invoice):
    await factory.update_record(invoice, currency="JPY")

    response = await record_payment(staff_client, invoice, amount="100.50")

    assert get_error(response) == (422, "amount_not_whole")


async def test_fractional_yen_balance_can_be_paid_in_full(factory, staff_client, invoice):
    await factory.update_record(invoice, currency="JPY")

    await record_payment(staff_client, invoice, amount="150.80")

    assert await list_paid_amounts(staff_client) == [("paid", "150.80")]


def preview_reversal(staff_client, movement):
    return staff_client.post(f"/desk/money-movements/{movement['id']}/reverse/preview")


async def test_reversal_preview_lists_invoice_that_took_its_credit(staff_client, member, transfer):
    await issue_invoice(staff_client, member, "50.00")

    preview = (await preview_reversal(staff_client, transfer)).json()

    assert [invoice["balance"] for invoice in preview["reopenedInvoices"]] == ["545.20", "348.00", "58.00"]
    assert (preview["creditBefore"], preview["creditAfter"]) == ("48.80", "0.00")


async def test_reversal_preview_changes_nothing(staff_client, member, transfer):
    (await preview_reversal(staff_client, transfer)).raise_for_status()

    assert await fetch_totals(staff_client, member) == ("0.00", "106.80", "0.00")


@pytest.mark.usefixtures("release")
async def test_reversal_preview_reports_refusal(staff_client, deposit):
    assert get_error(await preview_reversal(staff_client, deposit)) == (409, "deposit_already_released")


async def test_reversal_email_names_invoice_that_took_its_credit(
    staff_client, member, transfer, email_sender
):
    await issue_invoice(staff_client, member, "50.00")

    await reverse_movement(staff_client, transfer)

    assert "INV-00003\nAmount due: $58.00" in email_sender.emails[-1].body
