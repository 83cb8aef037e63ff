import re

from portico.services.auth import sign_in_codes
from tests.support.smtp import run_smtp_server

TEMPORARY_REFUSAL = "451 4.7.1 Try again later"


async def test_code_refused_with_451_is_retried(anonymous_client, member, smtp_port):
    with run_smtp_server(smtp_port, {"RCPT": [TEMPORARY_REFUSAL] * 2}) as messages:
        await anonymous_client.post("/auth/code", json={"email": member.email})

    [message] = messages
    code = re.search(r"\d{6}", message.get_body(["plain"]).get_content())[0]
    response = await anonymous_client.post("/auth/verify", json={"email": member.email, "code": code})
    assert response.status_code == 200


async def test_code_refused_with_550_is_not_retried(anonymous_client, member, smtp_port):
    with run_smtp_server(smtp_port, {"RCPT": ["550 5.1.1 No such user"]}) as messages:
        await anonymous_client.post("/auth/code", json={"email": member.email})

    assert messages == []


async def test_superseded_code_is_not_retried(anonymous_client, member, smtp_port, runtime):
    with run_smtp_server(smtp_port):
        await anonymous_client.post("/auth/code", json={"email": member.email})

    with run_smtp_server(smtp_port, {"RCPT": [TEMPORARY_REFUSAL]}) as messages:
        await sign_in_codes.deliver_code(runtime, email=member.email, code="superseded")

    assert messages == []
