"""Invoices and lines that are not issued yet. These functions run no statement."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from portico.core.money import ZERO, Totals, calculate_amount, calculate_totals
from portico.models.center import Center
from portico.models.member import Member
from portico.models.plan import ServiceCode


@dataclass(frozen=True)
class LineDraft:
    description: str
    unit_price: Decimal
    quantity: Decimal = Decimal(1)
    month: date | None = None
    service_code: ServiceCode | None = None

    @property
    def amount(self) -> Decimal:
        return calculate_amount(self.quantity, self.unit_price)


@dataclass(frozen=True)
class InvoiceDraft:
    member: Member
    period_start: date
    period_end: date
    lines: Sequence[LineDraft]
    tax_percent: Decimal


def sum_amounts(lines: Iterable[LineDraft]) -> Decimal:
    return sum((line.amount for line in lines), ZERO)


def calculate_line_totals(lines: Iterable[LineDraft], tax_percent: Decimal) -> Totals:
    return calculate_totals((line.amount for line in lines), tax_percent)


def calculate_due_date(center: Center, issue_date: date) -> date:
    return issue_date + timedelta(days=center.payment_terms_days)
