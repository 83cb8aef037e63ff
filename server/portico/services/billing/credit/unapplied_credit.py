"""Applies credit that exists beside an open invoice, as the upgrade leaves an overpayment of 1.0.0."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent
from portico.models.credit import CreditEntry
from portico.models.invoice import IS_OPEN, Invoice
from portico.models.payment import HAS_PENDING_PAYMENT
from portico.services.billing import billing_notifications
from portico.services.billing.credit import credit_ledger
from portico.services.common import companies, events, locks
from portico.services.common.runtime import Runtime

# For a statement that selects from invoices.
COMPANY_HAS_CREDIT = Invoice.company_id.in_(
    select(CreditEntry.company_id).group_by(CreditEntry.company_id).having(func.sum(CreditEntry.amount) > 0)
)


async def pay_open_invoices(runtime: Runtime) -> None:
    statement = select(Invoice.id).where(IS_OPEN, COMPANY_HAS_CREDIT, ~HAS_PENDING_PAYMENT)
    async with runtime.begin_transaction() as db:
        invoice_ids = (await db.scalars(statement.order_by(Invoice.due_date, Invoice.sequence))).all()
    for invoice_id in invoice_ids:
        async with runtime.begin_transaction() as db:
            await pay_open_invoice(db, invoice_id=invoice_id, now=runtime.adapters.clock())


async def pay_open_invoice(db: AsyncSession, *, invoice_id: UUID, now: datetime) -> None:
    invoice = await locks.lock_company_record(db, Invoice, invoice_id)
    old_balance = invoice.balance
    credit = await credit_ledger.get_credit(db, company_id=invoice.company_id)
    await credit_ledger.pay_from_credit(db, Invoice.id == invoice_id, amount=credit, now=now)
    if amount := old_balance - invoice.balance:
        recipient = await companies.get_recipient(db, company_id=invoice.company_id)
        billing_notifications.notify_credit_applied(
            db, amount=amount, invoice=invoice, recipient=recipient, now=now
        )
        events.publish_company_change(db, ChangeEvent.INVOICE, company_id=invoice.company_id)
