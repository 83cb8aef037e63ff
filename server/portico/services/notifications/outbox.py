"""Writes outbox rows. These functions run no statement: the rows are inserted with the next flush."""

from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico import outbox_consumer
from portico.models.member import Member
from portico.models.notification import Medium, Notification
from portico.services.common.runtime import start_after_commit

SCHEDULED_MEDIA_KEY = "scheduled_media"


@dataclass(frozen=True)
class PushContent:
    title: str
    body: str
    # A path of the app, such as "invoices/<id>".
    deep_link: str


@dataclass(frozen=True)
class EmailContent:
    subject: str
    body: str
    attached_invoice_id: UUID | None = None


def queue_push(
    db: AsyncSession,
    *,
    member: Member,
    push: PushContent,
    now: datetime,
    fallback_email: EmailContent | None = None,
) -> None:
    """Respects the member's notifications toggle. `fallback_email` is sent if they have no push token."""
    if not (member.active and member.notifications_enabled):
        return
    notification = Notification(
        member_id=member.id,
        medium=Medium.PUSH,
        push_title=push.title,
        push_body=push.body,
        deep_link=push.deep_link,
        email_subject=fallback_email.subject if fallback_email else None,
        email_body=fallback_email.body if fallback_email else None,
        next_attempt_at=now,
    )
    add_notification(db, notification)


def queue_email(db: AsyncSession, *, member: Member, email: EmailContent, now: datetime) -> None:
    """Ignores the member's notifications toggle."""
    notification = Notification(
        member_id=member.id,
        medium=Medium.EMAIL,
        email_subject=email.subject,
        email_body=email.body,
        attached_invoice_id=email.attached_invoice_id,
        next_attempt_at=now,
    )
    add_notification(db, notification)


def add_notification(db: AsyncSession, notification: Notification) -> None:
    db.add(notification)
    scheduled_media = db.info.setdefault(SCHEDULED_MEDIA_KEY, set())
    if notification.medium not in scheduled_media:
        scheduled_media.add(notification.medium)
        start_after_commit(db, partial(outbox_consumer.drain_queue, medium=notification.medium))
