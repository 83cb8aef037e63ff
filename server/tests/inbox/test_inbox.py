import pytest

from tests.support.requests import build_call_request, build_mail_request
from tests.support.usage import fetch_service_usage

for_each_notice_kind = pytest.mark.parametrize(
    ("path", "build_request"),
    [("/phone-messages", build_call_request), ("/mail-notices", build_mail_request)],
)


@for_each_notice_kind
async def test_logged_notice_is_listed_as_unread(staff_client, member_client, member, path, build_request):
    notice_id = (await staff_client.post(f"/desk{path}", json=build_request(member))).json()["id"]

    [notice] = (await member_client.get(path)).json()["items"]

    assert (notice["id"], notice["read"]) == (notice_id, False)


@for_each_notice_kind
async def test_member_marks_notice_read(staff_client, member_client, member, path, build_request):
    notice_id = (await staff_client.post(f"/desk{path}", json=build_request(member))).json()["id"]

    await member_client.post(f"{path}/{notice_id}/read")

    assert (await member_client.get(f"{path}/{notice_id}")).json()["read"] is True


@for_each_notice_kind
async def test_notice_of_another_member_is_not_found(staff_client, member_client, staff, path, build_request):
    notice_id = (await staff_client.post(f"/desk{path}", json=build_request(staff))).json()["id"]

    assert (await member_client.get(f"{path}/{notice_id}")).status_code == 404


async def test_socket_gets_only_own_notice_events(staff_client, member, staff, factory, connect_socket):
    socket = await connect_socket(await factory.create_token(member))

    await staff_client.post("/desk/mail-notices", json=build_mail_request(staff))
    await staff_client.post("/desk/phone-messages", json=build_call_request(member))

    await socket.wait_for_event("phone-message:changed")
    assert socket.event_names == ["phone-message:changed"]


async def test_blank_caller_number_is_stored_as_null(staff_client, member):
    response = await staff_client.post(
        "/desk/phone-messages", json=build_call_request(member, callerNumber=" ")
    )

    assert response.json()["callerNumber"] is None


async def test_logged_mail_uses_one_mail_item(staff_client, member_client, member):
    await staff_client.post("/desk/mail-notices", json=build_mail_request(member))

    assert (await fetch_service_usage(member_client, "mail_items"))["used"] == 1


async def test_desk_lists_waiting_mail_with_member(staff_client, member):
    await staff_client.post("/desk/mail-notices", json=build_mail_request(member))

    [notice] = (await staff_client.get("/desk/mail-notices")).json()["items"]

    assert notice["member"]["name"] == member.name


async def test_member_sees_mail_as_collected(staff_client, member_client, member):
    notice_id = (await staff_client.post("/desk/mail-notices", json=build_mail_request(member))).json()["id"]

    await staff_client.post(f"/desk/mail-notices/{notice_id}/collect")

    assert (await member_client.get(f"/mail-notices/{notice_id}")).json()["status"] == "collected"
