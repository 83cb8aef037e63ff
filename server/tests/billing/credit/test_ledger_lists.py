import pytest

from tests.support.billing import record_payment, reverse_payment
from tests.support.companies import send_json
from tests.support.credit import issue_invoice, post_credit_note, record_movement, reverse_movement
from tests.support.responses import fetch_items


@pytest.mark.usefixtures("transfer")
@pytest.mark.parametrize(
    ("group", "expected_kinds", "expected_total"),
    [("payments", ["refund", "payment"], "990.00"), ("deposit", ["deposit_release", "deposit"], "900.00")],
)
async def test_group_has_its_movements_and_net_total(
    staff_client, member_client, member, clock, group, expected_kinds, expected_total
):
    for path, amount in [("deposits", "940.00"), ("deposit-releases", "40.00"), ("refunds", "10.00")]:
        clock.advance_time(minutes=1)
        await record_movement(staff_client, member, path, amount)

    page = await send_json(member_client, "GET", f"/money-movements?group={group}")

    assert ([movement["kind"] for movement in page["items"]], page["total"]) == (
        expected_kinds,
        expected_total,
    )


@pytest.mark.usefixtures("transfer")
@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/money-movements", 2), ("/money-movements?group=deposit", 0), ("/credit-entries", 2)],
)
async def test_list_counts_its_rows(staff_client, member_client, member, path, expected_count):
    await record_movement(staff_client, member, "refunds", "10.00")

    assert (await send_json(member_client, "GET", path))["itemCount"] == expected_count


async def test_reversed_movement_is_listed_but_not_summed(staff_client, member, transfer):
    await reverse_movement(staff_client, transfer)

    page = await send_json(staff_client, "GET", f"/desk/companies/{member.company_id}/money-movements")

    assert (len(page["items"]), page["total"]) == (1, "0.00")


@pytest.mark.usefixtures("transfer")
async def test_credit_entries_name_their_causes(staff_client, member_client, member, open_invoices, clock):
    clock.advance_time(minutes=1)
    await post_credit_note(staff_client, open_invoices[0]["id"], "40.00")
    await issue_invoice(staff_client, member, "100.00")

    page = await send_json(member_client, "GET", "/credit-entries")

    assert [
        (entry["invoiceNumber"] or entry["creditNoteNumber"] or entry["movementKind"], entry["amount"])
        for entry in page["items"]
    ] == [("INV-00003", "-116.00"), ("CN-00001", "46.40"), ("payment", "106.80")]
    assert page["total"] == "37.20"


@pytest.mark.usefixtures("transfer")
@pytest.mark.parametrize("path", ["/credit-entries", "/money-movements"])
async def test_list_is_empty_for_member_who_is_no_billing_contact(factory, member, path):
    colleague_client = await factory.create_client(await factory.create_member(colleague=member))

    page = await send_json(colleague_client, "GET", path)

    assert (page["items"], page["total"]) == ([], "0.00")


async def test_statement_dates_invoice_by_last_payment_that_counts(staff_client, member_client, invoice):
    await reverse_payment(staff_client, (await record_payment(staff_client, invoice)).json())
    await record_payment(staff_client, invoice, receivedOn="2027-01-09")

    [row] = await fetch_items(member_client, "/invoices")

    assert row["lastPaidAt"] == "2027-01-09T12:00:00-05:00"
