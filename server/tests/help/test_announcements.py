import pytest

from portico.models.notification import Notification
from portico.services.help.announcements import withdraw_ended_announcements
from tests.support.help import ANNOUNCEMENT, create_announcement
from tests.support.push import create_push_token
from tests.support.responses import fetch_items, get_error


async def fetch_home_titles(client):
    return [announcement["title"] for announcement in (await client.get("/home")).json()["announcements"]]


@pytest.fixture
async def announcement(receptionist_client):
    return await create_announcement(receptionist_client)


async def test_announcement_lasts_24_hours_by_default(announcement):
    assert announcement["endsAt"] == "2027-01-21T12:00:00-05:00"


async def test_end_without_offset_is_center_time(staff_client):
    announcement = await create_announcement(staff_client, endsAt="2027-03-20T14:00")

    assert announcement["endsAt"] == "2027-03-20T14:00:00-04:00"


@pytest.mark.parametrize(
    ("ends_at", "expected_code"),
    [
        ("2027-01-20T12:00", "announcement_end_passed"),
        ("0001-01-01T00:00", "announcement_end_passed"),
        ("9999-12-31T23:59", "announcement_end_too_far"),
    ],
)
async def test_end_outside_range_is_refused(staff_client, ends_at, expected_code):
    response = await staff_client.post("/desk/announcements", json=ANNOUNCEMENT | {"endsAt": ends_at})

    assert get_error(response) == (422, expected_code)


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (24, 0)])
async def test_home_shows_announcement_until_it_ends(
    member_client, announcement, clock, hours, expected_count
):
    clock.advance_time(hours=hours)

    assert await fetch_home_titles(member_client) == [announcement["title"]] * expected_count


async def test_dismissal_affects_only_own_home(member_client, staff_client, announcement):
    await member_client.put(f"/announcements/{announcement['id']}/dismissal")

    assert await fetch_home_titles(member_client) == []
    assert await fetch_home_titles(staff_client) == [announcement["title"]]


async def test_dismissed_announcement_stays_in_list(member_client, announcement):
    await member_client.put(f"/announcements/{announcement['id']}/dismissal")

    assert await fetch_items(member_client, "/announcements") == [announcement]


async def test_dismissal_can_be_undone(member_client, announcement):
    await member_client.put(f"/announcements/{announcement['id']}/dismissal")

    await member_client.delete(f"/announcements/{announcement['id']}/dismissal")

    assert await fetch_home_titles(member_client) == [announcement["title"]]


async def test_ended_announcement_is_listed_only_on_desk(member_client, staff_client, announcement):
    await staff_client.post(f"/desk/announcements/{announcement['id']}/end")

    [row] = await fetch_items(staff_client, "/desk/announcements")
    assert (row["hasEnded"], row["authorName"]) == (True, "Theo Baptiste")
    assert await fetch_items(member_client, "/announcements") == []


async def test_ending_past_announcement_keeps_its_end(staff_client, announcement, clock):
    clock.advance_time(days=2)

    response = await staff_client.post(f"/desk/announcements/{announcement['id']}/end")

    assert response.json()["endsAt"] == announcement["endsAt"]


async def test_member_socket_receives_change(sockets, member, staff_client):
    socket = await sockets.connect_member(member)

    await create_announcement(staff_client)

    assert await socket.wait_for_event("announcement:changed") == {}


async def test_member_with_phone_gets_only_push(factory, member, staff_client, push_sender, email_sender):
    await create_push_token(factory, member)

    await create_announcement(staff_client)

    [push] = push_sender.pushes
    assert (push.title, push.body, push.deep_link) == (*ANNOUNCEMENT.values(), "announcements")
    assert member.email not in [email.recipient for email in email_sender.emails]


async def test_other_active_members_get_email(factory, member, staff, staff_client, email_sender):
    muted_member = await factory.create_member(notifications_enabled=False)
    await create_push_token(factory, muted_member)
    await factory.create_member(active=False)

    await create_announcement(staff_client)

    assert sorted(email.recipient for email in email_sender.emails) == sorted(
        [member.email, muted_member.email, staff.email]
    )


async def test_repeated_request_notifies_once(staff_client, email_sender):
    staff_client.headers["Idempotency-Key"] = "key-1"
    await create_announcement(staff_client)

    await create_announcement(staff_client)

    assert len(email_sender.emails) == 1


async def test_ending_withdraws_undelivered_notifications(factory, staff_client, email_sender):
    email_sender.is_reachable = False
    announcement = await create_announcement(staff_client)

    await staff_client.post(f"/desk/announcements/{announcement['id']}/end")

    assert await factory.list_records(Notification) == []


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (24, 0)])
async def test_notifications_expire_with_announcement(
    factory, runtime, staff_client, email_sender, clock, hours, expected_count
):
    email_sender.is_reachable = False
    await create_announcement(staff_client)
    clock.advance_time(hours=hours)

    await withdraw_ended_announcements(runtime)

    assert len(await factory.list_records(Notification)) == expected_count
