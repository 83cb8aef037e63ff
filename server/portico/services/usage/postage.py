"""The postage of a forwarded parcel, which staff enter or a billing run suggests."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from portico.documents.formatting import format_date
from portico.models.mail_notice import TYPE_NAMES, MailType
from portico.schemas.billing.billing_runs import SuggestionReason


def build_suggestion_key(parcel_id: UUID) -> str:
    return f"{SuggestionReason.MISSING_POSTAGE}:{parcel_id}"


def describe_postage(mail_types: Sequence[MailType], forwarded_on: date) -> str:
    """Name no sender or address, because the member's billing contact sees this on the invoice."""
    contents = TYPE_NAMES[mail_types[0]].lower() if len(mail_types) == 1 else f"{len(mail_types)} items"
    return f"Postage for {contents} forwarded {format_date(forwarded_on)}"
