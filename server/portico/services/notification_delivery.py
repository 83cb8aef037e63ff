"""Delivers the outbox at least once. No transaction is open while a message is being sent."""

import logging
from datetime import timedelta

from sqlalchemy import delete, select

from portico.adapters.email import Email, EmailDeliveryError
from portico.models.member import Member
from portico.models.notification import Notification
from portico.services.runtime import Runtime

# Longer than the send timeout, so that no second worker claims a row that is being sent.
FIRST_RETRY_DELAY_SECONDS = 60
MAX_RETRY_DELAY_SECONDS = 900

logger = logging.getLogger(__name__)


async def deliver_due_notifications(runtime: Runtime) -> None:
    while claim := await claim_notification(runtime):
        notification, recipient = claim
        try:
            await runtime.adapters.email_sender.send(Email(recipient, notification.title, notification.body))
        except EmailDeliveryError as error:
            logger.warning("notification_id=%s was not delivered: %s", notification.id, error)
            continue
        async with runtime.begin_transaction() as db:
            await db.execute(delete(Notification).where(Notification.id == notification.id))


async def claim_notification(runtime: Runtime) -> tuple[Notification, str] | None:
    """Return the next due row and its address. The retry is scheduled first, so a crash loses nothing."""
    now = runtime.adapters.clock()
    statement = (
        select(Notification, Member.email)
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
        notification, recipient = row
        notification.next_attempt_at = now + get_retry_delay(notification.attempt_count)
        notification.attempt_count += 1
    return notification, recipient


def get_retry_delay(attempt_count: int) -> timedelta:
    return timedelta(seconds=min(FIRST_RETRY_DELAY_SECONDS * 2**attempt_count, MAX_RETRY_DELAY_SECONDS))
