"""Sends outbox rows. Each medium has its own consumer, so an outage of one never delays another."""

import asyncio
import logging
from collections.abc import Awaitable, Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from portico.adapters.email import Email, EmailRejectedError, EmailSettingsError
from portico.adapters.push import PushDeliveryError, PushStatus
from portico.documents.branding import Branding
from portico.documents.emails import render_email
from portico.models.notification import Medium, Notification
from portico.outbox_consumer import BatchConsumer, Delivery, Outcome, Requeue
from portico.services.billing import pdf_rendering
from portico.services.common import email_health
from portico.services.common.center import get_branding
from portico.services.common.runtime import Runtime
from portico.services.notifications import email_footer, push_tokens

RECEIPT_DELAY = timedelta(minutes=15)
# A push with a fallback e-mail becomes that e-mail after this many attempts, which take 15 minutes.
PUSH_ATTEMPTS_BEFORE_FALLBACK = 5
PUSH_BATCH_SIZE = 10
RECEIPT_BATCH_SIZE = 300
# Some mail providers refuse a fourth concurrent connection. The third is left to sign-in codes, which
# bypass the outbox.
EMAIL_BATCH_SIZE = 2

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class EmailContext:
    """What the e-mails of one batch need from the database, read once for all of them."""

    branding: Branding
    open_invoice_ids: Collection[UUID]


def create_outbox_consumers() -> dict[Medium, BatchConsumer]:
    return {
        Medium.PUSH: BatchConsumer(Medium.PUSH, PUSH_BATCH_SIZE, send_pushes),
        Medium.PUSH_RECEIPT: BatchConsumer(Medium.PUSH_RECEIPT, RECEIPT_BATCH_SIZE, check_receipts),
        Medium.EMAIL: BatchConsumer(Medium.EMAIL, EMAIL_BATCH_SIZE, send_emails),
    }


async def deliver_due_notifications(runtime: Runtime) -> None:
    for medium in Medium:
        runtime.start_delivery(medium)


async def send_emails(runtime: Runtime, deliveries: Sequence[Delivery]) -> list[Outcome]:
    async with runtime.begin_transaction() as db:
        context = EmailContext(
            await get_branding(db),
            await email_footer.find_open_invoice_ids(db, (delivery.notification for delivery in deliveries)),
        )
    return await asyncio.gather(
        *(attempt_delivery(delivery, send_email(runtime, delivery, context)) for delivery in deliveries)
    )


async def send_pushes(runtime: Runtime, deliveries: Sequence[Delivery]) -> list[Outcome]:
    return await asyncio.gather(*(send_push_with_fallback(runtime, delivery) for delivery in deliveries))


async def attempt_delivery(delivery: Delivery, attempt: Awaitable[Outcome]) -> Outcome:
    """Return "retry" for any error, so that one row cannot fail its batch."""
    try:
        return await attempt
    except Exception as error:
        logger.warning("notification_id=%s was not delivered: %r", delivery.notification.id, error)
        return "retry"


async def send_email(runtime: Runtime, delivery: Delivery, context: EmailContext) -> Outcome:
    try:
        await email_health.send_email(runtime, await build_email(runtime, delivery, context))
    except EmailSettingsError:
        return "retry_without_limit"
    except EmailRejectedError as error:
        notification = delivery.notification
        logger.error(
            "notification_id=%s for member_id=%s is discarded: %s",
            notification.id,
            notification.member_id,
            error,
        )
    return "finished"


async def build_email(runtime: Runtime, delivery: Delivery, context: EmailContext) -> Email:
    notification = delivery.notification
    attachment = None
    if notification.attached_document_id:
        attachment = await pdf_rendering.render_attachment(
            runtime, document_id=notification.attached_document_id
        )
    body = notification.email_body or ""
    link = None
    is_payment_due = notification.source_id in context.open_invoice_ids
    can_sign_in = delivery.is_member_active and notification.email_address is None
    if can_sign_in:
        link = email_footer.build_link(
            runtime.settings, deep_link=notification.deep_link, is_payment_due=is_payment_due
        )
    elif notification.deep_link:
        instructions = email_footer.format_contact_instructions(
            context.branding.center, is_payment_due=is_payment_due
        )
        body = f"{body}\n\n{instructions}"
    return render_email(
        context.branding,
        recipient=delivery.email_address,
        subject=notification.email_subject or "",
        body=body,
        link=link,
        attachment=attachment,
    )


async def send_push_with_fallback(runtime: Runtime, delivery: Delivery) -> Outcome:
    notification = delivery.notification
    outcome = await attempt_delivery(delivery, send_push(runtime, delivery))
    is_fallback_due = notification.attempt_count >= PUSH_ATTEMPTS_BEFORE_FALLBACK
    if outcome == "retry" and is_fallback_due and notification.email_body:
        return Requeue(Medium.EMAIL)
    return outcome


async def send_push(runtime: Runtime, delivery: Delivery) -> Outcome:
    notification = delivery.notification
    if not delivery.push_tokens:
        return get_fallback_outcome(notification)
    tickets = await runtime.adapters.push_sender.send(
        delivery.push_tokens,
        notification.push_title or "",
        notification.push_body or "",
        notification.deep_link,
    )
    statuses_by_token = {ticket.token: ticket.status for ticket in tickets}
    await delete_unregistered_tokens(runtime, statuses_by_token)
    if tokens_by_ticket_id := {ticket.ticket_id: ticket.token for ticket in tickets if ticket.ticket_id}:
        return Requeue(Medium.PUSH_RECEIPT, RECEIPT_DELAY, tokens_by_ticket_id)
    return get_push_outcome(notification, statuses_by_token.values(), retry_outcome="retry")


async def check_receipts(runtime: Runtime, deliveries: Sequence[Delivery]) -> list[Outcome]:
    notifications = [delivery.notification for delivery in deliveries]
    ticket_ids = [ticket_id for row in notifications for ticket_id in row.tokens_by_ticket_id or {}]
    try:
        statuses = await runtime.adapters.push_sender.fetch_receipts(ticket_ids)
    except PushDeliveryError as error:
        logger.warning("Push receipts were not fetched: %r", error)
        return ["retry"] * len(deliveries)
    return [await resolve_receipts(runtime, notification, statuses) for notification in notifications]


async def resolve_receipts(
    runtime: Runtime, notification: Notification, statuses_by_ticket_id: Mapping[str, PushStatus]
) -> Outcome:
    # A ticket without a receipt stays accepted.
    statuses_by_token = {
        token: statuses_by_ticket_id.get(ticket_id, "accepted")
        for ticket_id, token in (notification.tokens_by_ticket_id or {}).items()
    }
    await delete_unregistered_tokens(runtime, statuses_by_token)
    return get_push_outcome(notification, statuses_by_token.values(), retry_outcome=Requeue(Medium.PUSH))


async def delete_unregistered_tokens(runtime: Runtime, statuses_by_token: Mapping[str, PushStatus]) -> None:
    if tokens := [token for token, status in statuses_by_token.items() if status == "unregistered"]:
        async with runtime.begin_transaction() as db:
            await push_tokens.delete_tokens(db, tokens=tokens)


def get_push_outcome(
    notification: Notification, statuses: Collection[PushStatus], *, retry_outcome: Outcome
) -> Outcome:
    """Count a push as delivered if it reached one of the member's phones."""
    if "accepted" in statuses:
        return "finished"
    return retry_outcome if "retryable" in statuses else get_fallback_outcome(notification)


def get_fallback_outcome(notification: Notification) -> Outcome:
    return Requeue(Medium.EMAIL) if notification.email_body else "finished"
