"""The pushes and e-mails about phone messages and mail notices."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import DeepLink
from portico.models.center import Center
from portico.models.mail_notice import IS_WAITING, MailAction, MailNotice, MailType
from portico.models.member import Member
from portico.models.phone_message import PhoneMessage
from portico.services.common import members
from portico.services.common.actor import Actor
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent

COMPLETION_HEADLINES = {
    MailAction.SCAN: "Scan ready",
    MailAction.FORWARD: "Mail forwarded",
    MailAction.DISCARD: "Mail discarded",
}
PLURAL_TYPE_NAMES = {
    MailType.LETTER: "letters",
    MailType.PACKAGE: "packages",
    MailType.CERTIFIED: "certified items",
}


def notify_phone_message(db: AsyncSession, *, actor: Actor, member: Member, message: PhoneMessage) -> None:
    headline = f"New phone message from {message.caller_name}"
    details = {"Caller": message.caller_name, "Number": message.caller_number, "Message": message.text}
    push, email = build_contents(actor.center, message, DeepLink.PHONE_MESSAGE, headline, details)
    outbox.queue_push(db, member=member, push=push, fallback_email=email, now=actor.now)


def notify_mail(db: AsyncSession, *, actor: Actor, member: Member, notices: Sequence[MailNotice]) -> None:
    push, email = build_mail_contents(actor.center, notices, f"Mail received: {describe_types(notices)}")
    outbox.queue_push(db, member=member, push=push, fallback_email=email, now=actor.now)


def notify_completion(
    db: AsyncSession, *, actor: Actor, member: Member, notices: Sequence[MailNotice], action: MailAction
) -> None:
    headline = f"{COMPLETION_HEADLINES[action]}: {describe_notices(notices)}"
    push, email = build_mail_contents(actor.center, notices, headline)
    outbox.queue_push(db, member=member, push=push, fallback_email=email, now=actor.now)


def notify_tracking_number(
    db: AsyncSession, *, actor: Actor, member: Member, notices: Sequence[MailNotice]
) -> None:
    headline = f"New tracking number: {describe_notices(notices)}"
    push, email = build_mail_contents(actor.center, notices, headline)
    outbox.queue_push(db, member=member, push=push, fallback_email=email, now=actor.now)


def notify_unread_certified_mail(
    db: AsyncSession, *, center: Center, member: Member, notices: Sequence[MailNotice], now: datetime
) -> None:
    subject = f"{notices[0].description} is" if len(notices) == 1 else f"{describe_types(notices)} are"
    push, email = build_mail_contents(center, notices, f"{subject} waiting for you")
    outbox.queue_push(db, member=member, push=push, now=now)
    outbox.queue_email(db, member=member, email=email, now=now, deep_link=push.path, source_id=push.source_id)


def notify_waiting_mail(
    db: AsyncSession, *, center: Center, member: Member, notices: Sequence[MailNotice], now: datetime
) -> None:
    headline = f"Still waiting at reception: {describe_notices(notices)}"
    push, email = build_mail_contents(center, notices, headline)
    outbox.queue_push(db, member=member, push=push, fallback_email=email, now=now)


async def withdraw_mail_notifications(db: AsyncSession, *, actor: Actor, notice: MailNotice) -> None:
    """If `notice` shares an unsent notification, queue a new one for the other notices."""
    other_notices = await list_notices_notified_with(db, notice)
    was_unsent = await outbox.withdraw_unsent_notifications(
        db, source_ids=[notice.id, *(other.id for other in other_notices)], deep_link=DeepLink.MAIL_NOTICES
    )
    await outbox.withdraw_notifications(db, source_id=notice.id)
    if not (was_unsent and other_notices):
        return
    member = await members.get_member(db, member_id=notice.member_id)
    if notice.parcel_id:
        notify_completion(db, actor=actor, member=member, notices=other_notices, action=MailAction.FORWARD)
    else:
        notify_mail(db, actor=actor, member=member, notices=other_notices)


async def list_notices_notified_with(db: AsyncSession, notice: MailNotice) -> Sequence[MailNotice]:
    """List the rest of its parcel, or without a parcel, the waiting notices that were logged with it."""
    statement = select(MailNotice).where(MailNotice.member_id == notice.member_id, MailNotice.id != notice.id)
    if notice.parcel_id:
        statement = statement.where(MailNotice.parcel_id == notice.parcel_id)
    else:
        statement = statement.where(MailNotice.received_at == notice.received_at, IS_WAITING)
    return (await db.scalars(statement)).all()


def describe_types(notices: Sequence[MailNotice]) -> str:
    if len(notices) == 1:
        return notices[0].type
    has_one_type = len({notice.type for notice in notices}) == 1
    return f"{len(notices)} {PLURAL_TYPE_NAMES[notices[0].type] if has_one_type else 'items'}"


def describe_notices(notices: Sequence[MailNotice]) -> str:
    return notices[0].description if len(notices) == 1 else f"{len(notices)} items"


def build_mail_contents(
    center: Center, notices: Sequence[MailNotice], headline: str
) -> tuple[PushContent, EmailContent]:
    """`notices` have the same address and tracking number. Several link to the member's mail list."""
    is_single = len(notices) == 1
    descriptions = dict.fromkeys(notice.description for notice in notices)
    details = {
        "Item" if is_single else "Items": "; ".join(descriptions),
        "Forwarding address": notices[0].forward_address,
        "Tracking number": notices[0].tracking_number,
    }
    deep_link = DeepLink.MAIL_NOTICE if is_single else DeepLink.MAIL_NOTICES
    return build_contents(center, notices[0], deep_link, headline, details)


def build_contents(
    center: Center,
    item: PhoneMessage | MailNotice,
    deep_link: DeepLink,
    headline: str,
    details: dict[str, str | None],
) -> tuple[PushContent, EmailContent]:
    """Use `headline` as the push's body and the e-mail's subject, and list the non-null `details`."""
    received_at = item.received_at.astimezone(center.zone)
    lines = [
        *(f"{label}: {value}" for label, value in details.items() if value),
        f"Received: {received_at:%b} {received_at.day}, {received_at:%H:%M}",
    ]
    return (
        PushContent(center.name, headline, deep_link, item.id),
        EmailContent(subject=headline, body="\n".join(lines)),
    )
