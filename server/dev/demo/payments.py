from datetime import datetime, timedelta

from sqlalchemy import select

from dev.demo.context import DemoContext
from dev.fake_gateway import STALLED_TOKEN
from portico.models.invoice import IS_OPEN, Invoice
from portico.models.payment import Payment, PaymentMethod, PaymentStatus
from portico.schemas.billing.desk_invoices import VoidInvoiceRequest
from portico.schemas.billing.payments import CardPaymentRequest, ManualPaymentRequest
from portico.services.billing.invoices import voiding
from portico.services.billing.payments import card_payments, manual_payments, settlement
from portico.services.common.runtime import get_runtime

STALLED_PAYER_EMAIL = "quinn@looproad.example"
MAX_PAYMENT_DELAY_DAYS = 12
METHOD_WEIGHTS = {PaymentMethod.CARD: 6, PaymentMethod.TRANSFER: 3, PaymentMethod.CHECK: 1}
REFERENCE_FORMATS = {
    PaymentMethod.CARD: "ch_{:06X}",
    PaymentMethod.TRANSFER: "ACH {}",
    PaymentMethod.CHECK: "No. {}",
}


async def pay_invoice(context: DemoContext, invoice: Invoice) -> None:
    past_day_count = (context.today - invoice.issued_at).days - 1
    delay_days = context.random.randint(1, max(1, min(MAX_PAYMENT_DELAY_DAYS, past_day_count)))
    paid_on = invoice.issued_at + timedelta(days=delay_days)
    paid_at = min(context.get_instant(paid_on, "10:15"), context.now)
    [method] = context.random.choices(list(METHOD_WEIGHTS), list(METHOD_WEIGHTS.values()))
    reference = REFERENCE_FORMATS[method].format(context.random.getrandbits(24))
    if method == PaymentMethod.CARD:
        await pay_by_card(context, invoice, charge_id=reference, paid_at=paid_at)
        return
    request = ManualPaymentRequest(amount=invoice.balance, method=method.value, reference=reference)
    actor = context.build_actor(context.staff_member, paid_at)
    await manual_payments.record_payment(context.db, actor=actor, invoice_id=invoice.id, request=request)


async def pay_by_card(context: DemoContext, invoice: Invoice, *, charge_id: str, paid_at: datetime) -> None:
    payment = Payment(
        invoice_id=invoice.id,
        company_id=invoice.company_id,
        amount=invoice.balance,
        currency=invoice.currency,
        method=PaymentMethod.CARD,
        status=PaymentStatus.SUCCEEDED,
        provider_payment_id=charge_id,
        created_at=paid_at,
        settled_at=paid_at,
    )
    context.db.add(payment)
    await settlement.apply_charge(context.db, payment=payment, invoice=invoice, now=paid_at)


async def void_invoice(context: DemoContext, invoice: Invoice) -> None:
    actor = context.build_actor(context.staff_member, context.get_instant(invoice.issued_at, "09:30"))
    request = VoidInvoiceRequest(reason="Issued by mistake")
    await voiding.void_invoice(context.db, actor=actor, invoice_id=invoice.id, request=request)


async def seed_stalled_payment(context: DemoContext) -> None:
    member = context.members_by_email[STALLED_PAYER_EMAIL]
    statement = select(Invoice).where(Invoice.company_id == member.company_id, IS_OPEN)
    invoice = (await context.db.scalars(statement.order_by(Invoice.sequence).limit(1))).one()
    await card_payments.start_payment(
        context.db,
        gateway=card_payments.get_gateway(get_runtime(context.db)),
        actor=context.build_actor(member, context.now - timedelta(hours=2)),
        invoice_id=invoice.id,
        request=CardPaymentRequest(amount=invoice.balance, card_token=STALLED_TOKEN),
    )
