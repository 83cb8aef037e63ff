"""Builds the accountant's CSV files of payments, refunds and deposits. A column's label is its header."""

from sqlalchemy import ColumnElement, Subquery, Text, case, func, literal, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.selectable import LateralFromClause

from portico.core.pagination import AnySelect
from portico.models.company import Company
from portico.models.invoice import Invoice
from portico.models.member import Member
from portico.models.payment import Payment
from portico.schemas.billing.reports import MoneyFigure
from portico.services.billing.reports import money_entries
from portico.services.billing.reports.periods import Period
from portico.services.common.actor import Actor
from portico.services.common.csv_files import build_csv

ALLOCATED_AMOUNT = Payment.amount - Payment.excess_amount


async def export_payments(db: AsyncSession, *, actor: Actor, period: Period) -> bytes:
    """Write a row for each invoice that received money paid, and one without an invoice for the rest."""
    entries = money_entries.select_entries(MoneyFigure.COLLECTED, period)
    parts = select_parts(entries)
    statement = (
        select_rows(entries, entry_type=entries.c.kind)
        .add_columns(
            Invoice.number.label("Invoice"),
            Invoice.bill_to_name.label("Member"),
            func.coalesce(Invoice.bill_to_company, Company.name).label("Company"),
            entries.c.method.label("Method"),
            entries.c.reference.label("Reference"),
            entries.c.currency.label("Currency"),
            case((entries.c.is_reversal, -parts.c.amount), else_=parts.c.amount).label("Amount"),
            Member.name.label("Recorded by"),
        )
        .join(parts, parts.c.amount > 0)
        .outerjoin(Invoice, Invoice.id == parts.c.invoice_id)
        .order_by(Invoice.sequence)
    )
    return await build_csv(db, statement, actor.center)


def select_parts(entries: Subquery) -> LateralFromClause:
    """Split an entry's money into what each invoice got, and what became credit."""
    allocations = select(Payment.invoice_id, ALLOCATED_AMOUNT.label("amount"))
    credit = select(null(), func.abs(entries.c.amount) - func.coalesce(func.sum(ALLOCATED_AMOUNT), 0))
    return union_all(
        *(
            part.where(Payment.movement_id == entries.c.id).correlate(entries)
            for part in (allocations, credit)
        )
    ).lateral()


async def export_credit_payments(db: AsyncSession, *, actor: Actor, period: Period) -> bytes:
    entries = money_entries.select_entries(MoneyFigure.PAID_FROM_CREDIT, period)
    statement = select_rows(entries, entry_type=literal("payment")).add_columns(
        entries.c.invoice_number.label("Invoice"),
        Company.name.label("Company"),
        entries.c.currency.label("Currency"),
        entries.c.amount.label("Amount"),
    )
    return await build_csv(db, statement, actor.center)


async def export_movements(db: AsyncSession, *, actor: Actor, period: Period, figure: MoneyFigure) -> bytes:
    entries = money_entries.select_entries(figure, period)
    statement = select_rows(entries, entry_type=entries.c.kind).add_columns(
        Company.name.label("Company"),
        entries.c.method.label("Method"),
        entries.c.reference.label("Reference"),
        entries.c.currency.label("Currency"),
        entries.c.amount.label("Amount"),
        Member.name.label("Recorded by"),
    )
    return await build_csv(db, statement, actor.center)


def select_rows(entries: Subquery, *, entry_type: ColumnElement[str]) -> AnySelect:
    """Select the first two columns, joined to the company and to the staff member who recorded the entry."""
    return (
        select(
            entries.c.occurred_at.label("Date"),
            case((entries.c.is_reversal, "reversal"), else_=entry_type.cast(Text)).label("Type"),
        )
        .join_from(entries, Company, Company.id == entries.c.company_id)
        .outerjoin(Member, Member.id == entries.c.staff_id)
        .order_by(entries.c.occurred_at, entries.c.is_reversal, entries.c.id)
    )
