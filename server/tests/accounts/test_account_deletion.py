from decimal import Decimal

from sqlalchemy import Text, cast, select

from portico.migrations import load_metadata
from portico.models.booking import Booking
from portico.models.invoice import Invoice
from portico.models.member import Member
from portico.models.photo import Photo
from tests.support.guests import announce_guest, check_in_guest
from tests.support.images import upload_photo
from tests.support.inbox import log_mail
from tests.support.requests import build_phone_message_request
from tests.support.responses import get_error


async def dump_database(runtime):
    async with runtime.begin_transaction() as db:
        rows = [
            row
            for table in load_metadata().sorted_tables
            for row in await db.scalars(select(cast(table.table_valued(), Text)))
        ]
    return "\n".join(rows)


async def test_personal_data_is_erased_from_every_table(factory, staff_client, runtime, email_sender):
    """The company is named after the member, and has nothing to settle."""
    member = await factory.create_member(name="Ana Díaz", company=None, phone="+1 207 555 0142")
    member_client = await factory.create_client(member)
    email_sender.is_reachable = False
    staff_client.headers["Idempotency-Key"] = "key-1"
    await member_client.patch("/me", json={"title": "Founder", "bio": "Sails", "skills": ["Strategy"]})
    await member_client.post("/auth/code", json={"email": member.email})
    await staff_client.post("/desk/phone-messages", json=build_phone_message_request(member))
    await staff_client.post(f"/desk{await log_mail(staff_client, member)}/collect")
    await check_in_guest(staff_client, await announce_guest(member_client, name="Priya Raman"))
    values = [
        member.email,
        member.name,
        member.phone,
        "Founder",
        "Sails",
        "strategy",
        "Marcus",
        "Fenwick",
        "Priya",
    ]

    await member_client.delete("/me")

    content = await dump_database(runtime)
    assert [value for value in values if value in content] == []


async def test_photo_is_erased(member_client, factory):
    await upload_photo(member_client)

    await member_client.delete("/me")

    assert await factory.list_records(Photo) == []


async def test_every_session_is_revoked(member_client, factory, member):
    other_client = await factory.create_client(member)

    await member_client.delete("/me")

    assert (await other_client.get("/me")).status_code == 401


async def test_future_booking_is_cancelled_and_not_billed(member_client, member, factory):
    await factory.create_usage_entry(member, "room_hours", 10)
    await factory.create_booking(member=member)

    await member_client.delete("/me")

    assert [booking.status for booking in await factory.list_records(Booking)] == ["cancelled"]
    assert await factory.list_records(Invoice) == []


async def test_unbilled_overage_is_invoiced_and_mailed(member_client, member, factory, email_sender):
    await factory.create_usage_entry(member, "room_hours", 12)

    await member_client.delete("/me")

    [invoice] = await factory.list_records(Invoice)
    assert (invoice.bill_to_name, invoice.total) == (member.name, Decimal("46.40"))
    assert [email.recipient for email in email_sender.emails] == [member.email]


async def test_address_can_be_invited_again(member_client, staff_client, member):
    await member_client.delete("/me")

    response = await staff_client.post(
        "/desk/members", json={"email": member.email, "name": "Ana", "company": "Northlight"}
    )

    assert response.status_code == 201


async def test_last_staff_account_cannot_be_deleted(staff_client):
    response = await staff_client.delete("/me")

    assert get_error(response) == (409, "last_staff")


async def test_own_booking_titles_are_erased(member_client, member, factory, clock):
    for day in ("2027-01-21", "2027-01-25"):
        await factory.update_record(await factory.create_booking(member=member, day=day), title="Merger")
    await factory.update_record(await factory.create_booking(), title="Workshop")
    clock.advance_time(days=2)

    await member_client.delete("/me")

    titles = [booking.title for booking in await factory.list_records(Booking)]
    assert sorted(titles) == ["Booking", "Booking", "Workshop"]


async def test_staff_are_told_whose_mail_is_waiting(member_client, staff_client, member, staff, email_sender):
    await log_mail(staff_client, member)
    await staff_client.post(f"/desk{await log_mail(staff_client, member, sender='Bank')}/collect")
    email_sender.emails.clear()

    await member_client.delete("/me")

    [email] = email_sender.emails
    assert email.recipient == staff.email
    assert "Ana Díaz (Northlight)" in email.body
    assert "Package from Fenwick Print, received Jan 20, 2027" in email.body
    assert "Bank" not in email.body


async def test_previous_address_is_erased(staff_client, member, factory, runtime):
    await staff_client.patch(f"/desk/members/{member.id}", json={"email": "diaz@example.com"})

    await (await factory.create_client(Member(email="diaz@example.com"))).delete("/me")

    assert member.email not in await dump_database(runtime)
