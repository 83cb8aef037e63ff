"""Sends outbox rows. Each medium has its own consumer, so an outage of one never delays another."""

import asyncio
from collections.abc import Awaitable, Mapping, Sequence
from datetime import timedelta
from functools import partial

from portico import outbox_consumer
from portico.adapters.email import Attachment, Email
from portico.adapters.push import PushStatus, PushTicket
from portico.models.notification import Medium
from portico.outbox_consumer import Delivery, Outcome, Requeue
from portico.services.billing.invoices import invoice_documents
from portico.services.common.runtime import Runtime
from portico.services.notifications import push_tokens

RECEIPT_DELAY = timedelta(minutes=15)
# Each push is its own request, because one token of another project fails a whole request.
PUSH_BATCH_SIZE = 10
RECEIPT_BATCH_SIZE = 300
# Some mail providers refuse a fourth concurrent connection.
EMAIL_BATCH_SIZE = 3


async def deliver_due_notifications(runtime: Runtime) -> None:
    """Start every consumer in the background."""
    for medium in Medium:
        runtime.tasks.start_task(outbox_consumer.drain_queue(runtime, medium=medium))


async def send_emails(runtime: Runtime, deliveries: Sequence[Delivery]) -> None:
    await outbox_consumer.process_batch(runtime, deliveries, partial(send_email, runtime))


async def send_email(runtime: Runtime, delivery: Delivery) -> Outcome:
    attachment = None
    if invoice_id := delivery.attached_invoice_id:
        attachment = Attachment(*await invoice_documents.render_invoice_attachment(runtime, invoice_id))
    await runtime.adapters.email_sender.send(
        Email(delivery.email_address, delivery.email_subject, delivery.email_body, attachment)
    )
    return "finished"


async def send_pushes(runtime: Runtime, deliveries: Sequence[Delivery]) -> None:
    await outbox_consumer.process_batch(runtime, deliveries, partial(send_push, runtime))


async def send_push(runtime: Runtime, delivery: Delivery) -> Outcome:
    if not delivery.push_tokens:
        return choose_fallback(delivery)
    tickets = await runtime.adapters.push_sender.send(
        delivery.push_tokens, delivery.push_title, delivery.push_body, delivery.deep_link
    )
    return await resolve_tickets(runtime, delivery, tickets, retry_outcome="retry")


async def check_receipts(runtime: Runtime, deliveries: Sequence[Delivery]) -> None:
    ticket_ids = [ticket_id for delivery in deliveries for ticket_id in delivery.tokens_by_ticket_id]
    # Each row awaits the one request, so that its failure counts as an attempt of each.
    receipts = asyncio.create_task(runtime.adapters.push_sender.fetch_receipts(ticket_ids))
    await outbox_consumer.process_batch(runtime, deliveries, partial(check_receipt, runtime, receipts))


async def check_receipt(
    runtime: Runtime, receipts: Awaitable[Mapping[str, PushStatus]], delivery: Delivery
) -> Outcome:
    statuses = await receipts
    # Without a receipt, the ticket's status stands.
    tickets = [
        PushTicket(token, statuses.get(ticket_id, "accepted"))
        for ticket_id, token in delivery.tokens_by_ticket_id.items()
    ]
    return await resolve_tickets(runtime, delivery, tickets, retry_outcome=Requeue(Medium.PUSH))


async def resolve_tickets(
    runtime: Runtime, delivery: Delivery, tickets: Sequence[PushTicket], *, retry_outcome: Outcome
) -> Outcome:
    """Delete the unregistered tokens. A push that reaches one of the member's phones is delivered."""
    if unregistered_tokens := [ticket.token for ticket in tickets if ticket.status == "unregistered"]:
        async with runtime.begin_transaction() as db:
            await push_tokens.delete_tokens(db, tokens=unregistered_tokens)
    if tokens_by_ticket_id := {ticket.ticket_id: ticket.token for ticket in tickets if ticket.ticket_id}:
        return Requeue(Medium.PUSH_RECEIPT, RECEIPT_DELAY, tokens_by_ticket_id)
    statuses = {ticket.status for ticket in tickets}
    if "accepted" in statuses:
        return "finished"
    return retry_outcome if "retryable" in statuses else choose_fallback(delivery)


def choose_fallback(delivery: Delivery) -> Outcome:
    return Requeue(Medium.EMAIL) if delivery.email_body else "finished"


outbox_consumer.register_consumer(Medium.PUSH, PUSH_BATCH_SIZE, send_pushes)
outbox_consumer.register_consumer(Medium.PUSH_RECEIPT, RECEIPT_BATCH_SIZE, check_receipts)
outbox_consumer.register_consumer(Medium.EMAIL, EMAIL_BATCH_SIZE, send_emails)
