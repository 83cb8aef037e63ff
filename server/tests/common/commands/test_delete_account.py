import pytest

from portico.models.member import Member
from tests.support.processes import build_environment, invoke_cli
from tests.support.smtp import find_free_port


def delete_account(factory, address, answer="y"):
    environment = build_environment(factory.runtime.settings.database_url, smtp_port=find_free_port())
    return invoke_cli(["delete-account", address], environment, answer)


async def list_member_names(factory):
    return [member.name for member in await factory.list_records(Member)]


@pytest.mark.parametrize("is_active", [True, False])
async def test_account_is_erased(factory, member, is_active):
    await factory.update_record(member, active=is_active)

    result = await delete_account(factory, "Ana@Example.com")

    assert result.exit_code == 0
    assert await list_member_names(factory) == ["Former member"]


async def test_declined_confirmation_erases_nothing(factory, member):
    await delete_account(factory, member.email, answer="n")

    assert await list_member_names(factory) == [member.name]


async def test_unknown_address_is_named(factory):
    result = await delete_account(factory, "nobody@example.com")

    assert result.exit_code == 1
    assert "ADDRESS='nobody@example.com' has no account" in result.output


async def test_last_admin_is_refused(factory, staff):
    result = await delete_account(factory, staff.email)

    assert result.exit_code == 1
    assert "is the last admin" in result.output
