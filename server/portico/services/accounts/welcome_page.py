"""The page that opens the app. E-mails link to it, because mail clients do not link portico:// URLs."""

import html
import re
from pathlib import Path
from string import Template

from portico.core.contract import DeepLink
from portico.models.center import Center

PAGE_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))
DEEP_LINK_PATTERN = re.compile("|".join(deep_link.format(id="[0-9a-f-]{36}") for deep_link in DeepLink))


def render_page(center: Center, deep_link: str = "") -> str:
    """An unknown `deep_link`, such as one that a mail client truncated, opens the app's first screen."""
    contact_details = " · ".join(filter(None, [center.contact_email, center.contact_phone]))
    return PAGE_TEMPLATE.substitute(
        center_name=html.escape(center.name),
        contact_details=html.escape(contact_details),
        deep_link=deep_link if DEEP_LINK_PATTERN.fullmatch(deep_link) else "",
    )
