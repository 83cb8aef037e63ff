"""Lays a document's sections out on pages."""

from io import BytesIO

from reportlab import rl_config
from reportlab.lib.colors import HexColor
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Frame, PageTemplate, Spacer

from portico.documents.pdf_tables import MARGIN, PAGE_HEIGHT, PAGE_WIDTH
from portico.documents.pdf_text import BODY, LABEL, MUTED_COLOR
from portico.documents.shared_sections import PdfDocument, build_title

BAND_HEIGHT_POINTS = 8
BAND_COLORS = [HexColor("#7450ec"), HexColor("#5661d6"), HexColor("#24799f")]
FOOTER_BASELINE_POINTS = 30
SECTION_GAP_POINTS = 18

# Writes binary streams. Encoding the logo as ASCII85 would take a third of the rendering time.
rl_config.useA85 = 0


class NumberedCanvas(Canvas):
    """Each page refers to a form with its number, which is drawn once the page count is known."""

    def showPage(self) -> None:  # noqa: N802
        self.doForm(f"page_number_{self.getPageNumber()}")
        super().showPage()

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(f"page_number_{page_number}")
            set_footer_style(self)
            self.drawRightString(
                PAGE_WIDTH - MARGIN, FOOTER_BASELINE_POINTS, f"Page {page_number} of {page_count}"
            )
            self.endForm()
        super().save()


def render_pdf(document: PdfDocument) -> bytes:
    """Call this from one thread at a time. It blocks."""
    output = BytesIO()
    frame = Frame(0, 0, PAGE_WIDTH, PAGE_HEIGHT, MARGIN, MARGIN, MARGIN, MARGIN)
    template = BaseDocTemplate(
        output,
        pagesize=(PAGE_WIDTH, PAGE_HEIGHT),
        pageTemplates=[PageTemplate(frames=[frame], onPage=decorate_page)],
        title=document.title,
        author=document.issuer_name,
        subject="",
        creator="Portico",
        lang="en",
        initialFontName=BODY.fontName,
    )
    flowables = [build_title(document)]
    for section in filter(None, document.build_sections()):
        flowables += [Spacer(0, SECTION_GAP_POINTS), section]
    template.build(flowables, canvasmaker=NumberedCanvas)
    return output.getvalue()


def decorate_page(canvas: Canvas, template: BaseDocTemplate) -> None:
    canvas.saveState()
    set_footer_style(canvas)
    canvas.drawString(MARGIN, FOOTER_BASELINE_POINTS, str(template.title))
    band = canvas.beginPath()
    band.rect(0, PAGE_HEIGHT - BAND_HEIGHT_POINTS, PAGE_WIDTH, BAND_HEIGHT_POINTS)
    canvas.clipPath(band, stroke=0)
    canvas.linearGradient(0, 0, PAGE_WIDTH, 0, BAND_COLORS)
    canvas.restoreState()


def set_footer_style(canvas: Canvas) -> None:
    canvas.setFont(BODY.fontName, LABEL.fontSize)
    canvas.setFillColor(MUTED_COLOR)
