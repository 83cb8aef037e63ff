import pytest

from tests.support.bookings import build_room_range, create_series, fetch_upcoming_starts, fetch_used_hours
from tests.support.responses import get_error


async def fetch_preview(client, room):
    body = build_room_range(room) | {"lastDate": "2027-02-04"}
    return (await client.post("/bookings/series/preview", json=body)).json()


async def test_series_uses_hours_in_each_month(member_client, room):
    await create_series(member_client, room)

    assert await fetch_used_hours(member_client, "2027-01") == 2
    assert await fetch_used_hours(member_client, "2027-02") == 1


async def test_series_keeps_wall_time_across_clock_change(member_client, room):
    response = await create_series(member_client, room, lastDate="2027-03-21")

    starts = [booking["start"] for booking in response.json()["items"]]
    assert starts[-2:] == ["2027-03-11T10:00:00-05:00", "2027-03-18T10:00:00-04:00"]


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"lastDate": "2027-03-25"}, "booking_too_far_ahead"),
        ({"lastDate": "2027-01-20"}, "booking_series_empty"),
        ({"lastDate": "2027-01-21", "skippedDates": ["2027-01-21"]}, "booking_series_empty"),
    ],
)
async def test_series_that_breaks_rule_is_refused(member_client, room, overrides, expected_code):
    assert get_error(await create_series(member_client, room, **overrides)) == (422, expected_code)


async def test_preview_marks_taken_dates(member_client, factory, room):
    await factory.create_booking(room=room, day="2027-01-28", start="10:30", end="12:00")
    await factory.create_booking(day="2027-02-04")

    preview = await fetch_preview(member_client, room)

    assert [occurrence["isTaken"] for occurrence in preview["occurrences"]] == [False, True, False]


async def test_preview_prices_free_dates_of_each_month(member_client, member, factory, room):
    await factory.create_usage_entry(member, "room_hours", "9.5")
    await factory.create_booking(room=room, day="2027-01-28")

    preview = await fetch_preview(member_client, room)

    assert preview["months"] == [
        {"month": "2027-01", "overageHours": 0.5, "overageAmount": "10.00"},
        {"month": "2027-02", "overageHours": 0, "overageAmount": "0.00"},
    ]


async def test_series_omits_skipped_dates(member_client, factory, room):
    await factory.create_booking(room=room, day="2027-01-28")

    await create_series(member_client, room, skippedDates=["2027-01-28"])

    assert await fetch_upcoming_starts(member_client) == ["2027-01-21T10:00", "2027-02-04T10:00"]


async def test_conflict_on_one_date_books_nothing(member_client, factory, room):
    await factory.create_booking(room=room, day="2027-01-28")

    response = await create_series(member_client, room)

    assert get_error(response) == (409, "booking_conflict")
    assert await fetch_upcoming_starts(member_client) == []


@pytest.mark.parametrize(
    ("scope", "expected_starts", "expected_february_hours"),
    [
        ("single", ["2027-01-21T10:00", "2027-02-04T10:00", "2027-02-05T10:00"], 2),
        ("following", ["2027-01-21T10:00", "2027-02-05T10:00"], 1),
    ],
)
async def test_cancellation_covers_its_scope(
    member_client, member, factory, room, scope, expected_starts, expected_february_hours
):
    await factory.create_booking(room=room, member=member, day="2027-02-05")
    second_booking = (await create_series(member_client, room)).json()["items"][1]

    await member_client.post(f"/bookings/{second_booking['id']}/cancel", params={"scope": scope})

    assert await fetch_upcoming_starts(member_client) == expected_starts
    assert await fetch_used_hours(member_client, "2027-02") == expected_february_hours


async def test_following_scope_without_series_cancels_one_booking(member_client, member, factory):
    booking = await factory.create_booking(member=member)
    await factory.create_booking(member=member, day="2027-01-28")

    await member_client.post(f"/bookings/{booking.id}/cancel?scope=following")

    assert await fetch_upcoming_starts(member_client) == ["2027-01-28T10:00"]


@pytest.mark.parametrize("prefix", ["", "/desk"])
async def test_following_bookings_omit_earlier_and_cancelled_ones(member_client, staff_client, room, prefix):
    series = (await create_series(member_client, room, lastDate="2027-02-11")).json()["items"]
    await member_client.post(f"/bookings/{series[2]['id']}/cancel")
    client = staff_client if prefix else member_client

    response = await client.get(f"{prefix}/bookings/{series[1]['id']}/following")

    assert response.json() == {"dates": ["2027-01-28", "2027-02-11"], "hours": 2}
