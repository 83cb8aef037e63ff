from portico.schemas.bookings.bookings import DeskBookingResponse
from portico.schemas.common.base import ResponseSchema
from portico.schemas.guests.guests import DeskGuest


class DeskAgenda(ResponseSchema):
    """Today's next expected guests and next bookings, each earliest first."""

    guests: list[DeskGuest]
    bookings: list[DeskBookingResponse]
