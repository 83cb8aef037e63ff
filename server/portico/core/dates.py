"""Calendar arithmetic. A month is represented by the date of its first day."""

from datetime import date, datetime, time, timedelta
from functools import cache
from zoneinfo import ZoneInfo


def add_months(month: date, month_count: int) -> date:
    year, month_index = divmod(month.year * 12 + month.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


@cache
def get_month_end(month: date) -> date:
    return add_months(month, 1) - timedelta(days=1)


def get_day_bounds(day: date, zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the half-open range of instants that `day` covers in `zone`."""
    return datetime.combine(day, time.min, zone), datetime.combine(day + timedelta(days=1), time.min, zone)


def list_months(first_month: date, last_month: date) -> list[date]:
    month_count = (last_month.year - first_month.year) * 12 + last_month.month - first_month.month + 1
    return [add_months(first_month, index) for index in range(month_count)]
