from datetime import timedelta

from dev.demo.context import DemoContext
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.payment import Payment, PaymentMethod, PaymentStatus
from portico.schemas.billing.desk_invoices import VoidInvoiceRequest
from portico.services.billing.invoices import voiding

METHOD_WEIGHTS = {PaymentMethod.CARD: 6, PaymentMethod.TRANSFER: 3, PaymentMethod.CHECK: 1}
REFERENCE_FORMATS = {
    PaymentMethod.CARD: "ch_{:06X}",
    PaymentMethod.TRANSFER: "ACH {}",
    PaymentMethod.CHECK: "No. {}",
}


async def pay_invoice(context: DemoContext, invoice: Invoice) -> None:
    paid_on = invoice.issued_at + timedelta(days=context.random.randint(1, 12))
    paid_at = min(context.get_instant(paid_on, "10:15"), context.now)
    [method] = context.random.choices(list(METHOD_WEIGHTS), list(METHOD_WEIGHTS.values()))
    context.db.add(
        Payment(
            invoice_id=invoice.id,
            company_id=invoice.company_id,
            amount=invoice.total,
            currency=invoice.currency,
            method=method,
            status=PaymentStatus.SUCCEEDED,
            provider_payment_id=REFERENCE_FORMATS[method].format(context.random.getrandbits(24)),
            created_at=paid_at,
            settled_at=paid_at,
            recorded_by=None if method == PaymentMethod.CARD else context.staff_member.id,
        )
    )
    invoice.paid_amount = invoice.total
    invoice.status = InvoiceStatus.PAID
    await context.db.flush()


async def void_invoice(context: DemoContext, invoice: Invoice) -> None:
    actor = context.build_actor(context.staff_member, context.get_instant(invoice.issued_at, "09:30"))
    request = VoidInvoiceRequest(reason="Issued by mistake")
    await voiding.void_invoice(context.db, actor=actor, invoice_id=invoice.id, request=request)
