"""What was billed in a period, by issue date. A credit note is negative, and a void invoice is omitted.

The Money figures, their rows and the export of lines all read these subqueries.
"""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Subquery,
    case,
    func,
    literal,
    select,
    union_all,
)

from portico.core.pagination import AnySelect
from portico.models.credit import CreditNote
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import IS_OPENING_BALANCE, InvoiceLine, LineKind
from portico.models.subscription import Subscription
from portico.schemas.billing.reports import RevenueCategory
from portico.services.billing.reports.periods import Period

OPENING_DOCUMENT_IDS = select(func.coalesce(InvoiceLine.invoice_id, InvoiceLine.credit_note_id)).where(
    IS_OPENING_BALANCE
)


def select_documents(period: Period) -> Subquery:
    return union_all(select_invoices(period), select_credit_notes(period)).subquery()


def select_lines(period: Period) -> Subquery:
    """Add each line, with its `category`, to its document's columns."""
    return union_all(
        join_lines(select_invoices(period).subquery(), InvoiceLine.invoice_id),
        join_lines(select_credit_notes(period).subquery(), InvoiceLine.credit_note_id),
    ).subquery()


def select_invoices(period: Period) -> AnySelect:
    return (
        select_shared_columns(Invoice, period)
        .add_columns(
            literal("invoice").label("document_type"),
            Invoice.tax,
            Invoice.total,
            Invoice.id.in_(OPENING_DOCUMENT_IDS).label("is_opening_balance"),
        )
        .where(Invoice.status != InvoiceStatus.VOID)
    )


def select_credit_notes(period: Period) -> AnySelect:
    return select_shared_columns(CreditNote, period).add_columns(
        literal("credit_note").label("document_type"),
        (-CreditNote.tax).label("tax"),
        (-CreditNote.total).label("total"),
        # A staff credit note on an opening balance corrects that balance, not revenue.
        func.coalesce(CreditNote.invoice_id, CreditNote.id)
        .in_(OPENING_DOCUMENT_IDS)
        .label("is_opening_balance"),
    )


def select_shared_columns(model: type[Invoice | CreditNote], period: Period) -> AnySelect:
    return select(
        model.id.label("document_id"),
        model.number,
        model.issued_at,
        model.bill_to_name,
        model.bill_to_company,
        model.currency,
        model.tax_percent,
    ).where(period.match_date(model.issued_at))


def join_lines(documents: Subquery, foreign_key: SQLColumnExpression[UUID | None]) -> AnySelect:
    return (
        select(
            documents,
            InvoiceLine.id.label("line_id"),
            InvoiceLine.line_index,
            InvoiceLine.kind,
            select_category(documents).label("category"),
            InvoiceLine.month,
            InvoiceLine.description,
            InvoiceLine.detail,
            InvoiceLine.quantity,
            InvoiceLine.unit_price,
            InvoiceLine.amount,
        )
        .join_from(documents, InvoiceLine, foreign_key == documents.c.document_id)
        .outerjoin(Subscription, Subscription.id == InvoiceLine.source_id)
    )


def select_category(documents: Subquery) -> ColumnElement[str]:
    is_monthly_item = Subscription.id.is_not(None) & Subscription.member_id.is_(None)
    return case(
        (documents.c.is_opening_balance, LineKind.OPENING_BALANCE.value),
        (is_monthly_item, RevenueCategory.MONTHLY_ITEM.value),
        (InvoiceLine.kind == LineKind.FEE, RevenueCategory.PLAN.value),
        (InvoiceLine.kind == LineKind.OVERAGE, RevenueCategory.OVERAGE.value),
        (InvoiceLine.kind == LineKind.STAFF_CREDIT, RevenueCategory.STAFF_CREDIT.value),
        else_=RevenueCategory.OTHER_CHARGE.value,
    )
