"""The pushes and e-mails about invoices and payments. The e-mail is sent whatever the member's toggle."""

from dataclasses import replace
from datetime import date, datetime
from decimal import Decimal
from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import DeepLink
from portico.core.money import format_money
from portico.documents.formatting import format_date, format_period
from portico.models.credit import CreditNote
from portico.models.invoice import Invoice
from portico.models.payment import FailureKind, Payment
from portico.services.common.companies import Recipient
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent


def notify_invoice_issued(
    db: AsyncSession, *, invoice: Invoice, recipient: Recipient, now: datetime, title: str = "New invoice"
) -> None:
    summary = f"Invoice {invoice.number} for {format_money(invoice.total, invoice.currency)}"
    push = PushContent(title, summary, DeepLink.INVOICE, invoice.id)
    details = f"Your invoice for {format_period(invoice.period_start, invoice.period_end)} is attached."
    queue_push_and_email(
        db, push=push, details=details, invoice=invoice, recipient=recipient, now=now, attach_pdf=True
    )


def notify_payment_due(
    db: AsyncSession, *, invoice: Invoice, recipient: Recipient, today: date, now: datetime
) -> None:
    title, verb = ("Invoice overdue", "was") if invoice.due_date < today else ("Payment reminder", "is")
    summary = f"Invoice {invoice.number} {verb} due on {format_date(invoice.due_date)}"
    push = PushContent(title, summary, DeepLink.INVOICE, invoice.id)
    details = f"{summary}. If you have already paid it, let reception know."
    queue_push_and_email(
        db, push=push, details=details, invoice=invoice, recipient=recipient, now=now, attach_pdf=True
    )


def notify_invoice_voided(db: AsyncSession, *, invoice: Invoice, recipient: Recipient, now: datetime) -> None:
    summary = f"Invoice {invoice.number} was voided"
    push = PushContent("Invoice voided", summary, DeepLink.INVOICE, invoice.id)
    details = f"{summary}.\nReason: {invoice.void_reason}"
    queue_push_and_email(db, push=push, details=details, invoice=invoice, recipient=recipient, now=now)


def notify_payment_received(
    db: AsyncSession, *, payment: Payment, invoice: Invoice, recipient: Recipient, now: datetime
) -> None:
    description = format_payment(payment, invoice)
    push = PushContent("Payment received", f"Receipt for your {description}", DeepLink.PAYMENT, payment.id)
    details = f"We received your {description}. Thank you."
    if payment.excess_amount:
        details += f"\n{format_money(payment.excess_amount, payment.currency)} of it is kept as credit."
    if payment.provider_payment_id:
        details += f"\nReference: {payment.provider_payment_id}"
    queue_push_and_email(db, push=push, details=details, invoice=invoice, recipient=recipient, now=now)


def notify_credit_applied(
    db: AsyncSession, *, amount: Decimal, invoice: Invoice, recipient: Recipient, now: datetime
) -> None:
    summary = f"{format_money(amount, invoice.currency)} of your credit went to invoice {invoice.number}"
    push = PushContent("Paid from credit", summary, DeepLink.INVOICE, invoice.id)
    queue_push_and_email(db, push=push, details=f"{summary}.", invoice=invoice, recipient=recipient, now=now)


def notify_payment_failed(
    db: AsyncSession, *, payment: Payment, invoice: Invoice, recipient: Recipient, now: datetime
) -> None:
    if payment.failure_kind == FailureKind.DECLINED:
        summary = f"Your {format_payment(payment, invoice)} was declined"
        explanation = f"Reason: {payment.failure_reason or 'The bank gave no reason'}"
    elif payment.failure_kind == FailureKind.PROVIDER_UNAVAILABLE:
        summary = f"Your {format_payment(payment, invoice)} didn't reach the card provider"
        explanation = "This wasn't a problem with your card."
    else:
        summary = f"Your {format_payment(payment, invoice)} didn't go through"
        explanation = f"{payment.failure_reason}."
    push = PushContent("Payment failed", summary, DeepLink.INVOICE, invoice.id)
    details = f"{summary}.\n{explanation}"
    queue_push_and_email(db, push=push, details=details, invoice=invoice, recipient=recipient, now=now)


def queue_push_and_email(
    db: AsyncSession,
    *,
    push: PushContent,
    details: str,
    invoice: Invoice,
    recipient: Recipient,
    now: datetime,
    attach_pdf: bool = False,
) -> None:
    """Queue `push`, and an e-mail with the invoice's balance and the push's body as its subject."""
    email = EmailContent(
        push.body, f"{details}\n\n{format_balance(invoice)}", invoice.id if attach_pdf else None
    )
    # While an amount is due, a receipt too links to the invoice, which shows how to pay.
    deep_link = DeepLink.INVOICE.format(id=invoice.id) if invoice.is_open else push.path
    notify_recipient(
        db, recipient, push=push, email=email, deep_link=deep_link, source_id=invoice.id, now=now
    )


def notify_credit_note_issued(
    db: AsyncSession, *, note: CreditNote, recipient: Recipient, now: datetime
) -> None:
    summary = f"Credit note {note.number} for {format_money(note.total, note.currency)}"
    push = PushContent("New credit note", summary, DeepLink.CREDIT_NOTE, note.id)
    body = "Your credit note is attached. It pays your open invoices first, and the rest stays as credit."
    if note.reason:
        body += f"\nReason: {note.reason}"
    email = EmailContent(summary, body, note.id)
    notify_recipient(db, recipient, push=push, email=email, deep_link=push.path, source_id=note.id, now=now)


def notify_recipient(
    db: AsyncSession,
    recipient: Recipient,
    *,
    push: PushContent,
    email: EmailContent,
    deep_link: str,
    source_id: UUID,
    now: datetime,
) -> None:
    """Notify each billing contact, and copy the e-mail to the company's billing address."""
    queue_email = partial(outbox.queue_email, db, now=now, deep_link=deep_link, source_id=source_id)
    for contact in recipient.contacts:
        outbox.queue_push(db, member=contact, push=push, now=now)
        queue_email(member=contact, email=add_salutation(email, contact.name))
    address = recipient.company.billing_email
    if address and all(contact.email != address for contact in recipient.contacts):
        queue_email(address=address, email=add_salutation(email, recipient.company.name))


def add_salutation(email: EmailContent, name: str) -> EmailContent:
    return replace(email, body=f"Hello {name},\n\n{email.body}")


def format_payment(payment: Payment, invoice: Invoice) -> str:
    return f"{format_money(payment.amount, payment.currency)} {payment.method} payment on {invoice.number}"


def format_balance(invoice: Invoice) -> str:
    if not invoice.is_open:
        return "There is nothing to pay on this invoice."
    return (
        f"Amount due: {format_money(invoice.balance, invoice.currency)}\n"
        f"Due date: {format_date(invoice.due_date)}"
    )
