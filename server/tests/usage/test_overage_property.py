from collections import Counter
from decimal import ROUND_HALF_UP, Decimal

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import InvoiceLine
from portico.schemas.billing.desk_invoices import VoidInvoiceRequest
from portico.schemas.usage.plans import PlanRequest
from portico.services.billing.invoices import voiding
from portico.services.usage import plans, usage_entries
from tests.support.times import START_TIME

SERVICE_CODES = ("room_hours", "copies")
QUANTITIES = st.decimals(min_value="0.01", max_value=15, places=2)
PRICES = st.decimals(min_value=0, max_value=40, places=2)
OPERATIONS = st.one_of(
    st.tuples(st.just("add_usage"), st.sampled_from(SERVICE_CODES), QUANTITIES),
    st.tuples(st.just("cancel_usage"), st.integers(0, 20)),
    st.tuples(st.just("issue_invoice"), PRICES),
    st.tuples(st.just("void_invoice"), st.integers(0, 20)),
    st.tuples(st.just("edit_plan"), st.integers(0, 5), PRICES),
    st.tuples(st.just("advance_days"), st.integers(1, 20)),
)


class AccountModel:
    """Applies each operation to the database, and tracks usage and terms independently of the services."""

    def __init__(self, factory, member):
        self.factory = factory
        self.member = member
        self.entries = []
        self.invoices = []
        self.terms_by_start_month = {}

    async def add_usage(self, service_code, quantity):
        self.entries.append(await self.factory.create_usage_entry(self.member, service_code, quantity))

    async def cancel_usage(self, index):
        if self.entries:
            entry = self.entries.pop(index % len(self.entries))
            async with self.factory.runtime.begin_transaction() as db:
                await usage_entries.delete_recorded_entry(db, entry_id=entry.id)

    async def issue_invoice(self, price):
        self.invoices.append(await self.factory.create_invoice(self.member, lines=[("1", price)]))

    async def void_invoice(self, index):
        if self.invoices:
            invoice = self.invoices.pop(index % len(self.invoices))
            actor, request = self.factory.build_actor(self.member), VoidInvoiceRequest(reason="Issued twice")
            async with self.factory.runtime.begin_transaction() as db:
                await voiding.void_invoice(db, actor=actor, invoice_id=invoice.id, request=request)

    async def edit_plan(self, included, unit_price):
        allowances = [
            {"serviceCode": code, "included": included, "unitPrice": unit_price} for code in SERVICE_CODES
        ]
        request = PlanRequest(name=f"Flex {self.member.id}", monthly_fee=100, allowances=allowances)
        actor = self.factory.build_actor(self.member)
        async with self.factory.runtime.begin_transaction() as db:
            await plans.update_plan(db, actor=actor, plan_id=self.member.plan_id, request=request)
        self.terms_by_start_month[actor.current_month] = (included, unit_price)

    async def advance_days(self, day_count):
        self.factory.runtime.adapters.clock.advance_time(days=day_count)

    def calculate_overage(self):
        used = Counter()
        for entry in self.entries:
            used[entry.month, entry.service_code] += entry.quantity
        amounts = Counter()
        for (month, service_code), quantity in used.items():
            start_month = max(start for start in self.terms_by_start_month if start <= month)
            included, unit_price = self.terms_by_start_month[start_month]
            amount = max(0, quantity - included) * unit_price
            amounts[month, service_code] = amount.quantize(Decimal("0.01"), ROUND_HALF_UP)
        return amounts

    async def fetch_billed_overage(self):
        statement = (
            select(InvoiceLine)
            .join(Invoice)
            .where(Invoice.member_id == self.member.id, Invoice.status != InvoiceStatus.VOID)
            .where(InvoiceLine.service_code.is_not(None))
        )
        amounts = Counter()
        async with self.factory.runtime.begin_transaction() as db:
            for line in await db.scalars(statement):
                amounts[line.month, line.service_code] += line.amount
        return amounts


# Examples share the fixtures; each has its own member and plan.
@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(operations=st.lists(OPERATIONS, min_size=15, max_size=30))
async def test_billed_overage_equals_actual_overage(factory, clock, operations):
    clock.set_time(START_TIME.isoformat())
    account = AccountModel(factory, await factory.create_member(plan=await factory.create_plan()))
    await account.edit_plan(2, Decimal("10.03"))
    await account.add_usage("room_hours", "3.5")
    for name, *arguments in operations:
        await getattr(account, name)(*arguments)

    await account.issue_invoice("1000000.00")

    assert await account.fetch_billed_overage() == account.calculate_overage()
