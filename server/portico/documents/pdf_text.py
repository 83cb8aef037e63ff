"""Fonts, colors and text styles of PDFs, which follow the app's light theme."""

import re
import unicodedata
from html import escape
from itertools import groupby
from pathlib import Path

from anyascii import anyascii
from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = TTFont("Inter-Regular", FONT_DIRECTORY / "Inter-Regular.ttf")
BOLD_FONT = TTFont("Inter-Bold", FONT_DIRECTORY / "Inter-Bold.ttf")
# The PDF viewer supplies these fonts. Each covers the characters that its codec can encode.
CJK_FONT_NAMES_BY_CODEC = {"shift_jis": "HeiseiKakuGo-W5", "gbk": "STSong-Light", "cp949": "HYGothic-Medium"}
# anyascii transliterates an emoji to its name, such as ":rocket:".
EMOJI_NAME_PATTERN = re.compile(r":.+:")

registerFont(REGULAR_FONT)
registerFont(BOLD_FONT)
for cjk_font_name in CJK_FONT_NAMES_BY_CODEC.values():
    registerFont(UnicodeCIDFont(cjk_font_name))

TEXT_COLOR = HexColor("#0f172a")
MUTED_COLOR = HexColor("#5b6880")
DIVIDER_COLOR = HexColor("#d5d9ea")
PRIMARY_COLOR = HexColor("#6450dc")
PRIMARY_CONTAINER_COLOR = HexColor("#f1efff")
SUCCESS_COLOR = HexColor("#166534")
ERROR_COLOR = HexColor("#b91c1c")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT.fontName, fontSize=9.5, leading=14, textColor=TEXT_COLOR)
MUTED = ParagraphStyle("muted", BODY, textColor=MUTED_COLOR)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT.fontName)
LABEL = ParagraphStyle("label", STRONG, fontSize=7.5, textColor=MUTED_COLOR)
HEADING = ParagraphStyle("heading", STRONG, fontSize=15, leading=20)
TITLE = ParagraphStyle("title", HEADING, textColor=PRIMARY_COLOR, alignment=TA_RIGHT)


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Print `text` literally, as one paragraph. reportlab parses markup and has no font fallback."""
    runs = groupby(unicodedata.normalize("NFC", text), select_font_name)
    markup = "".join(build_markup("".join(characters), font_name) for font_name, characters in runs)
    return Paragraph(markup, style)


def build_text_lines(text: str, style: ParagraphStyle = BODY) -> list[Paragraph]:
    return [build_paragraph(line, style) for line in text.splitlines()]


def select_font_name(character: str) -> str | None:
    if character.isspace() or ord(character) in REGULAR_FONT.face.charToGlyph:
        return BODY.fontName
    for codec, font_name in CJK_FONT_NAMES_BY_CODEC.items():
        if character.isprintable() and character.encode(codec, "ignore"):
            return font_name
    return None


def build_markup(text: str, font_name: str | None) -> str:
    """Transliterate the text that no font covers."""
    if font_name is None:
        return escape("".join(map(transliterate_character, filter(str.isprintable, text))))
    if font_name == BODY.fontName:
        return escape(text)
    return f'<font name="{font_name}">{escape(text)}</font>'


def transliterate_character(character: str) -> str:
    """Return an empty string for an emoji."""
    return EMOJI_NAME_PATTERN.sub("", anyascii(character))
