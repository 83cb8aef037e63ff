import pytest

from tests.support.companies import (
    add_pending_item,
    bill_month,
    fetch_last_invoice,
    invite_member,
    update_company,
)
from tests.support.files import download_pdf, extract_page_texts
from tests.support.invoicing import post_invoice

BILLING_DETAILS = {"billingAddress": "9 <b> Street\nBoston", "taxId": "00-555", "purchaseOrder": "PO-88"}


@pytest.fixture
async def joiner(staff_client, factory):
    plan = {"id": str((await factory.create_plan()).id)}
    return await invite_member(staff_client, plan, company="Keel", startDate="2027-01-18")


async def fetch_last_invoice_text(staff_client):
    [text] = extract_page_texts(await download_pdf(staff_client, await fetch_last_invoice(staff_client)))
    return text


async def test_invoice_keeps_billing_details_of_issue(staff_client, joiner):
    await update_company(staff_client, joiner, **BILLING_DETAILS)
    await bill_month(staff_client, "2027-01")
    await update_company(staff_client, joiner, **dict.fromkeys(BILLING_DETAILS))

    text = await fetch_last_invoice_text(staff_client)

    assert "BILL TO Keel Ana Díaz 9 <b> Street Boston Tax ID 00-555 Purchase order PO-88" in text


async def test_prorated_fee_names_member_and_days(staff_client, joiner):
    await bill_month(staff_client, "2027-01")

    text = await fetch_last_invoice_text(staff_client)

    assert "Private Office plan Ana Díaz · Jan 18–31, 2027 (14 of 31 days) 1 $212.26 $212.26" in text


async def test_yen_invoice_has_no_decimals(staff_client, member):
    await staff_client.patch("/desk/center", json={"currency": "JPY", "taxPercent": 10})
    await post_invoice(staff_client, member, [("1", "1234")])

    text = await fetch_last_invoice_text(staff_client)

    assert "1 ¥1,234 ¥1,234 Subtotal ¥1,234 Tax (10%) ¥123 Total (JPY) ¥1,357 Paid ¥0 " in text


async def test_yen_credit_note_has_no_decimals(staff_client, email_sender):
    await staff_client.patch("/desk/center", json={"currency": "JPY", "taxPercent": 10})
    await add_pending_item(staff_client, await invite_member(staff_client), "-1234")

    await bill_month(staff_client, "2027-01")

    [text] = extract_page_texts(email_sender.emails[-1].attachment.content)
    assert "¥1,357 credited" in text
    assert ".00" not in text


async def test_credit_note_has_its_sections(member_client, credit_note):
    [text] = extract_page_texts(await download_pdf(member_client, credit_note))

    assert "Credit note CN-00001 ISSUE DATE Jan 20, 2027" in text
    assert "CREDIT TO Northlight Ana Díaz $369.33 credited" in text
    assert "Ana Díaz · Now covers Jan 1–10, 2027 (10 of 31 days) 1 $318.39 $318.39" in text
    assert "Subtotal $318.39 Tax (16%) $50.94 Total credit (USD) $369.33" in text


async def test_credit_note_is_attached_to_its_email(member_client, credit_note, email_sender):
    attachment = email_sender.emails[-1].attachment

    assert attachment.file_name == "CN-00001.pdf"
    assert extract_page_texts(attachment.content) == extract_page_texts(
        await download_pdf(member_client, credit_note)
    )


async def test_credit_note_pdf_is_for_staff_but_not_colleague(credit_note, factory, member, staff_client):
    colleague_client = await factory.create_client(await factory.create_member(colleague=member))

    responses = [await client.get(credit_note["pdfUrl"]) for client in (staff_client, colleague_client)]

    assert [response.status_code for response in responses] == [200, 404]
