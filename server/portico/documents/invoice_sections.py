"""The content of an invoice's PDF, from top to bottom."""

from collections.abc import Sequence
from dataclasses import dataclass

from reportlab.platypus import Flowable, KeepTogether

from portico.documents import shared_sections
from portico.documents.formatting import format_date, format_period
from portico.documents.pdf_tables import ItemRow, build_item_table
from portico.documents.pdf_text import (
    ERROR_COLOR,
    LABEL,
    MUTED,
    MUTED_COLOR,
    SUCCESS_COLOR,
    build_paragraph,
    build_text_lines,
)
from portico.documents.shared_sections import ItemizedDocument
from portico.models.center import Center
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.payment import Payment, PaymentMethod, PaymentStatus

STATUS_COLORS = {
    InvoiceStatus.UNPAID: MUTED_COLOR,
    InvoiceStatus.OVERDUE: ERROR_COLOR,
    InvoiceStatus.PAID: SUCCESS_COLOR,
    InvoiceStatus.VOID: MUTED_COLOR,
}


@dataclass(frozen=True)
class InvoiceDocument(ItemizedDocument):
    record: Invoice
    # Newest first.
    payments: Sequence[Payment]
    # Supplies the current transfer instructions, so that nobody pays into a closed account.
    center: Center

    @property
    def title(self) -> str:
        return f"Invoice {self.record.number}"

    def build_sections(self) -> list[Flowable | None]:
        return [
            build_dates(self.record),
            shared_sections.build_parties(self.record, recipient_label="BILL TO"),
            build_status_panel(self),
            shared_sections.build_lines(self),
            build_totals(self),
            build_payments(self),
            build_transfer_instructions(self),
        ]


def build_dates(invoice: Invoice) -> Flowable:
    dates_by_label = {
        "BILLING PERIOD": format_period(invoice.period_start, invoice.period_end),
        "ISSUE DATE": format_date(invoice.issued_at),
        "DUE DATE": format_date(invoice.due_date),
    }
    return shared_sections.build_labeled_columns(dates_by_label, [0.5, 0.25, 0.25])


def build_status_panel(document: InvoiceDocument) -> Flowable:
    invoice = document.record
    return shared_sections.build_status_panel(
        describe_status(document),
        invoice.void_reason,
        status=invoice.status,
        color=STATUS_COLORS[invoice.status],
    )


def describe_status(document: InvoiceDocument) -> str:
    invoice = document.record
    if invoice.is_open:
        return f"{document.format_amount(invoice.balance)} due {format_date(invoice.due_date)}"
    if invoice.status == InvoiceStatus.PAID:
        return f"{document.format_amount(invoice.total)} paid in full"
    return "Nothing to pay"


def build_totals(document: InvoiceDocument) -> Flowable:
    invoice = document.record
    amounts_by_label = {
        f"Total ({invoice.currency})": invoice.total,
        "Paid": invoice.paid_amount,
        "Amount due": invoice.balance,
    }
    return shared_sections.build_totals(document, amounts_by_label, bold_row_indexes=(2, 4))


def build_payments(document: InvoiceDocument) -> Flowable | None:
    rows = [
        ItemRow(
            describe_payment(payment),
            [
                format_date(document.center.get_date(payment.settled_at)),
                document.format_amount(payment.amount - payment.excess_amount),
            ],
            describe_excess(document, payment),
        )
        for payment in reversed(document.payments)
        if payment.status == PaymentStatus.SUCCEEDED and payment.settled_at and not payment.reversed_at
    ]
    return build_item_table(["Payments received", "Date", "Amount"], rows) if rows else None


def describe_payment(payment: Payment) -> str:
    if payment.method == PaymentMethod.CREDIT:
        return "From credit"
    return " · ".join(filter(None, [payment.method.capitalize(), payment.provider_payment_id]))


def describe_excess(document: InvoiceDocument, payment: Payment) -> str | None:
    if not payment.excess_amount:
        return None
    excess, amount = map(document.format_amount, [payment.excess_amount, payment.amount])
    return f"{excess} of the {amount} charged was kept as credit"


def build_transfer_instructions(document: InvoiceDocument) -> Flowable | None:
    instructions = document.center.transfer_instructions
    if not (instructions and document.record.is_open):
        return None
    return KeepTogether(
        [
            build_paragraph("PAY BY BANK TRANSFER", LABEL),
            *build_text_lines(instructions),
            build_paragraph(f"Use {document.record.number} as the payment reference.", MUTED),
        ]
    )
