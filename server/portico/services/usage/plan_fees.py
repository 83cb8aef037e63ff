"""A member has at most one plan fee line per month on invoices that are not void."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.pagination import AnySelect
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import IS_PLAN_FEE, InvoiceLine
from portico.models.member import Member
from portico.services.usage import plan_terms
from portico.services.usage.invoice_drafts import LineDraft


@dataclass(frozen=True)
class MissingFee:
    line: LineDraft
    # Of the latest fee line of an earlier month; None if there is none.
    previous_month: date | None
    previous_description: str | None
    previous_amount: Decimal | None


def select_missing_fees() -> AnySelect:
    terms = plan_terms.select_terms(Member.id, bindparam("month")).lateral()
    latest_fee = (
        select(InvoiceLine.month, InvoiceLine.description, InvoiceLine.amount)
        .join(Invoice)
        .where(InvoiceLine.member_id == Member.id, IS_PLAN_FEE, InvoiceLine.month <= bindparam("month"))
        .where(Invoice.status != InvoiceStatus.VOID)
        .order_by(InvoiceLine.month.desc())
        .limit(1)
        .lateral()
    )
    return (
        select(Member.id, terms.c.plan_name, terms.c.monthly_fee, *latest_fee.c)
        .join_from(Member, terms, true())
        .outerjoin(latest_fee, true())
        .where(Member.id.in_(bindparam("member_ids")), Member.active)
        .where(latest_fee.c.month.is_distinct_from(bindparam("month")))
    )


SELECT_MISSING_FEES = select_missing_fees()


async def fetch_missing_fees(
    db: AsyncSession, *, member_ids: Sequence[UUID], month: date
) -> dict[UUID, MissingFee]:
    """Return the fee of each active member who has a plan in `month` and no fee line for it.

    Lock the members first if the fees will be issued.
    """
    rows = await db.execute(SELECT_MISSING_FEES, {"member_ids": member_ids, "month": month})
    return {
        row.id: MissingFee(
            build_fee_line(row.plan_name, row.monthly_fee, month), row.month, row.description, row.amount
        )
        for row in rows
    }


async def find_missing_fee_line(db: AsyncSession, *, member_id: UUID, period_start: date) -> LineDraft | None:
    fees = await fetch_missing_fees(db, member_ids=[member_id], month=period_start.replace(day=1))
    return fees[member_id].line if fees else None


def build_fee_line(plan_name: str, monthly_fee: Decimal, month: date | None) -> LineDraft:
    return LineDraft(f"{plan_name} plan", monthly_fee, month=month)
