from datetime import timedelta

from dev.demo.context import DemoContext
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.payment import Payment, PaymentStatus


async def pay_invoice(context: DemoContext, invoice: Invoice) -> None:
    paid_at = context.get_instant(invoice.issued_at + timedelta(days=context.random.randint(1, 12)), "10:15")
    context.db.add(
        Payment(
            invoice_id=invoice.id,
            amount=invoice.total,
            currency=invoice.currency,
            status=PaymentStatus.SUCCEEDED,
            provider_payment_id=f"ch_{context.random.getrandbits(24):06X}",
            created_at=paid_at,
            settled_at=paid_at,
        )
    )
    invoice.paid_amount = invoice.total
    invoice.status = InvoiceStatus.PAID
    await context.db.flush()


async def void_invoice(context: DemoContext, invoice: Invoice) -> None:
    invoice.status = InvoiceStatus.VOID
    await context.db.flush()
