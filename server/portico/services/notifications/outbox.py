"""Writes outbox rows in the transaction of their event. portico.notification_delivery sends them."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import case, delete, exists, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import DeepLink
from portico.models.member import Member
from portico.models.notification import Medium, Notification, PushToken
from portico.models.session import MemberSession
from portico.services.common.runtime import start_delivery_after_commit

MAX_PUSH_BODY_LENGTH = 200


@dataclass(frozen=True)
class PushContent:
    title: str
    body: str
    deep_link: DeepLink
    # The id of the record that the push is about.
    source_id: UUID
    # Fills the `{id}` of `deep_link`. The default is `source_id`.
    link_id: UUID | None = None

    @property
    def path(self) -> str:
        return self.deep_link.format(id=self.link_id or self.source_id)


@dataclass(frozen=True)
class EmailContent:
    subject: str
    body: str
    attached_document_id: UUID | None = None


def queue_push(
    db: AsyncSession,
    *,
    member: Member,
    push: PushContent,
    now: datetime,
    fallback_email: EmailContent | None = None,
) -> None:
    """Do nothing if the member's notifications are off. `fallback_email` is sent if no phone is reached."""
    if not (member.active and member.notifications_enabled):
        return
    notification = Notification(
        member_id=member.id,
        source_id=push.source_id,
        medium=Medium.PUSH,
        is_urgent=True,
        push_title=push.title,
        push_body=push.body[:MAX_PUSH_BODY_LENGTH],
        deep_link=push.path,
        email_subject=fallback_email.subject if fallback_email else None,
        email_body=fallback_email.body if fallback_email else None,
        next_attempt_at=now,
    )
    db.add(notification)
    start_delivery_after_commit(db, notification.medium)


def queue_email(
    db: AsyncSession,
    *,
    member: Member | None = None,
    address: str | None = None,
    email: EmailContent,
    now: datetime,
    deep_link: str | None = None,
    source_id: UUID | None = None,
) -> None:
    """Queue `email` to `address`, or to `member` even if their notifications are off.

    Delivery adds a link to `deep_link` or to the app, if the recipient can sign in.
    """
    notification = Notification(
        member_id=member.id if member else None,
        email_address=address,
        source_id=source_id,
        deep_link=deep_link,
        medium=Medium.EMAIL,
        # Set as in queue_push, because the ORM batches only the inserts that have the same columns.
        is_urgent=False,
        email_subject=email.subject,
        email_body=email.body,
        attached_document_id=email.attached_document_id,
        next_attempt_at=now,
    )
    db.add(notification)
    start_delivery_after_commit(db, notification.medium)


def queue_push_or_email(
    db: AsyncSession, *, member: Member, push: PushContent, email: EmailContent, now: datetime
) -> None:
    """Queue `push`, or `email` if the member's notifications are off or no phone is reached."""
    if member.active and member.notifications_enabled:
        queue_push(db, member=member, push=push, now=now, fallback_email=email)
    else:
        queue_email(db, member=member, email=email, now=now, deep_link=push.path, source_id=push.source_id)


async def queue_broadcast(db: AsyncSession, *, push: PushContent, email: EmailContent, now: datetime) -> None:
    """Like queue_push_or_email for every active member, in one statement.

    The rows are not urgent, so a notification that is queued later waits only for the batch in flight.
    """
    has_push_token = exists().where(
        MemberSession.member_id == Member.id, PushToken.session_id == MemberSession.id
    )
    shared_values = {
        "source_id": push.source_id,
        "push_title": push.title,
        "push_body": push.body[:MAX_PUSH_BODY_LENGTH],
        "deep_link": push.path,
        "email_subject": email.subject,
        "email_body": email.body,
        "next_attempt_at": now,
    }
    rows = select(
        func.gen_random_uuid(),
        Member.id,
        case((Member.notifications_enabled & has_push_token, Medium.PUSH.value), else_=Medium.EMAIL.value),
        *(literal(value) for value in shared_values.values()),
    ).where(Member.active)
    await db.execute(insert(Notification).from_select(["id", "member_id", "medium", *shared_values], rows))
    start_delivery_after_commit(db, Medium.PUSH)
    start_delivery_after_commit(db, Medium.EMAIL)


async def withdraw_notifications(db: AsyncSession, *, source_id: UUID) -> None:
    """Delete the undelivered notifications about `source_id`."""
    await db.execute(delete(Notification).where(Notification.source_id == source_id))


async def withdraw_linked_notifications(db: AsyncSession, *, deep_link: str) -> None:
    """Delete the undelivered notifications that open `deep_link`."""
    await db.execute(delete(Notification).where(Notification.deep_link == deep_link))


async def withdraw_unsent_notifications(
    db: AsyncSession, *, source_ids: Collection[UUID], deep_link: str
) -> bool:
    """Delete those about `source_ids` that open `deep_link`, and return whether there were any."""
    statement = delete(Notification).where(
        Notification.source_id.in_(source_ids),
        Notification.deep_link == deep_link,
        Notification.medium != Medium.PUSH_RECEIPT,
    )
    return await db.scalar(statement.returning(Notification.id)) is not None


async def erase_member_notifications(db: AsyncSession, *, member: Member) -> None:
    """Delete all but the e-mails with an invoice, which keep the member's address until they are sent."""
    is_own = Notification.member_id == member.id
    await db.execute(delete(Notification).where(is_own, Notification.attached_document_id.is_(None)))
    await db.execute(update(Notification).where(is_own).values(email_address=member.email))
