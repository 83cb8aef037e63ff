from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError
from portico.models.member import IS_ACTIVE_STAFF, Member, Role
from portico.services.common import locks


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
