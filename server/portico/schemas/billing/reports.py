from datetime import date
from enum import StrEnum, auto

from portico.schemas.common.base import Page, ResponseSchema
from portico.schemas.common.company_summary import CompanySummary
from portico.schemas.common.fields import Money


class DebtAge(StrEnum):
    NOT_DUE = auto()
    UP_TO_30_DAYS = auto()
    UP_TO_60_DAYS = auto()
    OVER_60_DAYS = auto()


class RevenueCategory(StrEnum):
    PLAN = auto()
    MONTHLY_ITEM = auto()
    OVERAGE = auto()
    # Pending items and typed lines.
    OTHER_CHARGE = auto()
    STAFF_CREDIT = auto()


class MoneyFigure(StrEnum):
    # Received payments, with the part that became credit.
    COLLECTED = auto()
    REFUNDED = auto()
    # Deposits taken, less those released.
    DEPOSITS = auto()
    PAID_FROM_CREDIT = auto()


class ListTotals(ResponseSchema):
    """Of the whole list, not of one page."""

    item_count: int
    total: Money


class AgeAmount(ResponseSchema):
    age: DebtAge
    amount: Money


class Debtor(CompanySummary):
    amount: Money
    overdue_amount: Money
    invoice_count: int
    # The earliest.
    due_date: date
    # The latest.
    reminded_on: date | None
    contact_name: str | None
    contact_phone: str | None
    has_pending_payment: bool
    has_open_ticket: bool
    is_remindable: bool


class DebtorPage(Page[Debtor], ListTotals):
    pass
