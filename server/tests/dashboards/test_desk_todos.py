import pytest

from portico.core.pagination import PAGE_SIZE
from portico.services.inbox.mail_reminders import send_mail_reminders
from tests.support.chat import create_chat_message
from tests.support.help import create_ticket
from tests.support.inbox import FORWARD, SCAN, create_request, log_call, log_mail
from tests.support.responses import fetch_items

REPLY = {"text": "Tuesday works"}


async def fetch_todos(client, *field_names):
    return [tuple(todo[name] for name in field_names) for todo in await fetch_items(client, "/desk/todos")]


@pytest.fixture
def create_reply(staff_client, member_client, member):
    async def log_call_and_reply():
        message_path = await log_call(staff_client, member, callerName="Priya Raman")
        await member_client.put(f"{message_path}/reply", json=REPLY)
        return message_path

    return log_call_and_reply


async def test_unread_certified_mail_precedes_older_reply_and_has_members_number(
    staff_client, member, factory, runtime, clock, create_reply
):
    await factory.update_record(member, phone="555 0142")
    await create_reply()
    clock.advance_time(minutes=1)
    await log_mail(staff_client, member, type="certified")
    clock.advance_time(hours=4)

    await send_mail_reminders(runtime)

    assert await fetch_todos(staff_client, "kind", "phone") == [
        ("certified_mail", "555 0142"),
        ("reply", None),
    ]


async def test_reply_names_member_and_caller(receptionist_client, member, create_reply):
    await create_reply()

    todos = await fetch_todos(receptionist_client, "name", "subject", "text")

    assert todos == [(member.name, "Priya Raman", "Tuesday works")]


async def test_edited_reply_has_own_kind(staff_client, member_client, create_reply):
    message_path = await create_reply()

    await member_client.put(f"{message_path}/reply", json={"text": "Wednesday instead"})

    assert await fetch_todos(staff_client, "kind") == [("changed_reply",)]


async def test_done_reply_leaves_list(staff_client, create_reply):
    message_path = await create_reply()

    await staff_client.post(f"/desk{message_path}/reply/done", json=REPLY)

    assert (await staff_client.get("/desk/todos")).json() == {"items": [], "nextCursor": None, "todoCount": 0}


async def test_mail_requests_are_grouped_by_member_and_action(staff_client, member_client, member, clock):
    for mail_type, body in [("letter", SCAN)] * 3 + [("letter", FORWARD), ("package", FORWARD)]:
        await create_request(member_client, await log_mail(staff_client, member, type=mail_type), body)
        clock.advance_time(minutes=1)

    todos = await fetch_todos(staff_client, "kind", "recordCount", "subject")

    assert todos == [("scan", 3, "letter"), ("forward", 2, None)]


async def test_request_from_standing_instruction_is_marked(staff_client, member_client, member):
    await member_client.put("/mail-instruction", json=SCAN)

    await log_mail(staff_client, member, type="letter")

    assert await fetch_todos(staff_client, "kind", "isStandingRequest") == [("scan", True)]


async def test_ticket_precedes_older_mail_request(staff_client, member_client, member, clock):
    await create_request(member_client, await log_mail(staff_client, member), SCAN)
    clock.advance_time(minutes=1)

    await create_ticket(member_client)

    assert await fetch_todos(staff_client, "kind") == [("unread_ticket",), ("scan",)]


async def test_report_is_hidden_from_its_sender(staff_client, member_client, member, factory):
    sender = await factory.create_member(role="staff")
    message = await create_chat_message(factory, sender, member)

    await member_client.post(f"/chat-messages/{message.id}/reports", json={"reason": "spam"})

    assert await fetch_todos(staff_client, "kind", "subject") == [("report", "spam")]
    assert await fetch_todos(await factory.create_client(sender), "kind") == []


async def test_company_review_needs_billing(bookkeeper_client, receptionist_client, member):
    await bookkeeper_client.patch(f"/desk/companies/{member.company_id}", json={"endDate": "2027-01-10"})

    assert await fetch_todos(bookkeeper_client, "kind", "subject", "waitingSince") == [
        ("company_review", "end_date_passed", "2027-01-11T00:00:00-05:00")
    ]
    assert (await receptionist_client.get("/desk/todos")).json()["todoCount"] == 0


async def test_count_equals_rows_of_all_pages(staff_client, create_reply):
    for _ in range(PAGE_SIZE + 1):
        await create_reply()

    first_page = (await staff_client.get("/desk/todos")).json()
    last_page = (await staff_client.get("/desk/todos", params={"cursor": first_page["nextCursor"]})).json()

    record_ids = {todo["recordId"] for todo in first_page["items"] + last_page["items"]}
    assert len(record_ids) == first_page["todoCount"] == last_page["todoCount"] == PAGE_SIZE + 1
