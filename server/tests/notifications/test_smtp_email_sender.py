from dataclasses import replace

import pytest

from portico.adapters.email import Attachment, Email, EmailDeliveryError
from tests.support.smtp import build_smtp_sender, find_free_port, run_smtp_server

EMAIL = Email(
    recipient="ana@example.com", subject="Hola, Díaz", body="Łukasz called.", html="<p>Łukasz called.</p>"
)


async def test_email_arrives_with_accents_intact():
    port = find_free_port()

    with run_smtp_server(port) as messages:
        await build_smtp_sender(port).send(EMAIL)

    [message] = messages
    assert (message["To"], message["Subject"]) == (EMAIL.recipient, EMAIL.subject)
    assert [part.get_content().strip() for part in message.iter_parts()] == [EMAIL.body, EMAIL.html]


async def test_line_break_in_subject_adds_no_header():
    port = find_free_port()

    with run_smtp_server(port) as messages:
        await build_smtp_sender(port).send(replace(EMAIL, subject="Call\r\nBcc: other@example.com"))

    assert messages[0]["Subject"] == "Call Bcc: other@example.com"


async def test_starttls_never_falls_back_to_plain_text():
    port = find_free_port()

    with run_smtp_server(port), pytest.raises(EmailDeliveryError, match="STARTTLS"):
        await build_smtp_sender(port, "starttls").send(EMAIL)


async def test_unreachable_server_raises_delivery_error():
    with pytest.raises(EmailDeliveryError):
        await build_smtp_sender(find_free_port()).send(EMAIL)


async def test_attachment_arrives_as_pdf():
    port = find_free_port()
    email = replace(EMAIL, attachment=Attachment("INV-00001.pdf", b"%PDF\xff"))

    with run_smtp_server(port) as messages:
        await build_smtp_sender(port).send(email)

    [part] = messages[0].iter_attachments()
    assert (part.get_filename(), part.get_content_type()) == ("INV-00001.pdf", "application/pdf")
    assert part.get_content() == b"%PDF\xff"
