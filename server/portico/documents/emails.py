"""Renders every e-mail as text and as HTML.

The templates use tables and inline styles, because many mail clients drop style sheets and CSS layout.
"""

from dataclasses import dataclass
from functools import cache
from html import escape
from io import BytesIO
from pathlib import Path
from string import Template

from PIL import Image

from portico.adapters.email import LOGO_CONTENT_ID, Attachment, Email
from portico.documents.branding import Branding

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
# Outlook falls back to Times New Roman unless Windows has the first font.
FONT_FAMILY = "'Segoe UI', -apple-system, Roboto, Helvetica, Arial, sans-serif"
MAX_LOGO_WIDTH_PIXELS = 180
MAX_LOGO_HEIGHT_PIXELS = 48


@dataclass(frozen=True)
class EmailLink:
    url: str
    button_title: str
    # Precedes the URL in the text part.
    prompt: str


def render_email(
    branding: Branding,
    *,
    recipient: str,
    subject: str,
    body: str,
    sign_in_code: str | None = None,
    link: EmailLink | None = None,
    attachment: Attachment | None = None,
) -> Email:
    """`subject` and `body` are plain text: nothing in them becomes markup or a link."""
    text_blocks = [body]
    html_blocks = [render_paragraph(paragraph) for paragraph in body.split("\n\n")]
    if sign_in_code:
        text_blocks.insert(0, f"Your sign-in code is {sign_in_code}.")
        html_blocks.insert(0, fill_template("email_code", code=escape(sign_in_code)))
    if link:
        text_blocks.append(f"{link.prompt}\n{link.url}")
        html_blocks.append(
            fill_template("email_button", url=escape(link.url), title=escape(link.button_title))
        )
    center = branding.center
    html = fill_template(
        "email",
        subject=escape(subject),
        logo_row=render_logo_row(branding.logo) if branding.logo else "",
        center_name=escape(center.name),
        content="".join(html_blocks),
        signature="<br>".join(map(escape, center.contact_details)),
    )
    text = "\n\n".join([*text_blocks, center.name])
    return Email(recipient, subject, text, html, logo=branding.logo, attachment=attachment)


def render_paragraph(text: str) -> str:
    lines = "<br>".join(map(escape, text.splitlines()))
    return f'<p dir="auto" style="margin: 0 0 16px">{lines}</p>'


def render_logo_row(logo: bytes) -> str:
    """State both dimensions, because Outlook ignores max-width and max-height."""
    width, height = Image.open(BytesIO(logo), formats=["JPEG"]).size
    scale = min(1, MAX_LOGO_WIDTH_PIXELS / width, MAX_LOGO_HEIGHT_PIXELS / height)
    return fill_template(
        "email_logo", content_id=LOGO_CONTENT_ID, width=round(width * scale), height=round(height * scale)
    )


def fill_template(name: str, **html_values: str | int) -> str:
    return load_template(name).substitute(html_values, font_family=FONT_FAMILY)


@cache
def load_template(name: str) -> Template:
    """Collapse the indentation, which would be encoded and sent with every message."""
    source = (TEMPLATE_DIRECTORY / f"{name}.html").read_text(encoding="utf-8")
    return Template(" ".join(source.split()))
