"""Imports members from CSV. The preview and the import read a file through the same function."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text, any_, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.dates import add_months
from portico.core.money import ZERO
from portico.models.base import Audited, AuditKind
from portico.models.company import Company
from portico.models.member import Member, Role
from portico.models.plan import Plan
from portico.schemas.accounts.member_import import ImportPreview, ImportRowError, ImportSummary, StartMonth
from portico.services.accounts import invitations
from portico.services.accounts.invitations import NewMember
from portico.services.accounts.member_import import company_groups
from portico.services.accounts.member_import.company_groups import CompanyGroup
from portico.services.accounts.member_import.errors import InvalidRowsError, build_row_error
from portico.services.accounts.member_import.rows import ImportRow, ParsedFile, parse_file
from portico.services.audit import audit_log
from portico.services.billing.invoices import issuing
from portico.services.common import locks, members
from portico.services.common.actor import Actor
from portico.services.common.companies import Recipient

MAX_LISTED_ERRORS = 200
# Other requests run between batches, so this bounds how long an import holds the event loop.
BATCH_COMPANY_COUNT = 150


@dataclass(frozen=True)
class MemberImport(Audited):
    """The subject of an import's audit event. An import has no row of its own."""

    audit_kind = AuditKind.PEOPLE

    id: UUID


@dataclass(frozen=True)
class ImportOptions:
    group_by_company: bool
    start_month: StartMonth


async def preview_import(
    db: AsyncSession, *, actor: Actor, content: bytes, options: ImportOptions
) -> ImportPreview:
    parsed_file, groups = await parse_and_group_rows(db, actor=actor, content=content, options=options)
    errors = list_errors(parsed_file, groups)
    return ImportPreview(
        **dict(summarize_file(parsed_file, groups)),
        rows=parsed_file.rows,
        ignored_columns=parsed_file.ignored_columns,
        error_count=len(errors),
        errors=errors[:MAX_LISTED_ERRORS],
    )


async def import_members(
    db: AsyncSession, *, actor: Actor, content: bytes, options: ImportOptions
) -> ImportSummary:
    """Add every new member or none. Imports are serialized, so a concurrent repeat skips every row."""
    await locks.lock_member_import(db)
    await locks.lock_plans(db)
    parsed_file, groups = await parse_and_group_rows(db, actor=actor, content=content, options=options)
    if errors := list_errors(parsed_file, groups):
        raise InvalidRowsError(f"{errors[0].message} (error 1 of {len(errors)})")
    member_import = MemberImport(id=uuid4())
    for start in range(0, len(groups), BATCH_COMPANY_COUNT):
        batch = groups[start : start + BATCH_COMPANY_COUNT]
        await add_companies(db, actor=actor, groups=batch, import_id=member_import.id)
    invitations.publish_new_members(db)
    summary = summarize_file(parsed_file, groups)
    await audit_log.add_event(db, actor, AuditAction.MEMBERS_IMPORTED, member_import, **dict(summary))
    return summary


async def add_companies(
    db: AsyncSession, *, actor: Actor, groups: Sequence[CompanyGroup], import_id: UUID
) -> None:
    """Insert each group's company and members, and issue its opening balance."""
    new_members, balances = [], []
    for group in groups:
        group_members = [build_new_member(row, actor.now) for row in group.rows]
        contact, *colleagues = (new_member.member for new_member in group_members)
        company = build_company(group, contact, colleagues)
        db.add(company)
        new_members += group_members
        balances.append((Recipient(company, [contact]), group.opening_balance))
    await invitations.add_members(db, actor=actor, new_members=new_members)
    await issuing.issue_opening_balances(db, actor=actor, balances=balances, import_id=import_id)


def build_new_member(row: ImportRow, now: datetime) -> NewMember:
    member = members.build_member(email=row.email, name=row.name, role=Role.MEMBER, now=now)
    member.phone = row.phone
    member.is_imported = True
    return NewMember(member, row.plan, row.start_date)


def build_company(group: CompanyGroup, contact: Member, colleagues: Sequence[Member]) -> Company:
    company = members.start_company(contact, name=group.rows[0].company)
    company.billing_address = group.find_billing_value("billingAddress")
    company.tax_id = group.find_billing_value("taxId")
    company.purchase_order = group.find_billing_value("purchaseOrder")
    company.billing_email = group.find_billing_value("billingEmail")
    for colleague in colleagues:
        members.join_company(colleague, company)
    return company


async def parse_and_group_rows(
    db: AsyncSession, *, actor: Actor, content: bytes, options: ImportOptions
) -> tuple[ParsedFile, list[CompanyGroup]]:
    """Parse `content` in a thread, mark the rows whose address is or was a member's, and group the others."""
    parsed_file = await asyncio.to_thread(
        parse_file,
        content,
        plans=(await db.scalars(select(Plan))).all(),
        currency=actor.center.currency,
        default_start_date=add_months(actor.current_month, 1 if options.start_month == "next" else 0),
    )
    emails = literal([row.email for row in parsed_file.rows], ARRAY(Text))
    known_emails = union_all(select(Member.email), select(func.unnest(Member.previous_emails))).subquery()
    existing_emails = set(await db.scalars(select(known_emails).where(known_emails.c.email == any_(emails))))
    for row in parsed_file.rows:
        row.is_existing = row.email in existing_emails
    return parsed_file, company_groups.group_rows(parsed_file.rows, group_by_company=options.group_by_company)


def list_errors(parsed_file: ParsedFile, groups: Sequence[CompanyGroup]) -> list[ImportRowError]:
    """Add the errors that only a new row can have to those of the file, in row order."""
    errors = parsed_file.errors + [
        build_row_error("archived_plan", row_number=row.row_number, column="plan", value=row.plan.name)
        for row in parsed_file.new_rows
        if row.plan and row.plan.archived
    ]
    for group in groups:
        errors += company_groups.find_conflicting_values(group)
        errors += company_groups.find_repeated_balances(group)
    return sorted(errors, key=lambda error: error.row_number)


def summarize_file(parsed_file: ParsedFile, groups: Sequence[CompanyGroup]) -> ImportSummary:
    new_rows = parsed_file.new_rows
    balances = [group.opening_balance for group in groups if group.opening_balance]
    return ImportSummary(
        new_member_count=len(new_rows),
        existing_member_count=len(parsed_file.rows) - len(new_rows),
        company_count=len(groups),
        opening_balance_count=len(balances),
        opening_balance_total=sum(balances, ZERO),
    )
