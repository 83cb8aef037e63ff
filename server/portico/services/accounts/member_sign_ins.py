"""What staff can do about a member's sign-in."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent
from portico.models.session import SignOutReason
from portico.services.accounts import field_permissions
from portico.services.audit import audit_log
from portico.services.auth import sign_in_codes, sign_outs
from portico.services.common import events, locks
from portico.services.common.actor import Actor


async def clear_lockout(db: AsyncSession, *, actor: Actor, member_id: UUID) -> None:
    """Delete the codes that the limits count. The member then requests a new one."""
    member = await locks.lock_member(db, member_id=member_id)
    field_permissions.authorize_account_change(actor, member)
    await sign_in_codes.delete_codes(db, email=member.email)
    await audit_log.add_event(db, actor, AuditAction.SIGN_IN_UNLOCKED, member)
    events.publish_change(db, ChangeEvent.MEMBER, member_id=member.id)


async def sign_out_member(db: AsyncSession, *, actor: Actor, member_id: UUID) -> None:
    member = await locks.lock_member(db, member_id=member_id)
    field_permissions.authorize_account_change(actor, member)
    await sign_outs.sign_out_everywhere(db, member_id=member.id, reason=SignOutReason.STAFF_REQUEST)
    await audit_log.add_event(db, actor, AuditAction.MEMBER_SIGNED_OUT, member)
