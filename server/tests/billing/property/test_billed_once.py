"""After any operations, each day of a subscription, unit of overage and pending item is billed once.

After each one, for each company: invoices - credit notes - money in + money out = balance - credit - deposit.

FUZZ_EXAMPLES sets the number of seeds.
"""

import os

import pytest

from tests.billing.property.model import FIRST_DAY, LAST_DAY, get_month, list_days
from tests.billing.property.money_scenario import MoneyScenario
from tests.billing.property.scenario import Scenario

SEED_COUNT = int(os.environ.get("FUZZ_EXAMPLES") or 5)
OPERATION_COUNT = 110
WEIGHTS_BY_OPERATION = {
    Scenario.advance_clock: 5,
    Scenario.invite_member: 2,
    Scenario.move_member: 3,
    Scenario.set_member_last_day: 1,
    Scenario.set_company_last_day: 1,
    Scenario.deactivate_member: 3,
    Scenario.reactivate_member: 3,
    Scenario.delete_account: 1,
    Scenario.change_plan: 4,
    Scenario.edit_plan: 3,
    Scenario.add_monthly_item: 2,
    Scenario.add_pending_item: 2,
    Scenario.delete_pending_item: 1,
    Scenario.record_usage: 6,
    Scenario.delete_usage: 1,
    Scenario.issue_invoice: 2,
    Scenario.void_invoice: 3,
    Scenario.bill_random_month: 4,
    MoneyScenario.receive_payment: 3,
    MoneyScenario.pay_invoice: 2,
    MoneyScenario.hold_deposit: 2,
    MoneyScenario.release_deposit: 2,
    MoneyScenario.refund_credit: 2,
    MoneyScenario.reverse_movement: 4,
    MoneyScenario.issue_credit_note: 4,
}


@pytest.mark.parametrize("seed", range(SEED_COUNT))
async def test_billed_amounts_equal_due_amounts(factory, staff, runtime, monkeypatch, seed):
    # Rendering each e-mail's PDF would take most of the time.
    monkeypatch.setattr(runtime, "start_delivery", lambda _medium: None)
    scenario = MoneyScenario(factory, staff, seed)
    await scenario.create_records()
    operations, weights = zip(*WEIGHTS_BY_OPERATION.items(), strict=True)
    for apply_operation in scenario.random.choices(operations, weights, k=OPERATION_COUNT):
        await apply_operation(scenario)
        await scenario.check_ledger()

    # The last run takes every month from that of the first run on; each earlier month needs its own.
    for month in sorted(set(map(get_month, list_days(FIRST_DAY, scenario.first_run_month or FIRST_DAY)))):
        await scenario.bill_month(month)
    await scenario.bill_month(get_month(LAST_DAY))

    await scenario.check_amounts(lambda *_key: True)
    await scenario.check_ledger()
    await scenario.check_reported_totals()
