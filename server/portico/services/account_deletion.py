from datetime import datetime

from sqlalchemy import delete, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.guest import Guest
from portico.models.idempotency import IdempotencyRecord
from portico.models.member import Member, Role
from portico.models.notification import Notification
from portico.models.session import SignInCode
from portico.models.usage import UsageEntry
from portico.services import (
    bookings,
    chat_erasure,
    events,
    inbox_erasure,
    invoicing,
    members,
    photos,
    sessions,
    staff_accounts,
)
from portico.services.actor import Actor

DELETED_MEMBER_NAME = "Former member"


async def delete_account(db: AsyncSession, *, actor: Actor) -> None:
    """Erase the actor's personal data. Invoices, payments and reported messages stay."""
    member = actor.member
    await staff_accounts.check_not_last_staff(db, member=member)
    # Waits for the transactions that are inserting a row for the member, so that it is erased too.
    await db.refresh(member, with_for_update=True)
    await bookings.cancel_future_bookings(db, actor=actor, member_id=member.id)
    await invoicing.invoice_unbilled_overage(db, member=member, center=actor.center, now=actor.now)
    await inbox_erasure.erase_member_notices(db, member_id=member.id)
    await chat_erasure.erase_member_chats(db, member_id=member.id)
    await erase_guests(db, member=member)
    await erase_outbox_rows(db, member=member)
    await erase_request_records(db, member=member)
    await sessions.revoke_member_sessions(db, member_id=member.id)
    await erase_profile(db, member=member, now=actor.now)


async def erase_guests(db: AsyncSession, *, member: Member) -> None:
    await db.execute(delete(Guest).where(Guest.member_id == member.id))
    # The entries support invoices and stay, but their descriptions name guests and senders.
    await db.execute(update(UsageEntry).where(UsageEntry.member_id == member.id).values(description=None))
    events.publish_change(db, "guest", member_id=member.id)


async def erase_outbox_rows(db: AsyncSession, *, member: Member) -> None:
    """An invoice that has not been mailed yet keeps the address until it is."""
    is_own = Notification.member_id == member.id
    is_chat_from_member = Notification.deep_link == f"chats/{member.id}"
    await db.execute(
        delete(Notification).where(is_own | is_chat_from_member, Notification.attached_invoice_id.is_(None))
    )
    await db.execute(
        update(Notification)
        .where(is_own, Notification.email_address.is_(None))
        .values(email_address=member.email)
    )


async def erase_request_records(db: AsyncSession, *, member: Member) -> None:
    await db.execute(delete(SignInCode).where(SignInCode.email == member.email))
    await db.execute(
        delete(IdempotencyRecord).where(
            or_(
                IdempotencyRecord.member_id == member.id,
                IdempotencyRecord.response_body.contains(str(member.id)),
                IdempotencyRecord.response_body.contains(f'"{member.email}"', autoescape=True),
            )
        )
    )


async def erase_profile(db: AsyncSession, *, member: Member, now: datetime) -> None:
    await photos.delete_photo(db, photo_id=member.photo_id)
    member.email = f"{member.id}@deleted.invalid"
    member.name = DELETED_MEMBER_NAME
    member.company = ""
    member.title = member.bio = member.photo_id = member.last_signed_in_at = None
    member.skills = []
    member.role = Role.MEMBER
    member.active = member.listed = member.notifications_enabled = False
    member.deleted_at = now
    members.update_search_columns(member)
    events.publish_change(db, "member", member_id=member.id)
