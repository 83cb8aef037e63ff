"""Who gets a company's invoices by e-mail."""

import pytest

from tests.support.companies import bill_month, delete_account, fetch_company, update_company, update_member

BILLING_EMAIL = "accounts@example.com"


async def list_invoice_recipients(staff_client, email_sender):
    await bill_month(staff_client, "2027-01")
    return sorted(email.recipient for email in email_sender.emails if email.attachment)


@pytest.mark.usefixtures("colleague")
async def test_only_billing_contact_gets_invoice(staff_client, contact, email_sender):
    assert await list_invoice_recipients(staff_client, email_sender) == [contact["email"]]


async def test_every_billing_contact_gets_invoice(staff_client, contact, colleague, email_sender):
    await update_member(staff_client, colleague, isBillingContact=True)

    recipients = await list_invoice_recipients(staff_client, email_sender)

    assert recipients == sorted([contact["email"], colleague["email"]])


async def test_billing_email_gets_copy(staff_client, contact, email_sender):
    await update_company(staff_client, contact, billingEmail=BILLING_EMAIL)

    recipients = await list_invoice_recipients(staff_client, email_sender)

    assert recipients == sorted([contact["email"], BILLING_EMAIL])


async def test_billing_email_of_contact_gets_no_copy(staff_client, contact, email_sender):
    await update_company(staff_client, contact, billingEmail=contact["email"].upper())

    assert await list_invoice_recipients(staff_client, email_sender) == [contact["email"]]


async def test_deleted_last_contact_still_gets_invoice(factory, staff_client, contact, email_sender):
    await delete_account(factory, contact)

    assert await list_invoice_recipients(staff_client, email_sender) == [contact["email"]]


async def test_deletion_keeps_existing_billing_email(factory, staff_client, contact, email_sender):
    await update_company(staff_client, contact, billingEmail=BILLING_EMAIL)

    await delete_account(factory, contact)

    assert await list_invoice_recipients(staff_client, email_sender) == [BILLING_EMAIL]


async def test_deletion_keeps_no_address_while_contact_remains(factory, staff_client, contact, colleague):
    await update_member(staff_client, colleague, isBillingContact=True)

    await delete_account(factory, contact)

    assert (await fetch_company(staff_client, contact))["billingEmail"] is None


async def test_only_person_still_gets_invoice_after_move(staff_client, contact):
    await update_member(staff_client, contact, newCompany="Faro")

    assert (await fetch_company(staff_client, contact))["billingEmail"] == contact["email"]


@pytest.mark.usefixtures("colleague")
async def test_moved_contact_gets_no_invoice_of_former_colleagues(staff_client, contact):
    await update_member(staff_client, contact, newCompany="Faro")

    assert (await fetch_company(staff_client, contact))["billingEmail"] is None
