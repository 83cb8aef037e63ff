"""Opening hours and the rules for a booking's time range."""

from datetime import date, datetime, time, timedelta
from decimal import ROUND_HALF_UP, Decimal
from zoneinfo import ZoneInfo

from portico.core.contract import ErrorCode
from portico.core.errors import RuleError
from portico.schemas.bookings.availability import Slot
from portico.schemas.bookings.bookings import SeriesRangeRequest

OPENING_TIME = time(8)
CLOSING_TIME = time(20)
SLOT_DURATION = timedelta(minutes=30)
MAX_DURATION = timedelta(hours=8)
BOOKING_WINDOW = timedelta(days=60)
WEEK = timedelta(weeks=1)
HOURS_PRECISION = Decimal("0.01")


class BookingMisalignedError(RuleError):
    code = ErrorCode.BOOKING_MISALIGNED


class BookingDurationError(RuleError):
    code = ErrorCode.BOOKING_DURATION


class BookingOutsideHoursError(RuleError):
    code = ErrorCode.BOOKING_OUTSIDE_HOURS


class BookingInPastError(RuleError):
    code = ErrorCode.BOOKING_IN_PAST


class BookingTooFarAheadError(RuleError):
    code = ErrorCode.BOOKING_TOO_FAR_AHEAD


class EmptySeriesError(RuleError):
    code = ErrorCode.BOOKING_SERIES_EMPTY


def get_opening_hours(day: date, zone: ZoneInfo) -> tuple[datetime, datetime]:
    return datetime.combine(day, OPENING_TIME, zone), datetime.combine(day, CLOSING_TIME, zone)


def list_slots(day: date, zone: ZoneInfo) -> list[Slot]:
    opening, closing = get_opening_hours(day, zone)
    starts = [opening + index * SLOT_DURATION for index in range((closing - opening) // SLOT_DURATION)]
    return [Slot(start=start, end=start + SLOT_DURATION) for start in starts]


def calculate_used_hours(start: datetime, end: datetime, hours_multiplier: Decimal) -> Decimal:
    minute_count = (end - start) // timedelta(minutes=1)
    return (hours_multiplier * minute_count / 60).quantize(HOURS_PRECISION, ROUND_HALF_UP)


def get_slot_start(instant: datetime, zone: ZoneInfo) -> datetime:
    """Round `instant` down to a slot boundary."""
    local_time = instant.astimezone(zone)
    opening, _ = get_opening_hours(local_time.date(), zone)
    return local_time - (local_time - opening) % SLOT_DURATION


def list_weekly_dates(first_date: date, last_date: date) -> list[date]:
    return [first_date + index * WEEK for index in range((last_date - first_date) // WEEK + 1)]


def list_weekly_ranges(request: SeriesRangeRequest, *, zone: ZoneInfo, now: datetime) -> list[Slot]:
    """Return validated ranges in `zone`, which keep their wall-clock time across a clock change."""
    start, end = request.start.astimezone(zone), request.end.astimezone(zone)
    if request.last_date < start.date():
        raise EmptySeriesError(f"lastDate={request.last_date} is before start={start.isoformat()}")
    offsets = [day - start.date() for day in list_weekly_dates(start.date(), request.last_date)]
    for offset in offsets:
        check_bookable_range(start + offset, end + offset, zone=zone, now=now)
    return [Slot(start=start + offset, end=end + offset) for offset in offsets]


def format_range(start: datetime, end: datetime) -> str:
    return f"start={start.isoformat()}, end={end.isoformat()}"


def check_alignment(start: datetime, end: datetime, *, zone: ZoneInfo) -> None:
    opening, _ = get_opening_hours(start.astimezone(zone).date(), zone)
    if (start - opening) % SLOT_DURATION or (end - opening) % SLOT_DURATION:
        raise BookingMisalignedError(f"{format_range(start, end)} must fall on multiples of {SLOT_DURATION}")


def check_hours_and_duration(start: datetime, end: datetime, *, zone: ZoneInfo) -> None:
    """Check the rules that do not depend on the current time."""
    check_alignment(start, end, zone=zone)
    opening, closing = get_opening_hours(start.astimezone(zone).date(), zone)
    values = format_range(start, end)
    if not SLOT_DURATION <= end - start <= MAX_DURATION:
        raise BookingDurationError(f"{values} must span {SLOT_DURATION} to {MAX_DURATION}")
    if start < opening or end > closing:
        raise BookingOutsideHoursError(f"{values} must be within {OPENING_TIME} to {CLOSING_TIME} in {zone}")


def check_bookable_range(start: datetime, end: datetime, *, zone: ZoneInfo, now: datetime) -> None:
    check_hours_and_duration(start, end, zone=zone)
    values = format_range(start, end)
    if start <= now:
        raise BookingInPastError(f"{values} must start after {now.isoformat()}")
    if start.astimezone(zone).date() > now.astimezone(zone).date() + BOOKING_WINDOW:
        raise BookingTooFarAheadError(f"{values} must be at most {BOOKING_WINDOW.days} days ahead")
