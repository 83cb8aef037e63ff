"""Builds an e-mail's footer at delivery, because a member can lose access while the e-mail is queued."""

from portico.models.center import Center
from portico.models.invoice import Invoice
from portico.models.notification import Notification
from portico.services.common.center import get_center
from portico.services.common.runtime import Runtime


async def build_footer(runtime: Runtime, *, notification: Notification, can_sign_in: bool) -> str:
    async with runtime.begin_transaction() as db:
        center = await get_center(db)
        invoice = await db.get(Invoice, notification.source_id) if notification.source_id else None
    is_payment_due = invoice is not None and invoice.is_open
    if not can_sign_in:
        return f"{format_contact_instructions(center, is_payment_due=is_payment_due)}\n\n{center.name}"
    url = runtime.settings.build_link_url(notification.deep_link or "")
    purpose = "To see how to pay" if is_payment_due else "To see it in Portico"
    return f"{purpose}, open this link on your phone:\n{url}\n\n{center.name}"


def format_contact_instructions(center: Center, *, is_payment_due: bool) -> str:
    contact_details = " or ".join(filter(None, [center.contact_email, center.contact_phone]))
    reception = f"reception at {contact_details}" if contact_details else "reception"
    if not is_payment_due:
        return f"If you have a question, contact {reception}."
    if not center.transfer_instructions:
        return f"To pay, contact {reception}."
    return (
        f"To pay by bank transfer, quote the invoice number:\n{center.transfer_instructions}\n\n"
        f"To pay another way, contact {reception}."
    )
