"""Delivers the outbox at least once. No transaction is open while a message is being sent."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, select

from portico.adapters.email import Email, EmailDeliveryError
from portico.adapters.push import PushDeliveryError
from portico.models.member import Member
from portico.models.notification import Notification, PushToken
from portico.models.session import MemberSession
from portico.services.runtime import Runtime

# Longer than the send timeout, so that no second worker claims a row that is being sent.
FIRST_RETRY_DELAY_SECONDS = 60
MAX_RETRY_DELAY_SECONDS = 900

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Delivery:
    notification: Notification
    email_address: str
    push_tokens: Sequence[str] | None


async def deliver_due_notifications(runtime: Runtime) -> None:
    while delivery := await claim_delivery(runtime):
        try:
            await send_notification(runtime, delivery)
        except (EmailDeliveryError, PushDeliveryError) as error:
            logger.warning("notification_id=%s was not delivered: %s", delivery.notification.id, error)
            continue
        async with runtime.begin_transaction() as db:
            await db.execute(delete(Notification).where(Notification.id == delivery.notification.id))


async def send_notification(runtime: Runtime, delivery: Delivery) -> None:
    row = delivery.notification
    if row.push_title and row.push_body and delivery.push_tokens:
        await runtime.adapters.push_sender.send(
            delivery.push_tokens, row.push_title, row.push_body, row.deep_link
        )
    elif row.email_subject and row.email_body:
        await runtime.adapters.email_sender.send(
            Email(delivery.email_address, row.email_subject, row.email_body)
        )


async def claim_delivery(runtime: Runtime) -> Delivery | None:
    """Return the next due row. Its retry is scheduled first, so a crash loses nothing."""
    now = runtime.adapters.clock()
    push_tokens = (
        select(func.array_agg(PushToken.token))
        .join(MemberSession)
        .where(MemberSession.member_id == Member.id)
    )
    statement = (
        select(Notification, Member.email, push_tokens.scalar_subquery())
        .join(Member)
        .where(Notification.next_attempt_at <= now)
        .order_by(Notification.next_attempt_at)
        .limit(1)
        .with_for_update(of=Notification, skip_locked=True)
    )
    async with runtime.begin_transaction() as db:
        row = (await db.execute(statement)).first()
        if row is None:
            return None
        delivery = Delivery(*row)
        delivery.notification.next_attempt_at = now + get_retry_delay(delivery.notification.attempt_count)
        delivery.notification.attempt_count += 1
    return delivery


def get_retry_delay(attempt_count: int) -> timedelta:
    return timedelta(seconds=min(FIRST_RETRY_DELAY_SECONDS * 2**attempt_count, MAX_RETRY_DELAY_SECONDS))
