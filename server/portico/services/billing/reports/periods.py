from dataclasses import dataclass
from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression

from portico.core.dates import get_day_bounds, get_month_end
from portico.services.billing.invoices.issuing import InvalidPeriodError


@dataclass(frozen=True)
class Period:
    """Days in the center's time zone. Both dates are included."""

    start: date
    end: date
    zone: ZoneInfo

    def __post_init__(self) -> None:
        if self.end < self.start:
            raise InvalidPeriodError(f"periodEnd={self.end} is before periodStart={self.start}")

    @property
    def bounds(self) -> tuple[datetime, datetime]:
        """The half-open range of instants."""
        return get_day_bounds(self.start, self.zone)[0], get_day_bounds(self.end, self.zone)[1]

    def match_date(self, column: SQLColumnExpression[date]) -> ColumnElement[bool]:
        return column.between(self.start, self.end)

    def match_instant(self, column: SQLColumnExpression[datetime | None]) -> ColumnElement[bool]:
        start, end = self.bounds
        return (column >= start) & (column < end)


def build_month_period(month: date, zone: ZoneInfo) -> Period:
    return Period(month, get_month_end(month), zone)
