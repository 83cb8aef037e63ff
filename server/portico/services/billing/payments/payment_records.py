"""What card payments and the payments that staff record share."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import DeepLink, ErrorCode
from portico.core.errors import ConflictError, NotFoundError
from portico.models.invoice import Invoice
from portico.models.payment import IS_PENDING, Payment
from portico.schemas.billing.payments import OwnPaymentResponse, PaymentResponse
from portico.services.common import records
from portico.services.common.actor import Actor
from portico.services.common.runtime import get_runtime


class InvoiceNotPayableError(ConflictError):
    code = ErrorCode.INVOICE_NOT_PAYABLE


class PaymentPendingError(ConflictError):
    code = ErrorCode.PAYMENT_PENDING


async def get_own_payment(db: AsyncSession, *, actor: Actor, payment_id: UUID) -> OwnPaymentResponse:
    payment = await db.scalar(
        select(Payment)
        .join(Invoice)
        .where(Payment.id == payment_id, Invoice.company_id == actor.billed_company_id)
    )
    if payment is None:
        raise records.build_not_found_error(Payment, payment_id)
    return OwnPaymentResponse(
        **dict(PaymentResponse.model_validate(payment)),
        action_url=payment.get_action_url(actor.member.id),
        return_url=build_return_url(db, invoice_id=payment.invoice_id),
    )


def build_return_url(db: AsyncSession, *, invoice_id: UUID) -> str:
    """Return the invoice's link page, because a bank's app can end the action step in a browser."""
    return get_runtime(db).settings.build_link_url(DeepLink.INVOICE.format(id=invoice_id))


async def get_invoice_payment(db: AsyncSession, *, invoice_id: UUID, payment_id: UUID) -> Payment:
    payment = await db.get(Payment, payment_id)
    if payment is None or payment.invoice_id != invoice_id:
        raise NotFoundError(f"payment_id={payment_id} does not exist on invoice_id={invoice_id}")
    return payment


async def list_payments(db: AsyncSession, *, invoice_id: UUID) -> Sequence[Payment]:
    statement = select(Payment).where(Payment.invoice_id == invoice_id)
    return (await db.scalars(statement.order_by(Payment.created_at.desc(), Payment.id))).all()


def check_payable(invoice: Invoice) -> None:
    if not invoice.is_open:
        raise InvoiceNotPayableError(f"invoice_id={invoice.id} has status={invoice.status}")


async def check_no_pending_payment(db: AsyncSession, *, invoice_id: UUID) -> None:
    if await db.scalar(select(exists().where(Payment.invoice_id == invoice_id, IS_PENDING))):
        raise PaymentPendingError(f"invoice_id={invoice_id} has a pending payment")
