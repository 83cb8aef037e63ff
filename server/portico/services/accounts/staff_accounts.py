from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError
from portico.models.member import IS_ACTIVE_ADMIN, Member, Permission, Role
from portico.services.accounts.companies import memberships
from portico.services.auth import sessions, sign_in_codes
from portico.services.common import events, locks, members
from portico.services.common.actor import Actor
from portico.services.common.center import get_center
from portico.services.community import directory_changes


class LastAdminError(ConflictError):
    code = ErrorCode.LAST_STAFF


async def lock_and_check_not_last_admin(db: AsyncSession, *, member: Member) -> None:
    """Raise LastAdminError if the locked `member` is the only active admin."""
    if Permission.ADMIN not in member.permissions:
        return
    await locks.lock_staff_accounts(db)
    admin_ids = await db.scalars(select(Member.id).where(IS_ACTIVE_ADMIN).limit(2))
    if admin_ids.all() == [member.id]:
        raise LastAdminError(f"member_id={member.id} is the last active admin")


async def grant_admin(db: AsyncSession, *, email: str, name: str, now: datetime) -> bool:
    """Make `email` an active admin who can sign in. Return True if it was created, with `name`."""
    matching_members = await locks.lock_members(db, Member.email == email)
    await sign_in_codes.delete_codes(db, email=email)
    center = await get_center(db)
    if matching_members:
        [member] = matching_members
        await promote_actor(db, actor=Actor(member=member, session_id=uuid4(), center=center, now=now))
    else:
        member = members.build_member(
            email=email, name=name, role=Role.STAFF, permissions=[Permission.ADMIN], now=now
        )
        db.add(members.start_company(member, name=center.name))
        await db.flush()
        db.add(member)
    events.publish_change(db, ChangeEvent.MEMBER, member_id=member.id)
    directory_changes.publish_change(db)
    return not matching_members


async def promote_actor(db: AsyncSession, *, actor: Actor) -> None:
    """Make the locked actor an active admin. A reactivation resumes their fees, as it does on Desk."""
    member = actor.member
    if not member.active:
        await locks.lock_company(db, company_id=member.company_id)
        await memberships.resume_fees(db, actor=actor, member=member)
    members.set_role(member, Role.STAFF, [Permission.ADMIN])
    member.active = True
    member.version += 1
    await sessions.disconnect_member_sockets(db, member_id=member.id)
