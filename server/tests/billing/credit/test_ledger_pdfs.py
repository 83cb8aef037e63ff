import pytest

from tests.support.credit import issue_invoice, post_credit_note, record_movement, reverse_movement
from tests.support.files import download_pdf, extract_page_texts


async def fetch_text(client, document):
    [text] = extract_page_texts(await download_pdf(client, document))
    return text


async def test_receipt_shows_payment_and_its_split(member_client, transfer):
    text = await fetch_text(member_client, transfer)

    assert f"Receipt {transfer['number']} DATE Jan 20, 2027 METHOD Transfer REFERENCE TR-88214" in text
    assert "ISSUED TO Northlight Payment received: $1,000.00" in text
    assert "$545.20 Invoice INV-00002" in text
    assert "$348.00 Credit Goes toward later invoices $106.80 Total (USD) $1,000.00" in text


@pytest.mark.usefixtures("transfer")
@pytest.mark.parametrize(
    ("path", "expected_title"),
    [("deposits", "Deposit received"), ("deposit-releases", "Deposit released"), ("refunds", "Refund sent")],
)
async def test_receipt_names_kind_of_movement(staff_client, member, path, expected_title):
    await record_movement(staff_client, member, "deposits", "940.00")
    movement = await record_movement(staff_client, member, path, "50.00")

    assert f"{expected_title}: $50.00" in await fetch_text(staff_client, movement)


async def test_reversed_receipt_is_marked(staff_client, transfer):
    await reverse_movement(staff_client, transfer)

    text = await fetch_text(staff_client, transfer)

    assert "$1,000.00 reversed on Jan 20, 2027 This receipt no longer applies. REVERSED" in text
    assert "received" not in text.lower()


async def test_staff_credit_note_names_invoice_and_reason(staff_client, invoice):
    note = (await post_credit_note(staff_client, invoice.id, "40.00", reason="Broken <b> screen")).json()

    assert "CORRECTS INVOICE INV-00001 REASON Broken <b> screen" in await fetch_text(staff_client, note)


@pytest.mark.usefixtures("transfer")
async def test_invoice_shows_payment_from_credit(staff_client, member):
    text = await fetch_text(staff_client, await issue_invoice(staff_client, member, "470.00"))

    assert "Paid $106.80 Amount due $438.40" in text
    assert "From credit Jan 20, 2027 $106.80" in text
