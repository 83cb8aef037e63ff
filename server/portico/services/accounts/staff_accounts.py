from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError
from portico.models.member import IS_ACTIVE_ADMIN, Member, Permission, Role
from portico.services.auth import sign_in_codes
from portico.services.common import locks, members
from portico.services.common.center import get_center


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
    if not matching_members:
        member = members.build_member(
            email=email, name=name, role=Role.STAFF, permissions=[Permission.ADMIN], now=now
        )
        db.add(members.start_company(member, name=(await get_center(db)).name))
        await db.flush()
        db.add(member)
        return True
    [member] = matching_members
    members.set_role(member, Role.STAFF, [Permission.ADMIN])
    member.active = True
    member.version += 1
    return False
