from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import acquire_advisory_lock
from portico.core.errors import ConflictError
from portico.models.member import IS_ACTIVE_STAFF, Member, Role


class LastStaffError(ConflictError):
    code = "last_staff"


async def check_not_last_staff(db: AsyncSession, *, member: Member) -> None:
    """Raise LastStaffError if `member` is the only active staff account.

    Serializes deactivations, demotions and deletions of staff until the transaction ends. Call it after
    locking the member's row and before changing it.
    """
    if member.role != Role.STAFF:
        return
    await acquire_advisory_lock(db, "staff_accounts")
    staff_ids = await db.scalars(select(Member.id).where(IS_ACTIVE_STAFF).limit(2))
    if staff_ids.all() == [member.id]:
        raise LastStaffError(f"member_id={member.id} is the last active staff account")
