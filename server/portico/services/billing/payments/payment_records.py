"""What card payments and the payments that staff record share."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import ConflictError, NotFoundError
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.member import Member
from portico.models.payment import IS_PENDING, Payment
from portico.services.billing import billing_notifications

SELECT_PAYMENTS = (
    select(Payment)
    .where(Payment.invoice_id == bindparam("invoice_id"))
    .order_by(Payment.created_at.desc(), Payment.id)
)
SELECT_HAS_PENDING_PAYMENT = select(exists().where(Payment.invoice_id == bindparam("invoice_id"), IS_PENDING))
LOCK_INVOICE = (
    select(Invoice, Member)
    .join(Member, Member.id == Invoice.member_id)
    .where(Invoice.id == bindparam("invoice_id"))
    .with_for_update(of=Invoice)
)


class InvoiceNotPayableError(ConflictError):
    code = "invoice_not_payable"


class PaymentPendingError(ConflictError):
    code = "payment_pending"


async def get_own_payment(db: AsyncSession, *, member_id: UUID, payment_id: UUID) -> Payment:
    statement = select(Payment).join(Invoice).where(Payment.id == payment_id, Invoice.member_id == member_id)
    payment = await db.scalar(statement)
    if payment is None:
        raise NotFoundError(f"payment_id={payment_id} does not exist")
    return payment


async def list_payments(db: AsyncSession, *, invoice_id: UUID) -> Sequence[Payment]:
    return (await db.scalars(SELECT_PAYMENTS, {"invoice_id": invoice_id})).all()


async def lock_invoice(db: AsyncSession, *, invoice_id: UUID) -> tuple[Invoice, Member]:
    """Return the invoice and its member. Every change to an invoice's payments holds this row lock."""
    row = (await db.execute(LOCK_INVOICE, {"invoice_id": invoice_id})).first()
    if row is None:
        raise NotFoundError(f"invoice_id={invoice_id} does not exist")
    return row.Invoice, row.Member


def check_payable(invoice: Invoice) -> None:
    if not invoice.is_open:
        raise InvoiceNotPayableError(f"invoice_id={invoice.id} has status={invoice.status}")


async def check_no_pending_payment(db: AsyncSession, *, invoice_id: UUID) -> None:
    if await db.scalar(SELECT_HAS_PENDING_PAYMENT, {"invoice_id": invoice_id}):
        raise PaymentPendingError(f"invoice_id={invoice_id} has a pending payment")


def credit_payment(
    db: AsyncSession, *, payment: Payment, invoice: Invoice, member: Member, now: datetime
) -> None:
    """Add a succeeded payment to its locked invoice and queue the receipt. A void invoice stays void."""
    invoice.paid_amount += payment.amount
    if invoice.is_open and invoice.paid_amount >= invoice.total:
        invoice.status = InvoiceStatus.PAID
    billing_notifications.notify_payment_received(
        db, payment=payment, invoice=invoice, member=member, now=now
    )
