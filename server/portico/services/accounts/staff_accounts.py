from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError
from portico.models.member import IS_ACTIVE_STAFF, Member, Role
from portico.services.auth import sign_in_codes
from portico.services.common import locks, members
from portico.services.common.center import get_center


class LastStaffError(ConflictError):
    code = ErrorCode.LAST_STAFF


async def lock_and_check_not_last(db: AsyncSession, *, member: Member) -> None:
    """Raise LastStaffError if the locked `member` is the only active staff account."""
    if member.role != Role.STAFF:
        return
    await locks.lock_staff_accounts(db)
    staff_ids = await db.scalars(select(Member.id).where(IS_ACTIVE_STAFF).limit(2))
    if staff_ids.all() == [member.id]:
        raise LastStaffError(f"member_id={member.id} is the last active staff account")


async def grant_admin(db: AsyncSession, *, email: str, name: str, now: datetime) -> bool:
    """Make `email` an active staff account that can sign in. Return True if it was created, with `name`."""
    matching_members = await locks.lock_members(db, Member.email == email)
    await sign_in_codes.delete_codes(db, email=email)
    if not matching_members:
        member = members.build_member(email=email, name=name, role=Role.STAFF, now=now)
        db.add(members.start_company(member, name=(await get_center(db)).name))
        await db.flush()
        db.add(member)
        return True
    [member] = matching_members
    member.role = Role.STAFF
    member.active = True
    member.version += 1
    return False
