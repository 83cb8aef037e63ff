from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from portico.core.database import select_count
from portico.core.pagination import AnySelect, fetch_page
from portico.models.credit import CreditNote
from portico.models.invoice import Invoice
from portico.models.invoice_line import InvoiceLine
from portico.models.member import Member
from portico.models.ticket import IS_TICKET_OPEN, Ticket, TicketMessage, TicketSide, TicketStatus
from portico.models.usage import UsageEntry
from portico.schemas.help.tickets import (
    DeskTicketPage,
    QuestionedCharge,
    TicketMessagePage,
    TicketPage,
    TicketResponse,
)
from portico.services.common import members, photos, records
from portico.services.common.actor import Actor
from portico.services.common.photos import PhotoSize
from portico.services.help.ticket_access import CAN_MEMBER_READ, get_ticket_member_id, match_visible_ticket

FIRST_MESSAGE = aliased(TicketMessage, name="first_message")
LAST_MESSAGE = aliased(TicketMessage, name="last_message")
CREDIT_NOTE = aliased(CreditNote, name="credit_note")
SELECT_TICKETS: AnySelect = (
    select(
        Ticket.id,
        Ticket.status,
        members.MEMBER_SUMMARY,
        FIRST_MESSAGE.text,
        LAST_MESSAGE,
        Invoice.number.label("invoice_number"),
        InvoiceLine.description.label("line_description"),
    )
    .join_from(Ticket, Member, Member.id == Ticket.member_id)
    .join(FIRST_MESSAGE, (FIRST_MESSAGE.ticket_id == Ticket.id) & (FIRST_MESSAGE.sequence == 1))
    .join(
        LAST_MESSAGE, (LAST_MESSAGE.ticket_id == Ticket.id) & (LAST_MESSAGE.sequence == Ticket.last_sequence)
    )
    .outerjoin(Invoice, Invoice.id == Ticket.invoice_id)
    .outerjoin(InvoiceLine, InvoiceLine.id == Ticket.line_id)
)


def select_visible_tickets(actor: Actor, side: TicketSide) -> AnySelect:
    is_read = Ticket.unread_side.is_distinct_from(side)
    return SELECT_TICKETS.add_columns(is_read.label("read")).where(match_visible_ticket(actor, side))


async def list_own_tickets(db: AsyncSession, *, actor: Actor, cursor: str | None) -> TicketPage:
    """List open tickets first, each group by its latest message."""
    statement = select_visible_tickets(actor, TicketSide.MEMBER)
    sort_key = (IS_TICKET_OPEN, Ticket.last_message_at, Ticket.id)
    page = await fetch_page(db, statement, sort_key=sort_key, cursor=cursor, descending=True)
    return TicketPage.model_validate(page)


async def list_desk_tickets(
    db: AsyncSession, *, actor: Actor, status: TicketStatus, cursor: str | None
) -> DeskTicketPage:
    statement = select_visible_tickets(actor, TicketSide.DESK).where(Ticket.status == status)
    sort_key = (Ticket.last_message_at, Ticket.id)
    page = await fetch_page(db, statement, sort_key=sort_key, cursor=cursor, descending=True)
    open_count = await db.scalar(select_count(IS_TICKET_OPEN, match_visible_ticket(actor, TicketSide.DESK)))
    return DeskTicketPage(**vars(page), open_count=open_count)


async def get_ticket(db: AsyncSession, *, actor: Actor, side: TicketSide, ticket_id: UUID) -> TicketResponse:
    statement = select_visible_tickets(actor, side).add_columns(
        CAN_MEMBER_READ.label("can_member_read"), Invoice, InvoiceLine
    )
    row = (await db.execute(statement.where(Ticket.id == ticket_id))).first()
    if row is None:
        raise records.build_not_found_error(Ticket, ticket_id)
    charge = await fetch_charge(db, invoice=row.Invoice, line=row.InvoiceLine) if row.Invoice else None
    return TicketResponse(**row._asdict(), charge=charge)


async def fetch_charge(db: AsyncSession, *, invoice: Invoice, line: InvoiceLine) -> QuestionedCharge:
    statement = select(func.count(UsageEntry.id), func.count(UsageEntry.member_id.distinct())).where(
        UsageEntry.company_id == line.company_id,
        UsageEntry.month == line.month,
        UsageEntry.service_code == line.service_code,
    )
    entry_count, member_count = (await db.execute(statement)).one()
    return QuestionedCharge(
        company_id=invoice.company_id,
        invoice_id=invoice.id,
        invoice_status=invoice.status,
        invoice_balance=invoice.balance,
        currency=invoice.currency,
        line=line,
        entry_count=entry_count,
        member_count=member_count,
    )


async def list_messages(
    db: AsyncSession, *, actor: Actor, side: TicketSide, ticket_id: UUID, cursor: str | None
) -> TicketMessagePage:
    """List the newest first."""
    await get_ticket_member_id(db, actor=actor, side=side, ticket_id=ticket_id)
    statement = (
        select(TicketMessage.__table__, Member.name.label("sender_name"), CREDIT_NOTE)
        .join_from(TicketMessage, Member, Member.id == TicketMessage.sender_id)
        .outerjoin(CREDIT_NOTE, CREDIT_NOTE.id == TicketMessage.credit_note_id)
        .where(TicketMessage.ticket_id == ticket_id)
    )
    page = await fetch_page(db, statement, sort_key=[TicketMessage.sequence], cursor=cursor, descending=True)
    return TicketMessagePage.model_validate(page)


async def get_photo(
    db: AsyncSession, *, actor: Actor, ticket_id: UUID, photo_id: UUID, size: PhotoSize
) -> bytes:
    access_rule = exists().where(
        Ticket.id == ticket_id,
        TicketMessage.ticket_id == Ticket.id,
        TicketMessage.photo_id == photo_id,
        match_visible_ticket(actor, TicketSide.MEMBER) | match_visible_ticket(actor, TicketSide.DESK),
    )
    return await photos.get_photo_content(db, photo_id=photo_id, size=size, access_rule=access_rule)
