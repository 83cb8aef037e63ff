"""The money that moved in a period. The Money figures, their rows and the exports all read these subqueries.

A reversal is an entry of the opposite amount on its own date, so that it changes no earlier period.
"""

from datetime import datetime
from decimal import Decimal

from sqlalchemy import SQLColumnExpression, Subquery, case, false, select, true, union_all

from portico.core.pagination import AnySelect
from portico.models.invoice import Invoice
from portico.models.money_movement import MoneyMovement, MovementKind
from portico.models.payment import Payment, PaymentMethod
from portico.schemas.billing.reports import MoneyFigure
from portico.services.billing.reports.periods import Period

KINDS_BY_FIGURE = {
    MoneyFigure.COLLECTED: [MovementKind.PAYMENT],
    MoneyFigure.REFUNDED: [MovementKind.REFUND],
    MoneyFigure.DEPOSITS: [MovementKind.DEPOSIT, MovementKind.DEPOSIT_RELEASE],
}
SELECT_MOVEMENTS = select(
    MoneyMovement.id,
    MoneyMovement.company_id,
    MoneyMovement.kind,
    MoneyMovement.method,
    MoneyMovement.reference,
    MoneyMovement.currency,
)
SELECT_CREDIT_PAYMENTS = (
    select(
        Payment.id,
        Payment.company_id,
        Payment.invoice_id,
        Invoice.number.label("invoice_number"),
        Payment.method,
        Payment.currency,
    )
    .join_from(Payment, Invoice)
    .where(Payment.method == PaymentMethod.CREDIT)
)
MOVEMENT_AMOUNT = case(
    (MoneyMovement.kind == MovementKind.DEPOSIT_RELEASE, -MoneyMovement.amount), else_=MoneyMovement.amount
)


def select_entries(figure: MoneyFigure, period: Period) -> Subquery:
    if figure == MoneyFigure.PAID_FROM_CREDIT:
        return add_reversals(SELECT_CREDIT_PAYMENTS, Payment, Payment.settled_at, Payment.amount, period)
    movements = SELECT_MOVEMENTS.where(MoneyMovement.kind.in_(KINDS_BY_FIGURE[figure]))
    return add_reversals(movements, MoneyMovement, MoneyMovement.occurred_at, MOVEMENT_AMOUNT, period)


def add_reversals(
    statement: AnySelect,
    model: type[MoneyMovement | Payment],
    instant: SQLColumnExpression[datetime | None],
    amount: SQLColumnExpression[Decimal],
    period: Period,
) -> Subquery:
    originals = statement.where(period.match_instant(instant)).add_columns(
        instant.label("occurred_at"),
        amount.label("amount"),
        model.recorded_by.label("staff_id"),
        false().label("is_reversal"),
    )
    reversals = statement.where(period.match_instant(model.reversed_at)).add_columns(
        model.reversed_at, -amount, model.reversed_by, true()
    )
    return union_all(originals, reversals).subquery()
