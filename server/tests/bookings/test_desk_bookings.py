import pytest

from tests.support.bookings import book_for_member, create_series, fetch_used_hours
from tests.support.push import create_push_token
from tests.support.requests import build_range
from tests.support.responses import fetch_items, get_error
from tests.support.times import TOMORROW


async def test_member_list_holds_only_that_member(staff_client, member, factory):
    booking = await factory.create_booking(member=member)
    await factory.create_booking()

    items = await fetch_items(staff_client, f"/desk/members/{member.id}/bookings")

    assert [item["id"] for item in items] == [str(booking.id)]


async def test_staff_booking_uses_allowance_of_member(staff_client, member_client, member, room):
    await book_for_member(staff_client, member, room)

    assert (await fetch_used_hours(member_client), await fetch_used_hours(staff_client)) == (1, 0)


async def test_staff_booking_notifies_member(staff_client, member, factory, room, push_sender):
    await create_push_token(factory, member)

    await book_for_member(staff_client, member, room)

    [push] = push_sender.pushes
    assert push.body == "Reception booked Studio on Jan 21 from 10:00 to 11:00 for you."


async def test_inactive_member_gets_no_booking(staff_client, factory, room):
    response = await book_for_member(staff_client, await factory.create_member(active=False), room)

    assert get_error(response) == (404, "member_not_found")


async def test_preview_uses_allowance_of_member(staff_client, member, factory):
    await factory.create_usage_entry(member, "room_hours", "10")

    response = await staff_client.post(f"/desk/members/{member.id}/bookings/preview", json=build_range())

    assert response.json()["overageAmount"] == "20.00"


async def test_repeated_staff_cancellation_emails_member_once(
    staff_client, member_client, member, factory, email_sender
):
    booking = await factory.create_booking(member=member)

    for _ in range(2):
        await staff_client.post(f"/desk/bookings/{booking.id}/cancel")

    assert [email.subject for email in email_sender.emails] == [
        "Booking cancelled at Harbor Point Business Center"
    ]
    assert await fetch_used_hours(member_client) == 0


async def test_series_cancellation_sends_one_push(
    staff_client, member_client, member, factory, room, push_sender
):
    await create_push_token(factory, member)
    first_booking = (await create_series(member_client, room)).json()["items"][0]

    await staff_client.post(f"/desk/bookings/{first_booking['id']}/cancel?scope=following")

    [push] = push_sender.pushes
    assert push.body.endswith("Jan 21 from 10:00 to 11:00, and the weekly bookings after it.")


async def test_member_with_notifications_off_is_emailed(
    staff_client, member, factory, room, email_sender, push_sender
):
    await create_push_token(factory, member)
    await factory.update_record(member, notifications_enabled=False)

    booking = (await book_for_member(staff_client, member, room)).json()
    await staff_client.post(f"/desk/bookings/{booking['id']}/cancel")

    subjects = [email.subject.partition(" at ")[0] for email in email_sender.emails]
    assert (subjects, push_sender.pushes) == (["Room booked", "Booking cancelled"], [])


async def test_running_booking_ends_at_next_half_hour(staff_client, member_client, member, factory, clock):
    booking = await factory.create_booking(member=member, end="14:00")
    clock.set_time(f"{TOMORROW}T10:40:00-05:00")

    response = await staff_client.post(f"/desk/bookings/{booking.id}/end")

    assert response.json()["end"] == f"{TOMORROW}T11:00:00-05:00"
    assert await fetch_used_hours(member_client) == 1


async def test_repeated_early_end_notifies_member_once(staff_client, member, factory, clock, push_sender):
    await create_push_token(factory, member)
    booking = await factory.create_booking(member=member, end="14:00")
    clock.set_time(f"{TOMORROW}T10:00:00-05:00")

    for _ in range(2):
        await staff_client.post(f"/desk/bookings/{booking.id}/end")

    [push] = push_sender.pushes
    assert push.body == "Reception shortened your booking. You now have Studio on Jan 21 from 10:00 to 10:30."


@pytest.mark.parametrize("wall_time", ["09:59", "11:00"])
async def test_only_running_booking_can_end_early(staff_client, factory, clock, wall_time):
    booking = await factory.create_booking()
    clock.set_time(f"{TOMORROW}T{wall_time}:00-05:00")

    response = await staff_client.post(f"/desk/bookings/{booking.id}/end")

    assert get_error(response) == (409, "booking_not_running")
