"""One prebuilt statement for each source of Desk's to-do list. All of them select the fields of DeskTodo."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Date,
    DateTime,
    Interval,
    SQLColumnExpression,
    Uuid,
    bindparam,
    case,
    cast,
    false,
    func,
    literal,
    null,
    select,
)

from portico.core.database import aggregate_first
from portico.core.pagination import AnySelect
from portico.core.prebuilt import NOW
from portico.models.company import Company, CompanyTodo
from portico.models.invoice import Invoice
from portico.models.mail_notice import HAS_REQUESTED_ACTION, IS_FLAGGED, MailNotice
from portico.models.member import Member
from portico.models.payment import IS_PENDING, Payment
from portico.models.phone_message import HAS_OPEN_REPLY, PhoneMessage
from portico.models.report import IS_REPORT_OPEN, Report
from portico.models.ticket import IS_TICKET_OPEN, Ticket, TicketMessage, TicketSide
from portico.schemas.dashboards.desk_todos import TodoKind
from portico.services.billing.payments.stalled_payments import STALL_TIMEOUT
from portico.services.community import reports
from portico.services.help import ticket_access

ACTOR_ID = bindparam("actor_id", type_=Uuid)
TODAY = bindparam("today", type_=Date)
UTC_OFFSET = bindparam("utc_offset", type_=Interval)
DEFAULT_COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "record_count": literal(1),
    "member_id": Member.id,
    "name": Member.name,
    "phone": null(),
    "subject": null(),
    "text": null(),
    "is_standing_request": false(),
}


def select_todo_columns(
    *,
    kind: SQLColumnExpression[Any],
    record_id: SQLColumnExpression[UUID],
    waiting_since: SQLColumnExpression[datetime | None],
    **overrides: SQLColumnExpression[Any],
) -> AnySelect:
    """Select the columns in the one order that a union needs. `overrides` replace DEFAULT_COLUMNS."""
    required_columns = {"kind": kind, "record_id": record_id, "waiting_since": waiting_since}
    columns = required_columns | DEFAULT_COLUMNS | overrides
    return select(*(column.label(name) for name, column in columns.items()))


def select_unread_certified_mail() -> AnySelect:
    return select_todo_columns(
        kind=literal(TodoKind.CERTIFIED_MAIL.value),
        record_id=MailNotice.id,
        waiting_since=func.coalesce(MailNotice.marked_unread_at, MailNotice.received_at),
        phone=Member.phone,
        subject=MailNotice.sender,
    ).where(Member.id == MailNotice.member_id, IS_FLAGGED)


def select_open_replies() -> AnySelect:
    is_first_reply = PhoneMessage.previous_reply_text.is_(None)
    return select_todo_columns(
        kind=case((is_first_reply, TodoKind.REPLY.value), else_=TodoKind.CHANGED_REPLY.value),
        record_id=PhoneMessage.id,
        waiting_since=PhoneMessage.replied_at,
        subject=PhoneMessage.caller_name,
        text=PhoneMessage.reply_text,
    ).where(Member.id == PhoneMessage.member_id, HAS_OPEN_REPLY)


def select_mail_requests() -> AnySelect:
    """Group by member and action. `subject` is the mail type, or null if the types differ."""
    return (
        select_todo_columns(
            kind=MailNotice.requested_action,
            record_id=aggregate_first(MailNotice.id, MailNotice.received_at, MailNotice.id),
            # A request from 1.0.0 has no `requested_at`.
            waiting_since=func.min(func.coalesce(MailNotice.requested_at, MailNotice.received_at)),
            record_count=func.count(),
            is_standing_request=func.bool_and(MailNotice.is_standing_request),
            subject=case((func.count(MailNotice.type.distinct()) == 1, func.min(MailNotice.type))),
        )
        .where(Member.id == MailNotice.member_id, HAS_REQUESTED_ACTION)
        .group_by(Member.id, MailNotice.requested_action)
    )


def select_open_tickets(*, has_billing: bool) -> AnySelect:
    """`text` is the first message, and `subject` the number of a questioned invoice."""
    is_unread = Ticket.unread_side == TicketSide.DESK
    return select_todo_columns(
        kind=case((is_unread, TodoKind.UNREAD_TICKET.value), else_=TodoKind.TICKET.value),
        record_id=Ticket.id,
        waiting_since=Ticket.last_message_at,
        subject=select(Invoice.number).where(Invoice.id == Ticket.invoice_id).scalar_subquery(),
        text=TicketMessage.text,
    ).where(
        Member.id == Ticket.member_id,
        TicketMessage.ticket_id == Ticket.id,
        TicketMessage.sequence == 1,
        IS_TICKET_OPEN,
        ticket_access.match_desk_ticket(has_billing=has_billing),
    )


def select_open_reports() -> AnySelect:
    return select_todo_columns(
        kind=literal(TodoKind.REPORT.value),
        record_id=Report.id,
        waiting_since=Report.created_at,
        subject=Report.reason,
    ).where(Member.id == Report.sender_id, IS_REPORT_OPEN, reports.match_reviewable_report(ACTOR_ID))


def select_stalled_payments() -> AnySelect:
    return select_payment_todos(TodoKind.STALLED_PAYMENT, waiting_since=Payment.created_at).where(
        IS_PENDING, Payment.created_at <= NOW - STALL_TIMEOUT
    )


def select_contradicted_payments() -> AnySelect:
    return select_payment_todos(TodoKind.CONTRADICTED_PAYMENT, waiting_since=Payment.contradicted_at).where(
        Payment.contradicted_at.is_not(None), Payment.reversed_at.is_(None)
    )


def select_payment_todos(kind: TodoKind, *, waiting_since: SQLColumnExpression[datetime | None]) -> AnySelect:
    """Group by invoice, which is the record. `subject` is its number."""
    return (
        select_todo_columns(
            kind=literal(kind.value),
            record_id=Invoice.id,
            waiting_since=func.min(waiting_since),
            member_id=null(),
            name=Company.name,
            subject=Invoice.number,
        )
        .where(Invoice.id == Payment.invoice_id, Company.id == Payment.company_id)
        .group_by(Invoice.id, Company.id)
    )


def select_company_reviews() -> AnySelect:
    """Group by company. `subject` is the reason of its oldest to-do."""
    first_due_date = cast(func.min(CompanyTodo.due_date), DateTime)
    return (
        select_todo_columns(
            kind=literal(TodoKind.COMPANY_REVIEW.value),
            record_id=Company.id,
            waiting_since=func.timezone("UTC", first_due_date - UTC_OFFSET),
            member_id=null(),
            name=Company.name,
            subject=aggregate_first(CompanyTodo.reason, CompanyTodo.due_date),
        )
        .where(Company.id == CompanyTodo.company_id, CompanyTodo.due_date <= TODAY)
        .group_by(Company.id)
    )
