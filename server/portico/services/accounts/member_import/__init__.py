"""Imports members from CSV. The preview and the import read a file through the same function."""

import asyncio

from sqlalchemy import Text, any_, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import ZERO
from portico.models.member import Member, Role
from portico.models.plan import Plan
from portico.schemas.accounts.member_import import ImportPreview, ImportSummary
from portico.services.accounts import invitations
from portico.services.accounts.invitations import NewMember
from portico.services.accounts.member_import.errors import InvalidRowsError
from portico.services.accounts.member_import.rows import ParsedFile, parse_file
from portico.services.billing.invoices import issuing
from portico.services.common import locks, members
from portico.services.common.actor import Actor
from portico.services.common.companies import Recipient

MAX_LISTED_ERRORS = 200


async def preview_import(db: AsyncSession, *, actor: Actor, content: bytes) -> ImportPreview:
    parsed_file = await read_file(db, content=content, currency=actor.center.currency)
    return ImportPreview(
        **dict(summarize_file(parsed_file)),
        rows=parsed_file.rows,
        ignored_columns=parsed_file.ignored_columns,
        error_count=len(parsed_file.errors),
        errors=parsed_file.errors[:MAX_LISTED_ERRORS],
    )


async def import_members(db: AsyncSession, *, actor: Actor, content: bytes, public_url: str) -> ImportSummary:
    """Add every new member or none. Imports are serialized, so a concurrent repeat skips every row."""
    await locks.lock_member_import(db)
    await locks.lock_plans(db)
    parsed_file = await read_file(db, content=content, currency=actor.center.currency)
    if errors := parsed_file.errors:
        raise InvalidRowsError(f"{errors[0].message} (error 1 of {len(errors)})")
    new_members, balances = [], []
    for row in parsed_file.new_rows:
        member = members.build_member(email=row.email, name=row.name, role=Role.MEMBER, now=actor.now)
        company = members.start_company(member, name=row.company)
        db.add(company)
        new_members.append(NewMember(member, row.plan, actor.current_month))
        balances.append((Recipient(company, [member]), row.opening_balance))
    await invitations.add_members(db, actor=actor, new_members=new_members, public_url=public_url)
    await issuing.issue_opening_balances(db, actor=actor, balances=balances)
    return summarize_file(parsed_file)


async def read_file(db: AsyncSession, *, content: bytes, currency: str) -> ParsedFile:
    """Parse `content` in a thread, and mark the rows whose address is or was a member's."""
    plans = (await db.scalars(select(Plan).where(~Plan.archived))).all()
    parsed_file = await asyncio.to_thread(parse_file, content, plans=plans, currency=currency)
    emails = literal([row.email for row in parsed_file.rows], ARRAY(Text))
    known_emails = union_all(select(Member.email), select(func.unnest(Member.previous_emails))).subquery()
    existing_emails = set(await db.scalars(select(known_emails).where(known_emails.c.email == any_(emails))))
    for row in parsed_file.rows:
        row.is_existing = row.email in existing_emails
    return parsed_file


def summarize_file(parsed_file: ParsedFile) -> ImportSummary:
    new_rows = parsed_file.new_rows
    balances = [row.opening_balance for row in new_rows if row.opening_balance]
    return ImportSummary(
        new_member_count=len(new_rows),
        existing_member_count=len(parsed_file.rows) - len(new_rows),
        opening_balance_count=len(balances),
        opening_balance_total=sum(balances, ZERO),
    )
