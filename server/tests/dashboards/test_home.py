from tests.support.inbox import log_mail
from tests.support.requests import build_mail_request, build_phone_message_request


async def test_home_of_new_member_is_empty(member_client):
    home = (await member_client.get("/home")).json()

    assert (home["balance"], home["nextBooking"], home["nextDueDate"]) == ("0.00", None, None)


async def test_home_shows_earliest_upcoming_booking(member_client, member, factory):
    await factory.create_booking(member=member, day="2027-01-25")
    earliest_booking = await factory.create_booking(member=member, day="2027-01-22")

    assert (await member_client.get("/home")).json()["nextBooking"]["id"] == str(earliest_booking.id)


async def test_home_counts_unread_notices(member_client, staff_client, member):
    await staff_client.post("/desk/phone-messages", json=build_phone_message_request(member))
    for _ in range(2):
        await staff_client.post("/desk/mail-notices", json=build_mail_request(member))

    home = (await member_client.get("/home")).json()

    assert (home["unreadPhoneMessageCount"], home["unreadMailNoticeCount"]) == (1, 2)


async def test_home_lists_three_services_by_share_used(member_client, member, factory):
    await factory.create_usage_entry(member, "copies", 100)
    await factory.create_usage_entry(member, "guest_passes", 3)
    await factory.create_usage_entry(member, "mail_items", 1)

    services = (await member_client.get("/home")).json()["topServices"]

    assert [service["serviceCode"] for service in services] == ["guest_passes", "copies", "mail_items"]


async def test_home_shows_invoiced_overage_as_billed(member_client, member, factory, overage_entry):
    await factory.create_invoice(member)

    room_hours, *_ = (await member_client.get("/home")).json()["topServices"]

    assert (room_hours["overageAmount"], room_hours["unbilledAmount"]) == ("50.00", "0.00")


async def test_center_offset_follows_daylight_saving(member_client, clock):
    clock.set_time("2027-03-15T12:00:00Z")

    assert (await member_client.get("/center")).json()["utcOffsetMinutes"] == -240


async def test_home_counts_own_waiting_mail(member_client, staff_client, member, staff):
    await log_mail(staff_client, member)
    await log_mail(staff_client, staff)
    await staff_client.post(f"/desk{await log_mail(staff_client, member)}/collect")

    assert (await member_client.get("/home")).json()["waitingMailCount"] == 1
