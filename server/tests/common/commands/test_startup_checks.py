import pytest

from dev import databases
from portico.core.database import open_connection
from portico.core.errors import StartupError
from portico.installation import load_payment_gateway
from tests.support.processes import build_environment, build_init_arguments, invoke_cli
from tests.support.smtp import find_free_port


@pytest.fixture
def environment_without_database():
    return build_environment(databases.get_database_url("portico_test_absent"), smtp_port=find_free_port())


async def get_error_line(arguments, environment):
    result = await invoke_cli(arguments, environment)
    assert result.exit_code == 1
    [error_line] = result.output.splitlines()
    return error_line


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "SECRET_KEY", "PUBLIC_URL", "SMTP_HOST", "SMTP_PORT", "SMTP_FROM"]
)
async def test_missing_setting_is_named(environment_without_database, name):
    error_line = await get_error_line(["serve"], environment_without_database | {name: ""})

    assert error_line == f"Error: {name} is not set"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "portico"),
        ("DATABASE_URL", "sqlite:///portico.db"),
        ("SECRET_KEY", "x" * 31),
        ("PUBLIC_URL", "http://portico.example.com"),
        ("PUBLIC_URL", "portico.example.com"),
        ("SMTP_PORT", "smtp"),
        ("SMTP_FROM", "Reception"),
        ("SMTP_SECURITY", "ssl"),
        ("SMTP_USERNAME", "reception"),
        ("REDIS_URL", "localhost"),
        ("PAYMENT_GATEWAY", "absent_module:Gateway"),
        ("PAYMENT_GATEWAY", "not a path"),
        ("PAYMENT_GATEWAY", "decimal:Decimal"),
    ],
)
async def test_invalid_setting_is_named(environment_without_database, name, value):
    assert name in await get_error_line(["serve"], environment_without_database | {name: value})


async def test_unencrypted_smtp_password_is_refused_and_not_printed(environment_without_database):
    credentials = {"SMTP_HOST": "smtp.example.com", "SMTP_USERNAME": "reception", "SMTP_PASSWORD": "hunter2"}

    error_line = await get_error_line(["serve"], environment_without_database | credentials)

    assert "SMTP_SECURITY" in error_line
    assert "hunter2" not in error_line


async def test_several_workers_require_redis(environment_without_database):
    error_line = await get_error_line(["serve", "--workers=2"], environment_without_database)

    assert "--workers=2 requires REDIS_URL" in error_line


@pytest.mark.parametrize("arguments", [["migrate"], build_init_arguments(), ["serve"]])
async def test_unreachable_database_is_named(environment_without_database, arguments):
    assert "check DATABASE_URL" in await get_error_line(arguments, environment_without_database)


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("--time-zone", "Eastern"),
        ("--currency", "Dollar"),
        ("--tax-percent", "101"),
        ("--staff-email", "rosa"),
        ("--name", " "),
    ],
)
async def test_invalid_init_option_is_named(environment_without_database, option, value):
    error_line = await get_error_line(build_init_arguments({option: value}), environment_without_database)

    assert f"{option}={value!r}" in error_line


@pytest.mark.parametrize("arguments", [build_init_arguments(), ["serve"]])
async def test_unmigrated_database_is_refused(environment, arguments):
    assert "run `portico migrate`" in await get_error_line(arguments, environment)


async def test_uninitialized_database_is_refused(environment):
    await invoke_cli(["migrate"], environment)

    assert "run `portico init`" in await get_error_line(["serve"], environment)


async def test_second_init_is_refused(environment):
    await invoke_cli(["migrate"], environment)
    await invoke_cli(build_init_arguments(), environment)

    assert "already has a center" in await get_error_line(build_init_arguments(), environment)


async def test_migrate_collects_planner_statistics(environment):
    await invoke_cli(["migrate"], environment)

    async with open_connection(environment["DATABASE_URL"]) as connection:
        assert await connection.fetchval("SELECT count(*) FROM pg_stats WHERE schemaname = 'public'") > 0


async def test_database_of_newer_version_is_refused(environment):
    async with open_connection(environment["DATABASE_URL"]) as connection:
        await connection.execute("CREATE TABLE alembic_version AS SELECT '9999' AS version_num")

    assert "revision 9999" in await get_error_line(["migrate"], environment)


def test_payment_gateway_loads_from_import_path():
    gateway = load_payment_gateway("tests.support.gateway:FakeUnreliableGateway")

    assert type(gateway).__name__ == "FakeUnreliableGateway"


class FakeReleasedGateway:
    """The interface of 1.0.0."""

    async def render_card_form(self, request): ...

    async def create_charge(self, request): ...

    async def get_charge(self, payment_id): ...


def test_gateway_without_action_step_is_refused():
    expected_pattern = r"get_charge\(.*created_at\), cancel_charge\(.*Upgrade from 1\.0\.0"

    with pytest.raises(StartupError, match=expected_pattern):
        load_payment_gateway(f"{__name__}:FakeReleasedGateway")
