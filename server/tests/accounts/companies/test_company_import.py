import pytest

from portico.models.company import Company
from portico.models.invoice import Invoice
from portico.models.member import Member
from portico.models.subscription import Subscription
from tests.support.companies import OFFICE_PLAN, send_json
from tests.support.member_import import build_csv, build_upload
from tests.support.responses import get_error

HEADER = "email,name,company,plan,balance,phone,start date,billing address,tax id,PO number,billing e-mail"
ZOE_ROW = "zoe@example.com,Zoe,Faro"
BEN_ROW = "ben@example.com,Ben, FARO"


def import_rows(staff_client, *rows, path="/desk/members/import", **options):
    return staff_client.post(path, files=build_upload(build_csv(*rows, header=HEADER)), params=options)


async def preview_rows(staff_client, *rows, **options):
    return (await import_rows(staff_client, *rows, path="/desk/members/import/preview", **options)).json()


def list_errors(preview):
    return [(error["rowNumber"], error["column"], error["code"]) for error in preview["errors"]]


async def fetch_members_by_name(factory):
    return {member.name: member for member in await factory.list_records(Member)}


@pytest.mark.parametrize(
    ("options", "expected_indexes"), [({}, [0, 1, 2]), ({"groupByCompany": True}, [0, 1, 0])]
)
async def test_rows_are_grouped_only_on_request(staff_client, options, expected_indexes):
    preview = await preview_rows(staff_client, ZOE_ROW, "ana@example.com,Ana,Keel", BEN_ROW, **options)

    assert [row["companyIndex"] for row in preview["rows"]] == expected_indexes
    assert preview["companyCount"] == len(set(expected_indexes))


async def test_first_row_is_only_billing_contact(staff_client, factory):
    await import_rows(staff_client, ZOE_ROW, BEN_ROW, groupByCompany=True)

    members = await fetch_members_by_name(factory)
    assert members["Ben"].company_id == members["Zoe"].company_id
    assert (members["Zoe"].is_billing_contact, members["Ben"].is_billing_contact) == (True, False)


async def test_equal_names_without_company_stay_apart(staff_client):
    preview = await preview_rows(staff_client, "a@example.com,Ana", "b@example.com,Ana", groupByCompany=True)

    assert preview["companyCount"] == 2


async def test_row_never_joins_existing_company(staff_client, factory):
    await import_rows(staff_client, ZOE_ROW)

    await import_rows(staff_client, ZOE_ROW, BEN_ROW, groupByCompany=True)

    members = await fetch_members_by_name(factory)
    assert members["Ben"].company_id != members["Zoe"].company_id


async def test_company_takes_billing_values_from_any_row(staff_client, factory):
    rows = [f'{ZOE_ROW},,,,,"9 Elm St\r\nBoston",de-1', f"{BEN_ROW},,,,,,DE-1,PO-8,AP@example.com"]

    await import_rows(staff_client, *rows, groupByCompany=True)

    [company] = [company for company in await factory.list_records(Company) if company.name == "Faro"]
    assert (company.billing_address, company.tax_id) == ("9 Elm St\nBoston", "de-1")
    assert (company.purchase_order, company.billing_email) == ("PO-8", "ap@example.com")


async def test_conflicting_billing_values_import_nobody(staff_client, factory):
    response = await import_rows(
        staff_client, f"{ZOE_ROW},,,,,,DE-1", f"{BEN_ROW},,,,,,DE-2", groupByCompany=True
    )

    assert get_error(response) == (422, "import_invalid_rows")
    assert "row 3: taxId 'DE-2' differs" in response.json()["message"]
    assert "Zoe" not in await fetch_members_by_name(factory)


async def test_opening_balances_of_company_become_one_invoice(staff_client, factory):
    response = await import_rows(staff_client, f"{ZOE_ROW},,100", f"{BEN_ROW},,20.50", groupByCompany=True)

    [invoice] = await factory.list_records(Invoice)
    assert (invoice.bill_to_name, str(invoice.total)) == ("Zoe", "120.50")
    assert response.json()["openingBalanceCount"] == 1


async def test_balance_repeated_in_company_is_refused(staff_client):
    preview = await preview_rows(staff_client, f"{ZOE_ROW},,100", f"{BEN_ROW},,100.00", groupByCompany=True)

    assert list_errors(preview) == [(3, "openingBalance", "repeated_balance")]


@pytest.mark.parametrize(
    ("cell", "options", "expected_date"),
    [
        ("", {}, "2027-01-01"),
        ("", {"startMonth": "next"}, "2027-02-01"),
        ("18 Jan 2027", {"startMonth": "next"}, "2027-01-18"),
    ],
)
async def test_plan_starts_on_row_date_or_in_chosen_month(
    staff_client, factory, office_plan, cell, options, expected_date
):
    await import_rows(staff_client, f"{ZOE_ROW},Office,,,{cell}", **options)

    [subscription] = await factory.list_records(Subscription)
    assert str(subscription.start_date) == expected_date


@pytest.mark.parametrize(
    ("cells", "expected_column", "expected_code"),
    [
        ("4.42079E+11", "phone", "rounded_number"),
        (",03/04/2027", "startDate", "ambiguous_date"),
        (",,9 Elm\x00", "billingAddress", "invalid_address"),
        (",,,,,accounts", "billingEmail", "invalid_email"),
    ],
)
async def test_invalid_optional_cell_is_named(staff_client, cells, expected_column, expected_code):
    preview = await preview_rows(staff_client, f"{ZOE_ROW},,,{cells}")

    assert list_errors(preview) == [(2, expected_column, expected_code)]


async def test_archived_plan_is_refused_only_for_new_member(staff_client, office_plan, contact):
    await send_json(staff_client, "PUT", f"/desk/plans/{office_plan['id']}", OFFICE_PLAN | {"archived": True})

    preview = await preview_rows(
        staff_client, f"{contact['email']},Ana,Northlight,Office", f"{ZOE_ROW},Office"
    )

    assert list_errors(preview) == [(3, "plan", "archived_plan")]
