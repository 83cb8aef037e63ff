"""Converts the amounts of pricing.py to the lines of a document."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from portico.core.dates import get_month_end
from portico.core.money import ZERO, round_money
from portico.models.center import Center
from portico.models.invoice_line import LineKind
from portico.models.plan import ServiceCode
from portico.services.usage import pricing
from portico.services.usage.company_account import CompanyAccount, Source, SubscriptionTerms

SERVICE_NAMES = {
    ServiceCode.ROOM_HOURS: "room hours",
    ServiceCode.COPIES: "copies",
    ServiceCode.MAIL_ITEMS: "mail items",
    ServiceCode.GUEST_PASSES: "guest passes",
}


@dataclass(frozen=True)
class LineDraft:
    """Has the fields of InvoiceLine."""

    kind: LineKind
    description: str
    quantity: Decimal
    unit_price: Decimal
    amount: Decimal
    detail: str | None = None
    source_id: UUID | None = None
    month: date | None = None
    service_code: ServiceCode | None = None
    credited_line_id: UUID | None = None


def sum_amounts(lines: Iterable[LineDraft]) -> Decimal:
    return sum((line.amount for line in lines), ZERO)


def list_unbilled_lines(
    account: CompanyAccount, *, fee_month: date | None, center: Center, now: datetime
) -> list[LineDraft]:
    """Return what a document for `fee_month` takes. Without a month, it takes no fees."""
    fee_months = (
        pricing.list_fee_months(account, fee_month, first_run_month=center.first_run_month)
        if fee_month
        else ()
    )
    amounts = pricing.calculate_unbilled_amounts(
        account, fee_months=fee_months, current_month=center.get_month(now)
    )
    return build_lines(account, amounts)


def build_lines(account: CompanyAccount, amounts: Mapping[Source, Decimal]) -> list[LineDraft]:
    return [build_line(account, source, amount) for source, amount in amounts.items()]


def build_line(account: CompanyAccount, source: Source, amount: Decimal) -> LineDraft:
    if source.month is None:
        [item] = (item for item in account.pending_items if item.id == source.id)
        quantity, unit_price = split_amount(amount, item.quantity, item.unit_price, account.currency)
        return LineDraft(source.kind, item.description, quantity, unit_price, amount, source_id=item.id)
    if source.service_code:
        return build_overage_line(account, source.month, source.service_code, amount)
    [terms] = (terms for terms in account.subscriptions if terms.id == source.id)
    return build_fee_line(terms, source.month, amount, account.currency)


def build_fee_line(terms: SubscriptionTerms, month: date, amount: Decimal, currency: str) -> LineDraft:
    name = f"{terms.description} plan" if terms.member_id else terms.description
    is_correction = amount != round_money(pricing.calculate_fee(terms, month), currency)
    description = f"{name} (adjustment)" if is_correction else name
    covered_days = describe_covered_days(terms, month)
    if is_correction and terms.count_covered_days(month):
        # Otherwise they would read as the days that the adjustment charges or credits.
        covered_days = f"Now covers {covered_days}"
    detail = " · ".join(filter(None, [terms.member_name, covered_days]))
    quantity, unit_price = split_amount(amount, terms.quantity, terms.unit_price, currency)
    return LineDraft(LineKind.FEE, description, quantity, unit_price, amount, detail, terms.id, month)


def describe_covered_days(terms: SubscriptionTerms, month: date) -> str:
    day_count, month_length = terms.count_covered_days(month), get_month_end(month).day
    if day_count == month_length:
        return f"{month:%B %Y}"
    if day_count == 0:
        return f"Not due for {month:%B %Y}"
    first_date, last_date = terms.get_covered_dates(month)
    days = f"{first_date.day}–{last_date.day}" if day_count > 1 else first_date.day
    return f"{month:%b} {days}, {month.year} ({day_count} of {month_length} days)"


def build_overage_line(
    account: CompanyAccount, month: date, service_code: ServiceCode, amount: Decimal
) -> LineDraft:
    description = (
        f"{'Extra' if amount > 0 else 'Credit for extra'} {SERVICE_NAMES[service_code]}, {month:%B %Y}"
    )
    allowance = pricing.pool_allowances(account.list_plans(month), service_code)
    extra_quantity = max(ZERO, account.used_quantities.get((month, service_code), ZERO) - allowance.included)
    billed_quantity = account.billed_quantities.get(Source(LineKind.OVERAGE, None, month, service_code), ZERO)
    unbilled_quantity, price = abs(extra_quantity - billed_quantity), allowance.unit_price.copy_sign(amount)
    quantity, unit_price = split_amount(amount, unbilled_quantity, price, account.currency)
    # After a corrected price, no quantity at the current price explains the amount.
    if (quantity, unit_price) != (unbilled_quantity, price):
        description += " (adjustment)"
    return LineDraft(
        LineKind.OVERAGE, description, quantity, unit_price, amount, month=month, service_code=service_code
    )


def split_amount(
    amount: Decimal, quantity: Decimal, unit_price: Decimal, currency: str
) -> tuple[Decimal, Decimal]:
    """Return `quantity` and `unit_price` if their product is `amount`, and otherwise 1 and `amount`."""
    if round_money(quantity * unit_price, currency) == amount:
        return quantity, unit_price
    return Decimal(1), amount
