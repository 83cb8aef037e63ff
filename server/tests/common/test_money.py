from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from portico.core.money import calculate_totals, round_money

AMOUNTS = st.decimals(min_value=-10_000, max_value=10_000, places=2)
QUANTITIES = st.decimals(min_value="0.01", max_value=1000, places=2)
TAX_PERCENTS = st.decimals(min_value=0, max_value=100, places=3)


@given(st.lists(AMOUNTS), TAX_PERCENTS)
def test_tax_is_within_half_cent_of_exact_value(amounts, tax_percent):
    totals = calculate_totals(amounts, tax_percent, "USD")

    assert abs(totals.tax - sum(amounts) * tax_percent / 100) <= Decimal("0.005")


@given(QUANTITIES, AMOUNTS)
def test_discount_cancels_equal_charge(quantity, unit_price):
    assert round_money(quantity * unit_price, "USD") + round_money(quantity * -unit_price, "USD") == 0


def test_amount_is_never_negative_zero():
    assert str(round_money(Decimal("-0.0001"), "USD")) == "0.00"
