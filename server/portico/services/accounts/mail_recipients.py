"""The members and companies that Log mail offers."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.pagination import PAGE_SIZE, AnySelect
from portico.core.search import match_all_words
from portico.models.company import Company
from portico.models.mail_instruction import STANDING_MAIL_ACTION
from portico.models.member import Member
from portico.schemas.inbox.mail_recipients import CompanyMailRecipient, MailRecipients
from portico.services.accounts import member_search
from portico.services.common.actor import Actor
from portico.services.common.members import match_departed
from portico.services.inbox.mail_queries import RECENT_NOTICES

RECENT_RECIPIENT_COUNT = 12


async def list_recipients(
    db: AsyncSession, *, actor: Actor, query: str, member_id: UUID | None
) -> MailRecipients:
    """List the matches of `query`; without one, the member with `member_id` or the latest recipients."""
    if query:
        return await search_recipients(db, query=query, today=actor.today)
    statement = select_recipients(actor.today)
    if member_id:
        statement = statement.where(Member.id == member_id)
    else:
        recent_ids = (
            select(RECENT_NOTICES.c.member_id)
            .group_by(RECENT_NOTICES.c.member_id)
            .order_by(func.max(RECENT_NOTICES.c.received_at).desc())
            .limit(RECENT_RECIPIENT_COUNT)
        )
        statement = statement.where(Member.id.in_(recent_ids), ~match_departed(actor.today))
    rows = await db.execute(statement.order_by(Member.sort_name, Member.id))
    return MailRecipients(members=rows.all(), companies=[])


async def search_recipients(db: AsyncSession, *, query: str, today: date) -> MailRecipients:
    statement = (
        select_recipients(today)
        .where(member_search.match_query(query))
        .order_by(member_search.build_match_rank(query), Member.sort_name, Member.id)
        .limit(PAGE_SIZE)
    )
    rows = (await db.execute(statement)).all()
    first_contacts = await db.execute(
        select_recipients(today)
        .where(Company.id.in_({row.company_id for row in rows}), match_all_words(Company.sort_name, query))
        .where(Member.is_billing_contact, ~match_departed(today))
        .ext(distinct_on(Company.sort_name, Company.id))
        .order_by(Company.sort_name, Company.id, Member.created_at, Member.sort_name)
    )
    companies = [
        CompanyMailRecipient(id=contact.company_id, name=contact.company, contact=contact)
        for contact in first_contacts
        # A company that is named after its contact would repeat that member's row.
        if contact.company != contact.name
    ]
    return MailRecipients(members=rows, companies=companies)


def select_recipients(today: date) -> AnySelect:
    return member_search.STATEMENTS_BY_GROUP["all"].add_columns(
        Member.notifications_enabled, STANDING_MAIL_ACTION, match_departed(today).label("has_left")
    )
