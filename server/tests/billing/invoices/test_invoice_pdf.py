import asyncio
import multiprocessing

import pytest

from portico.documents import pdf_worker
from tests.support.billing import fetch_invoice, record_payment, reverse_payment, void_invoice
from tests.support.files import extract_page_texts
from tests.support.requests import build_invoice_request


def extract_pages(response):
    return extract_page_texts(response.raise_for_status().content)


async def fetch_pdf_text(member_client, invoice):
    return " ".join(extract_pages(await member_client.get(f"/invoices/{invoice.id}/pdf")))


async def test_pdf_url_serves_named_file(member_client, invoice):
    response = await member_client.get((await fetch_invoice(member_client, invoice))["pdfUrl"])

    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Content-Disposition"] == 'attachment; filename="INV-00001.pdf"'


@pytest.mark.parametrize(
    "expected_text",
    [
        "48 Wharf Street, Suite 100 Portland, ME 04101 Tax ID 00-4821735",
        "BILL TO Northlight Ana Díaz",
        "$150.80 due Feb 3, 2027 UNPAID",
        "Desk rent 2 $50.00 $100.00",
        "Subtotal $130.00 Tax (16%) $20.80 Total (USD) $150.80",
        "PAY BY BANK TRANSFER Alder Street Bank",
        "Page 1 of 1",
    ],
)
async def test_pdf_has_section(invoice, member_client, expected_text):
    assert expected_text in await fetch_pdf_text(member_client, invoice)


async def test_pdf_keeps_center_details_of_issue(invoice, factory, member_client):
    await factory.update_record(factory.center, tax_id="99-999")

    assert "Tax ID 00-4821735" in await fetch_pdf_text(member_client, invoice)


async def test_pdf_lists_only_payments_that_count(invoice, staff_client, member_client):
    await reverse_payment(staff_client, (await record_payment(staff_client, invoice, "11.11")).json())
    await record_payment(staff_client, invoice, "50", method="check", reference="1042")

    text = await fetch_pdf_text(member_client, invoice)

    assert "Check · 1042 Jan 20, 2027 $50.00" in text
    assert "11.11" not in text


async def test_void_pdf_asks_for_no_payment(invoice, staff_client, member_client):
    await void_invoice(staff_client, invoice, "Wrong period")

    text = await fetch_pdf_text(member_client, invoice)

    assert "Nothing to pay Wrong period VOID" in text
    assert "BANK TRANSFER" not in text


async def test_pdf_has_rounded_total(member, factory, member_client):
    invoice = await factory.create_invoice(member, lines=[("1.5", "10.03")] * 2)

    assert "$15.05 Subtotal $30.10 Tax (16%) $4.82 Total (USD) $34.92" in await fetch_pdf_text(
        member_client, invoice
    )


@pytest.mark.parametrize(
    "description",
    ["Łukasz Ольга 株式会社 ₹ José", "한국어 这们", "AT&T", "Desk <b> rent", "<img src='logo.png'/> &amp;"],
)
async def test_description_is_printed_as_typed(staff_client, member, description):
    body = build_invoice_request(member)
    body["lines"][0]["description"] = description
    invoice = (await staff_client.post("/desk/invoices", json=body)).json()

    [page] = extract_pages(await staff_client.get(invoice["pdfUrl"]))

    assert description in page


async def test_script_without_font_is_transliterated(invoice, factory, member_client):
    await factory.update_record(invoice, bill_to_name="שלום")

    assert "Northlight slvm" in await fetch_pdf_text(member_client, invoice)


async def test_emoji_without_font_is_omitted(invoice, factory, member_client):
    await factory.update_record(invoice, bill_to_company="Launch 🚀 Lab 👩🏽‍💻 :beta:")

    assert "Launch Lab :beta: Ana Díaz" in await fetch_pdf_text(member_client, invoice)


async def test_name_that_is_also_company_is_printed_once(invoice, factory, member_client):
    await factory.update_record(invoice, bill_to_company="Ana Díaz")

    assert (await fetch_pdf_text(member_client, invoice)).count("Ana Díaz") == 1


async def test_pdf_and_email_name_both_years_of_period(member, factory, member_client, email_sender):
    invoice = await factory.create_invoice(member, periodStart="2027-01-15", periodEnd="2028-01-31")

    for text in (await fetch_pdf_text(member_client, invoice), email_sender.emails[0].body):
        assert "Jan 15, 2027 – Jan 31, 2028" in text


@pytest.fixture
async def long_invoice_pages(member, member_client, factory):
    invoice = await factory.create_invoice(member, lines=[("1", "9.99")] * 120)
    return extract_pages(await member_client.get(f"/invoices/{invoice.id}/pdf"))


def test_long_invoice_has_every_line(long_invoice_pages):
    assert sum(page.count("Desk rent 1 $9.99 $9.99") for page in long_invoice_pages) == 120


def test_long_invoice_repeats_table_header(long_invoice_pages):
    assert all("DESCRIPTION QUANTITY" in page for page in long_invoice_pages if "Desk rent" in page)


def test_long_invoice_has_totals_on_last_page(long_invoice_pages):
    assert "Subtotal $1,198.80 Tax (16%) $191.81 Total (USD) $1,390.61" in long_invoice_pages[-1]


def test_long_invoice_numbers_its_pages(long_invoice_pages):
    assert f"Page 2 of {len(long_invoice_pages)}" in long_invoice_pages[1]


@pytest.mark.parametrize("long_text", ["W" * 4000, "Line\n" * 200], ids=["one word", "many lines"])
async def test_text_longer_than_page_is_split(invoice, factory, member_client, long_text):
    await factory.update_record(
        invoice, issuer_name="W" * 200, issuer_address=long_text, bill_to_address=long_text
    )
    await factory.update_record(factory.center, transfer_instructions=long_text)

    assert "Use INV-00001 as the payment reference" in await fetch_pdf_text(member_client, invoice)


async def test_repeated_downloads_have_same_content(invoice, member_client):
    texts = await asyncio.gather(*(fetch_pdf_text(member_client, invoice) for _ in range(4)))

    assert len(set(texts)) == 1


async def test_concurrent_downloads_get_their_own_invoice(member, factory, member_client):
    invoices = [await factory.create_invoice(member) for _ in range(3)]

    texts = await asyncio.gather(*(fetch_pdf_text(member_client, invoice) for invoice in invoices))

    assert all(invoice.number in text for invoice, text in zip(invoices, texts, strict=True))


async def test_killed_worker_fails_one_download_and_is_replaced(member_client, invoice):
    await fetch_pdf_text(member_client, invoice)
    [worker] = [child for child in multiprocessing.active_children() if child.name == pdf_worker.PROCESS_NAME]
    worker.kill()
    worker.join()

    responses = [await member_client.get(f"/invoices/{invoice.id}/pdf") for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 200]


async def test_expired_session_gets_no_pdf(member_client, invoice, clock):
    clock.advance_time(days=91)

    assert (await member_client.get(f"/invoices/{invoice.id}/pdf")).status_code == 401


async def test_pdf_of_another_member_is_not_found(invoice, factory):
    other_client = await factory.create_client(await factory.create_member())

    assert (await other_client.get(f"/invoices/{invoice.id}/pdf")).status_code == 404
