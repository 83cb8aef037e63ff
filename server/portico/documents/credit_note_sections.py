"""The content of a credit note's PDF, from top to bottom."""

from dataclasses import dataclass

from reportlab.platypus import Flowable

from portico.documents import shared_sections
from portico.documents.formatting import format_date
from portico.documents.pdf_text import PRIMARY_COLOR
from portico.documents.shared_sections import ItemizedDocument
from portico.models.credit import CreditNote


@dataclass(frozen=True)
class CreditNoteDocument(ItemizedDocument):
    record: CreditNote
    invoice_number: str | None

    @property
    def title(self) -> str:
        return f"Credit note {self.record.number}"

    def build_sections(self) -> list[Flowable | None]:
        note = self.record
        texts_by_label = {
            "ISSUE DATE": format_date(note.issued_at),
            "CORRECTS INVOICE": self.invoice_number,
            "REASON": note.reason,
        }
        return [
            shared_sections.build_labeled_columns(texts_by_label, [0.25, 0.25, 0.5]),
            shared_sections.build_parties(note, recipient_label="CREDIT TO"),
            shared_sections.build_status_panel(
                f"{self.format_amount(note.total)} credited",
                "It pays your open invoices first, and the rest stays as credit.",
                status="credit",
                color=PRIMARY_COLOR,
            ),
            shared_sections.build_lines(self),
            shared_sections.build_totals(
                self, {f"Total credit ({note.currency})": note.total}, bold_row_indexes=[2]
            ),
        ]
