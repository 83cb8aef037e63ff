"""Refuses a request whose amount is no longer the one that its sender was shown."""

from decimal import Decimal

from portico.core.errors import AmountChangedError
from portico.services.common.actor import Actor


def check_total(total: Decimal, *, expected_total: Decimal | None, actor: Actor) -> None:
    """Refuse any difference in what staff are about to issue."""
    if expected_total is not None and total != expected_total:
        raise AmountChangedError(total, actor.center.currency, expected_amount=expected_total)


def check_charge(charge: Decimal, *, expected_amount: Decimal, actor: Actor) -> None:
    """Refuse a higher charge to a member. A lower one needs no consent."""
    if charge > expected_amount:
        raise AmountChangedError(charge, actor.center.currency, expected_amount=expected_amount)
