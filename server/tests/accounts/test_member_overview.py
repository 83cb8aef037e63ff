from uuid import uuid4

import pytest

from portico.models.session import SignInCode
from tests.support.requests import build_mail_request, build_phone_message_request


async def create_activity(staff_client, factory, member):
    await factory.create_invoice(member)
    await factory.create_booking(member=member)
    await staff_client.post("/desk/phone-messages", json=build_phone_message_request(member))
    await staff_client.post("/desk/mail-notices", json=build_mail_request(member))


async def create_codes(factory, member, *, code_count, failed_attempt_count):
    for _ in range(code_count):
        code = SignInCode(
            email=member.email,
            code_hash="",
            created_at=factory.now,
            failed_attempt_count=failed_attempt_count,
            is_mailed_to_unregistered=False,
        )
        await factory.insert_record(code)


async def test_overview_counts_only_that_members_records(staff_client, factory, member):
    await create_activity(staff_client, factory, member)
    await create_activity(staff_client, factory, await factory.create_member())

    overview = (await staff_client.get(f"/desk/members/{member.id}")).json()

    expected_figures = {
        "planName": "Private Office",
        "balance": "150.80",
        "openInvoiceCount": 1,
        "overdueInvoiceCount": 0,
        "futureBookingCount": 1,
        "nextBookingStart": "2027-01-21T10:00:00-05:00",
        "unreadCallCount": 1,
        "waitingMailCount": 1,
    }
    assert {name: overview[name] for name in expected_figures} == expected_figures
    assert overview["topServices"][0]["used"] == 1


async def test_overview_has_last_sign_in_time(staff_client, factory, member):
    await factory.create_token(member)

    response = await staff_client.get(f"/desk/members/{member.id}")

    assert response.json()["lastSignedInAt"] == "2027-01-20T12:00:00-05:00"


async def test_unknown_member_is_not_found(staff_client):
    assert (await staff_client.get(f"/desk/members/{uuid4()}")).status_code == 404


@pytest.mark.parametrize(
    ("code_count", "failed_attempt_count", "expected"),
    [(0, 0, False), (4, 4, False), (4, 5, True), (5, 0, True)],
)
async def test_overview_reports_sign_in_lock(
    staff_client, factory, member, code_count, failed_attempt_count, expected
):
    await create_codes(factory, member, code_count=code_count, failed_attempt_count=failed_attempt_count)

    response = await staff_client.get(f"/desk/members/{member.id}")

    assert response.json()["isSignInLocked"] is expected


async def test_cleared_lock_allows_new_code(staff_client, anonymous_client, factory, member):
    await create_codes(factory, member, code_count=4, failed_attempt_count=5)

    await staff_client.delete(f"/desk/members/{member.id}/sign-in-lock")

    assert (await anonymous_client.post("/auth/code", json={"email": member.email})).is_success


async def test_last_day_includes_that_of_company(staff_client, member):
    await staff_client.patch(f"/desk/companies/{member.company_id}", json={"endDate": "2027-02-05"})

    assert (await staff_client.get(f"/desk/members/{member.id}")).json()["lastDay"] == "2027-02-05"
