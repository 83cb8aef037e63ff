import asyncio

import pytest

from tests.support.billing import record_payment
from tests.support.credit import post_credit_note, post_movement, record_movement, reverse_movement
from tests.support.responses import get_error


@pytest.mark.parametrize("path", ["payments", "deposits", "deposit-releases", "refunds"])
async def test_movement_that_two_colleagues_send_is_recorded_once(staff_client, member, path):
    await record_movement(staff_client, member, "payments", "500.00")
    await record_movement(staff_client, member, "deposits", "500.00")

    responses = await asyncio.gather(
        *(post_movement(staff_client, member, path, "100.00", refuseDuplicate=True) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_payment_on_invoice_is_not_repeated_for_company(staff_client, member, invoice):
    await record_payment(staff_client, invoice)

    response = await post_movement(staff_client, member, "payments", "150.80", refuseDuplicate=True)

    assert get_error(response) == (409, "duplicate_amount")


@pytest.mark.parametrize(("first_date", "expected_status"), [("2027-01-13", 409), ("2027-01-12", 201)])
async def test_duplicate_is_dated_within_seven_days(staff_client, invoice, first_date, expected_status):
    await record_payment(staff_client, invoice, "50.00", receivedOn=first_date)

    response = await record_payment(staff_client, invoice, "50.00", refuseDuplicate=True)

    assert response.status_code == expected_status


async def test_reversed_movement_is_no_duplicate(staff_client, member):
    await reverse_movement(staff_client, await record_movement(staff_client, member, "deposits", "100.00"))

    response = await post_movement(staff_client, member, "deposits", "100.00", refuseDuplicate=True)

    assert response.status_code == 201


@pytest.mark.parametrize(("refuse_duplicate", "expected_status"), [(True, 409), (False, 201)])
async def test_equal_credit_note_needs_consent(staff_client, invoice, refuse_duplicate, expected_status):
    await post_credit_note(staff_client, invoice.id, "40.00")

    response = await post_credit_note(staff_client, invoice.id, "40.00", refuseDuplicate=refuse_duplicate)

    assert response.status_code == expected_status
