from datetime import timedelta

from dev.demo.context import DemoContext
from portico.models.member import Member
from portico.schemas.guests.guests import CheckInRequest, GuestRequest, WalkInRequest
from portico.services.guests import check_ins, guests

# Each row is a name, a day offset from today and a time.
MAIN_MEMBER_GUESTS = (
    ("Dana Whitfield", -6, "11:00"),
    ("Marcus Webb", 0, "14:30"),
    ("Priya Raman", 2, "10:00"),
)
OTHER_GUESTS = (("Helen Park", 0, "09:00"), ("Omar Haddad", 0, "10:15"), ("Greta Lindqvist", 0, "16:00"))
CHECKED_IN_GUEST_NAMES = ("Dana Whitfield", "Helen Park")


async def seed_guests(context: DemoContext) -> None:
    for visit in MAIN_MEMBER_GUESTS:
        await create_guest(context, context.main_member, *visit)
    for host, visit in zip(context.other_members, OTHER_GUESTS, strict=False):
        await create_guest(context, host, *visit)
    arrived_at = context.get_instant(context.today - timedelta(days=1), "15:20")
    await check_ins.create_walk_in(
        context.db,
        actor=context.build_actor(context.staff_member, arrived_at),
        request=WalkInRequest(member_id=context.other_members[0].id, name="Tomas Brandt"),
    )


async def create_guest(
    context: DemoContext, host: Member, name: str, day_offset: int, wall_time: str
) -> None:
    expected_at = context.get_instant(context.today + timedelta(days=day_offset), wall_time)
    guest = await guests.announce_guest(
        context.db,
        actor=context.build_actor(host, expected_at - timedelta(days=3)),
        request=GuestRequest(name=name, expected_at=expected_at),
    )
    arrived_at = expected_at - timedelta(minutes=4)
    if name in CHECKED_IN_GUEST_NAMES and arrived_at <= context.now:
        receptionist = context.build_actor(context.staff_member, arrived_at)
        await check_ins.check_in_guest(
            context.db, actor=receptionist, guest_id=guest.id, request=CheckInRequest()
        )
