"""Builds an e-mail's footer at delivery, because a member can lose access while the e-mail is queued."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.settings import Settings
from portico.documents.emails import EmailLink
from portico.models.center import Center
from portico.models.invoice import Invoice
from portico.models.notification import Notification


async def find_open_invoice_ids(db: AsyncSession, notifications: Iterable[Notification]) -> set[UUID]:
    source_ids = [notification.source_id for notification in notifications]
    invoices = await db.scalars(select(Invoice).where(Invoice.id.in_(source_ids)))
    return {invoice.id for invoice in invoices if invoice.is_open}


def build_link(settings: Settings, *, deep_link: str | None, is_payment_due: bool) -> EmailLink:
    if deep_link is None:
        return EmailLink(
            str(settings.public_url), "Open Portico", "To open Portico, use this link on your phone:"
        )
    url = settings.build_link_url(deep_link)
    if is_payment_due:
        return EmailLink(url, "See how to pay", "To see how to pay, open this link on your phone:")
    return EmailLink(url, "See it in Portico", "To see it in Portico, open this link on your phone:")


def format_contact_instructions(center: Center, *, is_payment_due: bool) -> str:
    contact_details = " or ".join(center.contact_details)
    reception = f"reception at {contact_details}" if contact_details else "reception"
    if not is_payment_due:
        return f"If you have a question, contact {reception}."
    if not center.transfer_instructions:
        return f"To pay, contact {reception}."
    return (
        f"To pay by bank transfer, quote the invoice number:\n{center.transfer_instructions}\n\n"
        f"To pay another way, contact {reception}."
    )
