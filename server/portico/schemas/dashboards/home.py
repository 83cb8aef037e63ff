from portico.schemas.accounts.center import CenterResponse
from portico.schemas.accounts.profile import ProfileResponse
from portico.schemas.billing.invoices import BalanceSummary
from portico.schemas.bookings.bookings import BookingResponse
from portico.schemas.common.fields import Month
from portico.schemas.help.announcements import AnnouncementResponse
from portico.schemas.usage.usage import ServiceUsage


class HomeResponse(BalanceSummary):
    """Everything that the app needs at start-up."""

    member: ProfileResponse
    center: CenterResponse
    next_booking: BookingResponse | None
    unread_phone_message_count: int
    unread_mail_notice_count: int
    waiting_mail_count: int
    unread_chat_message_count: int
    unread_ticket_count: int
    expected_guest_count: int
    # Those that have not ended, and that the member has not dismissed.
    announcements: list[AnnouncementResponse]
    # The token that this session has registered.
    push_token: str | None
    month: Month
    top_services: list[ServiceUsage]
