from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import format_currency

ZERO = Decimal("0.00")
CENT = Decimal("0.01")


@dataclass(frozen=True)
class Totals:
    subtotal: Decimal
    tax: Decimal
    total: Decimal


def round_money(amount: Decimal) -> Decimal:
    # Adding ZERO turns -0.00 into 0.00.
    return amount.quantize(CENT, ROUND_HALF_UP) + ZERO


def calculate_amount(quantity: Decimal, unit_price: Decimal) -> Decimal:
    return round_money(quantity * unit_price)


def calculate_totals(amounts: Iterable[Decimal], tax_percent: Decimal) -> Totals:
    """Sum rounded line amounts, then round the tax once."""
    subtotal = sum(amounts, ZERO)
    tax = round_money(subtotal * tax_percent / 100)
    return Totals(subtotal=subtotal, tax=tax, total=subtotal + tax)


def format_money(amount: Decimal, currency: str) -> str:
    return format_currency(amount, currency, locale="en_US", currency_digits=False)
