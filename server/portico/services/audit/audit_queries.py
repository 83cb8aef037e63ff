"""The activity log, and the history of one invoice or company."""

from uuid import UUID

from sqlalchemy import ColumnElement, any_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, aliased

from portico.core.audit_actions import AuditAction
from portico.core.database import select_count
from portico.core.pagination import AnySelect, fetch_page
from portico.models.audit_event import AuditEvent, AuditPersonalValues
from portico.models.base import AuditKind
from portico.models.company import Company
from portico.models.invoice import Invoice
from portico.models.member import Member, Permission
from portico.models.payment import Payment
from portico.schemas.audit.audit_events import AuditActorPage, AuditEventPage
from portico.services.common import members, records
from portico.services.common.actor import Actor

SUBJECT = aliased(Member)
DELETION = aliased(AuditEvent)
DELETION_ACTIONS = [action for action in AuditAction if action.endswith("_deleted")]
# A count, because for EXISTS PostgreSQL can choose to read every deletion first.
IS_RECORD_DELETED = (
    select_count(
        DELETION.record_id == AuditEvent.record_id, DELETION.action.in_(DELETION_ACTIONS)
    ).scalar_subquery()
    > 0
)
# The names are subqueries, because PostgreSQL takes 20 ms to plan them as joins.
SELECT_EVENTS: AnySelect = (
    select(
        AuditEvent.id,
        AuditEvent.occurred_at,
        AuditEvent.action,
        AuditEvent.kind,
        AuditEvent.record_id,
        IS_RECORD_DELETED.label("is_record_deleted"),
        AuditEvent.member_id,
        AuditEvent.company_id,
        AuditEvent.invoice_id,
        Bundle("actor", *members.SUMMARY_COLUMNS),
        select(SUBJECT.name).where(SUBJECT.id == AuditEvent.member_id).label("member_name"),
        exists()
        .where(SUBJECT.id == AuditEvent.member_id, SUBJECT.deleted_at.is_not(None))
        .label("is_member_deleted"),
        select(Company.name).where(Company.id == AuditEvent.company_id).label("company_name"),
        select(Invoice.number).where(Invoice.id == AuditEvent.invoice_id).label("invoice_number"),
        select(SUBJECT.name).where(SUBJECT.id == AuditEvent.previous_member_id).label("previous_member_name"),
        select(Company.name)
        .where(Company.id == AuditEvent.previous_company_id)
        .label("previous_company_name"),
        func.coalesce(
            AuditEvent.new_values.concat(AuditPersonalValues.new_values), AuditEvent.new_values
        ).label("new_values"),
        func.coalesce(
            AuditEvent.old_values.concat(AuditPersonalValues.old_values), AuditEvent.old_values
        ).label("old_values"),
    )
    .join_from(AuditEvent, Member, Member.id == AuditEvent.actor_id)
    .outerjoin(AuditPersonalValues, AuditPersonalValues.event_id == AuditEvent.id)
)


async def list_events(
    db: AsyncSession, *, kind: AuditKind | None, actor_id: UUID | None, cursor: str | None
) -> AuditEventPage:
    conditions = []
    if kind:
        conditions.append(AuditEvent.kind == kind)
    if actor_id:
        conditions.append(AuditEvent.actor_id == actor_id)
    return await fetch_event_page(db, *conditions, cursor=cursor)


async def list_actors(db: AsyncSession) -> AuditActorPage:
    """List everyone who has an event, including those who are no longer staff."""
    statement = select(*members.SUMMARY_COLUMNS).where(exists().where(AuditEvent.actor_id == Member.id))
    return AuditActorPage(items=(await db.execute(statement.order_by(Member.sort_name))).all())


async def list_invoice_events(db: AsyncSession, *, invoice_id: UUID, cursor: str | None) -> AuditEventPage:
    invoice = await records.get_record(db, Invoice, invoice_id)
    movement_ids = select(Payment.movement_id).where(Payment.invoice_id == invoice.id)
    is_related = (AuditEvent.invoice_id == invoice.id) | AuditEvent.record_id.in_(movement_ids)
    is_own_event = (AuditEvent.company_id == invoice.company_id) & is_related
    return await fetch_event_page(
        db, is_own_event | match_batch_events(Invoice.id == invoice.id), cursor=cursor
    )


async def list_company_events(
    db: AsyncSession, *, actor: Actor, company_id: UUID, cursor: str | None
) -> AuditEventPage:
    company = await records.get_record(db, Company, company_id)
    condition = (AuditEvent.company_id == company.id) | (AuditEvent.previous_company_id == company.id)
    if actor.has_permission(Permission.BILLING):
        condition |= match_batch_events(Invoice.company_id == company.id)
    else:
        condition &= (AuditEvent.kind != AuditKind.MONEY) & AuditEvent.invoice_id.is_(None)
    return await fetch_event_page(db, condition, cursor=cursor)


def match_batch_events(invoice_condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match the billing runs and imports that issued those invoices."""
    batch_ids = select(Invoice.batch_id).where(invoice_condition).correlate(None)
    is_batch = AuditEvent.action.in_([AuditAction.BILLING_RUN_STARTED, AuditAction.MEMBERS_IMPORTED])
    # Inside an OR, PostgreSQL uses the index for an array, but not for IN with a subquery.
    return is_batch & (AuditEvent.record_id == any_(func.array(batch_ids.scalar_subquery())))


async def fetch_event_page(
    db: AsyncSession, *conditions: ColumnElement[bool], cursor: str | None
) -> AuditEventPage:
    sort_key = (AuditEvent.occurred_at, AuditEvent.sequence)
    page = await fetch_page(
        db, SELECT_EVENTS.where(*conditions), sort_key=sort_key, cursor=cursor, descending=True
    )
    return AuditEventPage.model_validate(page)
