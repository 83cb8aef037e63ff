from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dev.demo.context import COLLEAGUE_EMAIL, MAIN_MEMBER_EMAIL, STAFF_EMAIL, DemoContext
from portico.models.invoice import Invoice
from portico.models.invoice_line import InvoiceLine, LineKind
from portico.models.ticket import TicketSide
from portico.schemas.help.announcements import AnnouncementRequest
from portico.schemas.help.tickets import (
    TicketMarkRequest,
    TicketMessageRequest,
    TicketRequest,
    TicketResponse,
)
from portico.services.common.actor import Actor
from portico.services.help import announcements, ticket_messages, ticket_states

# Each row is the age in minutes, the duration in hours, the title and the text.
ANNOUNCEMENTS = (
    (
        17_280,
        30,
        "Fire drill tomorrow",
        "The alarm sounds at 11:00. Please leave by the stairs and meet in the courtyard.",
    ),
    (7_200, 8, "Coffee and pastries in the lounge", "Come and meet this month's new members."),
    (
        50,
        24,
        "Elevator out of service today",
        "A technician is on the way. Ask reception if you need a hand with anything heavy.",
    ),
)
# Each message is the age in minutes, the sender and the text. The first sender opens the ticket.
RESOLVED_THREAD = (
    (7_100, MAIN_MEMBER_EMAIL, "My key card stopped opening the side door."),
    (7_085, STAFF_EMAIL, "Sorry about that, Ana. I've renewed it, so it should work right away."),
    (7_070, MAIN_MEMBER_EMAIL, "It does. Thank you!"),
)
OPEN_THREADS = (
    (
        (1_500, COLLEAGUE_EMAIL, "The radiator in our office stays cold."),
        (
            1_440,
            STAFF_EMAIL,
            "Thanks, Leo. I've called the heating company and will tell you when they're due.",
        ),
    ),
    ((25, "maya@fieldnote.example", "The printer on the second floor is jammed again."),),
)
CHARGE_THREAD = (
    (1_300, MAIN_MEMBER_EMAIL, "This is more than I expected. Could you check it against your records?"),
    (1_240, STAFF_EMAIL, "Of course. I'll go through the log and get back to you."),
)


async def seed_help(context: DemoContext) -> None:
    for age_minutes, duration_hours, title, text in ANNOUNCEMENTS:
        author = build_sender(context, age_minutes, STAFF_EMAIL)
        request = AnnouncementRequest(
            title=title, text=text, ends_at=author.now + timedelta(hours=duration_hours)
        )
        await announcements.create_announcement(context.db, actor=author, request=request)
    await resolve_ticket(context, await create_ticket(context, RESOLVED_THREAD))
    for thread in OPEN_THREADS:
        await create_ticket(context, thread)
    await create_ticket(context, CHARGE_THREAD, await get_last_overage_line_id(context))


async def get_last_overage_line_id(context: DemoContext) -> UUID:
    statement = (
        select(InvoiceLine.id)
        .join(Invoice)
        .where(Invoice.company_id == context.main_member.company_id, InvoiceLine.kind == LineKind.OVERAGE)
        .order_by(Invoice.sequence.desc(), InvoiceLine.line_index)
    )
    return (await context.db.scalars(statement.limit(1))).one()


def build_sender(context: DemoContext, age_minutes: int, email: str) -> Actor:
    return context.build_actor(context.members_by_email[email], context.now - timedelta(minutes=age_minutes))


async def create_ticket(
    context: DemoContext, thread: Sequence[tuple[int, str, str]], line_id: UUID | None = None
) -> TicketResponse:
    (age_minutes, email, text), *replies = thread
    ticket = await ticket_messages.create_ticket(
        context.db,
        actor=build_sender(context, age_minutes, email),
        request=TicketRequest(text=text, line_id=line_id),
    )
    for age_minutes, email, text in replies:
        side = TicketSide.DESK if email == STAFF_EMAIL else TicketSide.MEMBER
        sender = build_sender(context, age_minutes, email)
        ticket = await ticket_messages.send_reply(
            context.db, actor=sender, side=side, ticket_id=ticket.id, request=TicketMessageRequest(text=text)
        )
    return ticket


async def resolve_ticket(context: DemoContext, ticket: TicketResponse) -> None:
    actor = context.build_actor(context.staff_member, ticket.last_message.sent_at + timedelta(minutes=5))
    request = TicketMarkRequest(last_sequence=ticket.last_message.sequence)
    await ticket_states.resolve_ticket(context.db, actor=actor, ticket_id=ticket.id, request=request)
