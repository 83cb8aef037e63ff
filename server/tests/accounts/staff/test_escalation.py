"""No sequence of allowed actions gives staff more rights than an admin gave them."""

from itertools import product

import pytest

from portico.models.member import Member
from portico.services.common import locks
from tests.support.member_import import build_csv, build_upload
from tests.support.requests import build_invoice_request
from tests.support.responses import get_error
from tests.support.waiting import start_blocked_request

REFUSAL = (403, "permission_required")
# An address at which the acting staff member can receive a sign-in code.
ALIAS = "alias@example.com"
INVITATION = {"email": ALIAS, "name": "Sam Alias"}


@pytest.mark.parametrize("changes", [{"email": ALIAS}, {"name": "Sam"}, {"active": False}], ids=str)
async def test_editing_staff_account_needs_admin(bookkeeper_client, staff, changes):
    assert get_error(await bookkeeper_client.patch(f"/desk/members/{staff.id}", json=changes)) == REFUSAL


async def test_own_permissions_need_admin(bookkeeper, bookkeeper_client):
    response = await bookkeeper_client.patch(
        f"/desk/members/{bookkeeper.id}", json={"permissions": ["admin"]}
    )

    assert get_error(response) == REFUSAL


@pytest.mark.parametrize("path", ["sign-in-lock", "sessions"])
async def test_sign_in_of_staff_account_needs_admin(bookkeeper_client, staff, path):
    assert get_error(await bookkeeper_client.delete(f"/desk/members/{staff.id}/{path}")) == REFUSAL


@pytest.mark.parametrize(
    ("field_name", "revoked_value", "restored_value"),
    [("permissions", [], ["admin"]), ("active", False, True)],
)
async def test_admin_cannot_undo_concurrent_revocation(
    runtime, staff, staff_client, field_name, revoked_value, restored_value
):
    async with runtime.begin_transaction() as db:
        setattr(await locks.lock_member(db, member_id=staff.id), field_name, revoked_value)
        request = await start_blocked_request(
            db, staff_client.patch(f"/desk/members/{staff.id}", json={field_name: restored_value})
        )

    assert get_error(await request) == REFUSAL


async def test_replay_needs_permission_of_route(staff_client, member, bookkeeper, bookkeeper_client):
    options = {"json": build_invoice_request(member), "headers": {"Idempotency-Key": "invoice-1"}}
    (await bookkeeper_client.post("/desk/invoices", **options)).raise_for_status()

    await staff_client.patch(f"/desk/members/{bookkeeper.id}", json={"permissions": []})

    assert get_error(await bookkeeper_client.post("/desk/invoices", **options)) == REFUSAL


async def send_all_attempts(factory, client, victim):
    """Try each way to create an account for ALIAS, then each edit on each account and company."""
    for fields in (
        {"role": "staff", "permissions": ["admin"]},
        {"role": "staff"},
        {"companyId": str(victim.company_id)},
    ):
        await client.post("/desk/members", json=INVITATION | fields)
    rows = build_csv(
        f"{victim.email},Ana,{victim.company},Private Office,",
        f"import.{ALIAS},Sam,{victim.company},Private Office,",
    )
    await client.post("/desk/members/import", params={"groupByCompany": True}, files=build_upload(rows))
    await client.post("/desk/members", json=INVITATION | {"company": victim.company})
    edits = [
        {"active": True},
        {"companyId": str(victim.company_id)},
        {"company": victim.company},
        {"isBillingContact": True},
        {"role": "staff"},
        {"permissions": ["admin"]},
    ]
    for account, edit in product(await factory.list_records(Member), edits):
        await client.patch(f"/desk/members/{account.id}", json=edit)
        await client.patch(f"/desk/members/{account.id}", json={"email": f"{account.id}.{ALIAS}"})
        await client.patch(f"/desk/companies/{account.company_id}", json={"billingEmail": ALIAS})


async def list_controlled_accounts(factory, actor):
    accounts = await factory.list_records(Member)
    return [account for account in accounts if account.id == actor.id or account.email.endswith(ALIAS)]


@pytest.mark.usefixtures("staff")
async def test_bookkeeper_gains_no_admin_account(factory, member, bookkeeper, bookkeeper_client):
    await factory.create_member(role="staff", permissions=["admin"], active=False)

    await send_all_attempts(factory, bookkeeper_client, member)

    accounts = await list_controlled_accounts(factory, bookkeeper)
    assert len(accounts) == 4
    assert [account.permissions for account in accounts if account.role == "staff"] == [["billing"]]


@pytest.mark.usefixtures("staff", "bookkeeper")
async def test_receptionist_gains_no_permission(factory, member, receptionist, receptionist_client):
    await send_all_attempts(factory, receptionist_client, member)

    assert [account.permissions for account in await list_controlled_accounts(factory, receptionist)] == [
        [],
        [],
    ]


async def test_receptionist_gains_no_invoice_of_client(
    factory, member, receptionist, receptionist_client, email_sender
):
    await send_all_attempts(factory, receptionist_client, member)

    invoice = await factory.create_invoice(member)

    for account in await list_controlled_accounts(factory, receptionist):
        client = await factory.create_client(account)
        assert (await client.get(f"/invoices/{invoice.id}/pdf")).status_code == 404
    assert [email.recipient for email in email_sender.emails if invoice.number in email.subject] == [
        member.email
    ]
