"""Parses a date without knowing the locale of the spreadsheet that wrote it."""

import re
from contextlib import suppress
from datetime import date

from babel.dates import get_month_names

from portico.services.accounts.member_import.errors import InvalidCellError

WEEKDAY = r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*"
TIME_OF_DAY = r"[t ]\d{1,2}:\d\d[\d:.]*(?: ?[ap]m)?(?: ?(?:z|utc|[-+][\d:]+))?$"
ORDINAL_SUFFIX = r"(?<=\d)(?:st|nd|rd|th)\b(?: of\b)?"
IGNORED_PATTERN = re.compile(f"{WEEKDAY}|{TIME_OF_DAY}|{ORDINAL_SUFFIX}")
SEPARATOR_PATTERN = re.compile(r"[-–/.,'’ ]+")

CENTURY = 2000
DAY, MONTH, YEAR = r"(?P<day>\d\d?)", r"(?P<month>\d\d?|[a-z]+)", r"(?P<year>\d\d)"
# A year of two digits is always last.
ORDER_PATTERNS = [
    re.compile(f"20{YEAR} {MONTH} {DAY}"),
    re.compile(f"{DAY} {MONTH} (?:20)?{YEAR}"),
    re.compile(f"{MONTH} {DAY} (?:20)?{YEAR}"),
    re.compile(rf"20{YEAR}(?P<month>\d\d)(?P<day>\d\d)"),
]
MONTH_NUMBERS_BY_NAME = {"sept": 9} | {
    name.casefold(): number
    for names in (get_month_names("wide", locale="en"), get_month_names("abbreviated", locale="en"))
    for number, name in names.items()
}


def parse_date(text: str) -> date:
    """Accept any order of day, month and year that gives a single date, with English month names."""
    fields = SEPARATOR_PATTERN.sub(" ", IGNORED_PATTERN.sub("", text.casefold())).strip()
    dates = set()
    for match in filter(None, (pattern.fullmatch(fields) for pattern in ORDER_PATTERNS)):
        with suppress(ValueError):
            month_number = int(MONTH_NUMBERS_BY_NAME.get(match["month"]) or match["month"])
            dates.add(date(CENTURY + int(match["year"]), month_number, int(match["day"])))
    if len(dates) != 1:
        raise InvalidCellError("ambiguous_date" if dates else "invalid_date")
    return dates.pop()
