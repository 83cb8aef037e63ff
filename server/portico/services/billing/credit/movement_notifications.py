"""The push and e-mail about money that is not a payment on one invoice."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import DeepLink
from portico.core.money import format_money
from portico.documents.receipt_sections import TITLES_BY_KIND
from portico.models.invoice import Invoice
from portico.schemas.billing.money_movements import MoneyMovementResponse
from portico.services.billing import billing_notifications
from portico.services.common import companies
from portico.services.notifications.outbox import EmailContent, PushContent


async def notify_recorded(db: AsyncSession, *, movement: MoneyMovementResponse, now: datetime) -> None:
    title = TITLES_BY_KIND[movement.kind]
    summary = f"{title}: {format_money(movement.amount, movement.currency)}"
    details = [
        f"{part.invoice_number}: {format_money(part.amount, movement.currency)}"
        for part in movement.allocations
    ]
    if movement.credit_amount > 0:
        details.append(f"Added to your credit: {format_money(movement.credit_amount, movement.currency)}")
    if movement.reference:
        details.append(f"Reference: {movement.reference}")
    push = PushContent(title, summary, DeepLink.MONEY_MOVEMENT, movement.id)
    await notify_company(db, movement=movement, push=push, body="\n".join([summary, *details]), now=now)


async def notify_reversed(
    db: AsyncSession, *, movement: MoneyMovementResponse, reopened_invoices: Sequence[Invoice], now: datetime
) -> None:
    name = movement.kind.replace("_", " ")
    numbers = ", ".join(part.invoice_number for part in movement.allocations)
    words = [
        format_money(movement.amount, movement.currency),
        movement.method,
        name,
        numbers and f"on {numbers}",
    ]
    summary = f"Your {' '.join(filter(None, words))} was reversed"
    push = PushContent(f"{name.capitalize()} reversed", summary, DeepLink.MONEY_MOVEMENT, movement.id)
    body = f"{summary} by reception, so its receipt no longer applies."
    for invoice in reopened_invoices:
        body += f"\n\n{invoice.number}\n{billing_notifications.format_balance(invoice)}"
    await notify_company(db, movement=movement, push=push, body=body, now=now)


async def notify_company(
    db: AsyncSession, *, movement: MoneyMovementResponse, push: PushContent, body: str, now: datetime
) -> None:
    recipient = await companies.get_recipient(db, company_id=movement.company_id)
    billing_notifications.notify_recipient(
        db,
        recipient,
        push=push,
        email=EmailContent(push.body, body),
        deep_link=push.path,
        source_id=movement.id,
        now=now,
    )
