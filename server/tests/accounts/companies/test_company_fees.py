"""What a company is charged as its dates, plans and items change. Today is January 20, 2027."""

from tests.support.companies import (
    OFFICE_PLAN,
    add_monthly_item,
    add_pending_item,
    bill_month,
    create_member_client,
    create_plan,
    fetch_company,
    fetch_last_invoice,
    get_totals,
    invite_member,
    list_amounts,
    send_json,
    update_company,
    update_member,
)
from tests.support.member_import import build_csv, build_upload
from tests.support.responses import fetch_items, get_error


async def test_joiner_after_run_pays_first_month_with_next(staff_client, office_plan):
    await bill_month(staff_client, "2027-01")
    await invite_member(staff_client, office_plan, startDate="2027-01-18")

    await bill_month(staff_client, "2027-02")

    invoice = await fetch_last_invoice(staff_client)
    assert (list_amounts(invoice), invoice["total"]) == (["212.26", "470.00"], "791.42")


async def test_first_run_takes_no_earlier_month(staff_client, office_plan):
    upload = build_upload(build_csv("maya@example.com,Maya Okafor,Fieldnote,Office,"))
    await staff_client.post("/desk/members/import", files=upload)

    await bill_month(staff_client, "2027-02")

    assert [line["month"] for line in (await fetch_last_invoice(staff_client))["lines"]] == ["2027-02"]


async def test_last_day_in_invoiced_month_is_credited(staff_client, contact):
    await bill_month(staff_client, "2027-02")
    await update_member(staff_client, contact, endDate="2027-02-10")

    await bill_month(staff_client, "2027-03")

    [summary] = (await fetch_company(staff_client, contact))["creditNotes"]
    note = await send_json(staff_client, "GET", f"/credit-notes/{summary['id']}")
    assert (note["number"], *get_totals(note)) == ("CN-00001", "302.14", "48.34", "350.48")


async def test_second_run_repeats_no_credit_note(staff_client, contact):
    await bill_month(staff_client, "2027-02")
    await update_member(staff_client, contact, endDate="2027-02-10")
    await bill_month(staff_client, "2027-03")

    run = await bill_month(staff_client, "2027-03")

    assert (run["invoiceCount"], run["creditNoteCount"]) == (0, 0)


async def test_plan_change_in_invoiced_month_is_prorated(staff_client, desk_plan, office_plan):
    member = await invite_member(staff_client, desk_plan)
    await bill_month(staff_client, "2027-01")
    await update_member(staff_client, member, planId=office_plan["id"], planStartDate="2027-01-11")

    await bill_month(staff_client, "2027-02")

    invoice = await fetch_last_invoice(staff_client)
    assert (list_amounts(invoice), invoice["total"]) == (["-101.61", "318.39", "470.00"], "796.66")


async def add_items(staff_client, contact):
    await add_monthly_item(staff_client, contact, "30.00", quantity=2)
    await add_monthly_item(staff_client, contact, "-47.00", description="Discount", endDate="2027-03-31")
    await add_pending_item(staff_client, contact, "4.20")


async def test_items_are_billed_while_they_apply(staff_client, contact):
    await add_items(staff_client, contact)

    runs = [await bill_month(staff_client, month) for month in ("2027-02", "2027-03", "2027-04")]

    assert [run["total"] for run in runs] == ["565.15", "560.28", "614.80"]


async def test_voided_invoice_is_billed_again_whole(staff_client, contact):
    await add_items(staff_client, contact)
    await bill_month(staff_client, "2027-02")
    invoice = await fetch_last_invoice(staff_client)
    await send_json(staff_client, "POST", f"/desk/invoices/{invoice['id']}/void", {"reason": "Wrong"})

    assert (await bill_month(staff_client, "2027-02"))["total"] == "565.15"


async def test_plan_edit_keeps_start_date(staff_client, office_plan):
    await invite_member(staff_client, office_plan, startDate="2027-01-18")
    await send_json(
        staff_client, "PUT", f"/desk/plans/{office_plan['id']}", OFFICE_PLAN | {"monthlyFee": "310.00"}
    )

    await bill_month(staff_client, "2027-01")

    [line] = (await fetch_last_invoice(staff_client))["lines"]
    assert (line["amount"], line["detail"]) == ("140.00", "Ana Díaz · Jan 18–31, 2027 (14 of 31 days)")


async def test_plan_edit_reprices_no_invoiced_overage(staff_client):
    allowance = {"serviceCode": "copies", "included": 0, "unitPrice": "0.10"}
    plan = await create_plan(staff_client, OFFICE_PLAN | {"allowances": [allowance]})
    member = await invite_member(staff_client, plan)
    await send_json(
        staff_client,
        "POST",
        "/desk/usage-entries",
        {"memberId": member["id"], "serviceCode": "copies", "quantity": 500},
    )
    await bill_month(staff_client, "2027-01")

    await send_json(
        staff_client,
        "PUT",
        f"/desk/plans/{plan['id']}",
        OFFICE_PLAN | {"allowances": [allowance | {"unitPrice": "0.20"}]},
    )

    assert list_amounts((await fetch_company(staff_client, member))["nextInvoice"]) == ["470.00"]


async def test_clearing_end_date_restores_subscriptions(staff_client, contact):
    await add_items(staff_client, contact)
    company = await fetch_company(staff_client, contact)
    await update_company(staff_client, contact, endDate="2027-02-10")

    restored_company = await update_company(staff_client, contact, endDate=None)

    assert restored_company["subscriptions"] == company["subscriptions"]


async def test_deactivated_member_is_billed_earlier_month(staff_client, contact, clock):
    clock.set_time("2027-02-02T10:00-05:00")
    await update_member(staff_client, contact, active=False)

    assert (await bill_month(staff_client, "2027-01"))["total"] == "545.20"


async def test_deleted_account_is_billed_earlier_month(factory, staff_client, contact, clock):
    clock.set_time("2027-02-02T10:00-05:00")
    await send_json(await create_member_client(factory, contact), "DELETE", "/me")

    assert (await bill_month(staff_client, "2027-01"))["total"] == "545.20"


async def test_month_between_deactivation_and_reactivation_is_free(factory, staff, contact, clock):
    clock.set_time("2027-03-31T10:00-04:00")
    staff_client = await factory.create_client(staff)
    await update_member(staff_client, contact, active=False)
    clock.set_time("2027-05-01T10:00-04:00")
    await update_member(staff_client, contact, active=True)

    runs = [await bill_month(staff_client, month) for month in ("2027-04", "2027-05")]

    assert [run["total"] for run in runs] == ["0.00", "545.20"]


async def test_run_with_outdated_total_issues_nothing(staff_client, contact, office_plan):
    await invite_member(staff_client, office_plan)

    response = await staff_client.post(
        "/desk/billing-runs", json={"month": "2027-02", "expectedTotal": "545.20"}
    )

    assert (*get_error(response), response.json()["amount"]) == (409, "amount_changed", "1090.40")
    assert await fetch_items(staff_client, "/desk/invoices") == []


async def test_preview_of_last_day_shows_credit_and_changes_nothing(staff_client, contact):
    await bill_month(staff_client, "2027-02")
    company = await fetch_company(staff_client, contact)

    preview = await send_json(
        staff_client, "POST", f"/desk/members/{contact['id']}/preview", {"endDate": "2027-02-10"}
    )

    assert list_amounts(preview["effects"][0]) == ["-302.14", "-470.00"]
    assert await fetch_company(staff_client, contact) == company


async def test_removed_plan_is_no_longer_the_members(staff_client, contact):
    [subscription] = (await fetch_company(staff_client, contact))["subscriptions"]

    await send_json(staff_client, "DELETE", f"/desk/subscriptions/{subscription['id']}")

    assert (await send_json(staff_client, "GET", f"/desk/members/{contact['id']}"))["planId"] is None


async def test_run_preview_flags_company_without_recipient(staff_client, contact):
    await update_member(staff_client, contact, isBillingContact=False)

    preview = await send_json(staff_client, "POST", "/desk/billing-runs/preview", {"month": "2027-01"})

    assert "no_recipient" in preview["exceptions"][0]["reasons"]


async def test_move_with_rename_is_refused(staff_client, contact, staff):
    body = {"companyId": str(staff.company_id), "company": "Northlight"}

    response = await staff_client.patch(f"/desk/members/{contact['id']}", json=body)

    assert get_error(response) == (422, "validation_failed")
