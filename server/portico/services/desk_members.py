from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.pagination import fetch_page
from portico.core.search import match_all_words
from portico.models.member import Member
from portico.schemas.members import DeskMemberPage
from portico.services.members import SUMMARY_COLUMNS


async def list_members(db: AsyncSession, *, query: str, cursor: str | None) -> DeskMemberPage:
    statement = select(*SUMMARY_COLUMNS).where(Member.active, match_all_words(Member.search_text, query))
    page = await fetch_page(
        db, statement, sort_key=[Member.sort_name, Member.id], cursor=cursor, descending=False
    )
    return DeskMemberPage.model_validate(page)
