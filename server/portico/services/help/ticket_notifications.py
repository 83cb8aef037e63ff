"""The pushes and e-mails about tickets."""

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import DeepLink
from portico.models.member import Member
from portico.models.ticket import Ticket
from portico.services.common.actor import Actor
from portico.services.help import ticket_access
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent


async def notify_desk(db: AsyncSession, *, actor: Actor, ticket: Ticket, text: str) -> None:
    topic = "Question about a charge" if ticket.invoice_id else "Help request"
    headline = f"{topic} from {actor.member.name}"
    push = PushContent(headline, text, DeepLink.DESK_TICKET, ticket.id)
    for reader in await ticket_access.list_desk_readers(db, ticket):
        if reader.id != actor.member.id:
            outbox.queue_push(
                db, member=reader, push=push, fallback_email=EmailContent(headline, text), now=actor.now
            )


def notify_member(db: AsyncSession, *, actor: Actor, ticket: Ticket, member: Member, text: str) -> None:
    headline = "Reception replied"
    push = PushContent(headline, text, DeepLink.TICKET, ticket.id)
    outbox.queue_push(
        db, member=member, push=push, fallback_email=EmailContent(headline, text), now=actor.now
    )
