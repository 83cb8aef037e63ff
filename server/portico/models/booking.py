from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, column, func, literal_column
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from portico.core.prebuilt import Bindable
from portico.models.base import Audited, AuditKind, Base, Record, Versioned
from portico.models.room import DEFAULT_HOURS_MULTIPLIER, Room

NO_OVERLAP_CONSTRAINT = "ex_bookings_no_overlap"


class BookingStatus(StrEnum):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    # A room block. It shares the table so that one constraint excludes every overlap. Its `member_id`
    # is the staff member who created it, and its `title` is the reason.
    BLOCKED = "blocked"


class Booking(Audited, Versioned, Record):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint('start < "end"', name="ordered_range"),
        ExcludeConstraint(
            (func.tstzrange(column("start"), column("end")), "&&"),
            ("room_id", "="),
            where="status <> 'cancelled'",
            name=NO_OVERLAP_CONSTRAINT,
        ),
        Index(None, "member_id", "start", "id"),
    )
    audit_kind = AuditKind.RECEPTION
    audit_fields = ("start", "end")

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    title: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime]
    status: Mapped[BookingStatus]
    # The room hours that it uses: its duration times `hours_multiplier`.
    hours: Mapped[Decimal]
    # The room's multiplier when the booking was made, or was moved into that room.
    hours_multiplier: Mapped[Decimal] = mapped_column(default=DEFAULT_HOURS_MULTIPLIER, server_default="1")
    # Shared by the bookings of one weekly series, or by the rows of one all-rooms block.
    series_id: Mapped[UUID | None]

    # Never loaded. A service assigns the room that it has locked, so the response needs no further query.
    room: Mapped[Room] = relationship(lazy="raise")


class BookingReminder(Base):
    """A reminder that was sent. The key includes the room and the start, so a moved booking gets another.

    Not a column of `bookings`, where an update without the room's lock can deadlock on the constraint.
    """

    __tablename__ = "booking_reminders"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"), primary_key=True)
    room_id: Mapped[UUID] = mapped_column(primary_key=True)
    start: Mapped[datetime] = mapped_column(primary_key=True)


# Literals, because a prepared statement cannot match a bound parameter to a partial index.
IS_CONFIRMED = Booking.status == literal_column("'confirmed'")
IS_ROOM_BLOCK = Booking.status == literal_column("'blocked'")
OCCUPIES_ROOM = Booking.status != literal_column("'cancelled'")


def match_overlap(start: Bindable[datetime], end: Bindable[datetime] | None) -> ColumnElement[bool]:
    """Match bookings and blocks in the form that the constraint's index serves. A null `end` is unbounded."""
    return OCCUPIES_ROOM & func.tstzrange(Booking.start, Booking.end).bool_op("&&")(
        func.tstzrange(start, end)
    )


def match_confirmed_overlap(start: Bindable[datetime], end: Bindable[datetime] | None) -> ColumnElement[bool]:
    return IS_CONFIRMED & match_overlap(start, end)
