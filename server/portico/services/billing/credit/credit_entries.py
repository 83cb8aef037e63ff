"""Lists the changes that add up to a company's credit."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import select_count
from portico.core.pagination import fetch_page
from portico.models.credit import CreditEntry, CreditNote
from portico.models.invoice import Invoice
from portico.models.money_movement import MoneyMovement
from portico.models.payment import Payment
from portico.schemas.billing.credit_entries import CreditEntryPage
from portico.services.billing.credit import credit_ledger

SELECT_ENTRIES = (
    select(
        CreditEntry.__table__,
        CreditNote.number.label("credit_note_number"),
        MoneyMovement.kind.label("movement_kind"),
        Payment.invoice_id,
        Invoice.number.label("invoice_number"),
    )
    .select_from(CreditEntry)
    .outerjoin(CreditNote, CreditNote.id == CreditEntry.credit_note_id)
    .outerjoin(MoneyMovement, MoneyMovement.id == CreditEntry.movement_id)
    .outerjoin(Payment, Payment.id == CreditEntry.payment_id)
    .outerjoin(Invoice, Invoice.id == Payment.invoice_id)
)
# Within one instant, credit is added before it is taken.
SORT_KEY = (CreditEntry.created_at, CreditEntry.amount < 0, CreditEntry.id)


async def list_entries(db: AsyncSession, *, company_id: UUID | None, cursor: str | None) -> CreditEntryPage:
    statement = SELECT_ENTRIES.where(CreditEntry.company_id == company_id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return CreditEntryPage(
        **vars(page),
        item_count=await db.scalar(select_count(CreditEntry.company_id == company_id)),
        total=await credit_ledger.get_credit(db, company_id=company_id),
    )
