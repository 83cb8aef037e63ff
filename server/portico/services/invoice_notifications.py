from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import format_money
from portico.models.invoice import Invoice
from portico.models.member import Member
from portico.services import notifications
from portico.services.notifications import EmailContent, PushContent


def notify_invoice_issued(db: AsyncSession, *, invoice: Invoice, member: Member, now: datetime) -> None:
    summary = f"Invoice {invoice.number} for {format_money(invoice.total, invoice.currency)}"
    email = EmailContent(summary, f"Your invoice from {invoice.issuer_name} is attached.", invoice.id)
    notifications.queue_push(
        db, member=member, push=PushContent("New invoice", summary, f"invoices/{invoice.id}"), now=now
    )
    notifications.queue_email(db, member=member, email=email, now=now)
