import asyncio

import pytest
from sqlalchemy import event

from portico.models.invoice import Invoice
from portico.models.member import Member
from portico.services.accounts import member_import
from tests.support.member_import import build_csv, build_upload
from tests.support.responses import get_error

JOSE_ROW = "jose@example.com,José Núñez,Faro,Private Office,120.50"
SOREN_ROW = "soren@example.com,Søren Lund,Lund,,"
IMPORT_PATH = "/desk/members/import"
PREVIEW_PATH = "/desk/members/import/preview"

# The `member` fixture creates the Private Office plan.
pytestmark = pytest.mark.usefixtures("member")


def upload_rows(client, path, *rows):
    return client.post(path, files=build_upload(build_csv(*rows)))


async def test_preview_describes_rows_and_saves_nothing(staff_client, factory):
    preview = (await upload_rows(staff_client, PREVIEW_PATH, JOSE_ROW)).json()

    assert preview["rows"] == [
        {
            "rowNumber": 2,
            "email": "jose@example.com",
            "name": "José Núñez",
            "company": "Faro",
            "companyIndex": 0,
            "phone": None,
            "planName": "Private Office",
            "startDate": "2027-01-01",
            "openingBalance": "120.50",
            "isExisting": False,
        }
    ]
    assert len(await factory.list_records(Member)) == 2


async def test_imported_member_has_plan_allowances(staff_client, factory):
    await upload_rows(staff_client, IMPORT_PATH, JOSE_ROW)

    imported_client = await factory.create_client(Member(email="jose@example.com"))

    assert (await imported_client.get("/usage?month=2027-01")).json()["planName"] == "Private Office"


async def test_opening_balance_becomes_one_untaxed_invoice(staff_client, factory):
    await upload_rows(staff_client, IMPORT_PATH, JOSE_ROW, SOREN_ROW)

    [invoice] = await factory.list_records(Invoice)
    assert (invoice.bill_to_name, str(invoice.tax), str(invoice.total)) == ("José Núñez", "0.00", "120.50")


async def test_imported_members_are_invited(staff_client, email_sender):
    await upload_rows(staff_client, IMPORT_PATH, JOSE_ROW, SOREN_ROW)

    recipients = [email.recipient for email in email_sender.emails if email.subject.startswith("Welcome")]
    assert sorted(recipients) == ["jose@example.com", "soren@example.com"]


async def test_one_invalid_row_imports_nobody(staff_client, factory):
    response = await upload_rows(staff_client, IMPORT_PATH, JOSE_ROW, "soren@example.com,Søren,Lund,,1.234")

    assert get_error(response) == (422, "import_invalid_rows")
    assert "row 3: openingBalance '1.234'" in response.json()["message"]
    assert len(await factory.list_records(Member)) == 2


async def test_existing_member_is_left_unchanged(staff_client, member_client, factory):
    response = await upload_rows(staff_client, IMPORT_PATH, "ANA@example.com,Other Name,Other,,99")

    assert (response.json()["newMemberCount"], response.json()["existingMemberCount"]) == (0, 1)
    assert (await member_client.get("/me")).json()["name"] == "Ana Díaz"
    assert await factory.list_records(Invoice) == []


async def test_concurrent_repeats_add_nobody_twice(staff_client, factory):
    responses = await asyncio.gather(
        *(upload_rows(staff_client, IMPORT_PATH, JOSE_ROW, SOREN_ROW) for _ in range(3))
    )

    assert sorted(response.json()["newMemberCount"] for response in responses) == [0, 0, 2]
    assert len(await factory.list_records(Invoice)) == 1


async def test_preview_counts_errors_beyond_those_listed(staff_client):
    preview = (await upload_rows(staff_client, PREVIEW_PATH, *["invalid,Ana,Faro,,"] * 250)).json()

    assert (preview["errorCount"], len(preview["errors"])) == (250, 200)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "import_header_not_found", id="empty"),
        pytest.param(JOSE_ROW.encode(), "import_header_not_found", id="no header"),
        pytest.param(build_csv(), "import_no_rows", id="no rows"),
        pytest.param(b"PK\x03\x04" + bytes(range(256)), "import_unreadable", id="workbook"),
        pytest.param(build_csv(*[SOREN_ROW] * 5001), "import_too_many_rows", id="5001 rows"),
        pytest.param(b"x" * (2 * 1024 * 1024 + 1), "import_too_large", id="over 2 MB"),
        pytest.param(b"x" * (3 * 1024 * 1024), "body_too_large", id="3 MB"),
    ],
)
async def test_unusable_file_is_refused(staff_client, content, expected_code):
    response = await staff_client.post(PREVIEW_PATH, files=build_upload(content))

    assert response.json()["code"] == expected_code


async def test_empty_company_becomes_member_name(staff_client):
    preview = (await upload_rows(staff_client, PREVIEW_PATH, "soren@example.com,Søren Lund,,,")).json()

    assert [row["company"] for row in preview["rows"]] == ["Søren Lund"]


async def test_repeat_skips_member_whose_address_changed(staff_client, factory):
    await upload_rows(staff_client, IMPORT_PATH, JOSE_ROW)
    [row] = (await staff_client.get("/desk/members?query=jose")).json()["items"]
    for email in ("jose@faro.example.com", "nunez@faro.example.com"):
        await staff_client.patch(f"/desk/members/{row['id']}", json={"email": email})

    response = await upload_rows(staff_client, IMPORT_PATH, JOSE_ROW)

    assert response.json()["newMemberCount"] == 0
    assert len(await factory.list_records(Invoice)) == 1


@pytest.fixture
def statements(runtime):
    executed_statements = []

    def record_statement(statement, **_arguments):
        executed_statements.append(statement)

    event.listen(runtime.engine.sync_engine, "before_cursor_execute", record_statement, named=True)
    yield executed_statements
    event.remove(runtime.engine.sync_engine, "before_cursor_execute", record_statement)


async def test_import_inserts_notifications_in_batches(staff_client, statements):
    rows = [f"member{index}@example.com,Ana,Studio {index},,100.00" for index in range(5)]

    await upload_rows(staff_client, IMPORT_PATH, *rows)

    # One for the invitations, and one for the invoices' pushes and e-mails.
    assert sum(statement.startswith("INSERT INTO notifications") for statement in statements) == 2


async def test_import_of_several_batches_numbers_invoices_in_row_order(staff_client, factory, monkeypatch):
    monkeypatch.setattr(member_import, "BATCH_COMPANY_COUNT", 2)
    rows = [f"member{index}@example.com,Ana,Studio {index},,100.00" for index in range(5)]

    await upload_rows(staff_client, IMPORT_PATH, *rows)

    invoices = await factory.list_records(Invoice)
    assert {invoice.sequence: invoice.bill_to_company for invoice in invoices} == {
        index + 1: f"Studio {index}" for index in range(5)
    }
