import asyncio

import pytest
from sqlalchemy import text

from portico.models.booking import Booking
from portico.schemas.accounts.members import MemberUpdate
from portico.schemas.bookings.bookings import BookingRequest
from portico.services.accounts import member_updates
from portico.services.bookings import booking_changes
from tests.support.bookings import get_error
from tests.support.processes import wait_until
from tests.support.requests import build_booking_request

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def start_blocked_request(runtime, request):
    """Return the task of `request` once it waits for a lock, or has finished without waiting."""
    task = asyncio.create_task(request)

    async def is_blocked_or_done():
        async with runtime.begin_transaction() as db:
            return task.done() or await db.scalar(COUNT_LOCK_WAITS)

    await wait_until(is_blocked_or_done)
    return task


@pytest.mark.parametrize(
    ("path", "extra_fields"), [("/bookings", {}), ("/bookings/series", {"lastDate": "2027-02-04"})]
)
async def test_booking_during_deactivation_is_refused(
    runtime, factory, member_client, member, staff, room, path, extra_fields
):
    async with runtime.begin_transaction() as db:
        await member_updates.update_member(
            db,
            actor=factory.build_actor(staff),
            member_id=member.id,
            request=MemberUpdate(active=False),
            public_url="http://portico.test",
        )
        booking_task = await start_blocked_request(
            runtime, member_client.post(path, json=build_booking_request(room) | extra_fields)
        )

    assert get_error(await booking_task) == (404, "member_not_found")


@pytest.mark.parametrize("is_deletion", [False, True])
async def test_deactivation_or_deletion_cancels_uncommitted_booking(
    runtime, factory, member_client, staff_client, member, room, is_deletion
):
    async with runtime.begin_transaction() as db:
        request = BookingRequest(**build_booking_request(room))
        await booking_changes.create_booking(db, actor=factory.build_actor(member), request=request)
        account_task = await start_blocked_request(
            runtime,
            member_client.delete("/me")
            if is_deletion
            else staff_client.patch(f"/desk/members/{member.id}", json={"active": False}),
        )
    await account_task

    assert [booking.status for booking in await factory.list_records(Booking)] == ["cancelled"]
