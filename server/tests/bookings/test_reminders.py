import asyncio

import pytest

from portico.services.bookings.booking_reminders import send_booking_reminders
from tests.support.bookings import move_booking
from tests.support.push import create_push_token


@pytest.fixture
async def booking(factory, member, room):
    await create_push_token(factory, member)
    return await factory.create_booking(room=room, member=member, start="10:00")


async def run_job(runtime, wall_time):
    runtime.adapters.clock.set_time(f"2027-01-21T{wall_time}-05:00")
    await send_booking_reminders(runtime)
    await runtime.tasks.wait_until_idle()


async def test_reminder_names_time_and_room(booking, runtime, push_sender):
    await run_job(runtime, "09:45:00")

    [push] = push_sender.pushes
    assert (push.title, push.body, push.deep_link) == ("Planning", "Starts at 10:00 in Studio", "bookings")


@pytest.mark.parametrize("wall_time", ["09:44:59", "10:00:00"])
async def test_no_reminder_outside_lead_time(booking, runtime, push_sender, wall_time):
    await run_job(runtime, wall_time)

    assert push_sender.pushes == []


async def test_concurrent_and_later_runs_remind_once(booking, runtime, push_sender):
    await asyncio.gather(run_job(runtime, "09:45:00"), run_job(runtime, "09:45:00"))
    await run_job(runtime, "09:59:00")

    assert len(push_sender.pushes) == 1


@pytest.mark.parametrize(
    ("start", "wall_time", "expected_count"), [("10:30", "10:15:00", 2), ("10:00", "09:50:00", 1)]
)
async def test_only_new_start_gets_another_reminder(
    member_client, booking, room, runtime, push_sender, start, wall_time, expected_count
):
    await run_job(runtime, "09:45:00")
    await move_booking(member_client, booking, room, start=start, end="12:00")

    await run_job(runtime, wall_time)

    assert len(push_sender.pushes) == expected_count


async def test_cancelled_booking_gets_no_reminder(member_client, booking, runtime, push_sender):
    await member_client.post(f"/bookings/{booking.id}/cancel")

    await run_job(runtime, "09:45:00")

    assert push_sender.pushes == []


async def test_reminder_is_never_emailed(factory, runtime, email_sender):
    await factory.create_booking()

    await run_job(runtime, "09:45:00")

    assert email_sender.emails == []
