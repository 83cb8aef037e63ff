from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import translate_violation
from portico.core.errors import ConflictError
from portico.models.center import Center
from portico.models.member import UNIQUE_EMAIL_CONSTRAINT, Member, Role
from portico.schemas.members import InvitationRequest
from portico.services import members, notifications, plan_terms, plans


class EmailTakenError(ConflictError):
    code = "email_taken"
    field = "email"


async def invite_member(
    db: AsyncSession, *, request: InvitationRequest, center: Center, now: datetime
) -> Member:
    member = Member(
        email=request.email,
        name=request.name,
        company=request.company,
        skills=[],
        role=Role.MEMBER,
        created_at=now,
    )
    members.update_search_columns(member)
    db.add(member)
    with translate_violation(UNIQUE_EMAIL_CONSTRAINT, EmailTakenError("email belongs to another member")):
        await db.flush()
    if request.plan_id:
        plan = await plans.get_plan(db, plan_id=request.plan_id)
        await plan_terms.assign_plan(db, member=member, plan=plan, start_month=center.get_month(now))
    queue_invitation(db, member=member, center=center, now=now)
    return member


def queue_invitation(db: AsyncSession, *, member: Member, center: Center, now: datetime) -> None:
    body = (
        f"Hello {member.name},\n\n"
        f"{center.name} has invited you to Portico, where you can pay invoices, book rooms "
        "and see the calls and mail that reception takes for you.\n\n"
        f"Install the Portico app and sign in with {member.email}. "
        "There is no password: we e-mail you a code."
    )
    notifications.queue_email(
        db, member=member, email=notifications.EmailContent(f"Welcome to {center.name}", body), now=now
    )
