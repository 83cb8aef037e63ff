from portico.services.common import email_health
from tests.support.deployment import create_deployment
from tests.support.smtp import run_smtp_server
from tests.support.waiting import wait_until


async def test_incorrect_setting_degrades_health_at_startup(factory, member):
    # The deployment's mail server does not offer STARTTLS.
    async with create_deployment(factory, SMTP_SECURITY="starttls") as deployment:
        client = await deployment.create_client(await deployment.start_server(), member)

        async def fetch_email_status():
            return (await client.get("/health")).json().get("email")

        assert await wait_until(fetch_email_status) == "failing"


async def test_successful_check_sends_nothing(runtime, smtp_port):
    with run_smtp_server(smtp_port) as messages:
        await email_health.check_mail_server(runtime)

    assert (messages, email_health.is_email_failing(runtime)) == ([], False)


async def test_failed_check_logs_setting(runtime, smtp_port, caplog):
    with run_smtp_server(smtp_port, {"MAIL": ["550 Not allowed"]}):
        await email_health.check_mail_server(runtime)

    assert "Check SMTP_FROM" in caplog.text


async def test_failure_expires_unless_repeated(runtime, email_sender, clock):
    email_sender.is_reachable = False
    await email_health.check_mail_server(runtime)

    clock.advance_time(minutes=20)

    assert not email_health.is_email_failing(runtime)
