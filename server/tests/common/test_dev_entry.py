import pytest
from sqlalchemy import select

from dev import databases
from dev.demo import seed_demo_center
from dev.demo.context import DemoContext
from portico.core.database import open_connection
from portico.core.errors import StartupError
from portico.models.audit_event import AuditEvent
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.member import Member
from portico.services.common.center import get_center
from portico.services.dashboards import money_figures, room_use
from tests.support.databases import build_unique_database_url
from tests.support.smtp import find_free_port


@pytest.fixture
async def foreign_database_url():
    database_url = build_unique_database_url()
    await databases.create_database(database_url)
    async with open_connection(database_url) as connection:
        await connection.execute("CREATE TABLE customers (id int)")
        yield database_url
        await connection.execute("DROP TABLE customers")
    await databases.drop_database(database_url)


@pytest.mark.parametrize("operation", [databases.prepare_database, databases.drop_database])
async def test_database_with_foreign_data_is_refused(foreign_database_url, operation):
    with pytest.raises(StartupError, match="did not create"):
        await operation(foreign_database_url)


async def test_unreachable_server_error_names_setting_without_password():
    address = f"127.0.0.1:{find_free_port()}/portico"

    with pytest.raises(StartupError, match="DATABASE_URL") as error:
        await databases.prepare_database(f"postgresql://portico:hunter2@{address}")

    assert "hunter2" not in str(error.value)


@pytest.mark.parametrize("instant", ["2027-03-01T00:05:00-05:00", "2027-12-31T23:55:00-05:00"])
async def test_demo_center_has_invoices_in_every_status(runtime, clock, instant):
    clock.set_time(instant)

    await seed_demo_center(runtime)

    async with runtime.begin_transaction() as db:
        assert set(await db.scalars(select(Invoice.status))) == set(InvoiceStatus)


async def test_demo_activity_precedes_current_time(runtime, clock):
    clock.set_time("2027-02-10T09:41:00-05:00")

    await seed_demo_center(runtime)

    statement = select(AuditEvent.action).where(AuditEvent.occurred_at >= runtime.adapters.clock())
    async with runtime.begin_transaction() as db:
        assert (await db.scalars(statement)).all() == []


async def test_demo_center_has_payments_and_room_use(runtime, clock):
    clock.set_time("2027-02-10T09:41:00-05:00")

    await seed_demo_center(runtime)

    async with runtime.begin_transaction() as db:
        context = DemoContext(db=db, center=await get_center(db), now=clock.now)
        actor = context.build_actor(Member(), clock.now)
        *_, january, february = await money_figures.list_month_totals(
            db, actor=actor, last_month=context.current_month
        )
        january_room_use = await room_use.get_room_use(db, actor=actor, month=january.month)
    assert february.billed / 4 < february.collected < february.billed
    assert january_room_use.percent >= 10
