"""The one formula that prices everything: unbilled = due - billed, for each source.

Nothing is ever marked as billed, so a void, a cancellation or a changed date needs no other bookkeeping.
"""

from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from portico.core.dates import add_months, get_month_end, list_months
from portico.core.money import ZERO, round_money
from portico.models.invoice_line import LineKind
from portico.models.plan import ServiceCode
from portico.services.usage.company_account import AllowanceTerms, CompanyAccount, Source, SubscriptionTerms


def calculate_unbilled_amounts(
    account: CompanyAccount, *, fee_months: Iterable[date], current_month: date
) -> dict[Source, Decimal]:
    """Return each charge and credit, of fees in `fee_months` and of overage through `current_month`."""
    due_amounts = calculate_due_amounts(account, fee_months=fee_months, current_month=current_month)
    return subtract_amounts(due_amounts, account.billed_amounts, account.currency)


def subtract_amounts(
    amounts: Mapping[Source, Decimal], other_amounts: Mapping[Source, Decimal], currency: str
) -> dict[Source, Decimal]:
    """Return the differences other than zero, for the sources of `amounts`."""
    # Rounded because 1.0.0 billed fractions of a yen.
    differences = {
        source: amount - round_money(other_amounts.get(source, ZERO), currency)
        for source, amount in amounts.items()
        if amount != other_amounts.get(source)
    }
    return {source: difference for source, difference in differences.items() if difference}


def calculate_due_amounts(
    account: CompanyAccount, *, fee_months: Iterable[date], current_month: date
) -> dict[Source, Decimal]:
    amounts = {}
    for month in sorted(fee_months):
        for terms in account.subscriptions:
            amounts[Source(LineKind.FEE, terms.id, month)] = calculate_fee(terms, month)
    for month, service_code in list_overage_keys(account, current_month):
        amounts[Source(LineKind.OVERAGE, None, month, service_code)] = calculate_overage(
            account, month, service_code
        )
    for item in account.pending_items:
        amounts[Source(LineKind.PENDING_ITEM, item.id)] = item.quantity * item.unit_price
    amounts |= offset_staff_credits(account, amounts)
    return {source: round_money(amount, account.currency) for source, amount in amounts.items()}


def offset_staff_credits(
    account: CompanyAccount, due_amounts: Mapping[Source, Decimal]
) -> dict[Source, Decimal]:
    """Raise each amount that fell below what was billed by what staff have already credited of it."""
    return {
        source: min(due_amounts[source] + credited_amount, account.billed_amounts[source])
        for source, credited_amount in account.staff_credits.items()
        if source in due_amounts and due_amounts[source] < account.billed_amounts[source]
    }


def calculate_fee(terms: SubscriptionTerms, month: date) -> Decimal:
    monthly_fee = terms.quantity * terms.unit_price
    if terms.covers_whole_month(month):
        return monthly_fee
    return monthly_fee * terms.count_covered_days(month) / get_month_end(month).day


def list_overage_keys(account: CompanyAccount, current_month: date) -> list[tuple[date, ServiceCode]]:
    """List each month and service that has usage, or that was billed for usage since removed."""
    billed_keys = {
        (source.month, source.service_code)
        for source in account.billed_amounts
        if source.month and source.service_code
    }
    return sorted(
        (month, code) for month, code in billed_keys.union(account.used_quantities) if month <= current_month
    )


def calculate_overage(account: CompanyAccount, month: date, service_code: ServiceCode) -> Decimal:
    allowance = pool_allowances(account.list_plans(month), service_code)
    used_quantity = account.used_quantities.get((month, service_code), ZERO)
    return max(ZERO, used_quantity - allowance.included) * allowance.unit_price


def pool_allowances(plans: Sequence[SubscriptionTerms], service_code: ServiceCode) -> AllowanceTerms:
    """Add up each member's largest allowance, at the lowest price above zero. Without one, usage is free."""
    included_by_member: dict[UUID | None, Decimal] = {}
    prices = []
    for plan in plans:
        allowance = plan.allowances[service_code]
        included_by_member[plan.member_id] = max(
            allowance.included, included_by_member.get(plan.member_id, ZERO)
        )
        if allowance.unit_price:
            prices.append(allowance.unit_price)
    return AllowanceTerms(sum(included_by_member.values(), ZERO), min(prices, default=ZERO))


def list_fee_months(account: CompanyAccount, month: date, *, first_run_month: date | None) -> set[date]:
    """Return the months whose fees a run or an invoice for `month` takes."""
    return {month, *account.billed_fee_months, *list_months(first_run_month or month, month)}


def find_next_fee_month(account: CompanyAccount, *, current_month: date, last_run_month: date | None) -> date:
    """Return the first month, from the current one on, that has had neither a run nor a fee line."""
    month = max(current_month, add_months(last_run_month, 1)) if last_run_month else current_month
    billed_months = account.billed_fee_months
    while month in billed_months:
        month = add_months(month, 1)
    return month
