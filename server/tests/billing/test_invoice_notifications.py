from dev.fake_gateway import DECLINED_TOKEN
from tests.support.billing import pay_invoice, record_payment, reverse_payment, void_invoice
from tests.support.push import create_push_token
from tests.support.requests import build_invoice_request


async def test_new_invoice_is_emailed_with_pdf(staff_client, member, email_sender):
    await staff_client.post("/desk/invoices", json=build_invoice_request(member))

    [email] = email_sender.emails
    assert email.subject == "Invoice INV-00001 for $150.80"
    assert (email.attachment.file_name, email.attachment.content[:5]) == ("INV-00001.pdf", b"%PDF-")


async def test_receipt_is_emailed_with_notifications_off(
    member_client, invoice, member, factory, email_sender
):
    await factory.update_record(member, notifications_enabled=False)

    await pay_invoice(member_client, invoice)

    [email] = email_sender.emails
    assert (email.recipient, email.subject) == (
        member.email,
        "Receipt for your $150.80 card payment on INV-00001",
    )


async def test_receipt_push_opens_payment(member_client, invoice, member, factory, push_sender):
    await create_push_token(factory, member)

    payment = (await pay_invoice(member_client, invoice)).json()

    assert [push.deep_link for push in push_sender.pushes] == [f"payments/{payment['id']}"]


async def test_receipt_of_partial_payment_states_balance(staff_client, invoice, email_sender):
    await record_payment(staff_client, invoice, "50")

    assert "Amount due: $100.80" in email_sender.emails[0].body


async def test_immediate_decline_is_emailed(member_client, invoice, email_sender):
    await pay_invoice(member_client, invoice, DECLINED_TOKEN)

    assert email_sender.emails[-1].subject.endswith("was declined")


async def test_void_email_states_reason(staff_client, invoice, email_sender):
    await void_invoice(staff_client, invoice, "Wrong period")

    assert "Reason: Wrong period" in email_sender.emails[0].body


async def test_reversal_is_emailed(staff_client, invoice, email_sender):
    await reverse_payment(staff_client, (await record_payment(staff_client, invoice)).json())

    assert email_sender.emails[-1].subject == "Your $150.80 cash payment on INV-00001 was reversed"


async def test_deleted_account_gets_no_email(staff_client, invoice, member, factory, email_sender):
    await factory.update_record(member, active=False, deleted_at=factory.now)

    (await record_payment(staff_client, invoice)).raise_for_status()

    assert email_sender.emails == []
