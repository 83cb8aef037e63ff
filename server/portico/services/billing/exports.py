"""Builds the accountant's CSV files. A column's label is its header."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import SQLColumnExpression, Text, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds
from portico.core.pagination import AnySelect
from portico.models.credit import CreditNote
from portico.models.invoice import Invoice
from portico.models.member import Member
from portico.models.payment import Payment, PaymentMethod, PaymentStatus
from portico.services.billing.invoices.issuing import InvalidPeriodError
from portico.services.common.actor import Actor
from portico.services.common.csv_files import build_csv


@dataclass(frozen=True)
class ExportPeriod:
    """Both dates are included."""

    start: date
    end: date

    def __post_init__(self) -> None:
        if self.end < self.start:
            raise InvalidPeriodError(f"periodEnd={self.end} is before periodStart={self.start}")


async def export_invoices(db: AsyncSession, *, actor: Actor, period: ExportPeriod) -> bytes:
    statement = (
        select(
            Invoice.number.label("Invoice"),
            Invoice.issued_at.label("Issue date"),
            Invoice.due_date.label("Due date"),
            Invoice.bill_to_name.label("Member"),
            Invoice.bill_to_company.label("Company"),
            Invoice.period_start.label("Period start"),
            Invoice.period_end.label("Period end"),
            Invoice.status.label("Status"),
            Invoice.currency.label("Currency"),
            Invoice.subtotal.label("Subtotal"),
            func.trim_scale(Invoice.tax_percent).cast(Text).label("Tax percent"),
            Invoice.tax.label("Tax"),
            Invoice.total.label("Total"),
            Invoice.paid_amount.label("Paid"),
            Invoice.balance.label("Balance"),
            Invoice.voided_at.label("Void date"),
            Invoice.void_reason.label("Void reason"),
        )
        .where(Invoice.issued_at.between(period.start, period.end))
        .order_by(Invoice.issued_at, Invoice.sequence)
    )
    return await build_csv(db, statement, actor.center)


async def export_credit_notes(db: AsyncSession, *, actor: Actor, period: ExportPeriod) -> bytes:
    """Write the credited amounts as positive numbers, as the PDF does."""
    statement = (
        select(
            CreditNote.number.label("Credit note"),
            CreditNote.issued_at.label("Issue date"),
            CreditNote.bill_to_name.label("Member"),
            CreditNote.bill_to_company.label("Company"),
            CreditNote.currency.label("Currency"),
            CreditNote.subtotal.label("Subtotal"),
            func.trim_scale(CreditNote.tax_percent).cast(Text).label("Tax percent"),
            CreditNote.tax.label("Tax"),
            CreditNote.total.label("Total"),
        )
        .where(CreditNote.issued_at.between(period.start, period.end))
        .order_by(CreditNote.issued_at, CreditNote.sequence)
    )
    return await build_csv(db, statement, actor.center)


async def export_payments(db: AsyncSession, *, actor: Actor, period: ExportPeriod) -> bytes:
    """Write a reversal as a negative row on its own date, so that it does not change an earlier period."""
    start, _ = get_day_bounds(period.start, actor.center.zone)
    _, end = get_day_bounds(period.end, actor.center.zone)
    entries = union_all(
        select_entries("payment", Payment.settled_at, Payment.amount, Payment.recorded_by),
        select_entries("reversal", Payment.reversed_at, -Payment.amount, Payment.reversed_by),
    ).subquery()
    statement = (
        select(entries)
        .where(entries.c.Date >= start, entries.c.Date < end)
        .order_by(entries.c.Date, entries.c.Type, entries.c.Invoice)
    )
    return await build_csv(db, statement, actor.center)


def select_entries(
    entry_type: str,
    instant: SQLColumnExpression[datetime | None],
    amount: SQLColumnExpression[Decimal],
    staff_id: SQLColumnExpression[UUID | None],
) -> AnySelect:
    return (
        select(
            instant.label("Date"),
            literal(entry_type).label("Type"),
            Invoice.number.label("Invoice"),
            Invoice.bill_to_name.label("Member"),
            Invoice.bill_to_company.label("Company"),
            Payment.method.label("Method"),
            Payment.provider_payment_id.label("Reference"),
            Payment.currency.label("Currency"),
            amount.label("Amount"),
            Member.name.label("Recorded by"),
        )
        .join_from(Payment, Invoice)
        .outerjoin(Member, Member.id == staff_id)
        .where(Payment.status == PaymentStatus.SUCCEEDED, Payment.method != PaymentMethod.CREDIT)
    )
