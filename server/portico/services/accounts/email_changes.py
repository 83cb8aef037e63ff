"""Changes the address with which a member signs in."""

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.errors import RuleError
from portico.models.member import Member
from portico.models.session import SignOutReason
from portico.services.accounts import invitations
from portico.services.auth import sign_in_codes, sign_outs
from portico.services.common import members
from portico.services.common.actor import Actor
from portico.services.common.runtime import get_runtime
from portico.services.notifications import outbox


class EmailCodeRequiredError(RuleError):
    code = ErrorCode.EMAIL_CODE_REQUIRED
    field = "code"


async def change_email(
    db: AsyncSession, *, actor: Actor, member: Member, email: str, code: str | None
) -> None:
    """Change the address of the locked `member`. The actor's own needs the `code` sent to `email`."""
    notify_old_address(db, actor=actor, member=member, new_email=email)
    member.previous_emails = sorted({*member.previous_emails, member.email})
    member.email = email
    await members.flush_members(db)
    # An actor who changes their own address stays signed in on this phone.
    await sign_outs.sign_out_everywhere(
        db, member_id=member.id, reason=SignOutReason.EMAIL_CHANGED, kept_session_id=actor.session_id
    )
    if member.id == actor.member.id:
        await confirm_own_email(db, actor=actor, email=email, code=code)
    elif member.active:
        invitations.queue_invitation(db, actor=actor, member=member)


def notify_old_address(db: AsyncSession, *, actor: Actor, member: Member, new_email: str) -> None:
    body = (
        f"Hello {member.name},\n\n"
        f"The address with which you sign in to Portico at {actor.center.name} is now {new_email}.\n\n"
        "If you did not ask for this, tell the center at once."
    )
    email = outbox.EmailContent(f"Your e-mail address at {actor.center.name} has changed", body)
    outbox.queue_email(db, member=member, address=member.email, email=email, now=actor.now)


async def confirm_own_email(db: AsyncSession, *, actor: Actor, email: str, code: str | None) -> None:
    if code is None:
        raise EmailCodeRequiredError(
            f"code is required for member_id={actor.member.id} to change their email"
        )
    # In a second transaction, so that a failed attempt is counted although `db` rolls back.
    await sign_in_codes.redeem_code(get_runtime(db), email=email, code=code)
