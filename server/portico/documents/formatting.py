from datetime import date
from decimal import Decimal


def format_date(day: date) -> str:
    return f"{day:%b} {day.day}, {day.year}"


def format_period(start: date, end: date) -> str:
    return format_date(start) if start == end else f"{format_date(start)} – {format_date(end)}"


def format_number(number: Decimal) -> str:
    """Group the thousands and drop trailing zeros."""
    return f"{number.normalize():,f}"


def format_tax_id(tax_id: str | None) -> str | None:
    return tax_id and f"Tax ID {tax_id}"
