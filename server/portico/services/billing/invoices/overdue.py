from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent
from portico.models.invoice import Invoice, InvoiceStatus
from portico.services.common import events, locks
from portico.services.common.center import get_center
from portico.services.common.runtime import Runtime


async def mark_overdue_invoices(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as db:
        today = (await get_center(db)).get_date(runtime.adapters.clock())
        invoice_ids = await db.scalars(
            select(Invoice.id).where(Invoice.status == InvoiceStatus.UNPAID, Invoice.due_date < today)
        )
    for invoice_id in invoice_ids:
        async with runtime.begin_transaction() as db:
            await mark_overdue_if_unpaid(db, invoice_id=invoice_id)


async def mark_overdue_if_unpaid(db: AsyncSession, *, invoice_id: UUID) -> None:
    invoice = await locks.lock_company_record(db, Invoice, invoice_id)
    if invoice.status != InvoiceStatus.UNPAID:
        return
    invoice.status = InvoiceStatus.OVERDUE
    events.publish_company_change(db, ChangeEvent.INVOICE, company_id=invoice.company_id)
