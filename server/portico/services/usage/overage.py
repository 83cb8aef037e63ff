"""Unbilled overage: per member, service and month, the amount due minus the net amount invoiced.

Nothing marks usage as billed, so a void, a cancellation or a plan change needs no further bookkeeping.
"""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Numeric, Text, bindparam, column, func, literal_column, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import calculate_amount
from portico.core.pagination import AnyRow, AnySelect
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import IS_OVERAGE, InvoiceLine
from portico.models.plan import PlanTerms, ServiceCode
from portico.models.usage import UsageEntry
from portico.services.usage.invoice_drafts import LineDraft, sum_amounts

SERVICE_NAMES = {
    ServiceCode.ROOM_HOURS: "room hours",
    ServiceCode.COPIES: "copies",
    ServiceCode.MAIL_ITEMS: "mail items",
    ServiceCode.GUEST_PASSES: "guest passes",
}


def select_service_totals() -> AnySelect:
    """Select what the members in the `member_ids` parameter used and were billed, by month and service."""
    used = select(
        UsageEntry.member_id,
        UsageEntry.month,
        UsageEntry.service_code,
        UsageEntry.quantity.label("used"),
        literal_column("0", Numeric).label("billed_quantity"),
        literal_column("0", Numeric).label("billed_amount"),
    ).where(UsageEntry.member_id.in_(bindparam("member_ids")))
    billed = (
        select(
            InvoiceLine.member_id,
            InvoiceLine.month,
            InvoiceLine.service_code,
            literal_column("0", Numeric),
            InvoiceLine.quantity * func.sign(InvoiceLine.amount),
            InvoiceLine.amount,
        )
        .join(Invoice)
        .where(InvoiceLine.member_id.in_(bindparam("member_ids")), IS_OVERAGE)
        .where(Invoice.status != InvoiceStatus.VOID)
    )
    rows = union_all(used, billed).subquery().c
    key = (rows.member_id, rows.month, rows.service_code)
    sums = (
        func.sum(value).label(value.name) for value in (rows.used, rows.billed_quantity, rows.billed_amount)
    )
    return select(*key, *sums).group_by(*key)


def select_allowance_periods() -> AnySelect:
    """Select each allowance of the members in `member_ids`, with its half-open range of months."""
    next_start_month = func.lead(PlanTerms.start_month).over(
        partition_by=PlanTerms.member_id, order_by=PlanTerms.start_month
    )
    terms = (
        select(PlanTerms, func.coalesce(next_start_month, date.max).label("end_month"))
        .where(PlanTerms.member_id.in_(bindparam("member_ids")))
        .subquery()
    )
    allowances = (
        func.jsonb_to_recordset(terms.c.allowances)
        .table_valued(
            column("service_code", Text), column("included", Numeric), column("unit_price", Numeric)
        )
        .render_derived(with_types=True)
    )
    return select(terms.c.member_id, terms.c.start_month, terms.c.end_month, *allowances.c).join_from(
        terms, allowances, true()
    )


def select_unbilled_overage() -> AnySelect:
    """Price overage in SQL, so that the settled months of a long history are not transferred."""
    totals = select_service_totals().subquery()
    # Inlined, the JSON would be expanded once for each row of totals.
    allowances = select_allowance_periods().cte().prefix_with("MATERIALIZED")
    overage_quantity = func.greatest(totals.c.used - allowances.c.included, 0)
    unbilled_amount = func.round(overage_quantity * allowances.c.unit_price, 2) - totals.c.billed_amount
    is_in_force = (
        (allowances.c.member_id == totals.c.member_id)
        & (allowances.c.service_code == totals.c.service_code)
        & (allowances.c.start_month <= totals.c.month)
        & (allowances.c.end_month > totals.c.month)
    )
    return (
        select(
            totals.c.member_id,
            totals.c.month,
            totals.c.service_code,
            allowances.c.unit_price,
            (overage_quantity - totals.c.billed_quantity).label("quantity"),
            unbilled_amount.label("amount"),
        )
        .join_from(totals, allowances, is_in_force)
        .where(totals.c.month <= bindparam("through_month"), unbilled_amount != 0)
        .order_by(totals.c.month, totals.c.service_code)
    )


SELECT_UNBILLED_OVERAGE = select_unbilled_overage()
SERVICE_TOTALS = select_service_totals().subquery()
SELECT_MONTH_TOTALS = select(SERVICE_TOTALS).where(SERVICE_TOTALS.c.month == bindparam("month"))


async def fetch_month_totals(db: AsyncSession, *, member_id: UUID, month: date) -> Sequence[AnyRow]:
    """Return `service_code`, `used` and `billed_amount` for each service that is used or billed."""
    return (await db.execute(SELECT_MONTH_TOTALS, {"member_ids": [member_id], "month": month})).all()


async def fetch_unbilled_lines(
    db: AsyncSession, *, member_ids: Sequence[UUID], through_month: date
) -> dict[UUID, list[LineDraft]]:
    """Return the charges and credits of each member. Lock the members first if the lines will be issued."""
    lines_by_member: dict[UUID, list[LineDraft]] = {member_id: [] for member_id in member_ids}
    parameters = {"member_ids": member_ids, "through_month": through_month}
    for row in await db.execute(SELECT_UNBILLED_OVERAGE, parameters):
        lines_by_member[row.member_id].append(build_line(row))
    return lines_by_member


def build_line(row: AnyRow) -> LineDraft:
    prefix = "Extra" if row.amount > 0 else "Credit for extra"
    description = f"{prefix} {SERVICE_NAMES[row.service_code]}, {row.month:%B %Y}"
    # After a price change, no quantity at the current price explains the difference.
    if calculate_amount(row.quantity, row.unit_price) != row.amount:
        return LineDraft(
            f"{description} (adjustment)", row.amount, month=row.month, service_code=row.service_code
        )
    unit_price = row.unit_price.copy_sign(row.amount)
    return LineDraft(description, unit_price, abs(row.quantity), row.month, row.service_code)


def append_unbilled_lines(lines: Sequence[LineDraft], unbilled_lines: Sequence[LineDraft]) -> list[LineDraft]:
    """Return `lines`, every charge, and each credit that keeps the subtotal at or above zero."""
    all_lines = [*lines, *(line for line in unbilled_lines if line.amount > 0)]
    for line in unbilled_lines:
        if line.amount < 0 and sum_amounts(all_lines) + line.amount >= 0:
            all_lines.append(line)
    return all_lines


async def append_member_overage(
    db: AsyncSession, lines: Sequence[LineDraft], *, member_id: UUID, through_month: date
) -> list[LineDraft]:
    lines_by_member = await fetch_unbilled_lines(db, member_ids=[member_id], through_month=through_month)
    return append_unbilled_lines(lines, lines_by_member[member_id])
