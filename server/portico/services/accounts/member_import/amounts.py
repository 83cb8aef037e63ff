"""Parses an amount without knowing the locale of the spreadsheet that wrote it."""

import re
from decimal import Decimal
from functools import cache
from string import ascii_uppercase

from babel.numbers import get_currency_symbol

from portico.core.money import ZERO, round_money
from portico.schemas.common.fields import MAX_AMOUNT
from portico.services.accounts.member_import.errors import InvalidCellError

# Accounting formats write zero as a dash.
ZERO_SPELLINGS = ("", "-", "–", "—")
NEGATIVE_PATTERN = re.compile(r"[-−–].+|.+-|\(.+\)")  # -5, 5- or (5)
EXPONENT_PATTERN = re.compile(r"\d+(?:[.,]\d+)?[eE][-+]?\d{1,2}")  # 1.2E+03
AMBIGUOUS_PATTERN = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")  # 1.234 or 1,234
# 1,234,567, 1 234 or 12,34,567: one separator throughout.
GROUPED_DIGITS = r"[1-9]\d{0,2}(?P<separator>[.,'’ ])(?:\d{2,3}(?P=separator))*\d{3}"
# .5, ,50 or .500: the decimal mark differs from the separator, if there is one.
FRACTION = r"(?!(?P=separator))[.,](?P<fraction>\d{1,2})0*"
AMOUNT_PATTERN = re.compile(rf"(?P<integer>\d*|{GROUPED_DIGITS})(?:{FRACTION})?")


def parse_amount(text: str, currency: str) -> Decimal:
    """Accept a decimal point or comma, digit grouping, and the code or symbol of `currency`."""
    number = build_currency_pattern(currency).sub("", text).strip().removeprefix("+")
    if number in ZERO_SPELLINGS:
        return ZERO
    if NEGATIVE_PATTERN.fullmatch(number):
        raise InvalidCellError("negative_amount")
    if AMBIGUOUS_PATTERN.fullmatch(number):
        raise InvalidCellError("ambiguous_amount")
    if EXPONENT_PATTERN.fullmatch(number):
        number = f"{Decimal(number.replace(',', '.')):.6f}"
    match = AMOUNT_PATTERN.fullmatch(number)
    if match is None:
        raise InvalidCellError("invalid_amount")
    integer_digits = re.sub(r"\D", "", match["integer"])
    amount = Decimal(f"{integer_digits}.{match['fraction'] or 0}")
    if amount > MAX_AMOUNT:
        raise InvalidCellError("amount_too_large")
    return round_money(amount, currency)


@cache
def build_currency_pattern(currency: str) -> re.Pattern[str]:
    """Match the currency at either end of a value: for MXN, that is "MXN", "MX$" or "$"."""
    symbol = get_currency_symbol(currency, locale="en")
    local_symbol = symbol.lstrip(ascii_uppercase) or symbol
    alternatives = "|".join(map(re.escape, [currency, symbol, local_symbol]))
    return re.compile(f"^(?:{alternatives})|(?:{alternatives})$", re.IGNORECASE)
