"""Opening hours and the rules for a booking's time range."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from portico.core.errors import RuleError
from portico.schemas.availability import Slot

OPENING_TIME = time(8)
CLOSING_TIME = time(20)
SLOT_DURATION = timedelta(minutes=30)
MAX_DURATION = timedelta(hours=8)
BOOKING_WINDOW = timedelta(days=60)


class BookingMisalignedError(RuleError):
    code = "booking_misaligned"


class BookingDurationError(RuleError):
    code = "booking_duration"


class BookingOutsideHoursError(RuleError):
    code = "booking_outside_hours"


class BookingInPastError(RuleError):
    code = "booking_in_past"


class BookingTooFarAheadError(RuleError):
    code = "booking_too_far_ahead"


def get_opening_hours(day: date, zone: ZoneInfo) -> tuple[datetime, datetime]:
    return datetime.combine(day, OPENING_TIME, zone), datetime.combine(day, CLOSING_TIME, zone)


def list_slots(day: date, zone: ZoneInfo) -> list[Slot]:
    opening, closing = get_opening_hours(day, zone)
    starts = [opening + index * SLOT_DURATION for index in range((closing - opening) // SLOT_DURATION)]
    return [Slot(start=start, end=start + SLOT_DURATION) for start in starts]


def calculate_hours(start: datetime, end: datetime) -> Decimal:
    return Decimal((end - start) // timedelta(minutes=1)) / 60


def validate_range(start: datetime, end: datetime, *, zone: ZoneInfo, now: datetime) -> None:
    day = start.astimezone(zone).date()
    opening, closing = get_opening_hours(day, zone)
    values = f"start={start.isoformat()}, end={end.isoformat()}"
    if (start - opening) % SLOT_DURATION or (end - opening) % SLOT_DURATION:
        raise BookingMisalignedError(f"{values} must fall on multiples of {SLOT_DURATION}")
    if not SLOT_DURATION <= end - start <= MAX_DURATION:
        raise BookingDurationError(f"{values} must span {SLOT_DURATION} to {MAX_DURATION}")
    if start < opening or end > closing:
        raise BookingOutsideHoursError(f"{values} must be within {OPENING_TIME} to {CLOSING_TIME} in {zone}")
    if start <= now:
        raise BookingInPastError(f"{values} must start after {now.isoformat()}")
    if day > now.astimezone(zone).date() + BOOKING_WINDOW:
        raise BookingTooFarAheadError(f"{values} must be at most {BOOKING_WINDOW.days} days ahead")
