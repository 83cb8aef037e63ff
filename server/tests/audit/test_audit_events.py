import pytest
from sqlalchemy.exc import DBAPIError

from portico.models.audit_event import AuditEvent
from tests.support.audit import list_actions
from tests.support.help import create_ticket, resolve_ticket
from tests.support.requests import build_mail_request, build_phone_message_request
from tests.support.responses import fetch_items

PATH = "/desk/audit-events"


async def test_event_names_actor_time_and_record(staff, staff_client, member):
    await staff_client.patch(f"/desk/members/{member.id}", json={"name": "Ana Vega"})

    [event] = await fetch_items(staff_client, PATH)
    assert (event["actor"]["id"], event["occurredAt"], event["action"], event["recordId"]) == (
        str(staff.id),
        "2027-01-20T12:00:00-05:00",
        "member_updated",
        str(member.id),
    )


async def test_event_holds_old_and_new_value(staff_client):
    await staff_client.patch("/desk/center", json={"paymentTermsDays": 30, "taxPercent": "16"})

    [event] = await fetch_items(staff_client, PATH)
    assert event["oldValues"] == {"paymentTermsDays": 14}
    assert event["newValues"]["paymentTermsDays"] == 30


async def test_refused_write_adds_no_event(staff, staff_client, member):
    await staff_client.patch(f"/desk/members/{member.id}", json={"email": staff.email})

    assert await fetch_items(staff_client, PATH) == []


async def test_event_cannot_be_updated(factory, staff_client):
    await staff_client.patch("/desk/center", json={"name": "Lakeside"})
    [event] = await factory.list_records(AuditEvent)

    with pytest.raises(DBAPIError, match="cannot be updated"):
        await factory.update_record(event, old_values={})


async def test_log_filters_by_kind(staff_client, member):
    await staff_client.patch("/desk/center", json={"name": "Lakeside"})
    await staff_client.patch(f"/desk/members/{member.id}", json={"name": "Ana Vega"})

    assert await list_actions(staff_client, f"{PATH}?kind=settings") == ["center_updated"]


async def test_log_filters_by_actor(staff_client, member, receptionist, receptionist_client):
    await staff_client.patch("/desk/center", json={"name": "Lakeside"})
    await receptionist_client.patch(f"/desk/members/{member.id}", json={"name": "Ana Vega"})

    assert await list_actions(staff_client, f"{PATH}?actorId={receptionist.id}") == ["member_updated"]


async def test_actors_are_those_with_events(staff_client, member, receptionist_client):
    await receptionist_client.patch(f"/desk/members/{member.id}", json={"name": "Ana Vega"})

    assert [actor["name"] for actor in await fetch_items(staff_client, f"{PATH}/actors")] == ["Theo Baptiste"]


async def test_deleted_member_leaves_no_personal_value(factory, staff_client):
    freelancer = await factory.create_member(name="Ines Roy", company="Ines Roy")
    await staff_client.patch(f"/desk/members/{freelancer.id}", json={"phone": "555 0142"})
    await staff_client.patch(f"/desk/companies/{freelancer.company_id}", json={"officeNumber": "7"})

    await (await factory.create_client(freelancer)).delete("/me")

    log_text = (await staff_client.get(PATH)).text
    assert [value for value in ("Ines", "555 0142", freelancer.email) if value in log_text] == []
    assert '"memberName":"Former member"' in log_text


async def test_deleted_actor_shows_as_former_member(staff_client, member, receptionist_client):
    await receptionist_client.patch(f"/desk/members/{member.id}", json={"name": "Ana Vega"})

    await receptionist_client.delete("/me")

    [event] = await fetch_items(staff_client, PATH)
    assert event["actor"]["name"] == "Former member"


async def test_events_of_deleted_record_are_marked(staff_client, member):
    await staff_client.post("/desk/mail-notices", json=build_mail_request(member))
    notice = await staff_client.post("/desk/mail-notices", json=build_mail_request(member))

    await staff_client.delete(f"/desk/mail-notices/{notice.json()['id']}")

    assert [event["isRecordDeleted"] for event in await fetch_items(staff_client, PATH)] == [
        True,
        True,
        False,
    ]


async def test_new_event_is_published_to_staff(sockets, staff, member, receptionist_client):
    socket = await sockets.connect_member(staff)

    await receptionist_client.post(f"/desk/members/{member.id}/invitation")

    assert await socket.wait_for_event("audit-event:changed") == {}


@pytest.mark.parametrize(
    ("path", "build_request"),
    [("/desk/mail-notices", build_mail_request), ("/desk/phone-messages", build_phone_message_request)],
)
async def test_reassignment_names_previous_member(factory, staff_client, member, path, build_request):
    new_member = await factory.create_member()
    record = (await staff_client.post(path, json=build_request(member))).json()

    await staff_client.put(f"{path}/{record['id']}", json=build_request(new_member))

    events = await fetch_items(staff_client, PATH)
    assert [(event["previousMemberName"], event["memberName"]) for event in events] == [
        (member.name, new_member.name),
        (None, member.name),
    ]


async def test_former_colleague_keeps_no_name_of_deleted_member(factory, staff_client, member):
    freelancer = await factory.create_member(name="Ines Roy", company="Ines Roy")
    colleague = await factory.create_member(colleague=freelancer)
    await staff_client.patch(f"/desk/members/{colleague.id}", json={"companyId": str(member.company_id)})

    await (await factory.create_client(freelancer)).delete("/me")

    [event] = await fetch_items(staff_client, PATH)
    assert "Ines" not in str(event)


async def test_rename_through_member_is_company_event(staff_client, member):
    await staff_client.patch(f"/desk/members/{member.id}", json={"company": "Faro"})

    [event] = await fetch_items(staff_client, PATH)
    assert (event["action"], event["oldValues"]) == ("company_updated", {"name": member.company})


async def test_reading_ticket_adds_no_event(staff_client, member_client):
    ticket_path = await create_ticket(member_client)

    (await staff_client.post(f"/desk{ticket_path}/read", json={"lastSequence": 1})).raise_for_status()

    assert await list_actions(staff_client, PATH) == []


async def test_unchanged_ticket_status_adds_no_event(staff_client, member_client):
    ticket_path = await create_ticket(member_client)

    await staff_client.post(f"/desk{ticket_path}/reopen")
    await resolve_ticket(staff_client, ticket_path)
    await resolve_ticket(staff_client, ticket_path)

    assert await list_actions(staff_client, PATH) == ["ticket_resolved"]


@pytest.mark.parametrize(
    "path", ["/desk/center", "/desk/companies/{member.company_id}", "/desk/members/{member.id}"]
)
async def test_edit_without_change_adds_no_event(staff_client, member, path):
    await staff_client.patch(path.format(member=member), json={"version": 1})

    assert await fetch_items(staff_client, PATH) == []
