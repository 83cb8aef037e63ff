"""The content of an invoice's PDF, from top to bottom."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, KeepTogether, Spacer

from portico.core.money import format_money
from portico.documents.formatting import format_date, format_number, format_period
from portico.documents.pdf_tables import build_columns, build_item_table, build_panel, build_totals_table
from portico.documents.pdf_text import (
    HEADING,
    LABEL,
    MUTED,
    MUTED_COLOR,
    STRONG,
    TITLE,
    build_paragraph,
    build_text_lines,
)
from portico.models.center import Center
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import InvoiceLine
from portico.models.payment import Payment, PaymentStatus

SECTION_GAP_POINTS = 18
STATUS_COLORS = {
    InvoiceStatus.UNPAID: HexColor("#854d0e"),
    InvoiceStatus.OVERDUE: HexColor("#b91c1c"),
    InvoiceStatus.PAID: HexColor("#166534"),
    InvoiceStatus.VOID: MUTED_COLOR,
}


@dataclass(frozen=True)
class InvoiceDocument:
    invoice: Invoice
    lines: Sequence[InvoiceLine]
    # Newest first.
    payments: Sequence[Payment]
    # Supplies the current transfer instructions, so that nobody pays into a closed account.
    center: Center

    @property
    def file_name(self) -> str:
        return f"{self.invoice.number}.pdf"

    def format_amount(self, amount: Decimal) -> str:
        return format_money(amount, self.invoice.currency)


def build_sections(document: InvoiceDocument) -> list[Flowable]:
    invoice = document.invoice
    flowables = [build_title(invoice)]
    for section in (
        build_dates(invoice),
        build_parties(invoice),
        build_status_panel(document),
        build_lines(document),
        build_totals(document),
        build_payments(document),
        build_transfer_instructions(document),
    ):
        if section:
            flowables += [Spacer(0, SECTION_GAP_POINTS), section]
    return flowables


def build_title(invoice: Invoice) -> Flowable:
    issuer = build_paragraph(invoice.issuer_name, HEADING)
    return build_columns([[issuer], [build_paragraph(f"Invoice {invoice.number}", TITLE)]], [0.6, 0.4])


def build_dates(invoice: Invoice) -> Flowable:
    dates_by_label = {
        "BILLING PERIOD": format_period(invoice.period_start, invoice.period_end),
        "ISSUE DATE": format_date(invoice.issued_at),
        "DUE DATE": format_date(invoice.due_date),
    }
    cells = [[build_paragraph(label, LABEL), build_paragraph(text)] for label, text in dates_by_label.items()]
    return build_columns(cells, [0.5, 0.25, 0.25])


def build_parties(invoice: Invoice) -> Flowable:
    tax_id = invoice.issuer_tax_id and f"Tax ID {invoice.issuer_tax_id}"
    issuer_details = [invoice.issuer_address, tax_id, invoice.issuer_email, invoice.issuer_phone]
    issuer = build_party("FROM", [invoice.issuer_name, *issuer_details])
    recipient = build_party("BILL TO", [invoice.bill_to_company, invoice.bill_to_name])
    return build_columns([issuer, recipient], [0.5, 0.5])


def build_party(label: str, texts: Sequence[str | None]) -> list[Flowable]:
    # The company of a member who has none is their own name.
    name, *details = dict.fromkeys(filter(None, texts))
    return [
        build_paragraph(label, LABEL),
        build_paragraph(name, STRONG),
        *build_text_lines("\n".join(details), MUTED),
    ]


def build_status_panel(document: InvoiceDocument) -> Flowable:
    invoice = document.invoice
    content = [build_paragraph(describe_status(document), HEADING)]
    if invoice.void_reason:
        content.append(build_paragraph(invoice.void_reason, MUTED))
    style = ParagraphStyle("status", STRONG, textColor=STATUS_COLORS[invoice.status], alignment=TA_RIGHT)
    return build_panel(content, build_paragraph(invoice.status.upper(), style))


def describe_status(document: InvoiceDocument) -> str:
    invoice = document.invoice
    if invoice.is_open:
        return f"{document.format_amount(invoice.balance)} due {format_date(invoice.due_date)}"
    if invoice.status == InvoiceStatus.PAID:
        return f"{document.format_amount(invoice.total)} paid in full"
    return "Nothing to pay"


def build_lines(document: InvoiceDocument) -> Flowable:
    rows = [
        [
            line.description,
            format_number(line.quantity),
            document.format_amount(line.unit_price),
            document.format_amount(line.amount),
        ]
        for line in document.lines
    ]
    return build_item_table(["Description", "Quantity", "Unit price", "Amount"], rows)


def build_totals(document: InvoiceDocument) -> Flowable:
    invoice = document.invoice
    amounts_by_label = {
        "Subtotal": invoice.subtotal,
        f"Tax ({format_number(invoice.tax_percent)}%)": invoice.tax,
        f"Total ({invoice.currency})": invoice.total,
        "Paid": invoice.paid_amount,
        "Amount due": invoice.balance,
    }
    if invoice.overpaid_amount:
        amounts_by_label["Overpaid"] = invoice.overpaid_amount
    rows = [[label, document.format_amount(amount)] for label, amount in amounts_by_label.items()]
    return KeepTogether([build_totals_table(rows, bold_row_indexes=(2, 4))])


def build_payments(document: InvoiceDocument) -> Flowable | None:
    rows = [
        [
            " · ".join(filter(None, [payment.method.capitalize(), payment.provider_payment_id])),
            format_date(document.center.get_date(payment.settled_at)),
            document.format_amount(payment.amount),
        ]
        for payment in reversed(document.payments)
        if payment.status == PaymentStatus.SUCCEEDED and payment.settled_at and not payment.reversed_at
    ]
    return build_item_table(["Payments received", "Date", "Amount"], rows) if rows else None


def build_transfer_instructions(document: InvoiceDocument) -> Flowable | None:
    instructions = document.center.transfer_instructions
    if not (instructions and document.invoice.is_open):
        return None
    return KeepTogether(
        [
            build_paragraph("PAY BY BANK TRANSFER", LABEL),
            *build_text_lines(instructions),
            build_paragraph(f"Use {document.invoice.number} as the payment reference.", MUTED),
        ]
    )
