import asyncio

import pytest

from portico.models.member import Member
from tests.support.requests import build_mail_request
from tests.support.responses import fetch_items, get_error

REFUSAL = (403, "permission_required")
INVITATION = {"email": "maya@example.com", "name": "Maya Okafor"}
POSTAGE = {"description": "Postage", "quantity": 1, "unitPrice": "4.20"}


@pytest.mark.parametrize(
    ("fields", "expected_permissions"),
    [({}, ["billing"]), ({"permissions": []}, []), ({"permissions": ["admin"]}, ["billing", "admin"])],
)
async def test_invited_staff_get_permissions(staff_client, fields, expected_permissions):
    response = await staff_client.post("/desk/members", json=INVITATION | {"role": "staff"} | fields)

    assert response.json()["permissions"] == expected_permissions


async def test_member_cannot_hold_permission(staff_client, member):
    response = await staff_client.patch(f"/desk/members/{member.id}", json={"permissions": ["billing"]})

    assert get_error(response) == (422, "permissions_without_staff_role")


async def test_former_admin_returns_as_staff_without_admin(factory, staff_client):
    path = f"/desk/members/{(await factory.create_member(role='staff', permissions=['admin'])).id}"
    await staff_client.patch(path, json={"role": "member"})

    response = await staff_client.patch(path, json={"role": "staff"})

    assert response.json()["permissions"] == ["billing"]


@pytest.mark.usefixtures("bookkeeper")
@pytest.mark.parametrize("changes", [{"permissions": ["billing"]}, {"role": "member"}, {"active": False}])
async def test_last_admin_cannot_be_removed(staff, staff_client, changes):
    response = await staff_client.patch(f"/desk/members/{staff.id}", json=changes)

    assert get_error(response) == (409, "last_staff")


@pytest.mark.usefixtures("bookkeeper")
async def test_last_admin_cannot_delete_account(staff_client):
    assert get_error(await staff_client.delete("/me")) == (409, "last_staff")


async def test_one_admin_remains_when_two_demote_each_other(factory, staff, staff_client):
    other_admin = await factory.create_member(role="staff", permissions=["admin"])
    other_client = await factory.create_client(other_admin)

    await asyncio.gather(
        staff_client.patch(f"/desk/members/{other_admin.id}", json={"permissions": []}),
        other_client.patch(f"/desk/members/{staff.id}", json={"permissions": []}),
    )

    assert sum("admin" in account.permissions for account in await factory.list_records(Member)) == 1


async def test_revoked_permission_applies_to_next_request(staff_client, bookkeeper, bookkeeper_client):
    await staff_client.patch(f"/desk/members/{bookkeeper.id}", json={"permissions": []})

    assert get_error(await bookkeeper_client.get("/desk/invoices")) == REFUSAL


async def test_revoked_permission_closes_socket(sockets, staff_client, bookkeeper):
    socket = await sockets.connect_member(bookkeeper)

    await staff_client.patch(f"/desk/members/{bookkeeper.id}", json={"permissions": []})

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_invoice_event_reaches_only_billing_staff(
    factory, sockets, member, staff_client, receptionist, bookkeeper
):
    receptionist_socket = await sockets.connect_member(receptionist)
    bookkeeper_socket = await sockets.connect_member(bookkeeper)

    await factory.create_invoice(member)
    await bookkeeper_socket.wait_for_event("invoice:changed")
    await staff_client.patch("/desk/center", json={"name": "Lakeside"})
    await receptionist_socket.wait_for_event("center:changed")

    assert "invoice:changed" not in receptionist_socket.event_names


@pytest.mark.parametrize(
    "changes",
    [
        {"active": False},
        {"company": "Faro"},
        {"endDate": "2027-03-01"},
        {"isBillingContact": False},
        {"planStartDate": "2027-01-05"},
    ],
    ids=str,
)
async def test_member_field_needs_billing(receptionist_client, member, changes):
    response = await receptionist_client.patch(f"/desk/members/{member.id}", json=changes)

    assert get_error(response) == REFUSAL


async def test_receptionist_renames_member_with_other_fields_unchanged(receptionist_client, member):
    body = {"name": "Ana Vega", "email": member.email, "role": "member", "planId": str(member.plan_id)}

    response = await receptionist_client.patch(f"/desk/members/{member.id}", json=body)

    assert response.json()["name"] == "Ana Vega"


@pytest.mark.parametrize("changes", [{"name": "Faro"}, {"taxId": "B-1"}, {"endDate": "2027-03-01"}], ids=str)
async def test_company_field_needs_billing(receptionist_client, member, changes):
    response = await receptionist_client.patch(f"/desk/companies/{member.company_id}", json=changes)

    assert get_error(response) == REFUSAL


@pytest.mark.parametrize(
    ("path", "field_name"),
    [("/desk/members/{member.id}", "email"), ("/desk/companies/{member.company_id}", "billingEmail")],
)
async def test_outdated_restricted_field_is_version_conflict(
    receptionist_client, bookkeeper_client, member, path, field_name
):
    url = path.format(member=member)
    record = (await receptionist_client.get(url)).json()
    await bookkeeper_client.patch(url, json={field_name: "new@example.com"})

    response = await receptionist_client.patch(
        url, json={field_name: record[field_name], "version": record["version"]}
    )

    assert get_error(response) == (409, "version_conflict")


@pytest.mark.parametrize(("start_date", "expected_status"), [("2026-12-31", 403), ("2027-01-01", 201)])
async def test_start_before_this_month_needs_billing(receptionist_client, start_date, expected_status):
    response = await receptionist_client.post("/desk/members", json=INVITATION | {"startDate": start_date})

    assert response.status_code == expected_status


async def test_negative_price_needs_billing(receptionist_client, member):
    path = f"/desk/companies/{member.company_id}/pending-items"

    response = await receptionist_client.post(path, json=POSTAGE | {"unitPrice": "-4.20"})

    assert get_error(response) == REFUSAL


async def test_edit_to_negative_price_needs_billing(receptionist_client, member):
    item = await receptionist_client.post(f"/desk/companies/{member.company_id}/pending-items", json=POSTAGE)

    response = await receptionist_client.put(
        f"/desk/pending-items/{item.json()['id']}", json=POSTAGE | {"unitPrice": "-4.20"}
    )

    assert get_error(response) == REFUSAL


async def test_deleting_invoiced_usage_needs_billing(factory, receptionist_client, member, overage_entry):
    await factory.create_invoice(member)

    assert get_error(await receptionist_client.delete(f"/desk/usage-entries/{overage_entry.id}")) == REFUSAL


@pytest.mark.usefixtures("overage_entry")
async def test_receptionist_deletes_usage_recorded_after_invoice(factory, receptionist_client, member):
    await factory.create_invoice(member)
    entry = await factory.create_usage_entry(member, "room_hours", 2)

    assert (await receptionist_client.delete(f"/desk/usage-entries/{entry.id}")).status_code == 204


async def test_receptionist_sees_only_uninvoiced_usage_as_deletable(
    factory, receptionist_client, member, overage_entry
):
    await factory.create_invoice(member)
    later_entry = await factory.create_usage_entry(member, "room_hours", 1)

    entries = await fetch_items(
        receptionist_client,
        f"/desk/companies/{member.company_id}/usage/entries?serviceCode=room_hours",
    )

    assert {entry["id"]: entry["isDeletable"] for entry in entries} == {
        str(overage_entry.id): False,
        str(later_entry.id): True,
    }


async def test_deleting_invoiced_mail_needs_billing(factory, receptionist_client, member):
    await factory.create_usage_entry(member, "mail_items", 20)
    notice = await receptionist_client.post("/desk/mail-notices", json=build_mail_request(member))
    await factory.create_invoice(member)

    response = await receptionist_client.delete(f"/desk/mail-notices/{notice.json()['id']}")

    assert get_error(response) == REFUSAL


@pytest.mark.parametrize(("is_invoiced", "expected"), [(False, True), (True, False)])
async def test_receptionist_sees_only_uninvoiced_mail_as_deletable(
    factory, receptionist_client, member, is_invoiced, expected
):
    await factory.create_usage_entry(member, "mail_items", 20)
    notice = await receptionist_client.post("/desk/mail-notices", json=build_mail_request(member))
    if is_invoiced:
        await factory.create_invoice(member)

    response = await receptionist_client.get(f"/desk/mail-notices/{notice.json()['id']}")

    assert response.json()["isDeletable"] is expected


async def test_overdue_group_needs_billing(receptionist_client):
    assert get_error(await receptionist_client.get("/desk/companies?group=overdue")) == REFUSAL


async def test_receptionist_sees_own_companys_invoices(factory, receptionist, receptionist_client):
    invoice = await factory.create_invoice(receptionist)

    assert [item["number"] for item in await fetch_items(receptionist_client, "/invoices")] == [
        invoice.number
    ]


async def test_changed_email_is_announced_to_old_address(bookkeeper_client, member, email_sender):
    await bookkeeper_client.patch(f"/desk/members/{member.id}", json={"email": "new@example.com"})

    [email] = [email for email in email_sender.emails if email.recipient == "ana@example.com"]
    assert "is now new@example.com" in email.body


@pytest.mark.usefixtures("bookkeeper")
async def test_changed_transfer_instructions_reach_every_admin(factory, staff, staff_client, email_sender):
    other_admin = await factory.create_member(role="staff", permissions=["admin"])

    await staff_client.patch("/desk/center", json={"transferInstructions": "IBAN DE02 1203"})

    recipients = {email.recipient for email in email_sender.emails if "IBAN DE02 1203" in email.body}
    assert recipients == {staff.email, other_admin.email}
