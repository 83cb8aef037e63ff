import pytest

from portico.models.booking import Booking
from portico.schemas.accounts.members import MemberUpdate
from portico.schemas.bookings.bookings import BookingRequest
from portico.services.accounts import member_updates
from portico.services.bookings import booking_changes
from tests.support.requests import build_booking_request
from tests.support.responses import get_error
from tests.support.waiting import start_blocked_request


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
        )
        booking_task = await start_blocked_request(
            db, member_client.post(path, json=build_booking_request(room) | extra_fields)
        )

    assert get_error(await booking_task) == (404, "member_not_found")


async def test_deactivation_cancels_uncommitted_booking(runtime, factory, staff_client, member, room):
    actor, request = factory.build_actor(member), BookingRequest(**build_booking_request(room))
    async with runtime.begin_transaction() as db:
        await booking_changes.create_booking(db, actor=actor, member_id=member.id, request=request)
        deactivation = await start_blocked_request(
            db, staff_client.patch(f"/desk/members/{member.id}", json={"active": False})
        )

    await deactivation

    assert [booking.status for booking in await factory.list_records(Booking)] == ["cancelled"]
