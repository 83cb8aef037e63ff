from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.member import Member, Role
from portico.models.session import MemberSession

SELECT_ROLES = (
    select(MemberSession.id, Member.role)
    .join(Member)
    .where(
        MemberSession.id == any_(bindparam("session_ids")),
        MemberSession.expires_at > bindparam("now"),
        Member.active,
    )
)


async def fetch_session_roles(
    db: AsyncSession, *, session_ids: Sequence[UUID], now: datetime
) -> dict[UUID, Role]:
    """Return the member's role by session id, without the expired and revoked sessions."""
    rows = await db.execute(SELECT_ROLES, {"session_ids": session_ids, "now": now})
    return {row.id: row.role for row in rows}
