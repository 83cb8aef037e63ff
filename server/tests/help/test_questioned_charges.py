import pytest

from portico.models.invoice_line import InvoiceLine
from tests.support.companies import send_json
from tests.support.help import TICKET_TEXT, add_ticket_photo, create_ticket, resolve_ticket, send_reply
from tests.support.push import create_push_token
from tests.support.responses import fetch_items, get_error


@pytest.fixture
async def invoice(factory, member, overage_entry):
    """Two typed lines, and 50.00 of overage."""
    return await factory.create_invoice(member)


@pytest.fixture
async def line_id(factory, invoice):
    [line] = [line for line in await factory.list_records(InvoiceLine) if line.kind == "overage"]
    return str(line.id)


@pytest.fixture
async def ticket_path(member_client, line_id):
    return await create_ticket(member_client, lineId=line_id)


async def test_ticket_shows_line_and_its_usage(member_client, ticket_path):
    charge = (await member_client.get(ticket_path)).json()["charge"]

    assert (charge["line"]["amount"], charge["entryCount"], charge["memberCount"]) == ("50.00", 1, 1)


@pytest.mark.parametrize("is_colleague", [True, False])
async def test_only_billing_contact_can_question_line(factory, member, line_id, is_colleague):
    client = await factory.create_client(
        await factory.create_member(colleague=member if is_colleague else None)
    )

    response = await client.post("/tickets", json={"text": TICKET_TEXT, "lineId": line_id})

    assert response.status_code == 404


async def test_second_question_continues_first_ticket(member_client, line_id, ticket_path):
    assert await create_ticket(member_client, lineId=line_id) == ticket_path


@pytest.mark.parametrize("has_moved", [True, False])
async def test_former_billing_contact_loses_ticket(
    factory, member, staff, member_client, staff_client, ticket_path, has_moved
):
    photo_url = await add_ticket_photo(member_client, ticket_path)
    await send_reply(staff_client, f"/desk{ticket_path}")

    changes = {"company_id": staff.company_id} if has_moved else {"is_billing_contact": False}
    await factory.update_record(member, **changes)

    for path in (ticket_path, f"{ticket_path}/messages", photo_url):
        assert (await member_client.get(path)).status_code == 404, path
    assert await fetch_items(member_client, "/tickets") == []
    assert (await member_client.get("/home")).json()["unreadTicketCount"] == 0


async def test_reply_to_former_billing_contact_is_refused(factory, member, staff_client, ticket_path):
    await factory.update_record(member, is_billing_contact=False)

    response = await send_reply(staff_client, f"/desk{ticket_path}")

    assert get_error(response) == (409, "ticket_member_unavailable")


async def test_only_billing_staff_read_ticket(
    member_client, receptionist_client, bookkeeper_client, ticket_path
):
    photo_url = await add_ticket_photo(member_client, ticket_path)

    for path in (f"/desk{ticket_path}", f"/desk{ticket_path}/messages", photo_url):
        assert (await bookkeeper_client.get(path)).status_code == 200, path
        assert (await receptionist_client.get(path)).status_code == 404, path


@pytest.mark.parametrize(
    ("action", "body"),
    [
        ("messages", {"text": "Hello"}),
        ("read", {"lastSequence": 1}),
        ("resolve", {"lastSequence": 1}),
        ("reopen", None),
    ],
)
async def test_receptionist_cannot_change_ticket(receptionist_client, ticket_path, action, body):
    response = await receptionist_client.post(f"/desk{ticket_path}/{action}", json=body)

    assert response.status_code == 404


@pytest.mark.usefixtures("ticket_path")
async def test_receptionist_list_omits_ticket(receptionist_client):
    page = (await receptionist_client.get("/desk/tickets")).json()

    assert (page["items"], page["openCount"]) == ([], 0)


async def test_company_history_shows_ticket_only_to_billing_staff(
    member, receptionist_client, bookkeeper_client, ticket_path
):
    await resolve_ticket(bookkeeper_client, ticket_path)
    history_path = f"/desk/companies/{member.company_id}/audit-events"

    assert "ticket_resolved" in (await bookkeeper_client.get(history_path)).text
    assert await fetch_items(receptionist_client, history_path) == []


async def test_only_billing_staff_are_notified(
    factory, member_client, receptionist, bookkeeper, line_id, push_sender
):
    await create_push_token(factory, receptionist)
    bookkeeper_token = await create_push_token(factory, bookkeeper)

    await create_ticket(member_client, lineId=line_id)

    assert [push.tokens for push in push_sender.pushes] == [[bookkeeper_token.token]]


@pytest.mark.usefixtures("ticket_path")
async def test_ticket_is_todo_only_for_billing_staff(receptionist_client, bookkeeper_client, invoice):
    [todo] = await fetch_items(bookkeeper_client, "/desk/todos")

    assert (todo["kind"], todo["subject"]) == ("unread_ticket", invoice.number)
    assert (await receptionist_client.get("/desk/todos")).json()["todoCount"] == 0


def issue_credit_note(staff_client, invoice, line_id):
    body = {"subtotal": "20.00", "reason": "Broken screen", "lineId": line_id}
    return send_json(staff_client, "POST", f"/desk/invoices/{invoice.id}/credit-notes", body)


@pytest.mark.parametrize("names_line", [True, False])
async def test_credit_note_shows_in_thread(
    member_client, staff_client, invoice, line_id, ticket_path, names_line
):
    await issue_credit_note(staff_client, invoice, line_id if names_line else None)

    [message, _question] = await fetch_items(member_client, f"{ticket_path}/messages")
    assert (message["side"], message["creditNote"]["total"]) == ("desk", "23.20")


async def test_credit_note_leaves_question_unread_on_desk(staff_client, invoice, line_id, ticket_path):
    await issue_credit_note(staff_client, invoice, line_id)

    assert (await staff_client.get(f"/desk{ticket_path}")).json()["read"] is False


async def test_credit_note_for_another_line_stays_out_of_thread(
    member_client, staff_client, invoice, ticket_path
):
    lines = (await member_client.get(f"/invoices/{invoice.id}")).json()["lines"]
    other_line_id = next(line["id"] for line in lines if line["kind"] == "typed")

    await issue_credit_note(staff_client, invoice, other_line_id)

    assert len(await fetch_items(member_client, f"{ticket_path}/messages")) == 1
