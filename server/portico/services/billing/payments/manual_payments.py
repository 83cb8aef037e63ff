"""Records and reverses received money on one invoice for staff, and previews any received payment."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ErrorCode
from portico.core.errors import RuleError
from portico.models.company import Company
from portico.models.invoice import Invoice
from portico.models.money_movement import MovementKind
from portico.models.payment import Payment
from portico.schemas.billing.money_movements import (
    AllocationPreview,
    PaymentPreview,
    PaymentPreviewRequest,
)
from portico.schemas.billing.payments import ManualPaymentRequest, PaymentResponse
from portico.services.audit import audit_log
from portico.services.billing import billing_notifications
from portico.services.billing.credit import allocations, amounts, money_movements, reversals
from portico.services.billing.credit.allocations import Allocation
from portico.services.billing.credit.money_movements import NotReversibleError
from portico.services.billing.invoices import invoice_queries
from portico.services.billing.payments import payment_records
from portico.services.common import companies, locks, records
from portico.services.common.actor import Actor

MAX_DAYS_BEFORE_INVOICE = 60


class AmountExceedsBalanceError(RuleError):
    code = ErrorCode.AMOUNT_EXCEEDS_BALANCE
    field = "amount"


class PaymentDateTooEarlyError(RuleError):
    code = ErrorCode.PAYMENT_DATE_TOO_EARLY
    field = "receivedOn"


async def record_payment(
    db: AsyncSession, *, actor: Actor, invoice_id: UUID, request: ManualPaymentRequest
) -> PaymentResponse:
    invoice = await locks.lock_company_record(db, Invoice, invoice_id)
    payment_records.check_payable(invoice)
    await payment_records.check_no_pending_payment(db, invoice_id=invoice_id)
    if request.amount > invoice.balance:
        raise AmountExceedsBalanceError(f"amount={request.amount} exceeds balance={invoice.balance}")
    # An invoice of 1.0.0 can have a fractional balance in any currency.
    if request.amount < invoice.balance:
        amounts.check_minor_unit(request.amount, invoice.currency, field="amount")
    earliest_date = invoice.issued_at - timedelta(days=MAX_DAYS_BEFORE_INVOICE)
    if request.received_on and request.received_on < earliest_date:
        raise PaymentDateTooEarlyError(f"receivedOn={request.received_on} is before {earliest_date}")
    movement = await money_movements.create_movement(
        db, actor=actor, company_id=invoice.company_id, kind=MovementKind.PAYMENT, request=request
    )
    payment = allocations.pay_from_movement(
        db, Allocation(invoice, request.amount), movement=movement, now=actor.now
    )
    await money_movements.post_movement(db, movement=movement, now=actor.now)
    recipient = await companies.get_recipient(db, company_id=invoice.company_id)
    billing_notifications.notify_payment_received(
        db, payment=payment, invoice=invoice, recipient=recipient, now=actor.now
    )
    await audit_log.add_event(db, actor, AuditAction.PAYMENT_RECORDED, payment)
    return PaymentResponse.model_validate(payment)


async def preview_company_payment(
    db: AsyncSession, *, actor: Actor, company_id: UUID, request: PaymentPreviewRequest
) -> PaymentPreview:
    company = await records.get_record(db, Company, company_id)
    condition = Invoice.company_id == company.id
    if request.invoice_id:
        condition &= Invoice.id == request.invoice_id
    parts = await allocations.split_amount(db, condition, amount=request.amount)
    allocated_amount = sum(part.amount for part in parts)
    balance = (await invoice_queries.get_balance(db, company_id=company.id)).balance
    return PaymentPreview(
        currency=actor.center.currency,
        remaining_balance=balance - allocated_amount,
        allocations=[
            AllocationPreview(
                invoice_id=part.invoice.id,
                invoice_number=part.invoice.number,
                period_start=part.invoice.period_start,
                period_end=part.invoice.period_end,
                amount=part.amount,
                remaining_balance=part.invoice.balance - part.amount,
            )
            for part in parts
        ],
        credit_amount=request.amount - allocated_amount,
    )


def is_reversible(payment: Payment) -> bool:
    return payment.movement_id is not None and payment.reversed_at is None


async def reverse_payment(
    db: AsyncSession, *, actor: Actor, invoice_id: UUID, payment_id: UUID
) -> PaymentResponse:
    """Reverse all of the received money that the payment is a part of."""
    invoice = await locks.lock_company_record(db, Invoice, invoice_id)
    payment = await payment_records.get_invoice_payment(db, invoice_id=invoice.id, payment_id=payment_id)
    if payment.movement_id is None:
        raise NotReversibleError(
            f"payment_id={payment_id} has method={payment.method} and status={payment.status}"
        )
    await reversals.reverse_movement(db, actor=actor, movement_id=payment.movement_id)
    return PaymentResponse.model_validate(payment)
