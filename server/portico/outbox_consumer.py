"""The queue of notification rows. Each is processed at least once, with no connection held meanwhile."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Literal
from uuid import UUID
from weakref import WeakSet

from sqlalchemy import CursorResult, Executable, any_, bindparam, case, delete, func, select, update

from portico.models.member import Member
from portico.models.notification import Medium, Notification, PushToken
from portico.models.session import MemberSession
from portico.services.common.runtime import Runtime

# The last delay repeats. The first exceeds the send timeouts, so no second worker claims a row in flight.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 2, 4, 8, 15)]
# About two days of attempts. Time during which the server is stopped does not count against a row.
MAX_ATTEMPT_COUNT = 200

NOW = bindparam("now", type_=Notification.next_attempt_at.type)
# Notices precede plain e-mails and newer rows precede older ones, so a bulk mailing delays neither.
DUE_ROWS = (
    select(Notification.id)
    .where(Notification.medium == bindparam("claimed_medium"), Notification.next_attempt_at <= NOW)
    .order_by(Notification.push_title.is_(None), Notification.next_attempt_at.desc())
    .limit(bindparam("batch_size"))
    .with_for_update(skip_locked=True)
    .cte("due_rows")
)
LIVE_PUSH_TOKENS = (
    select(func.array_agg(PushToken.token))
    .join(MemberSession)
    .where(MemberSession.member_id == Member.id, MemberSession.expires_at > NOW)
    .correlate(Member)
)
RETRY_DELAY = case(dict(enumerate(RETRY_DELAYS)), value=Notification.attempt_count, else_=RETRY_DELAYS[-1])
CLAIM_ROWS = (
    update(Notification)
    .where(Notification.id == DUE_ROWS.c.id, Member.id == Notification.member_id)
    .values(attempt_count=Notification.attempt_count + 1, next_attempt_at=NOW + RETRY_DELAY)
    .returning(
        Notification.id,
        Notification.attempt_count,
        Notification.push_title,
        Notification.push_body,
        Notification.deep_link,
        LIVE_PUSH_TOKENS.label("push_tokens"),
        Notification.tokens_by_ticket_id,
        func.coalesce(Notification.email_address, Member.email).label("email_address"),
        Notification.email_subject,
        Notification.email_body,
        Notification.attached_invoice_id,
    )
)
DELETE_ROWS = delete(Notification).where(Notification.id == any_(bindparam("row_ids")))
UPDATE_ROW = update(Notification).where(Notification.id == bindparam("row_id"))

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Delivery:
    """A claimed row, with its member's current tokens and address."""

    id: UUID
    attempt_count: int
    push_title: str
    push_body: str
    deep_link: str
    push_tokens: Sequence[str] | None
    tokens_by_ticket_id: Mapping[str, str]
    email_address: str
    email_subject: str
    email_body: str
    attached_invoice_id: UUID | None


@dataclass(frozen=True)
class Requeue:
    """Moves a row to another medium's queue."""

    medium: Medium
    delay: timedelta = timedelta()
    tokens_by_ticket_id: Mapping[str, str] | None = None


Parameters = Mapping[str, object]
Outcome = Literal["finished", "retry"] | Requeue
DeliveryHandler = Callable[[Delivery], Awaitable[Outcome]]
BatchHandler = Callable[[Runtime, Sequence[Delivery]], Awaitable[None]]


class Consumer:
    """Drains one medium's queue in batches, in at most one task per worker."""

    def __init__(self, medium: Medium, batch_size: int, handle_batch: BatchHandler) -> None:
        self._medium = medium
        self._batch_size = batch_size
        self._handle_batch = handle_batch
        self._requested: WeakSet[Runtime] = WeakSet()
        self._running: WeakSet[Runtime] = WeakSet()

    async def drain_queue(self, runtime: Runtime) -> None:
        """If a drain is running, make it claim once more and return at once."""
        self._requested.add(runtime)
        if runtime in self._running:
            return
        self._running.add(runtime)
        try:
            while runtime in self._requested:
                self._requested.remove(runtime)
                await self._consume_batch(runtime)
        finally:
            self._running.remove(runtime)

    async def _consume_batch(self, runtime: Runtime) -> None:
        deliveries = await claim_batch(runtime, self._medium, self._batch_size)
        if len(deliveries) == self._batch_size:
            self._requested.add(runtime)
        if deliveries:
            await self._handle_batch(runtime, deliveries)


CONSUMERS: dict[Medium, Consumer] = {}


def register_consumer(medium: Medium, batch_size: int, handle_batch: BatchHandler) -> None:
    """Handlers are registered, not imported, because they depend on services that queue notifications."""
    CONSUMERS[medium] = Consumer(medium, batch_size, handle_batch)


async def drain_queue(runtime: Runtime, *, medium: Medium) -> None:
    await CONSUMERS[medium].drain_queue(runtime)


async def execute_statement(
    runtime: Runtime, statement: Executable, parameters: Parameters | Sequence[Parameters]
) -> CursorResult[Any]:
    """Autocommit saves the round trips of BEGIN and COMMIT."""
    async with runtime.engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        return await connection.execute(statement, parameters)


async def claim_batch(runtime: Runtime, medium: Medium, batch_size: int) -> list[Delivery]:
    """Claiming a row schedules its retry, so a crash loses nothing."""
    parameters = {"claimed_medium": medium, "batch_size": batch_size, "now": runtime.adapters.clock()}
    return [Delivery(**row._asdict()) for row in await execute_statement(runtime, CLAIM_ROWS, parameters)]


async def process_batch(
    runtime: Runtime, deliveries: Sequence[Delivery], handle_delivery: DeliveryHandler
) -> None:
    """Handle the rows concurrently, store their outcomes, and drain the queues that gained a due row."""
    outcomes = await asyncio.gather(*(attempt_delivery(delivery, handle_delivery) for delivery in deliveries))
    outcomes_by_id = {delivery.id: outcome for delivery, outcome in zip(deliveries, outcomes, strict=True)}
    finished_ids = [row_id for row_id, outcome in outcomes_by_id.items() if outcome == "finished"]
    requeues = {row_id: outcome for row_id, outcome in outcomes_by_id.items() if isinstance(outcome, Requeue)}
    if finished_ids:
        await execute_statement(runtime, DELETE_ROWS, {"row_ids": finished_ids})
    if requeues:
        await requeue_rows(runtime, requeues)
    for medium in {requeue.medium for requeue in requeues.values() if not requeue.delay}:
        runtime.tasks.start_task(drain_queue(runtime, medium=medium))


async def attempt_delivery(delivery: Delivery, handle_delivery: DeliveryHandler) -> Outcome:
    try:
        outcome = await handle_delivery(delivery)
    # Whatever fails for one row must not affect the others in its batch.
    except Exception as error:
        logger.warning("notification_id=%s was not delivered: %r", delivery.id, error)
        outcome = "retry"
    if outcome != "finished" and delivery.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error(
            "notification_id=%s is discarded at attempt_count=%s", delivery.id, delivery.attempt_count
        )
        return "finished"
    return outcome


async def requeue_rows(runtime: Runtime, requeues: Mapping[UUID, Requeue]) -> None:
    now = runtime.adapters.clock()
    rows = [
        {
            "row_id": row_id,
            "medium": requeue.medium,
            "next_attempt_at": now + requeue.delay,
            "tokens_by_ticket_id": requeue.tokens_by_ticket_id,
        }
        for row_id, requeue in requeues.items()
    ]
    await execute_statement(runtime, UPDATE_ROW, rows)
