"""Parses a date without knowing the locale of the spreadsheet that wrote it."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date
from typing import Literal

from babel.dates import get_month_names

from portico.services.accounts.member_import.errors import InvalidCellError

DateOrder = Literal["year_first", "day_first", "month_first", "compact"]

WEEKDAY = r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*"
TIME_OF_DAY = r"[t ]\d{1,2}:\d\d[\d:.]*(?: ?[ap]m)?(?: ?(?:z|utc|[-+][\d:]+))?$"
ORDINAL_SUFFIX = r"(?<=\d)(?:st|nd|rd|th)\b(?: of\b)?"
IGNORED_PATTERN = re.compile(f"{WEEKDAY}|{TIME_OF_DAY}|{ORDINAL_SUFFIX}")
SEPARATOR_PATTERN = re.compile(r"[-–/.,'’ ]+")

CENTURY = 2000
DAY, MONTH, YEAR = r"(?P<day>\d\d?)", r"(?P<month>\d\d?|[a-z]+)", r"(?P<year>\d\d)"
# A year of two digits is always last.
PATTERNS_BY_ORDER: dict[DateOrder, re.Pattern[str]] = {
    "year_first": re.compile(f"20{YEAR} {MONTH} {DAY}"),
    "day_first": re.compile(f"{DAY} {MONTH} (?:20)?{YEAR}"),
    "month_first": re.compile(f"{MONTH} {DAY} (?:20)?{YEAR}"),
    "compact": re.compile(rf"20{YEAR}(?P<month>\d\d)(?P<day>\d\d)"),
}
MONTH_NUMBERS_BY_NAME = {"sept": 9} | {
    name.casefold(): number
    for names in (get_month_names("wide", locale="en"), get_month_names("abbreviated", locale="en"))
    for number, name in names.items()
}


def parse_date(text: str, file_order: DateOrder | None) -> date:
    """Accept any order that gives a single date, with English month names. `file_order` decides a tie."""
    dates_by_order = read_dates(normalize_fields(text))
    if file_order in dates_by_order:
        return dates_by_order[file_order]
    dates = set(dates_by_order.values())
    if len(dates) != 1:
        raise InvalidCellError("ambiguous_date" if dates else "invalid_date")
    return dates.pop()


def detect_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order that numeric dates such as 18/01/2027 show. Return None if they show none or both."""
    orders: set[DateOrder] = set()
    for fields in map(normalize_fields, texts):
        dates_by_order = read_dates(fields)
        if len(dates_by_order) == 1 and fields.replace(" ", "").isdigit():
            orders.update(dates_by_order)
    orders &= {"day_first", "month_first"}
    return orders.pop() if len(orders) == 1 else None


def normalize_fields(text: str) -> str:
    """Return the day, the month and the year in the order of `text`, separated by spaces."""
    return SEPARATOR_PATTERN.sub(" ", IGNORED_PATTERN.sub("", text.casefold())).strip()


def read_dates(fields: str) -> dict[DateOrder, date]:
    """Return the date of each order in which `fields` is valid."""
    dates_by_order = {}
    for order, pattern in PATTERNS_BY_ORDER.items():
        if match := pattern.fullmatch(fields):
            with suppress(ValueError):
                month_number = int(MONTH_NUMBERS_BY_NAME.get(match["month"]) or match["month"])
                dates_by_order[order] = date(CENTURY + int(match["year"]), month_number, int(match["day"]))
    return dates_by_order
