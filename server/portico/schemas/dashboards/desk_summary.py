from portico.schemas.bookings.bookings import BookingResponse
from portico.schemas.common.base import ResponseSchema
from portico.schemas.common.fields import BillingOnly, Instant, Money


class DeskSummary(ResponseSchema):
    waiting_mail_count: int
    oldest_waiting_mail_at: Instant | None
    call_count: int
    unread_call_count: int
    guest_count: int
    expected_guest_count: int
    booking_count: int
    next_booking: BookingResponse | None
    overdue_invoice_count: BillingOnly[int]
    overdue_amount: BillingOnly[Money]
    open_reply_count: int
    mail_request_count: int
    flagged_mail_count: int
    open_report_count: int
