import pytest

from portico.adapters.email import Email, EmailDeliveryError, SmtpEmailSender
from portico.core.settings import ProductionSettings
from tests.support.smtp import find_free_port, run_smtp_server

EMAIL = Email(recipient="ana@example.com", subject="Hola, Díaz", body="Łukasz called.")


def build_sender(port, security="none"):
    settings = ProductionSettings.model_construct(
        smtp_host="127.0.0.1", smtp_port=port, smtp_from="desk@example.com", smtp_security=security
    )
    return SmtpEmailSender(settings)


async def test_email_arrives_with_accents_intact():
    port = find_free_port()

    with run_smtp_server(port) as messages:
        await build_sender(port).send(EMAIL)

    [message] = messages
    assert (message["To"], message["Subject"]) == (EMAIL.recipient, EMAIL.subject)
    assert message.get_content().strip() == EMAIL.body


async def test_line_break_in_subject_adds_no_header():
    port = find_free_port()

    with run_smtp_server(port) as messages:
        await build_sender(port).send(Email("ana@example.com", "Call\r\nBcc: other@example.com", "Text"))

    assert messages[0]["Subject"] == "Call Bcc: other@example.com"


async def test_starttls_never_falls_back_to_plain_text():
    port = find_free_port()

    with run_smtp_server(port), pytest.raises(EmailDeliveryError, match="STARTTLS"):
        await build_sender(port, "starttls").send(EMAIL)


async def test_unreachable_server_raises_delivery_error():
    with pytest.raises(EmailDeliveryError):
        await build_sender(find_free_port()).send(EMAIL)
