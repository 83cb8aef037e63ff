from sqlalchemy import select, update
from sqlalchemy.orm import aliased

from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.member import Member
from portico.services.billing import billing_notifications
from portico.services.common import events
from portico.services.common.center import get_center
from portico.services.common.runtime import Runtime


async def mark_overdue_invoices(runtime: Runtime) -> None:
    """Only the run whose conditional UPDATE changes an invoice queues its reminder, so there is one."""
    now = runtime.adapters.clock()
    async with runtime.begin_transaction() as db:
        center = await get_center(db)
        updated_rows = (
            update(Invoice)
            .where(Invoice.status == InvoiceStatus.UNPAID, Invoice.due_date < center.get_date(now))
            .values(status=InvoiceStatus.OVERDUE)
            .returning(Invoice)
            .cte()
        )
        overdue_invoice = aliased(Invoice, updated_rows)
        statement = select(overdue_invoice, Member).join(Member, Member.id == overdue_invoice.member_id)
        for invoice, member in await db.execute(statement):
            billing_notifications.notify_invoice_overdue(db, invoice=invoice, member=member, now=now)
            events.publish_change(db, "invoice", member_id=member.id)
