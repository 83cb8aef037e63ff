import pytest

from portico.models.member import Member, Role
from tests.support.companies import update_company, update_member
from tests.support.files import read_csv_rows
from tests.support.member_import import build_upload

EXPORT_PATH = "/desk/exports/members"


@pytest.fixture
async def export(staff_client, contact, colleague):
    await update_member(staff_client, contact, name="Zoë Díaz", phone="+1 207 555 0100")
    await update_company(
        staff_client,
        contact,
        name="=North, Inc.",
        billingAddress="9 Elm St\n- rear door",
        taxId="00-555",
        purchaseOrder="@88",
        billingEmail="ap@example.com",
    )
    return await staff_client.get(EXPORT_PATH)


def test_first_row_is_billing_contact_with_formulas_escaped(export, contact):
    assert read_csv_rows(export)[0] == {
        "Email": contact["email"],
        "Name": "Zoë Díaz",
        "Company": "'=North, Inc.",
        "Plan": "Office",
        "Phone": "'+1 207 555 0100",
        "Start date": "2027-01-01",
        "Billing address": "9 Elm St\n'- rear door",
        "Tax ID": "00-555",
        "Purchase order": "'@88",
        "Billing email": "ap@example.com",
        "Billing contact": "yes",
        "Last day": "",
    }


async def test_staff_and_inactive_members_are_omitted(staff_client, contact, colleague):
    await update_member(staff_client, colleague, active=False)

    rows = read_csv_rows(await staff_client.get(EXPORT_PATH))

    assert [row["Email"] for row in rows] == [contact["email"]]


async def test_import_removes_escapes(staff_client, export):
    preview = await staff_client.post("/desk/members/import/preview", files=build_upload(export.content))

    row = preview.json()["rows"][0]
    assert (row["company"], row["phone"]) == ("=North, Inc.", "+1 207 555 0100")


async def test_import_recreates_exported_members(staff_client, factory, export):
    for member in await factory.list_records(Member):
        if member.role == Role.MEMBER:
            await factory.update_record(member, email=f"{member.id}@example.com", active=False)

    await staff_client.post("/desk/members/import?groupByCompany=true", files=build_upload(export.content))

    assert (await staff_client.get(EXPORT_PATH)).text == export.text
