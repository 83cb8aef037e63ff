from datetime import datetime
from functools import partial
from uuid import UUID

from asyncpg import LockNotAvailableError
from sqlalchemy import bindparam, delete, null, or_, select, text, update
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import ConflictError
from portico.models.guest import Guest
from portico.models.idempotency import IdempotencyRecord
from portico.models.member import Member, Role
from portico.models.notification import Notification
from portico.models.session import SignInCode
from portico.models.usage import UsageEntry
from portico.services.accounts import staff_accounts
from portico.services.auth import sessions
from portico.services.billing.invoices import issuing
from portico.services.bookings import booking_changes
from portico.services.common import events, members, photos
from portico.services.common.actor import Actor
from portico.services.common.runtime import Runtime, start_after_commit
from portico.services.community import chat_erasure, chat_sending
from portico.services.inbox import inbox_erasure

DELETED_MEMBER_NAME = "Former member"
# Well below PostgreSQL's default deadlock_timeout of one second.
SET_LOCK_TIMEOUT = text("SET LOCAL lock_timeout = '200ms'")
MAX_ATTEMPT_COUNT = 40

MEMBER_ID = bindparam("erased_member_id", type_=Member.id.type)
EMAIL = bindparam("erased_email", type_=Member.email.type)
IS_OWN_NOTIFICATION = Notification.member_id == MEMBER_ID
ERASURES = (
    delete(Guest).where(Guest.member_id == MEMBER_ID),
    delete(SignInCode).where(SignInCode.email == EMAIL),
    # Usage entries support invoices and stay, but their descriptions name guests and senders.
    update(UsageEntry)
    .where(UsageEntry.member_id == MEMBER_ID, UsageEntry.description.is_not(None))
    .values(description=null()),
    delete(Notification).where(
        IS_OWN_NOTIFICATION | (Notification.deep_link == bindparam("chat_link")),
        Notification.attached_invoice_id.is_(None),
    ),
    # An invoice that has not been mailed yet keeps the address until it is.
    update(Notification)
    .where(IS_OWN_NOTIFICATION, Notification.attached_invoice_id.is_not(None))
    .values(email_address=EMAIL),
)
ERASE_RECORDS = select(null()).add_cte(*(statement.cte() for statement in ERASURES))


class AccountBusyError(ConflictError):
    code = "account_busy"


async def delete_account(db: AsyncSession, *, actor: Actor) -> None:
    """Erase the actor's personal data. Invoices, payments and reported messages stay.

    A writer can lock a notice, guest or conversation and then the member, the reverse of the order here.
    On a lock timeout, `db` rolls back and retries, so that the writer finishes instead of deadlocking.
    """
    member_id = actor.member.id
    for _ in range(MAX_ATTEMPT_COUNT):
        try:
            await db.execute(SET_LOCK_TIMEOUT)
            return await erase_account(db, actor=actor)
        except DBAPIError as error:
            if not isinstance(error.driver_exception, LockNotAvailableError):
                raise
        await db.rollback()
        await db.refresh(actor.center)
    raise AccountBusyError(f"records of member_id={member_id} are locked after {MAX_ATTEMPT_COUNT} attempts")


async def erase_account(db: AsyncSession, *, actor: Actor) -> None:
    member = actor.member
    # Waits for the transactions that are inserting a row for the member, so that it is erased too.
    await db.refresh(member, with_for_update=True)
    if member.deleted_at:
        return
    await staff_accounts.check_not_last_staff(db, member=member)
    await booking_changes.cancel_future_bookings(db, actor=actor, member_id=member.id)
    await issuing.invoice_unbilled_overage(db, member=member, center=actor.center, now=actor.now)
    await inbox_erasure.erase_member_notices(db, member_id=member.id)
    await chat_erasure.erase_member_chats(db, member_id=member.id)
    await erase_records(db, member=member)
    await sessions.revoke_member_sessions(db, member_id=member.id)
    await erase_profile(db, member=member, now=actor.now)


async def erase_records(db: AsyncSession, *, member: Member) -> None:
    parameters = {
        "erased_member_id": member.id,
        "erased_email": member.email,
        "chat_link": chat_sending.build_chat_link(member.id),
    }
    await db.execute(ERASE_RECORDS, parameters)
    events.publish_change(db, "guest", member_id=member.id)
    start_after_commit(db, partial(erase_stored_responses, member_id=member.id, email=member.email))


async def erase_stored_responses(runtime: Runtime, *, member_id: UUID, email: str) -> None:
    """Scans the table, so it runs after the commit. If it fails, the rows expire after a day."""
    is_about_member = or_(
        IdempotencyRecord.member_id == member_id,
        IdempotencyRecord.response_body.contains(str(member_id)),
        IdempotencyRecord.response_body.contains(f'"{email}"', autoescape=True),
    )
    async with runtime.begin_transaction() as db:
        await db.execute(delete(IdempotencyRecord).where(is_about_member))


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
