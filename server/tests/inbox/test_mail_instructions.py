import pytest

from tests.support.inbox import FORWARD, SCAN, add_scan_page, complete_request, create_request, log_mail
from tests.support.requests import build_mail_request
from tests.support.responses import get_error

HOLD = {"action": "hold"}
NO_REQUEST = (None, None)
SCAN_REQUEST = ("scan", None)
FORWARD_REQUEST = ("forward", FORWARD["forwardAddress"])


def set_instruction(client, body):
    return client.put("/mail-instruction", json=body)


async def fetch_request(staff_client, mail_path):
    notice = (await staff_client.get(f"/desk{mail_path}")).json()
    return notice["requestedAction"], notice["forwardAddress"]


async def edit_notice(staff_client, mail_path, member, **fields):
    response = await staff_client.put(f"/desk{mail_path}", json=build_mail_request(member, **fields))
    response.raise_for_status()


@pytest.fixture
async def standing_scan_path(staff_client, member_client, member):
    await set_instruction(member_client, SCAN)
    return await log_mail(staff_client, member, type="letter")


@pytest.fixture
async def standing_forward_path(staff_client, member_client, member):
    await set_instruction(member_client, FORWARD)
    return await log_mail(staff_client, member, type="letter")


@pytest.mark.parametrize(
    ("instruction", "mail_type", "expected_request"),
    [
        (HOLD, "letter", NO_REQUEST),
        (SCAN, "letter", SCAN_REQUEST),
        (SCAN, "certified", NO_REQUEST),
        (SCAN, "package", NO_REQUEST),
        (FORWARD, "letter", FORWARD_REQUEST),
        (FORWARD, "certified", FORWARD_REQUEST),
        (FORWARD, "package", FORWARD_REQUEST),
    ],
)
async def test_instruction_opens_request_on_new_mail(
    staff_client, member_client, member, instruction, mail_type, expected_request
):
    await set_instruction(member_client, instruction)

    path = await log_mail(staff_client, member, type=mail_type)

    assert await fetch_request(staff_client, path) == expected_request


async def test_forward_instruction_requires_address(member_client):
    response = await set_instruction(member_client, {"action": "forward", "forwardAddress": " "})

    assert get_error(response) == (422, "forward_address_required")


async def test_staff_see_instruction(receptionist_client, member_client, member):
    await set_instruction(member_client, SCAN)

    response = await receptionist_client.get(f"/desk/members/{member.id}")

    assert response.json()["standingMailAction"] == "scan"


async def test_instruction_skips_earlier_mail(staff_client, member_client, mail_path):
    await set_instruction(member_client, FORWARD)

    assert await fetch_request(staff_client, mail_path) == NO_REQUEST


@pytest.mark.parametrize(
    ("instruction", "expected_request"),
    [(HOLD, NO_REQUEST), (SCAN, SCAN_REQUEST), (FORWARD | {"forwardAddress": "7 Elm"}, ("forward", "7 Elm"))],
)
async def test_open_standing_request_follows_new_instruction(
    staff_client, member_client, standing_forward_path, instruction, expected_request
):
    await set_instruction(member_client, instruction)

    assert await fetch_request(staff_client, standing_forward_path) == expected_request


async def test_reopened_mail_drops_previous_standing_address(
    staff_client, member_client, standing_forward_path
):
    await staff_client.post(f"/desk{standing_forward_path}/collect")
    await set_instruction(member_client, HOLD)

    await staff_client.post(f"/desk{standing_forward_path}/reopen")

    assert await fetch_request(staff_client, standing_forward_path) == NO_REQUEST


async def test_new_instruction_keeps_started_scan(staff_client, member_client, standing_scan_path):
    await add_scan_page(staff_client, standing_scan_path)

    await set_instruction(member_client, HOLD)

    assert await fetch_request(staff_client, standing_scan_path) == SCAN_REQUEST


async def test_new_instruction_keeps_request_of_member(staff_client, member_client, standing_scan_path):
    await member_client.delete(f"{standing_scan_path}/request")
    await create_request(member_client, standing_scan_path, FORWARD)

    await set_instruction(member_client, HOLD)

    assert await fetch_request(staff_client, standing_scan_path) == FORWARD_REQUEST


@pytest.mark.parametrize("mail_type", ["certified", "package"])
async def test_type_change_erases_standing_scan(staff_client, member, standing_scan_path, mail_type):
    await edit_notice(staff_client, standing_scan_path, member, type=mail_type)

    assert await fetch_request(staff_client, standing_scan_path) == NO_REQUEST


async def test_type_change_erases_standing_scan_of_collected_mail(staff_client, member, standing_scan_path):
    await staff_client.post(f"/desk{standing_scan_path}/collect")
    await edit_notice(staff_client, standing_scan_path, member, type="certified")

    await staff_client.post(f"/desk{standing_scan_path}/reopen")

    assert await fetch_request(staff_client, standing_scan_path) == NO_REQUEST


async def test_type_change_keeps_scan_that_member_requested(staff_client, member_client, member, mail_path):
    await create_request(member_client, mail_path, SCAN)

    await edit_notice(staff_client, mail_path, member, type="certified")

    assert await fetch_request(staff_client, mail_path) == SCAN_REQUEST


async def test_type_change_to_letter_opens_standing_scan(staff_client, member_client, member, mail_path):
    await set_instruction(member_client, SCAN)

    await edit_notice(staff_client, mail_path, member, type="letter")

    assert await fetch_request(staff_client, mail_path) == SCAN_REQUEST


async def test_type_change_keeps_withdrawn_request_closed(
    staff_client, member_client, member, standing_forward_path
):
    await member_client.delete(f"{standing_forward_path}/request")

    await edit_notice(staff_client, standing_forward_path, member, type="package")

    assert await fetch_request(staff_client, standing_forward_path) == NO_REQUEST


@pytest.mark.parametrize(("instruction", "expected_request"), [(HOLD, NO_REQUEST), (SCAN, SCAN_REQUEST)])
async def test_reassigned_mail_follows_instruction_of_new_member(
    staff_client, other_client, other_member, standing_forward_path, instruction, expected_request
):
    await set_instruction(other_client, instruction)

    await edit_notice(staff_client, standing_forward_path, other_member, type="letter")

    assert await fetch_request(staff_client, standing_forward_path) == expected_request


async def test_reassigned_mail_is_not_scanned_again(
    staff_client, other_client, other_member, standing_scan_path
):
    await add_scan_page(staff_client, standing_scan_path)
    await complete_request(staff_client, standing_scan_path, SCAN)
    await set_instruction(other_client, SCAN)

    await edit_notice(staff_client, standing_scan_path, other_member, type="letter")

    assert await fetch_request(staff_client, standing_scan_path) == NO_REQUEST
