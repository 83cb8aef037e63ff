from datetime import date
from typing import Literal
from uuid import UUID

from portico.schemas.billing.invoices import InvoiceResponse, InvoiceSummary
from portico.schemas.billing.reports import ListTotals
from portico.schemas.common.base import Page, RequestSchema
from portico.schemas.common.fields import Money, ShortText
from portico.schemas.common.member_summary import MemberSummary

# "open" is unpaid or overdue.
InvoiceFilter = Literal["open", "unpaid", "overdue", "paid", "void"]


class VoidInvoiceRequest(RequestSchema):
    reason: ShortText


class DeskInvoiceSummary(InvoiceSummary):
    company_id: UUID
    member: MemberSummary


class DeskInvoicePage(Page[DeskInvoiceSummary]):
    pass


class DeskInvoiceTotals(ListTotals):
    """`total` omits void invoices, unless the list holds only those."""

    balance: Money


class DeskInvoiceResponse(InvoiceResponse):
    member: MemberSummary
    reminded_on: date | None
    resent_on: date | None
    is_voidable: bool
    reversible_payment_ids: list[UUID]
    # The pending payment, once staff can record its result.
    stalled_payment_id: UUID | None
    # The gateway reports a failure for a payment that staff recorded as charged and have not reversed.
    has_contradicted_payment: bool
