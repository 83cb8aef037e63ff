import pytest

from portico.models.member import Member
from portico.models.session import SignInCode
from tests.support.companies import fetch_company, update_member
from tests.support.processes import build_environment, invoke_cli
from tests.support.smtp import find_free_port


def grant_admin(factory, *arguments):
    environment = build_environment(factory.runtime.settings.database_url, smtp_port=find_free_port())
    return invoke_cli(["grant-admin", *arguments], environment)


async def test_deactivated_member_becomes_active_staff(factory, member):
    await factory.update_record(member, active=False)

    await grant_admin(factory, "Ana@Example.com")

    assert (await (await factory.create_client(member)).get("/desk/summary")).status_code == 200


async def test_reactivation_resumes_plan(factory, staff_client, member):
    profile = await update_member(staff_client, {"id": member.id}, active=False)

    await grant_admin(factory, member.email)

    subscriptions = (await fetch_company(staff_client, profile))["subscriptions"]
    assert subscriptions[-1]["effectiveEndDate"] is None


@pytest.mark.parametrize(
    ("options", "expected_name"), [([], "rosa"), (["--name", "Rosa Marín"], "Rosa Marín")]
)
async def test_unknown_address_gets_new_staff_account(factory, options, expected_name):
    result = await grant_admin(factory, "rosa@example.com", *options)

    assert result.output.startswith("Created")
    [account] = await factory.list_records(Member)
    assert (account.name, account.role, account.active) == (expected_name, "staff", True)


async def test_sign_in_lock_is_cleared(factory, member, anonymous_client):
    await anonymous_client.post("/auth/code", json={"email": member.email})
    [code] = await factory.list_records(SignInCode)
    await factory.update_record(code, failed_attempt_count=20)

    await grant_admin(factory, member.email)

    assert (await anonymous_client.post("/auth/code", json={"email": member.email})).status_code == 202


async def test_invalid_address_is_named(factory):
    result = await grant_admin(factory, "rosa")

    assert result.exit_code == 1
    assert "ADDRESS='rosa' is invalid" in result.output
