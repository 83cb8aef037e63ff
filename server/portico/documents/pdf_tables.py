"""The page geometry and the table layouts of PDFs."""

from collections.abc import Sequence
from typing import Any, NamedTuple

from reportlab.lib.pagesizes import A4
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, LongTable, Table

from portico.documents.pdf_text import (
    BODY,
    DIVIDER_COLOR,
    LABEL,
    MUTED,
    MUTED_COLOR,
    PRIMARY_COLOR,
    PRIMARY_CONTAINER_COLOR,
    STRONG,
    TEXT_COLOR,
    build_paragraph,
)

# Lengths are in points.
PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 52
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
COLUMN_GAP = 24
PANEL_PADDING = 14
MIN_NUMBER_WIDTH = 52

BASE_STYLE: list[Any] = [
    ("FONT", (0, 0), (-1, -1), BODY.fontName, BODY.fontSize, BODY.leading),
    ("TEXTCOLOR", (0, 0), (-1, -1), TEXT_COLOR),
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("LEFTPADDING", (0, 0), (-1, -1), 0),
    ("RIGHTPADDING", (0, 0), (-1, -1), 0),
]
COLUMNS_STYLE: list[Any] = [*BASE_STYLE, ("RIGHTPADDING", (0, 0), (-2, -1), COLUMN_GAP)]
PANEL_STYLE: list[Any] = [
    *BASE_STYLE,
    ("BACKGROUND", (0, 0), (-1, -1), PRIMARY_CONTAINER_COLOR),
    ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
    *((f"{side}PADDING", (0, 0), (-1, -1), PANEL_PADDING) for side in ("LEFT", "RIGHT", "TOP", "BOTTOM")),
]
ITEMS_STYLE: list[Any] = [
    *BASE_STYLE,
    ("ALIGN", (1, 0), (-1, -1), "RIGHT"),
    ("TOPPADDING", (0, 1), (-1, -1), 6),
    ("BOTTOMPADDING", (0, 1), (-1, -1), 4),
    ("FONT", (0, 0), (-1, 0), LABEL.fontName, LABEL.fontSize, LABEL.leading),
    ("TEXTCOLOR", (0, 0), (-1, 0), MUTED_COLOR),
    ("LINEBELOW", (0, 1), (-1, -1), 0.4, DIVIDER_COLOR),
    ("LINEBELOW", (0, 0), (-1, 0), 1, PRIMARY_COLOR),
]


class ItemRow(NamedTuple):
    text: str
    numbers: Sequence[str]
    # Printed below `text`.
    detail: str | None = None


def build_columns(cells: Sequence[Sequence[Flowable]], width_shares: Sequence[float]) -> Table:
    widths = [CONTENT_WIDTH * share for share in width_shares]
    # Without splitInRow, a cell taller than a page raises LayoutError.
    return Table([list(cells)], widths, style=COLUMNS_STYLE, splitInRow=1)


def build_panel(content: Sequence[Flowable], trailing: Flowable) -> Table:
    widths = [CONTENT_WIDTH * 0.8, CONTENT_WIDTH * 0.2]
    return Table([[content, trailing]], widths, style=PANEL_STYLE, cornerRadii=(8, 8, 8, 8))


def build_item_table(headers: Sequence[str], rows: Sequence[ItemRow]) -> Table:
    """Wrap the first column, fit the others to their numbers, and repeat the header on every page."""
    number_columns = zip(headers[1:], *(row.numbers for row in rows), strict=True)
    number_widths = [measure_column(column) + COLUMN_GAP for column in number_columns]
    return LongTable(
        [[header.upper() for header in headers], *([build_text_cell(row), *row.numbers] for row in rows)],
        [CONTENT_WIDTH - sum(number_widths), *number_widths],
        style=ITEMS_STYLE,
        repeatRows=1,
    )


def build_text_cell(row: ItemRow) -> list[Flowable]:
    text = build_paragraph(row.text)
    return [text, build_paragraph(row.detail, MUTED)] if row.detail else [text]


def measure_column(texts: Sequence[str]) -> float:
    return max(MIN_NUMBER_WIDTH, *(stringWidth(text, BODY.fontName, BODY.fontSize) for text in texts))


def build_totals_table(rows: Sequence[list[str]], *, bold_row_indexes: Sequence[int]) -> Table:
    style = [*BASE_STYLE, ("ALIGN", (1, 0), (1, -1), "RIGHT"), ("TOPPADDING", (0, 0), (-1, -1), 5)]
    for index in bold_row_indexes:
        style.append(("FONTNAME", (0, index), (-1, index), STRONG.fontName))
        style.append(("LINEABOVE", (0, index), (-1, index), 0.4, DIVIDER_COLOR))
    return Table(rows, [CONTENT_WIDTH / 4] * 2, style=style, hAlign="RIGHT")
