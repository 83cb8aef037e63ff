from datetime import date
from uuid import UUID

from pydantic import computed_field

from portico.models.invoice import InvoiceStatus
from portico.schemas.billing.credit_notes import CreditNoteSummary
from portico.schemas.billing.invoice_lines import InvoiceLineResponse
from portico.schemas.billing.payments import PaymentResponse
from portico.schemas.common.base import Page, ResponseSchema
from portico.schemas.common.fields import Instant, Money, Quantity
from portico.schemas.common.member_summary import MemberSummary


class InvoiceSummary(ResponseSchema):
    id: UUID
    number: str
    period_start: date
    period_end: date
    due_date: date
    currency: str
    total: Money
    paid_amount: Money
    status: InvoiceStatus


class InvoiceHeader(InvoiceSummary):
    company_id: UUID
    # The contact to whom it was addressed.
    member_id: UUID
    bill_to_company: str
    purchase_order: str | None
    issued_at: date
    tax_percent: Quantity
    subtotal: Money
    tax: Money
    balance: Money
    voided_at: Instant | None
    void_reason: str | None


class InvoiceResponse(InvoiceHeader):
    lines: list[InvoiceLineResponse]
    # Every attempt, newest first.
    payments: list[PaymentResponse]
    has_pending_payment: bool
    # Those that staff issued against it, newest first.
    credit_notes: list[CreditNoteSummary]

    @computed_field
    def pdf_url(self) -> str:
        return f"/invoices/{self.id}/pdf"


class OwnInvoiceResponse(InvoiceResponse):
    # The pending payment, if it waits for an action of the requesting member.
    action_payment_id: UUID | None


class BalanceSummary(ResponseSchema):
    balance: Money
    open_invoice_count: int
    # The open invoice with the earliest due date.
    next_due_invoice_id: UUID | None
    next_due_date: date | None
    # The parts of `balance` that are due on `next_due_date`, and overdue.
    next_due_amount: Money
    overdue_amount: Money


class StatementInvoice(InvoiceSummary):
    # When the latest payment that counts toward `paid_amount` was made.
    last_paid_at: Instant | None


class StatementPage(Page[StatementInvoice], BalanceSummary):
    """Empty for a member who is no billing contact, but for `billingContacts`."""

    billing_contacts: list[MemberSummary]
    credit: Money
    deposit: Money
    # Newest first.
    credit_notes: list[CreditNoteSummary]
