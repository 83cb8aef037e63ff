import codecs

import pytest

from dev.fake_gateway import DECLINED_TOKEN
from portico.documents.csv_rows import escape_formula
from tests.support.billing import pay_invoice, record_payment, reverse_payment, void_invoice
from tests.support.credit import post_credit_note, record_movement, reverse_movement
from tests.support.files import read_csv_rows
from tests.support.responses import get_error

JANUARY = {"periodStart": "2027-01-01", "periodEnd": "2027-01-31"}


async def export_rows(staff_client, resource, **period):
    response = await staff_client.get(f"/desk/exports/{resource}", params=JANUARY | period)
    return read_csv_rows(response)


async def test_invoice_row_has_dates_and_amounts(staff_client, invoice):
    await record_payment(staff_client, invoice, "50")

    assert await export_rows(staff_client, "invoices") == [
        {
            "Invoice": "INV-00001",
            "Issue date": "2027-01-20",
            "Due date": "2027-02-03",
            "Member": "Ana Díaz",
            "Company": "Northlight",
            "Period start": "2027-01-01",
            "Period end": "2027-01-31",
            "Status": "unpaid",
            "Currency": "USD",
            "Subtotal": "130.00",
            "Tax percent": "16",
            "Tax": "20.80",
            "Total": "150.80",
            "Paid": "50.00",
            "Balance": "100.80",
            "Void date": "",
            "Void reason": "",
        }
    ]


async def test_void_invoice_is_listed_without_balance(staff_client, invoice):
    await void_invoice(staff_client, invoice, "Wrong period")

    [row] = await export_rows(staff_client, "invoices")

    assert (row["Status"], row["Balance"], row["Void reason"]) == ("void", "0.00", "Wrong period")


async def test_void_after_period_has_its_center_date(staff_client, invoice, clock):
    clock.set_time("2027-02-10T23:30:00-05:00")
    await void_invoice(staff_client, invoice, "Wrong period")

    [row] = await export_rows(staff_client, "invoices")

    assert row["Void date"] == "2027-02-10"


async def test_payment_row_has_method_and_staff_name(staff_client, invoice):
    await record_payment(staff_client, invoice, "50", method="check", reference="1042")

    assert await export_rows(staff_client, "payments") == [
        {
            "Date": "2027-01-20",
            "Type": "payment",
            "Invoice": "INV-00001",
            "Member": "Ana Díaz",
            "Company": "Northlight",
            "Method": "check",
            "Reference": "1042",
            "Currency": "USD",
            "Amount": "50.00",
            "Recorded by": "Rosa Marín",
        }
    ]


async def test_reversal_is_negative_row_on_its_own_date(staff_client, invoice, clock):
    payment = (await record_payment(staff_client, invoice, "50")).json()
    clock.advance_time(days=1)
    await reverse_payment(staff_client, payment)

    rows = await export_rows(staff_client, "payments")

    assert [(row["Date"], row["Amount"]) for row in rows] == [
        ("2027-01-20", "50.00"),
        ("2027-01-21", "-50.00"),
    ]


async def test_declined_payment_is_omitted(member_client, invoice, staff_client):
    await pay_invoice(member_client, invoice, DECLINED_TOKEN)

    assert await export_rows(staff_client, "payments") == []


@pytest.mark.parametrize("resource", ["invoices", "payments"])
@pytest.mark.parametrize(("day", "expected_count"), [("2027-01-19", 0), ("2027-01-20", 1), ("2027-01-21", 0)])
async def test_period_covers_center_days(staff_client, invoice, clock, resource, day, expected_count):
    clock.set_time("2027-01-21T04:59:59Z")
    await record_payment(staff_client, invoice)

    assert len(await export_rows(staff_client, resource, periodStart=day, periodEnd=day)) == expected_count


async def test_names_open_in_excel_as_text(staff_client, factory):
    await factory.create_invoice(await factory.create_member(name="=SUM(A1)", company="Muñoz, Inc."))

    response = await staff_client.get("/desk/exports/invoices", params=JANUARY)

    assert response.content.startswith(codecs.BOM_UTF8)
    assert ',\'=SUM(A1),"Muñoz, Inc.",' in response.text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [("+1", "'+1"), ("-1", "'-1"), ("@A1", "'@A1"), ("Ana;=A1", "Ana;'=A1"), ("Jean-Luc", "Jean-Luc")],
)
def test_formula_start_is_escaped(text, expected_text):
    assert escape_formula(text) == expected_text


@pytest.mark.parametrize(
    ("period_end", "expected_code"), [("2026-12-31", "invalid_period"), ("9999-12-31", "validation_failed")]
)
async def test_invalid_period_is_refused(staff_client, period_end, expected_code):
    response = await staff_client.get("/desk/exports/payments", params=JANUARY | {"periodEnd": period_end})

    assert get_error(response) == (422, expected_code)


@pytest.mark.usefixtures("credit_note")
async def test_credit_note_row_has_positive_amounts(staff_client):
    assert await export_rows(staff_client, "credit-notes") == [
        {
            "Credit note": "CN-00001",
            "Issue date": "2027-01-20",
            "Member": "Ana Díaz",
            "Company": "Northlight",
            "Currency": "USD",
            "Subtotal": "318.39",
            "Tax percent": "16",
            "Tax": "50.94",
            "Total": "369.33",
            "Invoice": "",
            "Reason": "",
        }
    ]


@pytest.mark.usefixtures("credit_note")
async def test_credit_note_after_period_is_omitted(staff_client):
    assert await export_rows(staff_client, "credit-notes", periodEnd="2027-01-19") == []


def list_cells(rows, *headers):
    return [tuple(row[header] for header in headers) for row in rows]


async def test_staff_credit_note_row_names_invoice_and_reason(staff_client, invoice):
    await post_credit_note(staff_client, invoice.id, "10.00")

    rows = await export_rows(staff_client, "credit-notes")

    assert list_cells(rows, "Invoice", "Reason") == [("INV-00001", "Broken screen")]


@pytest.mark.usefixtures("credit_note")
async def test_lines_have_kind_and_signed_amount(staff_client):
    rows = await export_rows(staff_client, "invoice-lines")

    assert list_cells(rows, "Document", "Kind", "Category", "Month", "Amount") == [
        ("CN-00001", "fee", "plan", "2027-01", "-318.39"),
        ("INV-00001", "fee", "plan", "2027-01", "470.00"),
    ]


@pytest.mark.usefixtures("invoice")
async def test_part_of_payment_kept_as_credit_is_row_without_invoice(staff_client, member):
    await reverse_movement(staff_client, await record_movement(staff_client, member, "payments", "200.00"))

    rows = await export_rows(staff_client, "payments")

    assert list_cells(rows, "Type", "Invoice", "Company", "Amount") == [
        ("payment", "INV-00001", "Northlight", "150.80"),
        ("payment", "", "Northlight", "49.20"),
        ("reversal", "INV-00001", "Northlight", "-150.80"),
        ("reversal", "", "Northlight", "-49.20"),
    ]


async def test_credit_payment_has_its_own_export(staff_client, invoice):
    await post_credit_note(staff_client, invoice.id, "10.00")

    rows = await export_rows(staff_client, "credit-payments")

    assert list_cells(rows, "Invoice", "Amount") == [("INV-00001", "11.60")]
    assert await export_rows(staff_client, "payments") == []


async def test_deposit_release_is_negative_row(staff_client, member, clock):
    await record_movement(staff_client, member, "deposits", "940.00")
    clock.advance_time(days=1)
    await record_movement(staff_client, member, "deposit-releases", "40.00")

    rows = await export_rows(staff_client, "deposits")

    assert list_cells(rows, "Type", "Method", "Amount") == [
        ("deposit", "transfer", "940.00"),
        ("deposit_release", "", "-40.00"),
    ]


async def test_payment_columns_keep_released_order(staff_client):
    response = await staff_client.get("/desk/exports/payments", params=JANUARY)

    header = response.content.decode("utf-8-sig").strip()
    assert header == "Date,Type,Invoice,Member,Company,Method,Reference,Currency,Amount,Recorded by"
