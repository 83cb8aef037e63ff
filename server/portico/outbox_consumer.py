"""Drains the outbox. Each row is handled at least once, and no connection is held while it is sent."""

import logging
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import delete, func, select, update

from portico.models.member import Member
from portico.models.notification import Medium, Notification, PushToken
from portico.models.session import MemberSession
from portico.services.common.runtime import Runtime

# The last delay repeats. The first exceeds the send timeouts, so no second worker claims a row in flight.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 2, 4, 8, 15)]
# About two days of attempts. Time during which the server is stopped does not count against a row.
MAX_ATTEMPT_COUNT = 200

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Delivery:
    """A claimed row, with its member's current address, status and push tokens."""

    notification: Notification
    email_address: str
    is_member_active: bool
    push_tokens: Sequence[str] | None


@dataclass(frozen=True)
class Requeue:
    """The outcome that moves a row to another medium's queue."""

    medium: Medium
    delay: timedelta = timedelta()
    tokens_by_ticket_id: dict[str, str] | None = None


# "finished" deletes the row. "retry" changes nothing, because claim_batch has scheduled the next attempt.
# "retry_without_limit" is for a failure that the operator must correct; it never discards the row.
Outcome = Literal["finished", "retry", "retry_without_limit"] | Requeue
# Returns one outcome for each delivery.
BatchHandler = Callable[[Runtime, Sequence[Delivery]], Awaitable[Sequence[Outcome]]]


class BatchConsumer:
    """Drains one medium's queue in batches, in at most one task."""

    def __init__(self, medium: Medium, batch_size: int, handle_batch: BatchHandler) -> None:
        self._medium = medium
        self._batch_size = batch_size
        self._handle_batch = handle_batch
        self._may_have_due_rows = False
        self._is_draining = False

    def start_draining(self, runtime: Runtime) -> None:
        self._may_have_due_rows = True
        if not self._is_draining:
            self._is_draining = True
            runtime.tasks.start_task(self._drain_queue(runtime))

    async def _drain_queue(self, runtime: Runtime) -> None:
        try:
            while self._may_have_due_rows:
                self._may_have_due_rows = False
                await self._process_batch(runtime)
        finally:
            self._is_draining = False

    async def _process_batch(self, runtime: Runtime) -> None:
        deliveries = await claim_batch(runtime, self._medium, self._batch_size)
        if not deliveries:
            return
        if len(deliveries) == self._batch_size:
            self._may_have_due_rows = True
        outcomes = await self._handle_batch(runtime, deliveries)
        await store_outcomes(runtime, [delivery.notification for delivery in deliveries], outcomes)


async def claim_batch(runtime: Runtime, medium: Medium, batch_size: int) -> list[Delivery]:
    """Schedule the retry of each due row before it is sent, so that a crash loses nothing."""
    now = runtime.adapters.clock()
    live_push_tokens = (
        select(func.array_agg(PushToken.token))
        .join(MemberSession)
        .where(MemberSession.member_id == Member.id, MemberSession.expires_at > now)
        .scalar_subquery()
    )
    statement = (
        select(
            Notification,
            func.coalesce(Notification.email_address, Member.email),
            Member.active,
            live_push_tokens,
        )
        .outerjoin_from(Notification, Member)
        .where(Notification.medium == medium, Notification.next_attempt_at <= now)
        # Newest first, so that a bulk mailing does not delay what is queued after it.
        .order_by(Notification.is_urgent.desc(), Notification.next_attempt_at.desc())
        .limit(batch_size)
        .with_for_update(of=Notification, skip_locked=True)
    )
    async with runtime.begin_transaction() as db:
        rows = (await db.execute(statement)).all()
        for notification, *_ in rows:
            notification.next_attempt_at = now + get_retry_delay(notification.attempt_count)
            notification.attempt_count += 1
    return [Delivery(*row) for row in rows]


def get_retry_delay(previous_attempt_count: int) -> timedelta:
    return RETRY_DELAYS[min(previous_attempt_count, len(RETRY_DELAYS) - 1)]


async def store_outcomes(
    runtime: Runtime, notifications: Sequence[Notification], outcomes: Sequence[Outcome]
) -> None:
    finished_ids = []
    for notification, outcome in zip(notifications, outcomes, strict=True):
        if outcome == "finished":
            finished_ids.append(notification.id)
        elif outcome == "retry_without_limit":
            await cap_attempt_count(runtime, notification)
        elif notification.attempt_count >= MAX_ATTEMPT_COUNT:
            logger.error(
                "notification_id=%s is discarded after %s attempts", notification.id, MAX_ATTEMPT_COUNT
            )
            finished_ids.append(notification.id)
        elif isinstance(outcome, Requeue):
            await requeue_row(runtime, notification, outcome)
    await delete_rows(runtime, finished_ids)


async def cap_attempt_count(runtime: Runtime, notification: Notification) -> None:
    """Stop counting at the last retry delay, so that the row keeps its attempts for other failures."""
    statement = (
        update(Notification)
        .where(Notification.id == notification.id)
        .values(attempt_count=min(notification.attempt_count, len(RETRY_DELAYS)))
    )
    async with runtime.begin_transaction() as db:
        await db.execute(statement)


async def delete_rows(runtime: Runtime, notification_ids: Sequence[UUID]) -> None:
    """Use one transaction for each row, because a withdrawal locks several in another order."""
    for notification_id in notification_ids:
        async with runtime.begin_transaction() as db:
            await db.execute(delete(Notification).where(Notification.id == notification_id))


async def requeue_row(runtime: Runtime, notification: Notification, requeue: Requeue) -> None:
    statement = (
        update(Notification)
        .where(Notification.id == notification.id)
        .values(
            medium=requeue.medium,
            next_attempt_at=runtime.adapters.clock() + requeue.delay,
            tokens_by_ticket_id=requeue.tokens_by_ticket_id,
        )
    )
    async with runtime.begin_transaction() as db:
        await db.execute(statement)
    if not requeue.delay:
        runtime.start_delivery(requeue.medium)
