from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from functools import cache

from babel import Locale
from babel.numbers import format_currency, get_currency_precision

ZERO = Decimal("0.00")
MAX_DECIMAL_PLACES = 2
LOCALE = Locale("en", "US")


@dataclass(frozen=True)
class Totals:
    subtotal: Decimal
    tax: Decimal
    total: Decimal


@cache
def get_minor_unit(currency: str) -> Decimal:
    return Decimal(10) ** -min(get_currency_precision(currency), MAX_DECIMAL_PLACES)


def round_money(amount: Decimal, currency: str) -> Decimal:
    # Adding ZERO gives two places, and turns -0.00 into 0.00.
    return amount.quantize(get_minor_unit(currency), ROUND_HALF_UP) + ZERO


def calculate_totals(amounts: Iterable[Decimal], tax_percent: Decimal, currency: str) -> Totals:
    """Sum rounded line amounts, then round the tax once."""
    subtotal = sum(amounts, ZERO)
    tax = round_money(subtotal * tax_percent / 100, currency)
    return Totals(subtotal=subtotal, tax=tax, total=subtotal + tax)


def calculate_percent(part: Decimal, whole: Decimal) -> int | None:
    """Return None unless `whole` is positive."""
    return int((100 * part / whole).to_integral_value(ROUND_HALF_UP)) if whole > 0 else None


def format_money(amount: Decimal, currency: str) -> str:
    """Omit the decimals in a currency that has none, unless a unit price has a fraction."""
    is_whole = get_minor_unit(currency) == 1 and amount % 1 == 0
    return format_currency(amount, currency, locale=LOCALE, currency_digits=is_whole)
