"""What a billing run puts on each member's invoice. The preview and the run share it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.member import Member
from portico.services.usage import overage, plan_fees
from portico.services.usage.invoice_drafts import LineDraft
from portico.services.usage.plan_fees import MissingFee

# A plan cannot be removed, and deleting an account invoices its overage, so no other member owes anything.
IS_BILLABLE = Member.plan_id.is_not(None) & Member.deleted_at.is_(None)


@dataclass(frozen=True)
class MonthlyCharges:
    member: Member
    fee: MissingFee | None
    lines: Sequence[LineDraft]


async def fetch_monthly_charges(
    db: AsyncSession, *, members: Sequence[Member], month: date, current_month: date
) -> list[MonthlyCharges]:
    """Return the charges of those `members` who get an invoice.

    An active member whose fee for `month` is already invoiced gets none, so a repeated run leaves their
    newer overage for their next invoice. An inactive member is charged overage alone.
    """
    fees = await plan_fees.fetch_missing_fees(db, member_ids=[member.id for member in members], month=month)
    candidates = [member for member in members if member.id in fees or not member.active]
    unbilled_lines = await overage.fetch_unbilled_lines(
        db, member_ids=[member.id for member in candidates], through_month=current_month
    )
    charges = []
    for member in candidates:
        fee = fees.get(member.id)
        if lines := overage.append_unbilled_lines([fee.line] if fee else [], unbilled_lines[member.id]):
            charges.append(MonthlyCharges(member, fee, lines))
    return charges
