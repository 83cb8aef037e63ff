import pytest

from tests.support.inbox import fetch_call_context
from tests.support.responses import get_error

INSTRUCTIONS = {"text": "Take a message; put the bank through", "untilDate": "2027-01-22"}
NO_INSTRUCTIONS = {"text": None, "untilDate": None}


@pytest.mark.parametrize(
    ("now", "expected_instructions"),
    [("2027-01-22T23:59:59-05:00", INSTRUCTIONS), ("2027-01-23T00:00:00-05:00", NO_INSTRUCTIONS)],
)
async def test_desk_sees_instructions_through_their_last_day(
    member_client, staff_client, member, clock, now, expected_instructions
):
    await member_client.put("/call-instructions", json=INSTRUCTIONS)

    clock.set_time(now)

    instructions = (await fetch_call_context(staff_client, member))["instructions"]
    assert instructions.items() >= expected_instructions.items()


async def test_new_instructions_replace_text_and_date(member_client):
    await member_client.put("/call-instructions", json=INSTRUCTIONS)

    await member_client.put("/call-instructions", json={"text": "No calls"})

    instructions = (await member_client.get("/call-instructions")).json()
    assert (instructions["text"], instructions["untilDate"]) == ("No calls", None)


async def test_member_deletes_instructions(member_client):
    await member_client.put("/call-instructions", json=INSTRUCTIONS)

    await member_client.delete("/call-instructions")

    assert (await member_client.get("/call-instructions")).json().items() >= NO_INSTRUCTIONS.items()


async def test_past_until_date_is_refused(member_client):
    response = await member_client.put("/call-instructions", json=INSTRUCTIONS | {"untilDate": "2027-01-19"})

    assert get_error(response) == (422, "until_date_in_past")
