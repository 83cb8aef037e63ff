from decimal import Decimal

from portico.core.contract import ErrorCode
from portico.core.errors import RuleError
from portico.core.money import round_money


class AmountNotWholeError(RuleError):
    code = ErrorCode.AMOUNT_NOT_WHOLE

    def __init__(self, field: str, amount: Decimal, currency: str) -> None:
        super().__init__(f"{field}={amount} has decimals, and currency={currency} has none")
        self.field = field


def check_minor_unit(amount: Decimal, currency: str, *, field: str) -> None:
    """Refuse a fraction of a yen, which would leave a balance that no card can be charged."""
    if amount != round_money(amount, currency):
        raise AmountNotWholeError(field, amount, currency)
