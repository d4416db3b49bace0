"""Lays out the approval record on A4 pages."""

from io import BytesIO
from zoneinfo import ZoneInfo

from reportlab.lib.colors import Color
from reportlab.lib.pagesizes import A4
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    CondPageBreak,
    Flowable,
    Frame,
    HRFlowable,
    KeepTogether,
    PageTemplate,
    Paragraph,
    Spacer,
    Table,
)

from app.approval_records import typography
from app.approval_records.facts import AnswerFacts
from app.approval_records.texts import RECORD_TEXTS
from app.approval_records.typography import build_paragraph
from app.approval_records.wording import AnswerText, LineText, SectionText, describe_answer
from app.core.formatting import TotalRow
from app.core.language import Language
from app.mail.logo import LOGO_PNG

# All lengths are in points.
PAGE_WIDTH, PAGE_HEIGHT = A4
SIDE_MARGIN = 56
TOP_MARGIN = 100
BOTTOM_MARGIN = 68
CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN
CONTENT_HEIGHT = PAGE_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN
HEADER_BASELINE = PAGE_HEIGHT - 64
FOOTER_BASELINE = 40
LOGO_SIZE = 26
LABEL_COLUMN_WIDTH = 112
AMOUNT_COLUMN_WIDTH = 150
# With less room than this, a section or line starts on the next page.
MIN_SECTION_HEIGHT = 110
MIN_LINE_HEIGHT = 64


def render_approval_record(facts: AnswerFacts, language: Language, time_zone: ZoneInfo) -> bytes:
    texts = RECORD_TEXTS[language]
    title = texts.approval_title if facts.approved_lines else texts.rejection_title

    def draw_page_margins(canvas: Canvas, _document: BaseDocTemplate) -> None:
        _draw_header(canvas, title)
        _draw_footer(
            canvas,
            texts.footer.format(request_id=facts.request_id),
            texts.page_number.format(number=canvas.getPageNumber()),
        )

    frame = Frame(
        SIDE_MARGIN,
        BOTTOM_MARGIN,
        CONTENT_WIDTH,
        CONTENT_HEIGHT,
        leftPadding=0,
        rightPadding=0,
    )
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[PageTemplate(frames=[frame], onPage=draw_page_margins)],
        title=f"{title} · {facts.project_name}",
        author="Benestare",
        lang=language,
    )
    document.build(_build_content(describe_answer(facts, language, time_zone)))
    return output.getvalue()


def _draw_header(canvas: Canvas, title: str) -> None:
    logo = ImageReader(BytesIO(LOGO_PNG))
    canvas.drawImage(logo, SIDE_MARGIN, HEADER_BASELINE - 8, LOGO_SIZE, LOGO_SIZE, mask="auto")
    canvas.setFont(typography.STRONG_FONT, 13)
    canvas.setFillColor(typography.TEXT_COLOR)
    canvas.drawString(SIDE_MARGIN + LOGO_SIZE + 9, HEADER_BASELINE, "Benestare")
    canvas.setFillColor(typography.PRIMARY_COLOR)
    canvas.drawRightString(PAGE_WIDTH - SIDE_MARGIN, HEADER_BASELINE, title)


def _draw_footer(canvas: Canvas, footer: str, page_number: str) -> None:
    canvas.setFont(typography.REGULAR_FONT, 8)
    canvas.setFillColor(typography.SECONDARY_TEXT_COLOR)
    canvas.drawString(SIDE_MARGIN, FOOTER_BASELINE, footer)
    canvas.drawRightString(PAGE_WIDTH - SIDE_MARGIN, FOOTER_BASELINE, page_number)


def _build_content(answer: AnswerText) -> list[Flowable]:
    content: list[Flowable] = [build_paragraph(answer.headline, typography.HEADLINE)]
    if answer.cancellation is not None:
        warning = build_paragraph(answer.cancellation, typography.WARNING)
        content.append(_build_panel([[warning]], [CONTENT_WIDTH], typography.WARNING_PANEL_COLOR))
    # The first page repeats the total, which a long list pushes to the last one.
    total_row = answer.sections[0].total_rows[-1]
    detail_rows = [
        [build_paragraph(label, typography.CAPTION), build_paragraph(value, typography.BODY)]
        for label, value in [*answer.details, total_row]
    ]
    column_widths = [LABEL_COLUMN_WIDTH, CONTENT_WIDTH - LABEL_COLUMN_WIDTH]
    content.append(_build_panel(detail_rows, column_widths, typography.PANEL_COLOR))
    for section in answer.sections:
        content.extend(_build_section(section))
    return content


def _build_section(section: SectionText) -> list[Flowable]:
    content: list[Flowable] = [
        CondPageBreak(MIN_SECTION_HEIGHT),
        Spacer(0, 14),
        build_paragraph(section.title, typography.SECTION_TITLE),
    ]
    for line in section.lines:
        content.extend(_build_line(line))
    if section.total_rows:
        content.append(KeepTogether([_build_rule(), _build_totals(section.total_rows)]))
    return content


def _build_line(line: LineText) -> list[Flowable]:
    title_row = [
        build_paragraph(line.title, typography.STRONG),
        build_paragraph(line.amount, typography.STRONG_AMOUNT),
    ]
    content: list[Flowable] = [
        CondPageBreak(MIN_LINE_HEIGHT),
        _build_rule(),
        _build_amount_table([title_row]),
        build_paragraph(" · ".join(line.notes), typography.CAPTION),
    ]
    if line.description:
        content.append(build_paragraph(line.description, typography.BODY))
    if line.price_items:
        item_rows = [
            [
                build_paragraph(label, typography.CAPTION),
                build_paragraph(amount, typography.CAPTION_AMOUNT),
            ]
            for label, amount in line.price_items
        ]
        content.append(_build_amount_table(item_rows))
    return content


def _build_totals(total_rows: list[TotalRow]) -> Table:
    *subtotal_rows, total_row = total_rows
    rows = [
        [build_paragraph(text, typography.CAPTION_AMOUNT) for text in row] for row in subtotal_rows
    ]
    rows.append([build_paragraph(text, typography.TOTAL) for text in total_row])
    return _build_amount_table(rows)


def _build_amount_table(rows: list[list[Paragraph]]) -> Table:
    return Table(
        rows,
        colWidths=[CONTENT_WIDTH - AMOUNT_COLUMN_WIDTH, AMOUNT_COLUMN_WIDTH],
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), 1),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 1),
        ],
        splitInRow=True,
    )


def _build_panel(rows: list[list[Paragraph]], column_widths: list[float], color: Color) -> Table:
    return Table(
        rows,
        colWidths=column_widths,
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), color),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (0, -1), 14),
            ("RIGHTPADDING", (-1, 0), (-1, -1), 14),
            ("TOPPADDING", (0, 0), (-1, -1), 2),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 2),
            ("TOPPADDING", (0, 0), (-1, 0), 12),
            ("BOTTOMPADDING", (0, -1), (-1, -1), 11),
        ],
        cornerRadii=[10, 10, 10, 10],
        spaceAfter=10,
        splitInRow=True,
    )


def _build_rule() -> HRFlowable:
    return HRFlowable("100%", 0.75, color=typography.RULE_COLOR, spaceBefore=7, spaceAfter=7)
