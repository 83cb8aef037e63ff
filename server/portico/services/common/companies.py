"""Company functions that the other services share."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.search import normalize_search_text
from portico.models.company import Company
from portico.models.member import Member
from portico.schemas.common.fields import MAX_SHORT_TEXT_LENGTH
from portico.services.common import records


@dataclass(frozen=True)
class Recipient:
    """A company, with the billing contacts who get its documents, earliest first."""

    company: Company
    contacts: Sequence[Member]

    @property
    def addresses(self) -> set[str]:
        addresses = [self.company.billing_email, *(contact.email for contact in self.contacts)]
        return {address for address in addresses if address}


def build_company(*, name: str, first_member_id: UUID, now: datetime) -> Company:
    company = Company(id=uuid4(), first_member_id=first_member_id, created_at=now)
    set_name(company, name)
    return company


def set_name(company: Company, name: str) -> None:
    company.name = name
    # Transliteration can lengthen a name past the size limit of a B-tree entry.
    company.sort_name = normalize_search_text(name)[:MAX_SHORT_TEXT_LENGTH]


async def fetch_recipients(db: AsyncSession, companies: Sequence[Company]) -> list[Recipient]:
    """Use a company's inactive contacts only if it has no active one."""
    statement = select(Member).where(
        Member.company_id.in_(company.id for company in companies),
        Member.is_billing_contact,
        Member.deleted_at.is_(None),
    )
    contacts_by_company: dict[UUID, list[Member]] = defaultdict(list)
    for contact in await db.scalars(statement.order_by(Member.created_at, Member.sort_name)):
        contacts_by_company[contact.company_id].append(contact)
    recipients = []
    for company in companies:
        contacts = contacts_by_company[company.id]
        recipients.append(Recipient(company, [contact for contact in contacts if contact.active] or contacts))
    return recipients


async def get_recipient(db: AsyncSession, *, company_id: UUID) -> Recipient:
    [recipient] = await fetch_recipients(db, [await records.get_record(db, Company, company_id)])
    return recipient
