"""Random operations, each applied to the server through its routes and to the model."""

import itertools
from collections import Counter
from datetime import date, timedelta
from decimal import Decimal
from random import Random

from sqlalchemy import text

from tests.billing.property.model import (
    LAST_DAY,
    CenterModel,
    Member,
    Schedule,
    Terms,
    get_month,
    get_month_end,
    get_next_month,
)
from tests.support.companies import delete_account, send_json
from tests.support.times import START_TIME, build_instant

# A whole number of cents per day in months of 28, 30 and 31 days, so that no fee is rounded.
PRICE_STEP = Decimal("130.20")
# Keeps every run before the model's last month.
LAST_OPERATION_DAY = date(2027, 5, 25)
SELECT_BILLED_LINES = text("""
    SELECT CAST(line.company_id AS text), kind, month, CASE kind
        WHEN 'fee' THEN coalesce(CAST(subscriptions.member_id AS text), subscriptions.description)
        WHEN 'pending_item' THEN line.description
    END, amount, (SELECT coalesce(-sum(amount), 0) FROM invoice_lines WHERE credited_line_id = line.id)
    FROM invoice_lines AS line
    LEFT JOIN invoices ON invoices.id = line.invoice_id
    LEFT JOIN subscriptions ON subscriptions.id = line.source_id
    WHERE status IS DISTINCT FROM 'void' AND kind NOT IN ('typed', 'staff_credit')
""")


class Scenario:
    def __init__(self, factory, staff, seed):
        self.factory = factory
        self.staff = staff
        self.random = Random(seed)
        self.model = CenterModel()
        self.plans = {}
        self.name_numbers = itertools.count(1)
        self.first_run_month = None

    async def create_records(self):
        await self.set_date(START_TIME.date())
        for _ in range(3):
            await self.save_plan("POST", "/desk/plans")
            await self.invite_member()

    async def set_date(self, today):
        self.today = today
        self.factory.runtime.adapters.clock.set_time(build_instant(today, "12:00").isoformat())
        # The previous session may have expired.
        self.client = await self.factory.create_client(self.staff)

    def send_request(self, method, path, /, **fields):
        body = {
            name: str(value) if isinstance(value, date | Decimal) else value for name, value in fields.items()
        }
        return send_json(self.client, method, path, body or None)

    def update_member(self, member, **changes):
        return self.send_request("PATCH", f"/desk/members/{member.id}", **changes)

    def draw_day(self):
        return self.today + timedelta(days=self.random.randint(-35, 35))

    def draw_optional_day(self):
        return self.random.choice([None, self.draw_day()])

    def draw_company_id(self):
        return self.random.choice(list(self.model.last_days_by_company))

    def draw_plan(self):
        return self.random.choice(list(self.plans.values()))

    async def draw_member(self, is_eligible=lambda member: not member.is_deleted):
        members = list(filter(is_eligible, self.model.members))
        return self.random.choice(members) if members else await self.invite_member()

    def draw_active_member(self):
        return self.draw_member(lambda member: member.is_active)

    async def fetch_billed_amounts(self):
        """Return the net amounts of the documents that are not void, keyed as in the model."""
        amounts = Counter()
        for *key, amount, _ in await self.fetch_billed_lines():
            amounts[tuple(key)] += amount
        return amounts

    async def fetch_staff_credits(self):
        amounts = Counter()
        for *key, _, credited_amount in await self.fetch_billed_lines():
            amounts[tuple(key)] += credited_amount
        return amounts

    async def fetch_billed_lines(self):
        async with self.factory.runtime.begin_transaction() as db:
            return (await db.execute(SELECT_BILLED_LINES)).all()

    async def fetch_first_open_months(self):
        months = dict.fromkeys(self.model.last_days_by_company, get_month(self.today))
        for company_id, _, month, _ in await self.fetch_billed_amounts():
            if month:
                months[company_id] = max(months[company_id], get_next_month(month))
        return months

    async def check_amounts(self, is_settled):
        """Assert that billed equals due wherever `is_settled(company_id, kind, month)`.

        It may exceed due by what staff credit notes have credited of the same lines.
        """
        billed_amounts, staff_credits = await self.fetch_billed_amounts(), await self.fetch_staff_credits()
        due_amounts = Counter(self.model.calculate_due_amounts())
        differences = {
            key: (billed_amounts[key], due_amounts[key])
            for key in billed_amounts.keys() | due_amounts.keys()
            if is_settled(*key[:3]) and not 0 <= billed_amounts[key] - due_amounts[key] <= staff_credits[key]
        }
        assert not differences, f"(billed, due) differ on {self.today}: {differences}"

    async def advance_clock(self):
        await self.set_date(min(self.today + timedelta(days=self.random.randint(1, 25)), LAST_OPERATION_DAY))

    async def save_plan(self, method, path):
        fee = PRICE_STEP * self.random.randint(0, 5)
        included, price = self.random.choice([0, 20, 50]), Decimal("0.07") * self.random.randint(0, 4)
        allowance = {"serviceCode": "copies", "included": included, "unitPrice": str(price)}
        name = f"Plan {next(self.name_numbers)}"
        plan = await self.send_request(method, path, name=name, monthlyFee=fee, allowances=[allowance])
        self.plans[plan["id"]] = Terms(fee, plan["id"], included, price)
        return self.plans[plan["id"]]

    async def edit_plan(self):
        terms = await self.save_plan("PUT", f"/desk/plans/{self.draw_plan().plan_id}")
        self.model.edit_plan(terms, await self.fetch_first_open_months())

    async def invite_member(self):
        number, start_date = next(self.name_numbers), self.draw_optional_day()
        identity = {"name": f"Member {number}", "email": f"member{number}@example.com"}
        plan_id = self.random.choice([None, *self.plans])
        company_id = self.random.choice([None, None, *self.model.last_days_by_company])
        profile = await self.send_request(
            "POST", "/desk/members", **identity, companyId=company_id, planId=plan_id, startDate=start_date
        )
        member = Member(id=profile["id"], company_id=profile["companyId"], email=profile["email"])
        if plan_id:
            member.change_plan(self.plans[plan_id], start_date or get_month(self.today))
        self.model.last_days_by_company.setdefault(member.company_id)
        self.model.members.append(member)
        return member

    async def change_plan(self):
        member = await self.draw_member(
            lambda member: member.is_active or (member.plan_id and not member.is_deleted)
        )
        terms = self.draw_plan()
        # Without a date, naming the member's own plan is no change.
        start_date = self.draw_day() if terms.plan_id == member.plan_id else self.draw_optional_day()
        await self.update_member(member, planId=terms.plan_id, planStartDate=start_date)
        member.change_plan(terms, start_date or (await self.fetch_first_open_months())[member.company_id])

    async def move_member(self):
        member, company_id = await self.draw_member(), self.draw_company_id()
        await self.update_member(member, companyId=company_id)
        member.change_company(company_id, self.today)

    async def set_member_last_day(self):
        member = await self.draw_member()
        member.last_day = None if member.last_day else self.draw_day()
        await self.update_member(member, endDate=member.last_day)

    async def set_company_last_day(self):
        company_id, last_days = self.draw_company_id(), self.model.last_days_by_company
        last_days[company_id] = None if last_days[company_id] else self.draw_day()
        await self.send_request("PATCH", f"/desk/companies/{company_id}", endDate=last_days[company_id])

    async def deactivate_member(self):
        member = await self.draw_active_member()
        await self.update_member(member, active=False)
        self.model.deactivate_member(member, self.today)

    async def reactivate_member(self):
        if members := [
            member for member in self.model.members if not (member.is_active or member.is_deleted)
        ]:
            member = self.random.choice(members)
            await self.update_member(member, active=True)
            self.model.reactivate_member(member, self.today)

    async def delete_account(self):
        member = await self.draw_active_member()
        await delete_account(self.factory, {"email": member.email})
        self.model.delete_account(member, self.today)

    async def add_monthly_item(self):
        company_id, name = self.draw_company_id(), f"Item {next(self.name_numbers)}"
        quantity, price = self.random.randint(1, 3), PRICE_STEP * self.random.choice([-1, 1, 2])
        start_date = self.draw_day()
        end_date = self.random.choice([None, start_date + timedelta(days=self.random.randint(0, 30))])
        path, dates = (
            f"/desk/companies/{company_id}/subscriptions",
            {"startDate": start_date, "endDate": end_date},
        )
        await self.send_request("POST", path, description=name, quantity=quantity, unitPrice=price, **dates)
        item = Schedule(id=name, company_id=company_id)
        item.add_days(Terms(quantity * price), start_date, end_date or LAST_DAY)
        self.model.monthly_items.append(item)

    async def add_pending_item(self):
        company_id, name = self.draw_company_id(), f"Item {next(self.name_numbers)}"
        quantity, price = self.random.randint(1, 3), Decimal("4.21") * self.random.choice([-9, 1, 5])
        path = f"/desk/companies/{company_id}/pending-items"
        item = await self.send_request("POST", path, description=name, quantity=quantity, unitPrice=price)
        self.model.pending_items[item["id"]] = (company_id, name, quantity * price)

    async def delete_pending_item(self):
        billed_names = {name for *_, name in await self.fetch_billed_amounts()}
        items = self.model.pending_items
        if item_ids := [item_id for item_id, (_, name, _) in items.items() if name not in billed_names]:
            item_id = self.random.choice(item_ids)
            await self.send_request("DELETE", f"/desk/pending-items/{item_id}")
            del items[item_id]

    async def record_usage(self):
        member, day = await self.draw_active_member(), min(self.draw_day(), self.today)
        copy_count = self.random.randint(1, 150)
        fields = {"memberId": member.id, "serviceCode": "copies", "quantity": copy_count, "occurredOn": day}
        entry = await self.send_request("POST", "/desk/usage-entries", **fields)
        self.model.usage_entries[entry["id"]] = (member.get_company_id(day), get_month(day), copy_count)

    async def delete_usage(self):
        if self.model.usage_entries:
            entry_id = self.random.choice(list(self.model.usage_entries))
            await self.send_request("DELETE", f"/desk/usage-entries/{entry_id}")
            del self.model.usage_entries[entry_id]

    async def issue_invoice(self):
        billed_company_id, fee_month = self.draw_company_id(), get_month(self.draw_day())
        lines = [{"description": "Key card", "quantity": 1, "unitPrice": "5.00"}]
        fields = {"companyId": billed_company_id, "periodStart": fee_month, "lines": lines}
        preview = await self.send_request("POST", "/desk/invoices/preview", **fields)
        fields["includePlanFee"] = self.random.choice([False, bool(preview["missingPlanFee"])])
        await self.send_request("POST", "/desk/invoices", **fields, periodEnd=get_month_end(fee_month))
        await self.check_amounts(
            lambda company_id, kind, _: company_id == billed_company_id and kind != "fee"
        )

    async def void_invoice(self):
        page = await self.send_request("GET", f"/desk/invoices?companyId={self.draw_company_id()}")
        if invoice_ids := [invoice["id"] for invoice in page["items"] if invoice["status"] != "void"]:
            path = f"/desk/invoices/{self.random.choice(invoice_ids)}"
            if (await self.send_request("GET", path))["isVoidable"]:
                await self.send_request("POST", f"{path}/void", reason="Wrong")

    async def bill_random_month(self):
        excluded_ids = self.random.choice([[], [self.draw_company_id()]])
        await self.bill_month(get_month(self.draw_day()), excluded_ids)

    async def bill_month(self, run_month, excluded_ids=()):
        await self.send_request(
            "POST", "/desk/billing-runs", month=f"{run_month:%Y-%m}", excludedCompanyIds=excluded_ids
        )
        self.first_run_month = self.first_run_month or run_month
        first_month = min(self.first_run_month, run_month)

        def is_settled(company_id, kind, month):
            return company_id not in excluded_ids and kind == "fee" and first_month <= month <= run_month

        await self.check_amounts(is_settled)
