"""Renders the public pages. Each template of this directory fills the `$content` of layout.html."""

import re
from base64 import b64encode
from datetime import timedelta
from html import escape
from pathlib import Path
from string import Template
from urllib.parse import quote

from portico.core.contract import ACCOUNT_DELETION_PAGE_PATH, PRIVACY_PAGE_PATH, DeepLink
from portico.documents.branding import Branding
from portico.services.auth import sessions, sign_in_codes
from portico.services.common import idempotency
from portico.services.common.runtime import Runtime
from portico.services.community import chat_messages
from portico.services.inbox import cancelled_requests

TEMPLATES = {
    path.stem: Template(path.read_text(encoding="utf-8")) for path in Path(__file__).parent.glob("*.html")
}
DEEP_LINK_PATTERN = re.compile("|".join(deep_link.format(id="[0-9a-f-]{36}") for deep_link in DeepLink))


def render_welcome_page(runtime: Runtime, branding: Branding, deep_link: str = "") -> str:
    """Render the page that opens the app. E-mails link to it, as mail clients do not link portico:// URLs.

    An unknown `deep_link`, such as one that a mail client truncated, opens the app's first screen.
    """
    content = TEMPLATES["welcome"].substitute(
        center_name=escape(branding.center.name),
        deep_link=deep_link if DEEP_LINK_PATTERN.fullmatch(deep_link) else "",
    )
    return render_layout(runtime, branding, title="Open Portico", content=content)


def render_privacy_page(runtime: Runtime, branding: Branding) -> str:
    """Name Google sign-in and the card provider only if the installation has their adapters."""
    adapters = runtime.adapters
    content = TEMPLATES["privacy"].substitute(
        center_name=escape(branding.center.name),
        google_entry=TEMPLATES["privacy_google"].substitute() if adapters.google_verifier else "",
        card_entry=TEMPLATES["privacy_cards"].substitute() if adapters.payment_gateway else "",
        session_lifetime=format_duration(sessions.SESSION_LIFETIME),
        code_retention=format_duration(sign_in_codes.RETENTION),
        response_retention=format_duration(idempotency.RETENTION),
        deleted_text_retention=format_duration(chat_messages.DELETED_TEXT_RETENTION),
        withdrawn_request_retention=format_duration(cancelled_requests.WITHDRAWN_REQUEST_RETENTION),
        deletion_url=escape(runtime.settings.build_url(ACCOUNT_DELETION_PAGE_PATH)),
    )
    return render_layout(runtime, branding, title="Privacy", content=content)


def render_account_deletion_page(runtime: Runtime, branding: Branding) -> str:
    center = branding.center
    content = TEMPLATES["account_deletion"].substitute(
        center_name=escape(center.name),
        request_button=render_request_button(center.contact_email) if center.contact_email else "",
    )
    return render_layout(runtime, branding, title="Delete your account", content=content)


def render_request_button(contact_email: str) -> str:
    url = f"mailto:{quote(contact_email, safe='@')}?subject={quote('Delete my Portico account')}"
    return f'<a class="button" href="{url}">Ask by e-mail</a>'


def render_layout(runtime: Runtime, branding: Branding, *, title: str, content: str) -> str:
    center = branding.center
    contact_lines = [center.name, *(center.legal_address or "").splitlines(), *center.contact_details]
    return TEMPLATES["layout"].substitute(
        title=escape(f"{title} · {center.name}"),
        logo=render_logo(branding.logo) if branding.logo else "",
        content=content,
        contact_details="<br />".join(map(escape, contact_lines)),
        privacy_url=escape(runtime.settings.build_url(PRIVACY_PAGE_PATH)),
        deletion_url=escape(runtime.settings.build_url(ACCOUNT_DELETION_PAGE_PATH)),
    )


def render_logo(logo: bytes) -> str:
    """Embed the image, because the logo's route requires a session."""
    return f'<img alt="" src="data:image/jpeg;base64,{b64encode(logo).decode()}" />'


def format_duration(duration: timedelta) -> str:
    """Round down to days, or to hours below one day."""
    count, unit = (duration.days, "day") if duration.days else (duration // timedelta(hours=1), "hour")
    return f"1 {unit}" if count == 1 else f"{count} {unit}s"
