"""The pushes and e-mails about invoices and payments. The e-mail is sent whatever the member's toggle."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import DeepLink
from portico.core.money import format_money
from portico.documents.formatting import format_date, format_period
from portico.models.invoice import Invoice
from portico.models.member import Member
from portico.models.payment import FailureKind, Payment
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent


def notify_invoice_issued(db: AsyncSession, *, invoice: Invoice, member: Member, now: datetime) -> None:
    summary = f"Invoice {invoice.number} for {format_money(invoice.total, invoice.currency)}"
    push = PushContent("New invoice", summary, DeepLink.INVOICE, invoice.id)
    details = f"Your invoice for {format_period(invoice.period_start, invoice.period_end)} is attached."
    queue_push_and_email(
        db, push=push, details=details, invoice=invoice, member=member, now=now, attach_pdf=True
    )


def notify_invoice_overdue(db: AsyncSession, *, invoice: Invoice, member: Member, now: datetime) -> None:
    summary = f"Invoice {invoice.number} was due on {format_date(invoice.due_date)}"
    push = PushContent("Invoice overdue", summary, DeepLink.INVOICE, invoice.id)
    details = f"{summary}. If you have already paid it, let reception know."
    queue_push_and_email(
        db, push=push, details=details, invoice=invoice, member=member, now=now, attach_pdf=True
    )


def notify_invoice_voided(db: AsyncSession, *, invoice: Invoice, member: Member, now: datetime) -> None:
    summary = f"Invoice {invoice.number} was voided"
    push = PushContent("Invoice voided", summary, DeepLink.INVOICE, invoice.id)
    details = f"{summary}.\nReason: {invoice.void_reason}"
    queue_push_and_email(db, push=push, details=details, invoice=invoice, member=member, now=now)


def notify_payment_received(
    db: AsyncSession, *, payment: Payment, invoice: Invoice, member: Member, now: datetime
) -> None:
    description = format_payment(payment, invoice)
    push = PushContent("Payment received", f"Receipt for your {description}", DeepLink.PAYMENT, payment.id)
    details = f"We received your {description}. Thank you."
    if payment.provider_payment_id:
        details += f"\nReference: {payment.provider_payment_id}"
    queue_push_and_email(db, push=push, details=details, invoice=invoice, member=member, now=now)


def notify_payment_failed(
    db: AsyncSession, *, payment: Payment, invoice: Invoice, member: Member, now: datetime
) -> None:
    if payment.failure_kind == FailureKind.DECLINED:
        summary = f"Your {format_payment(payment, invoice)} was declined"
        explanation = f"Reason: {payment.failure_reason or 'The bank gave no reason'}"
    else:
        summary = f"Your {format_payment(payment, invoice)} didn't reach the card provider"
        explanation = "This wasn't a problem with your card."
    push = PushContent("Payment failed", summary, DeepLink.INVOICE, invoice.id)
    details = f"{summary}.\n{explanation}"
    queue_push_and_email(db, push=push, details=details, invoice=invoice, member=member, now=now)


def notify_payment_reversed(
    db: AsyncSession, *, payment: Payment, invoice: Invoice, member: Member, now: datetime
) -> None:
    summary = f"Your {format_payment(payment, invoice)} was reversed"
    push = PushContent("Payment reversed", summary, DeepLink.INVOICE, invoice.id)
    details = f"{summary} by reception, so its receipt no longer applies."
    queue_push_and_email(db, push=push, details=details, invoice=invoice, member=member, now=now)


def queue_push_and_email(
    db: AsyncSession,
    *,
    push: PushContent,
    details: str,
    invoice: Invoice,
    member: Member,
    now: datetime,
    attach_pdf: bool = False,
) -> None:
    """Queue `push`, and an e-mail with the push's body as its subject."""
    # A deleted account keeps its invoices but has no address.
    if member.deleted_at:
        return
    paragraphs = [f"Hello {invoice.bill_to_name},", details, format_balance(invoice)]
    email = EmailContent(push.body, "\n\n".join(paragraphs), invoice.id if attach_pdf else None)
    outbox.queue_push(db, member=member, push=push, now=now)
    # While an amount is due, a receipt too links to the invoice, which shows how to pay.
    deep_link = DeepLink.INVOICE.format(id=invoice.id) if invoice.is_open else push.path
    outbox.queue_email(db, member=member, email=email, now=now, deep_link=deep_link, source_id=invoice.id)


def format_payment(payment: Payment, invoice: Invoice) -> str:
    return f"{format_money(payment.amount, payment.currency)} {payment.method} payment on {invoice.number}"


def format_balance(invoice: Invoice) -> str:
    if invoice.overpaid_amount:
        overpaid_amount = format_money(invoice.overpaid_amount, invoice.currency)
        return f"This invoice is overpaid by {overpaid_amount}. Ask reception about a refund."
    if not invoice.is_open:
        return "There is nothing to pay on this invoice."
    return (
        f"Amount due: {format_money(invoice.balance, invoice.currency)}\n"
        f"Due date: {format_date(invoice.due_date)}"
    )
