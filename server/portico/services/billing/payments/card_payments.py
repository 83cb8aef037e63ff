"""Starts card payments. The pending payment is committed before the gateway is called."""

import asyncio
import logging
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters.payment_gateway import (
    CARD_FORM_TIMEOUT_SECONDS,
    CHARGE_TIMEOUT_SECONDS,
    CardFormRequest,
    ChargeRequest,
    PaymentGateway,
    describe_error,
    validate_charge,
)
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.database import translate_violation
from portico.core.errors import ConflictError, UnavailableError
from portico.models.invoice import Invoice
from portico.models.payment import ONE_PENDING_CONSTRAINT, Payment, PaymentStatus
from portico.schemas.billing.payments import CardFormResponse, CardPaymentRequest, PaymentResponse
from portico.services.billing.payments import settlement
from portico.services.billing.payments.payment_records import (
    PaymentPendingError,
    build_return_url,
    check_payable,
)
from portico.services.common import events, locks, records
from portico.services.common.actor import Actor
from portico.services.common.runtime import Runtime, start_after_commit

logger = logging.getLogger(__name__)


class CardsNotAcceptedError(ConflictError):
    code = ErrorCode.CARDS_NOT_ACCEPTED


class CardFormUnavailableError(UnavailableError):
    code = ErrorCode.CARD_FORM_UNAVAILABLE


class BalanceChangedError(ConflictError):
    code = ErrorCode.BALANCE_CHANGED


def get_gateway(runtime: Runtime) -> PaymentGateway:
    if runtime.adapters.payment_gateway is None:
        raise CardsNotAcceptedError("PAYMENT_GATEWAY is not set")
    return runtime.adapters.payment_gateway


async def render_card_form(runtime: Runtime, *, actor: Actor, invoice_id: UUID) -> CardFormResponse:
    gateway = get_gateway(runtime)
    async with runtime.begin_transaction() as db:
        invoice = await records.get_own_document(db, Invoice, invoice_id, actor=actor)
    check_payable(invoice)
    request = CardFormRequest(
        amount=invoice.balance, currency=invoice.currency, cardholder_name=actor.member.name
    )
    try:
        html = await asyncio.wait_for(gateway.render_card_form(request), CARD_FORM_TIMEOUT_SECONDS)
        return CardFormResponse(html=html)
    except Exception as error:
        logger.warning("render_card_form raised %s for invoice_id=%s", describe_error(error), invoice.id)
        raise CardFormUnavailableError("the payment gateway returned no card form") from None


async def start_payment(
    db: AsyncSession, *, gateway: PaymentGateway, actor: Actor, invoice_id: UUID, request: CardPaymentRequest
) -> PaymentResponse:
    await records.get_own_document(db, Invoice, invoice_id, actor=actor)
    invoice = await locks.lock_company_record(db, Invoice, invoice_id)
    check_payable(invoice)
    if request.amount != invoice.balance:
        raise BalanceChangedError(f"amount={request.amount} differs from balance={invoice.balance}")
    payment = Payment(
        invoice_id=invoice.id,
        company_id=invoice.company_id,
        amount=invoice.balance,
        currency=invoice.currency,
        status=PaymentStatus.PENDING,
        started_by=actor.member.id,
        created_at=actor.now,
    )
    db.add(payment)
    conflict = PaymentPendingError(f"invoice_id={invoice.id} has a pending payment")
    with translate_violation(ONE_PENDING_CONSTRAINT, conflict):
        await db.flush()
    charge_request = ChargeRequest(
        invoice_id=invoice.id,
        payment_id=payment.id,
        amount=payment.amount,
        currency=payment.currency,
        card_token=request.card_token,
        return_url=build_return_url(db, invoice_id=invoice.id),
    )
    events.publish_company_change(db, ChangeEvent.INVOICE, company_id=invoice.company_id)
    start_after_commit(db, lambda runtime: run_charge(runtime, gateway, charge_request))
    return PaymentResponse.model_validate(payment)


async def run_charge(runtime: Runtime, gateway: PaymentGateway, request: ChargeRequest) -> None:
    """Charge the card. Without a response from the gateway, leave the payment pending for the reconciler."""
    try:
        result = await asyncio.wait_for(gateway.create_charge(request), CHARGE_TIMEOUT_SECONDS)
        charge = validate_charge(result)
    except Exception as error:
        logger.warning("create_charge raised %s for payment_id=%s", describe_error(error), request.payment_id)
        return
    await settlement.record_charge(
        runtime, invoice_id=request.invoice_id, payment_id=request.payment_id, charge=charge
    )
