import re

import pytest

from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent
from tests.support.images import build_photo_upload
from tests.support.smtp import run_smtp_server


@pytest.fixture
async def logo(staff_client):
    center = (await staff_client.put("/desk/center/logo", files=build_photo_upload())).json()
    return (await staff_client.get(center["logoUrl"], params={"size": "thumbnail"})).content


async def deliver_email(runtime, content, **recipient):
    async with runtime.begin_transaction() as db:
        outbox.queue_email(db, email=content, now=runtime.adapters.clock(), **recipient)
    await runtime.tasks.wait_until_idle()


def list_link_urls(email):
    return re.findall(r'href="([^"]*)"', email.html)


@pytest.mark.usefixtures("logo")
async def test_invoice_email_nests_its_mime_parts(factory, member, runtime, smtp_port):
    with run_smtp_server(smtp_port) as messages:
        await factory.create_invoice(member)
        await runtime.tasks.wait_until_idle()

    assert [part.get_content_type() for part in messages[0].walk()] == [
        "multipart/mixed",
        "multipart/alternative",
        "text/plain",
        "multipart/related",
        "text/html",
        "image/jpeg",
        "application/pdf",
    ]


async def test_html_references_inline_logo(member, runtime, smtp_port, logo):
    with run_smtp_server(smtp_port) as messages:
        await deliver_email(runtime, EmailContent("Subject", "Text"), member=member)

    html_part, logo_part = messages[0].get_body(["related"]).iter_parts()
    assert f'src="cid:{logo_part["Content-ID"].strip("<>")}"' in html_part.get_content()
    assert (logo_part.get_content_disposition(), logo_part.get_content()) == ("inline", logo)


async def test_sign_in_code_has_center_branding(anonymous_client, member, email_sender, logo):
    await anonymous_client.post("/auth/code", json={"email": member.email})

    [email] = email_sender.emails
    assert re.search(r"code is (\d{6})", email.body)[1] in email.html
    assert "Harbor Point" in email.html
    assert email.logo == logo


async def test_button_links_to_item(factory, member, runtime, email_sender):
    invoice = await factory.create_invoice(member)
    await runtime.tasks.wait_until_idle()

    assert list_link_urls(email_sender.emails[0]) == [
        runtime.settings.build_link_url(f"invoices/{invoice.id}")
    ]


async def test_button_without_deep_link_opens_welcome_page(member, runtime, email_sender):
    await deliver_email(runtime, EmailContent("Subject", "Text"), member=member)

    assert list_link_urls(email_sender.emails[0]) == [str(runtime.settings.public_url)]


@pytest.mark.usefixtures("factory")
async def test_address_without_account_gets_no_link(runtime, email_sender):
    await deliver_email(runtime, EmailContent("Subject", "https://example.com"), address="books@example.com")

    assert list_link_urls(email_sender.emails[0]) == []


async def test_user_text_is_escaped(member, runtime, email_sender):
    await deliver_email(runtime, EmailContent("<i>Hi", "<i>AT&T $content\nSecond line"), member=member)

    [email] = email_sender.emails
    assert "&lt;i&gt;AT&amp;T $content<br>Second line" in email.html
    assert "<i>" not in email.html
