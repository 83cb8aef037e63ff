"""The page at PUBLIC_URL. Invitations link to it, because mail clients do not link portico:// URLs."""

import html
from pathlib import Path
from string import Template

from portico.models.center import Center

PAGE_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))


def render_page(center: Center) -> str:
    contact_details = " · ".join(filter(None, [center.contact_email, center.contact_phone]))
    return PAGE_TEMPLATE.substitute(
        center_name=html.escape(center.name), contact_details=html.escape(contact_details)
    )
