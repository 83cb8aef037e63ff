"""The content of a credit note's PDF, from top to bottom."""

from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable

from portico.documents import shared_sections
from portico.documents.formatting import format_date
from portico.documents.pdf_tables import build_panel
from portico.documents.pdf_text import HEADING, MUTED, PRIMARY_COLOR, STRONG, build_paragraph
from portico.documents.shared_sections import PdfDocument

STATUS_STYLE = ParagraphStyle("status", STRONG, textColor=PRIMARY_COLOR, alignment=TA_RIGHT)


class CreditNoteDocument(PdfDocument):
    @property
    def title(self) -> str:
        return f"Credit note {self.record.number}"

    def build_sections(self) -> list[Flowable | None]:
        note = self.record
        return [
            shared_sections.build_labeled_columns({"ISSUE DATE": format_date(note.issued_at)}, [1]),
            shared_sections.build_parties(note, recipient_label="CREDIT TO"),
            build_credit_panel(self),
            shared_sections.build_lines(self),
            shared_sections.build_totals(
                self, {f"Total credit ({note.currency})": note.total}, bold_row_indexes=[2]
            ),
        ]


def build_credit_panel(document: CreditNoteDocument) -> Flowable:
    content = [
        build_paragraph(f"{document.format_amount(document.record.total)} credited", HEADING),
        build_paragraph("It pays your open invoices first, and the rest stays as credit.", MUTED),
    ]
    return build_panel(content, build_paragraph("CREDIT", STATUS_STYLE))
