"""The content of a receipt's PDF, from top to bottom."""

from dataclasses import dataclass

from reportlab.platypus import Flowable

from portico.documents import shared_sections
from portico.documents.formatting import format_date, format_period, format_tax_id
from portico.documents.pdf_tables import ItemRow, build_columns, build_item_table, build_totals_table
from portico.documents.pdf_text import ERROR_COLOR, SUCCESS_COLOR
from portico.documents.shared_sections import PdfDocument
from portico.models.center import Center
from portico.models.company import Company
from portico.models.money_movement import MovementKind
from portico.schemas.billing.money_movements import MoneyMovementResponse

TITLES_BY_KIND = {
    MovementKind.PAYMENT: "Payment received",
    MovementKind.DEPOSIT: "Deposit received",
    MovementKind.DEPOSIT_RELEASE: "Deposit released",
    MovementKind.REFUND: "Refund sent",
}
STATUSES_BY_KIND = {
    MovementKind.PAYMENT: "received",
    MovementKind.DEPOSIT: "received",
    MovementKind.DEPOSIT_RELEASE: "released",
    MovementKind.REFUND: "refunded",
}
# The text and detail of the part that went to no invoice.
REMAINDER_TEXTS_BY_KIND = {
    MovementKind.PAYMENT: ("Credit", "Goes toward later invoices"),
    MovementKind.DEPOSIT: ("Deposit", "It is not a sale and carries no tax"),
    MovementKind.DEPOSIT_RELEASE: ("Deposit turned into credit", "Pays open invoices first"),
    MovementKind.REFUND: ("Refund", "Paid out of your credit"),
}


@dataclass(frozen=True)
class ReceiptDocument(PdfDocument):
    record: MoneyMovementResponse
    # A movement keeps no copy of their details, so the current ones are printed.
    center: Center
    company: Company

    @property
    def title(self) -> str:
        return f"Receipt {self.record.number}"

    @property
    def issuer_name(self) -> str:
        return self.center.name

    def build_sections(self) -> list[Flowable | None]:
        total_row = [f"Total ({self.record.currency})", self.format_amount(self.record.amount)]
        return [
            build_details(self),
            build_parties(self),
            build_status_panel(self),
            build_split(self),
            build_totals_table([total_row], bold_row_indexes=[0]),
        ]


def build_details(document: ReceiptDocument) -> Flowable:
    movement = document.record
    texts_by_label = {
        "DATE": format_date(document.center.get_date(movement.occurred_at)),
        "METHOD": movement.method and movement.method.capitalize(),
        "REFERENCE": movement.reference,
    }
    return shared_sections.build_labeled_columns(texts_by_label, [0.25, 0.25, 0.5])


def build_parties(document: ReceiptDocument) -> Flowable:
    center, company = document.center, document.company
    issuer_texts = [
        center.name,
        center.legal_address,
        format_tax_id(center.tax_id),
        center.contact_email,
        center.contact_phone,
    ]
    company_texts = [company.name, company.billing_address, format_tax_id(company.tax_id)]
    parties = [
        shared_sections.build_party("ISSUED BY", issuer_texts),
        shared_sections.build_party("ISSUED TO", company_texts),
    ]
    return build_columns(parties, [0.5, 0.5])


def build_status_panel(document: ReceiptDocument) -> Flowable:
    movement = document.record
    amount = document.format_amount(movement.amount)
    if movement.reversed_at:
        heading = f"{amount} reversed on {format_date(document.center.get_date(movement.reversed_at))}"
        return shared_sections.build_status_panel(
            heading, "This receipt no longer applies.", status="reversed", color=ERROR_COLOR
        )
    heading = f"{TITLES_BY_KIND[movement.kind]}: {amount}"
    return shared_sections.build_status_panel(
        heading, None, status=STATUSES_BY_KIND[movement.kind], color=SUCCESS_COLOR
    )


def build_split(document: ReceiptDocument) -> Flowable:
    movement = document.record
    rows = [
        ItemRow(
            f"Invoice {part.invoice_number}",
            [document.format_amount(part.amount)],
            format_period(part.period_start, part.period_end),
        )
        for part in movement.allocations
    ]
    if remainder := movement.amount - sum(part.amount for part in movement.allocations):
        text, detail = REMAINDER_TEXTS_BY_KIND[movement.kind]
        rows.append(ItemRow(text, [document.format_amount(remainder)], detail))
    return build_item_table(["Was for" if movement.reversed_at else "For", "Amount"], rows)
