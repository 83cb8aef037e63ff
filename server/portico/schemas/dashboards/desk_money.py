from datetime import date
from typing import Literal
from uuid import UUID

from portico.models.payment import PaymentMethod
from portico.schemas.billing.reports import AgeAmount, ListTotals, MoneyFigure, RevenueCategory
from portico.schemas.common.base import Page, ResponseSchema
from portico.schemas.common.fields import Instant, Money, Month, Quantity

# The categories and "tax" sum to "billed".
BilledFigure = RevenueCategory | Literal["tax", "billed"]


class MonthTotals(ResponseSchema):
    month: Month
    billed: Money
    # Against the month before. Null unless that month's amount is positive.
    billed_change_percent: int | None
    collected: Money


class MoneyOverview(ResponseSchema):
    owed: Money
    owed_by_age: list[AgeAmount]
    # Oldest first.
    months: list[MonthTotals]
    has_earlier_months: bool


class FigureAmount(ResponseSchema):
    figure: BilledFigure | MoneyFigure
    amount: Money


class Utilization(ResponseSchema):
    booked_hours: Quantity
    open_hours: Quantity
    percent: int


class RoomUtilization(Utilization):
    id: UUID
    name: str


class RoomUse(Utilization):
    rooms: list[RoomUtilization]


class MonthBreakdown(ResponseSchema):
    # Both omit a figure without rows.
    billed_figures: list[FigureAmount]
    money_figures: list[FigureAmount]
    room_use: RoomUse


class BilledEntry(ResponseSchema):
    """A line, or for "tax" and "billed" a whole document."""

    id: UUID
    document_type: Literal["invoice", "credit_note"]
    document_id: UUID
    number: str
    issued_at: date
    company_name: str
    description: str | None
    amount: Money


class BilledEntryPage(Page[BilledEntry], ListTotals):
    pass


class MoneyEntry(ResponseSchema):
    """A movement, or a `credit` payment with its invoice. A reversal shares its id."""

    id: UUID
    is_reversal: bool
    occurred_at: Instant
    company_name: str
    method: PaymentMethod | None
    amount: Money
    reference: str | None = None
    invoice_id: UUID | None = None
    invoice_number: str | None = None


class MoneyEntryPage(Page[MoneyEntry], ListTotals):
    pass


class BookedTime(ResponseSchema):
    id: UUID
    start: Instant
    end: Instant
    room_name: str
    member_name: str
    company_name: str
    # The duration, without the room's multiplier.
    booked_hours: Quantity


class BookedTimePage(Page[BookedTime]):
    item_count: int
    booked_hours: Quantity
