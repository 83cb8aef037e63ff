"""Reads every member's invoices for staff, those of deactivated and deleted members included."""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from portico.core.errors import NotFoundError
from portico.core.pagination import fetch_page
from portico.core.search import match_all_words
from portico.models.invoice import IS_OVERPAID, Invoice
from portico.models.member import Member
from portico.schemas.billing.desk_invoices import DeskInvoicePage, DeskInvoiceResponse, InvoiceFilter
from portico.services.billing.invoices import invoice_queries, voiding
from portico.services.billing.payments import manual_payments, payment_records

INVOICE_NUMBER_PATTERN = re.compile(r"(?:inv)?[ #-]*([0-9]{1,9})", re.IGNORECASE)
# The name and company are the invoice's, which outlive a deleted account.
BILLED_MEMBER: Bundle[Any] = Bundle(
    "member",
    Member.id,
    Member.photo_id,
    Invoice.bill_to_name.label("name"),
    Invoice.bill_to_company.label("company"),
)
SELECT_SUMMARIES = select(
    *invoice_queries.SUMMARY_COLUMNS, IS_OVERPAID.label("is_overpaid"), BILLED_MEMBER
).join_from(Invoice, Member)
SELECT_INVOICE = (
    select(Invoice, BILLED_MEMBER).join_from(Invoice, Member).where(Invoice.id == bindparam("invoice_id"))
)


async def list_invoices(
    db: AsyncSession, *, status: InvoiceFilter | None, member_id: UUID | None, query: str, cursor: str | None
) -> DeskInvoicePage:
    statement = SELECT_SUMMARIES
    if status:
        statement = statement.where(IS_OVERPAID if status == "overpaid" else Invoice.status == status)
    if member_id:
        statement = statement.where(Invoice.member_id == member_id)
    if query:
        statement = statement.where(match_query(query))
    page = await fetch_page(db, statement, sort_key=[Invoice.sequence], cursor=cursor, descending=True)
    return DeskInvoicePage.model_validate(page)


def match_query(query: str) -> ColumnElement[bool]:
    """Match the member, or an invoice number with or without its prefix and zeros."""
    matches_member = match_all_words(Member.search_text, query)
    number_match = INVOICE_NUMBER_PATTERN.fullmatch(query)
    if number_match is None:
        return matches_member
    # One array uses the index on sequence; with OR, PostgreSQL filters the whole table in sequence order.
    sequences = select(Invoice.sequence).join(Member).where(matches_member).correlate(None).scalar_subquery()
    return Invoice.sequence == any_(func.array_append(func.array(sequences), int(number_match[1])))


async def get_invoice(db: AsyncSession, *, invoice_id: UUID) -> DeskInvoiceResponse:
    row = (await db.execute(SELECT_INVOICE, {"invoice_id": invoice_id})).first()
    if row is None:
        raise NotFoundError(f"invoice_id={invoice_id} does not exist")
    invoice, member = row
    lines = await invoice_queries.list_lines(db, invoice_id=invoice_id)
    invoice_payments = await payment_records.list_payments(db, invoice_id=invoice_id)
    return DeskInvoiceResponse(
        **dict(invoice_queries.build_response(invoice, lines, invoice_payments)),
        member=member,
        is_voidable=voiding.is_voidable(invoice),
        reversible_payment_ids=[
            payment.id for payment in invoice_payments if manual_payments.is_reversible(payment, invoice)
        ],
    )
