"""The production commands, from an empty database to a member's first invoice."""

import re

import httpx

from tests.support.member_import import build_csv, build_upload
from tests.support.processes import STAFF_EMAIL, build_init_arguments, run_command, run_server
from tests.support.smtp import run_smtp_server
from tests.support.waiting import wait_until

MEMBER_COUNT = 300
PLAN_REQUEST = {"name": "Private Office", "monthlyFee": "470.00", "allowances": []}
MEMBERS_CSV = build_csv(
    *(f"member{index}@example.com,Member {index},Faro,Private Office," for index in range(MEMBER_COUNT))
)


async def sign_in(client, *, email, messages):
    """Authorize `client` with the code that the SMTP server receives for `email`."""

    async def find_code():
        bodies = [message.get_body(["plain"]).get_content() for message in messages if message["To"] == email]
        return re.search(r"code is (\d{6})", " ".join(bodies))

    await client.post("/auth/code", json={"email": email})
    code = (await wait_until(find_code))[1]
    session = await client.post("/auth/verify", json={"email": email, "code": code})
    client.headers["Authorization"] = f"Bearer {session.json()['token']}"


async def bill_current_month(client):
    month = (await client.get("/home")).json()["month"]
    run_id = (await client.post("/desk/billing-runs", json={"month": month})).json()["id"]

    async def fetch_finish_time():
        return (await client.get(f"/desk/billing-runs/{run_id}")).json()["finishedAt"]

    await wait_until(fetch_finish_time)


async def test_imported_member_signs_in_and_sees_first_invoice(environment):
    await run_command(["migrate"], environment)
    await run_command(build_init_arguments(), environment)
    with run_smtp_server(int(environment["SMTP_PORT"])) as messages:
        async with (
            run_server(environment) as server,
            httpx.AsyncClient(base_url=server.url, timeout=60) as client,
        ):
            await sign_in(client, email=STAFF_EMAIL, messages=messages)
            await client.post("/desk/plans", json=PLAN_REQUEST)
            summary = (await client.post("/desk/members/import", files=build_upload(MEMBERS_CSV))).json()
            await bill_current_month(client)

            await sign_in(client, email="member299@example.com", messages=messages)
            statement = (await client.get("/invoices")).json()

    assert summary["newMemberCount"] == MEMBER_COUNT
    assert [(invoice["total"], invoice["status"]) for invoice in statement["items"]] == [("545.20", "unpaid")]
