"""The plain values from which pricing.py calculates what a company is charged."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from portico.core.dates import get_month_end
from portico.models.invoice_line import LineKind
from portico.models.plan import ServiceCode


class Source(NamedTuple):
    """What an amount is due for: a subscription or a service in a month, or a pending item."""

    kind: LineKind
    id: UUID | None = None
    month: date | None = None
    service_code: ServiceCode | None = None


@dataclass(frozen=True)
class AllowanceTerms:
    included: Decimal
    unit_price: Decimal


@dataclass(frozen=True)
class SubscriptionTerms:
    id: UUID
    # These three are None for a monthly item.
    member_id: UUID | None
    member_name: str | None
    plan_id: UUID | None
    description: str
    quantity: Decimal
    unit_price: Decimal
    start_date: date
    # The earliest of its own end, a deactivation's cutoff, and the member's and the company's last day.
    end_date: date | None
    allowances: Mapping[ServiceCode, AllowanceTerms]

    def get_covered_dates(self, month: date) -> tuple[date, date]:
        return max(self.start_date, month), min(self.end_date or date.max, get_month_end(month))

    def covers_whole_month(self, month: date) -> bool:
        return self.start_date <= month and get_month_end(month) <= (self.end_date or date.max)

    def count_covered_days(self, month: date) -> int:
        first_date, last_date = self.get_covered_dates(month)
        return max(0, (last_date - first_date).days + 1)


@dataclass(frozen=True)
class PendingItemTerms:
    id: UUID
    description: str
    quantity: Decimal
    unit_price: Decimal


@dataclass(frozen=True)
class CompanyAccount:
    currency: str
    subscriptions: list[SubscriptionTerms] = field(default_factory=list)
    pending_items: list[PendingItemTerms] = field(default_factory=list)
    # By month and service. An account for all months may omit quantities that cost nothing.
    used_quantities: dict[tuple[date, ServiceCode], Decimal] = field(default_factory=dict)
    # The net amount on documents that are not void.
    billed_amounts: dict[Source, Decimal] = field(default_factory=dict)
    # The net quantity on the overage lines. It words a line, and prices nothing.
    billed_quantities: dict[Source, Decimal] = field(default_factory=dict)
    # What staff credit notes have credited of the lines that they name. It is no part of `billed_amounts`.
    staff_credits: dict[Source, Decimal] = field(default_factory=dict)

    @cached_property
    def billed_fee_months(self) -> set[date]:
        return {
            source.month for source in self.billed_amounts if source.kind == LineKind.FEE and source.month
        }

    def list_plans(self, month: date) -> list[SubscriptionTerms]:
        return [terms for terms in self.subscriptions if terms.member_id and terms.count_covered_days(month)]
