from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, column, func, literal_column
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Record

NO_OVERLAP_CONSTRAINT = "ex_bookings_no_overlap"


class BookingStatus(StrEnum):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class Booking(Record):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint('start < "end"', name="ordered_range"),
        ExcludeConstraint(
            (func.tstzrange(column("start"), column("end")), "&&"),
            ("room_id", "="),
            where="status = 'confirmed'",
            name=NO_OVERLAP_CONSTRAINT,
        ),
        Index(None, "member_id", "start", "id"),
    )

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    title: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime]
    status: Mapped[BookingStatus]
    hours: Mapped[Decimal]


# A literal, because a prepared statement cannot match a bound parameter to a partial index.
IS_CONFIRMED = Booking.status == literal_column("'confirmed'")


def match_confirmed_overlap(start: datetime, end: datetime) -> ColumnElement[bool]:
    """Build the overlap condition in the form that the exclusion constraint's index serves."""
    return IS_CONFIRMED & func.tstzrange(Booking.start, Booking.end).bool_op("&&")(func.tstzrange(start, end))
