"""Payment reminders, scheduled or sent by staff, and resending an invoice."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError
from portico.models.invoice import IS_OPEN, Invoice, InvoiceStatus
from portico.models.payment import HAS_PENDING_PAYMENT
from portico.models.ticket import IS_TICKET_OPEN, Ticket
from portico.schemas.billing.reminders import DeliveryResponse
from portico.services.audit import audit_log
from portico.services.billing import billing_notifications
from portico.services.billing.credit.unapplied_credit import COMPANY_HAS_CREDIT
from portico.services.billing.payments import payment_records
from portico.services.common import companies, events, locks
from portico.services.common.actor import Actor
from portico.services.common.center import get_center
from portico.services.common.companies import Recipient
from portico.services.common.runtime import Runtime

# After the due date.
REMINDER_OFFSETS = (timedelta(days=1), timedelta(days=7), timedelta(days=14))
# A scheduled reminder that was missed by more than this is skipped.
MAX_REMINDER_DELAY = timedelta(days=2)
# In the center's time zone, so that no push arrives at night.
REMINDER_HOURS = range(9, 20)

HAS_OPEN_TICKET = exists().where(Ticket.invoice_id == Invoice.id, IS_TICKET_OPEN)
IS_SCHEDULE_PAUSED = HAS_PENDING_PAYMENT | HAS_OPEN_TICKET | COMPANY_HAS_CREDIT


class AlreadyRemindedError(ConflictError):
    code = ErrorCode.ALREADY_REMINDED


class AlreadyResentError(ConflictError):
    code = ErrorCode.ALREADY_RESENT


class InvoiceVoidError(ConflictError):
    code = ErrorCode.INVOICE_VOID


class NothingOverdueError(ConflictError):
    code = ErrorCode.NOTHING_OVERDUE


class NoBillingRecipientError(ConflictError):
    code = ErrorCode.NO_BILLING_RECIPIENT


def match_due_reminders(today: date) -> ColumnElement[bool]:
    """Match invoices that have had no reminder, not from staff either, since a recent scheduled date."""
    is_due = or_(
        *(
            Invoice.due_date.between(today - offset - MAX_REMINDER_DELAY, today - offset)
            & (Invoice.reminded_on.is_(None) | (Invoice.reminded_on < Invoice.due_date + offset.days))
            for offset in REMINDER_OFFSETS
        )
    )
    return IS_OPEN & is_due & ~IS_SCHEDULE_PAUSED


async def send_scheduled_reminders(runtime: Runtime) -> None:
    now = runtime.adapters.clock()
    async with runtime.begin_transaction() as db:
        local_now = now.astimezone((await get_center(db)).zone)
        if local_now.hour not in REMINDER_HOURS:
            return
        today = local_now.date()
        select_due_ids = select(Invoice.id).where(match_due_reminders(today))
        invoice_ids = (await db.scalars(select_due_ids)).all()
    for invoice_id in invoice_ids:
        async with runtime.begin_transaction() as db:
            invoice = await locks.lock_company_record(db, Invoice, invoice_id)
            recipient = await companies.get_recipient(db, company_id=invoice.company_id)
            if recipient.addresses and await db.scalar(select_due_ids.where(Invoice.id == invoice_id)):
                queue_reminder(db, invoice=invoice, recipient=recipient, today=today, now=now)


async def remind_invoice(db: AsyncSession, *, actor: Actor, invoice_id: UUID) -> DeliveryResponse:
    invoice = await locks.lock_company_record(db, Invoice, invoice_id)
    payment_records.check_payable(invoice)
    return await send_staff_reminders(
        db, actor=actor, company_id=invoice.company_id, condition=Invoice.id == invoice_id
    )


async def remind_company(db: AsyncSession, *, actor: Actor, company_id: UUID) -> DeliveryResponse:
    """Send a reminder for each invoice that is past its due date."""
    await locks.lock_company(db, company_id=company_id)
    is_late = (Invoice.company_id == company_id) & IS_OPEN & (Invoice.due_date < actor.today)
    if not await db.scalar(select(exists().where(is_late))):
        raise NothingOverdueError(f"company_id={company_id} has no open invoice due before {actor.today}")
    return await send_staff_reminders(db, actor=actor, company_id=company_id, condition=is_late)


async def send_staff_reminders(
    db: AsyncSession, *, actor: Actor, company_id: UUID, condition: ColumnElement[bool]
) -> DeliveryResponse:
    """Skip invoices with a pending payment or a reminder today, and raise if that leaves none."""
    statement = select(Invoice).where(condition, ~HAS_PENDING_PAYMENT).order_by(Invoice.sequence)
    unpaid_invoices = (await db.scalars(statement)).all()
    if not unpaid_invoices:
        raise payment_records.PaymentPendingError(f"company_id={company_id} has a pending payment")
    invoices = [invoice for invoice in unpaid_invoices if invoice.reminded_on != actor.today]
    if not invoices:
        raise AlreadyRemindedError(f"company_id={company_id} was already reminded on {actor.today}")
    recipient = await get_reachable_recipient(db, company_id=company_id)
    for invoice in invoices:
        queue_reminder(db, invoice=invoice, recipient=recipient, today=actor.today, now=actor.now)
        await audit_log.add_event(db, actor, AuditAction.REMINDER_SENT, invoice)
    return DeliveryResponse(invoice_count=len(invoices))


def queue_reminder(
    db: AsyncSession, *, invoice: Invoice, recipient: Recipient, today: date, now: datetime
) -> None:
    invoice.reminded_on = today
    billing_notifications.notify_payment_due(db, invoice=invoice, recipient=recipient, today=today, now=now)
    events.publish_company_change(db, ChangeEvent.INVOICE, company_id=invoice.company_id)


async def resend_invoice(db: AsyncSession, *, actor: Actor, invoice_id: UUID) -> DeliveryResponse:
    invoice = await locks.lock_company_record(db, Invoice, invoice_id)
    if invoice.status == InvoiceStatus.VOID:
        raise InvoiceVoidError(f"invoice_id={invoice_id} is void")
    if invoice.resent_on == actor.today:
        raise AlreadyResentError(f"invoice_id={invoice_id} was already resent on {actor.today}")
    recipient = await get_reachable_recipient(db, company_id=invoice.company_id)
    invoice.resent_on = actor.today
    billing_notifications.notify_invoice_issued(
        db, invoice=invoice, recipient=recipient, now=actor.now, title="Copy of your invoice"
    )
    await audit_log.add_event(db, actor, AuditAction.INVOICE_RESENT, invoice)
    events.publish_company_change(db, ChangeEvent.INVOICE, company_id=invoice.company_id)
    return DeliveryResponse(invoice_count=1)


async def get_reachable_recipient(db: AsyncSession, *, company_id: UUID) -> Recipient:
    recipient = await companies.get_recipient(db, company_id=company_id)
    if not recipient.addresses:
        raise NoBillingRecipientError(f"company_id={company_id} has no billing contact and no billing e-mail")
    return recipient
