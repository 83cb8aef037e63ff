"""What each company owes, kept day by day. It imports nothing from the server, and knows no invoice."""

from calendar import monthrange
from collections import Counter, defaultdict
from dataclasses import dataclass, field, replace
from datetime import date, timedelta
from decimal import Decimal

FIRST_DAY = date(2026, 12, 1)
LAST_DAY = date(2027, 7, 31)


def list_days(first_day, last_day=LAST_DAY):
    return [first_day + timedelta(days=offset) for offset in range((last_day - first_day).days + 1)]


def get_month(day):
    return day.replace(day=1)


def get_month_end(day):
    return day.replace(day=monthrange(day.year, day.month)[1])


def get_next_month(day):
    return get_month_end(day) + timedelta(days=1)


@dataclass(frozen=True)
class Terms:
    monthly_amount: Decimal
    plan_id: str | None = None
    included_copies: int = 0
    copy_price: Decimal = Decimal(0)


@dataclass(frozen=True)
class Coverage:
    company_id: str
    terms: Terms


@dataclass(kw_only=True)
class Schedule:
    """The days of a monthly item or of one member's plans."""

    # The member's id, or the item's description.
    id: str
    company_id: str
    days: dict[date, Coverage] = field(default_factory=dict)
    last_day: date | None = None
    # Set while a deactivation is in effect.
    suspended_after: date | None = None

    def add_days(self, terms, first_day, last_day=LAST_DAY):
        self.days |= dict.fromkeys(list_days(first_day, last_day), Coverage(self.company_id, terms))

    def suspend_fees(self, today):
        self.suspended_after = self.suspended_after or get_month_end(today)

    def resume_fees(self, today):
        if self.suspended_after:
            self.days = {
                day: value for day, value in self.days.items() if not self.suspended_after < day < today
            }
        self.suspended_after = None


@dataclass(kw_only=True)
class Member(Schedule):
    email: str
    plan_id: str | None = None
    is_active: bool = True
    is_deleted: bool = False
    # The day of each move, with the company that the member left.
    moves: list[tuple[date, str]] = field(default_factory=list)

    def get_company_id(self, day):
        return next((company_id for move_day, company_id in self.moves if day < move_day), self.company_id)

    def change_plan(self, terms, first_day):
        if not self.plan_id:
            self.add_days(terms, first_day)
        self.replace_days(first_day, terms=terms)
        self.plan_id = terms.plan_id

    def change_company(self, company_id, today):
        self.replace_days(today, company_id=company_id)
        self.moves.append((today, self.company_id))
        self.company_id = company_id

    def replace_days(self, first_day, **changes):
        for day, coverage in self.days.items():
            if day >= first_day and coverage.company_id == self.company_id:
                self.days[day] = replace(coverage, **changes)


class CenterModel:
    """Amounts are keyed by company id, line kind, month, and the member's id or the item's description."""

    def __init__(self):
        self.last_days_by_company = {}
        self.members = []
        self.monthly_items = []
        # By id: company id, name and amount.
        self.pending_items = {}
        # By id: company id, month and number of copies.
        self.usage_entries = {}

    def list_monthly_items(self, company_id):
        return [item for item in self.monthly_items if item.company_id == company_id]

    def has_active_member(self, company_id):
        return any(member.is_active and member.company_id == company_id for member in self.members)

    def deactivate_member(self, member, today):
        member.is_active = False
        member.suspend_fees(today)
        if not self.has_active_member(member.company_id):
            for item in self.list_monthly_items(member.company_id):
                item.suspend_fees(today)

    def reactivate_member(self, member, today):
        member.is_active = True
        for schedule in [member, *self.list_monthly_items(member.company_id)]:
            schedule.resume_fees(today)

    def delete_account(self, member, today):
        member.is_active, member.is_deleted = False, True
        if not self.has_active_member(member.company_id):
            self.deactivate_member(member, today)

    def edit_plan(self, terms, first_days_by_company):
        for member in self.members:
            for day, coverage in member.days.items():
                if (
                    coverage.terms.plan_id == terms.plan_id
                    and day >= first_days_by_company[coverage.company_id]
                ):
                    member.days[day] = replace(coverage, terms=terms)

    def list_covered_days(self, schedule):
        own_last_day = min(schedule.last_day or LAST_DAY, schedule.suspended_after or LAST_DAY)
        return [
            (day, coverage)
            for day, coverage in schedule.days.items()
            if day <= min(own_last_day, self.last_days_by_company[coverage.company_id] or LAST_DAY)
        ]

    def calculate_fees(self):
        amounts = Counter()
        for schedule in [*self.members, *self.monthly_items]:
            for day, coverage in self.list_covered_days(schedule):
                daily_amount = coverage.terms.monthly_amount / get_month_end(day).day
                amounts[coverage.company_id, "fee", get_month(day), schedule.id] += daily_amount
        return amounts

    def calculate_overage(self):
        used_copies, included_copies, prices = Counter(), defaultdict(Counter), defaultdict(set)
        for company_id, month, copy_count in self.usage_entries.values():
            used_copies[company_id, month] += copy_count
        for member in self.members:
            for day, coverage in self.list_covered_days(member):
                key = (coverage.company_id, get_month(day))
                included_copies[key][member.id] = max(
                    included_copies[key][member.id], coverage.terms.included_copies
                )
                prices[key].add(coverage.terms.copy_price)
        amounts = {}
        for (company_id, month), copy_count in used_copies.items():
            extra_count = max(0, copy_count - included_copies[company_id, month].total())
            price = min(prices[company_id, month] - {0}, default=0)
            amounts[company_id, "overage", month, None] = extra_count * price
        return amounts

    def calculate_due_amounts(self):
        pending_amounts = {
            (company_id, "pending_item", None, name): amount
            for company_id, name, amount in self.pending_items.values()
        }
        return {**self.calculate_fees(), **self.calculate_overage(), **pending_amounts}
