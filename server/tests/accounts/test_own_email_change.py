import pytest

from portico.services.auth.sign_in_codes import MAX_ATTEMPTS_PER_CODE
from tests.support.requests import build_incorrect_code, request_code
from tests.support.responses import get_error

NEW_EMAIL = "rosa.marin@example.com"


def change_email(staff_client, staff, email=NEW_EMAIL, **fields):
    return staff_client.patch(f"/desk/members/{staff.id}", json={"email": email, **fields})


@pytest.fixture
async def code(staff_client, email_sender):
    return await request_code(staff_client, email_sender, NEW_EMAIL)


async def test_change_without_code_is_refused(staff_client, staff):
    response = await change_email(staff_client, staff)

    assert get_error(response) == (422, "email_code_required")
    assert (await staff_client.get("/me")).json()["email"] == staff.email


async def test_confirmed_change_keeps_only_current_session(staff_client, staff, factory, code):
    other_client = await factory.create_client(staff)

    await change_email(staff_client, staff, code=code)

    assert (await staff_client.get("/me")).json()["email"] == NEW_EMAIL
    assert (await other_client.get("/me")).status_code == 401


async def test_code_of_another_address_is_refused(staff_client, staff, code):
    response = await change_email(staff_client, staff, "rosa.marni@example.com", code=code)

    assert get_error(response) == (422, "expired_code")


async def test_incorrect_codes_count_toward_attempt_limit(staff_client, staff, code):
    for _ in range(MAX_ATTEMPTS_PER_CODE):
        await change_email(staff_client, staff, code=build_incorrect_code(code))

    assert get_error(await change_email(staff_client, staff, code=code)) == (422, "expired_code")


async def test_version_conflict_does_not_redeem_code(staff_client, staff, code):
    await change_email(staff_client, staff, code=code, version=7)

    assert (await change_email(staff_client, staff, code=code)).status_code == 200
