import re

import pytest

from tests.support.billing import record_payment, void_invoice
from tests.support.requests import build_phone_message_request

TRANSFER_INSTRUCTIONS = "Alder Street Bank"
CONTACT_DETAILS = "reception@harborpoint.example or +1 207 555 0100"


async def fetch_app_url(client, page_url):
    return re.search(r'href="(.*)"', (await client.get(page_url)).text)[1]


def find_link(email):
    return re.search(r"^http\S+$", email.body, re.MULTILINE)[0]


async def test_invoice_email_links_to_invoice(factory, member, runtime, email_sender, anonymous_client):
    invoice = await factory.create_invoice(member)
    await runtime.tasks.wait_until_idle()

    [email] = email_sender.emails
    assert await fetch_app_url(anonymous_client, find_link(email)) == f"portico://invoices/{invoice.id}"


async def test_receipt_links_to_payment(staff_client, invoice, email_sender, anonymous_client):
    payment = (await record_payment(staff_client, invoice)).json()

    [email] = email_sender.emails
    assert await fetch_app_url(anonymous_client, find_link(email)) == f"portico://payments/{payment['id']}"


async def test_fallback_email_links_to_its_item(staff_client, member, email_sender, anonymous_client):
    response = await staff_client.post("/desk/phone-messages", json=build_phone_message_request(member))

    app_url = await fetch_app_url(anonymous_client, find_link(email_sender.emails[0]))
    assert app_url == f"portico://phone-messages/{response.json()['id']}"


@pytest.mark.parametrize("deep_link", ["invoices/12ab", 'guests"><b>', "unknown"])
async def test_unknown_deep_link_opens_first_screen(anonymous_client, deep_link):
    assert await fetch_app_url(anonymous_client, f"/open/{deep_link}") == "portico://"


async def test_inactive_member_is_told_how_to_pay(staff_client, invoice, member, factory, email_sender):
    await factory.update_record(member, active=False)

    await record_payment(staff_client, invoice, "50")

    [email] = email_sender.emails
    assert TRANSFER_INSTRUCTIONS in email.body
    assert not re.search("http|Portico", email.body)


async def test_inactive_member_with_nothing_to_pay_gets_contact_details(
    staff_client, invoice, member, factory, email_sender
):
    await factory.update_record(member, active=False)

    await void_invoice(staff_client, invoice)

    [email] = email_sender.emails
    assert CONTACT_DETAILS in email.body
    assert TRANSFER_INSTRUCTIONS not in email.body


async def test_last_invoice_of_deleted_account_says_how_to_pay(member_client, overage_entry, email_sender):
    await member_client.delete("/me")

    [email] = email_sender.emails
    assert TRANSFER_INSTRUCTIONS in email.body
    assert not re.search("http|Portico", email.body)
