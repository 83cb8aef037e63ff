"""The sections that the PDFs of invoices, credit notes and receipts share."""

from abc import ABC, abstractmethod
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from io import BytesIO

from reportlab.lib.colors import Color
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Image, KeepTogether

from portico.core.money import format_money
from portico.documents.formatting import format_number, format_tax_id
from portico.documents.pdf_tables import (
    ItemRow,
    build_columns,
    build_item_table,
    build_panel,
    build_totals_table,
)
from portico.documents.pdf_text import HEADING, LABEL, MUTED, STRONG, TITLE, build_paragraph, build_text_lines
from portico.models.billing_document import BillingDocument
from portico.schemas.billing.invoice_lines import InvoiceLineResponse
from portico.schemas.billing.money_movements import MoneyMovementResponse

MAX_LOGO_WIDTH_POINTS = 180
MAX_LOGO_HEIGHT_POINTS = 48


@dataclass(frozen=True)
class PdfDocument(ABC):
    record: BillingDocument | MoneyMovementResponse
    # The center's current logo, as a JPEG.
    logo: bytes | None

    @property
    @abstractmethod
    def title(self) -> str: ...

    @property
    @abstractmethod
    def issuer_name(self) -> str: ...

    @abstractmethod
    def build_sections(self) -> list[Flowable | None]:
        """Return what follows the title, with None for an empty section."""

    @property
    def file_name(self) -> str:
        return f"{self.record.number}.pdf"

    def format_amount(self, amount: Decimal) -> str:
        return format_money(amount, self.record.currency)


@dataclass(frozen=True)
class ItemizedDocument(PdfDocument):
    """An invoice or a credit note."""

    record: BillingDocument
    # They add up to the record's subtotal.
    lines: Sequence[InvoiceLineResponse]

    @property
    def issuer_name(self) -> str:
        return self.record.issuer_name


def build_title(document: PdfDocument) -> Flowable:
    return build_columns([[build_letterhead(document)], [build_paragraph(document.title, TITLE)]], [0.6, 0.4])


def build_letterhead(document: PdfDocument) -> Flowable:
    if document.logo is None:
        return build_paragraph(document.issuer_name, HEADING)
    return Image(BytesIO(document.logo), MAX_LOGO_WIDTH_POINTS, MAX_LOGO_HEIGHT_POINTS, kind="proportional")


def build_labeled_columns(
    texts_by_label: Mapping[str, str | None], width_shares: Sequence[float]
) -> Flowable:
    """Leave the column of a missing text blank."""
    cells = [
        [build_paragraph(label, LABEL), build_paragraph(text)] if text else []
        for label, text in texts_by_label.items()
    ]
    return build_columns(cells, width_shares)


def build_parties(record: BillingDocument, *, recipient_label: str) -> Flowable:
    issuer_texts = [
        record.issuer_name,
        record.issuer_address,
        format_tax_id(record.issuer_tax_id),
        record.issuer_email,
        record.issuer_phone,
    ]
    recipient_texts = [
        record.bill_to_company,
        record.bill_to_name,
        record.bill_to_address,
        format_tax_id(record.bill_to_tax_id),
        record.purchase_order and f"Purchase order {record.purchase_order}",
    ]
    parties = [build_party("FROM", issuer_texts), build_party(recipient_label, recipient_texts)]
    return build_columns(parties, [0.5, 0.5])


def build_party(label: str, texts: Sequence[str | None]) -> list[Flowable]:
    # A company can be named after its contact.
    name, *details = dict.fromkeys(filter(None, texts))
    return [
        build_paragraph(label, LABEL),
        build_paragraph(name, STRONG),
        *build_text_lines("\n".join(details), MUTED),
    ]


def build_status_panel(heading: str, detail: str | None, *, status: str, color: Color) -> Flowable:
    style = ParagraphStyle("status", STRONG, textColor=color, alignment=TA_RIGHT)
    content = [build_paragraph(heading, HEADING)]
    if detail:
        content.append(build_paragraph(detail, MUTED))
    return build_panel(content, build_paragraph(status.upper(), style))


def build_lines(document: ItemizedDocument) -> Flowable:
    rows = [
        ItemRow(
            line.description,
            [format_number(line.quantity), *map(document.format_amount, [line.unit_price, line.amount])],
            line.detail,
        )
        for line in document.lines
    ]
    return build_item_table(["Description", "Quantity", "Unit price", "Amount"], rows)


def build_totals(
    document: ItemizedDocument, amounts_by_label: Mapping[str, Decimal], *, bold_row_indexes: Sequence[int]
) -> Flowable:
    """Print the subtotal and the tax, then `amounts_by_label`."""
    record = document.record
    amounts = {"Subtotal": record.subtotal, f"Tax ({format_number(record.tax_percent)}%)": record.tax}
    rows = [
        [label, document.format_amount(amount)] for label, amount in {**amounts, **amounts_by_label}.items()
    ]
    return KeepTogether([build_totals_table(rows, bold_row_indexes=bold_row_indexes)])
