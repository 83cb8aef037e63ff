"""Reads every member's invoices for staff, those of inactive and deleted members included."""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from portico.core.pagination import fetch_page
from portico.core.search import match_all_words
from portico.models.invoice import IS_OPEN, Invoice, InvoiceStatus
from portico.models.member import Member
from portico.schemas.billing.desk_invoices import (
    DeskInvoicePage,
    DeskInvoiceResponse,
    DeskInvoiceTotals,
    InvoiceFilter,
)
from portico.services.billing.invoices import invoice_queries, voiding
from portico.services.billing.payments import manual_payments, payment_records, stalled_payments
from portico.services.common import members, records
from portico.services.common.actor import Actor

INVOICE_NUMBER_PATTERN = re.compile(r"(?:inv)?[ #-]*([0-9]{1,9})", re.IGNORECASE)
FILTER_CONDITIONS: dict[str, ColumnElement[bool]] = {
    **{status: Invoice.status == status for status in InvoiceStatus},
    "open": IS_OPEN,
}
# The name and company are the invoice's, which outlive a deleted account.
BILLED_MEMBER: Bundle[Any] = Bundle(
    "member",
    Member.id,
    Member.photo_id,
    Invoice.bill_to_name.label("name"),
    Invoice.bill_to_company.label("company"),
)


async def list_invoices(
    db: AsyncSession,
    *,
    status: InvoiceFilter | None,
    member_id: UUID | None,
    company_id: UUID | None,
    query: str,
    cursor: str | None,
) -> DeskInvoicePage:
    statement = (
        select(*invoice_queries.SUMMARY_COLUMNS, Invoice.company_id, BILLED_MEMBER)
        .join_from(Invoice, Member)
        .where(
            await match_invoices(db, status=status, member_id=member_id, company_id=company_id, query=query)
        )
    )
    page = await fetch_page(db, statement, sort_key=[Invoice.sequence], cursor=cursor, descending=True)
    return DeskInvoicePage.model_validate(page)


async def get_totals(
    db: AsyncSession,
    *,
    status: InvoiceFilter | None,
    member_id: UUID | None,
    company_id: UUID | None,
    query: str,
) -> DeskInvoiceTotals:
    is_summed = true() if status == "void" else Invoice.status != InvoiceStatus.VOID
    statement = select(
        func.count().label("item_count"),
        func.coalesce(func.sum(Invoice.total).filter(is_summed), 0).label("total"),
        func.coalesce(func.sum(Invoice.balance), 0).label("balance"),
    ).where(await match_invoices(db, status=status, member_id=member_id, company_id=company_id, query=query))
    return DeskInvoiceTotals.model_validate((await db.execute(statement)).one())


async def match_invoices(
    db: AsyncSession,
    *,
    status: InvoiceFilter | None,
    member_id: UUID | None,
    company_id: UUID | None,
    query: str,
) -> ColumnElement[bool]:
    condition = FILTER_CONDITIONS[status] if status else true()
    if member_id:
        company_id = (await members.get_member(db, member_id=member_id)).company_id
    if company_id:
        condition &= Invoice.company_id == company_id
    if query:
        condition &= await match_name_or_number(db, query=query)
    return condition


async def match_name_or_number(db: AsyncSession, *, query: str) -> ColumnElement[bool]:
    """Match the printed name, the member's current one, or a number with or without its prefix and zeros."""
    member_ids = await members.search_member_ids(db, query=query)
    matches_name = match_all_words(Invoice.search_text, query) | Invoice.member_id.in_(member_ids)
    if number_match := INVOICE_NUMBER_PATTERN.fullmatch(query):
        return matches_name | (Invoice.sequence == int(number_match[1]))
    return matches_name


async def get_invoice(db: AsyncSession, *, actor: Actor, invoice_id: UUID) -> DeskInvoiceResponse:
    statement = select(Invoice, BILLED_MEMBER).join_from(Invoice, Member).where(Invoice.id == invoice_id)
    row = (await db.execute(statement)).first()
    if row is None:
        raise records.build_not_found_error(Invoice, invoice_id)
    invoice, member = row
    lines = await invoice_queries.list_lines(db, invoice_id=invoice_id)
    payments = await payment_records.list_payments(db, invoice_id=invoice_id)
    stalled_payment_ids = (
        payment.id for payment in payments if stalled_payments.is_stalled(payment, actor.now)
    )
    return DeskInvoiceResponse(
        **dict(await invoice_queries.complete_invoice_response(db, invoice, lines, payments)),
        member=member,
        reminded_on=invoice.reminded_on,
        resent_on=invoice.resent_on,
        stalled_payment_id=next(stalled_payment_ids, None),
        has_contradicted_payment=any(
            payment.contradicted_at and not payment.reversed_at for payment in payments
        ),
        is_voidable=await voiding.is_voidable(db, invoice, payments),
        reversible_payment_ids=[payment.id for payment in payments if manual_payments.is_reversible(payment)],
    )
