import asyncio
from decimal import Decimal

import pytest

from portico.models.subscription import PendingItem
from tests.support.inbox import FORWARD, build_batch_request, fetch_notice_values, log_mail
from tests.support.push import create_push_token
from tests.support.responses import get_error

POSTAGE_DESCRIPTION = "Postage for 2 items forwarded Jan 20, 2027"


@pytest.fixture
async def mail_paths(staff_client, member_client, member):
    await member_client.put("/mail-instruction", json=FORWARD)
    return [await log_mail(staff_client, member, sender=sender) for sender in ("Tax Office", "Clinic")]


@pytest.fixture
def forward_parcel(receptionist_client, member, mail_paths):
    body = build_batch_request(member, mail_paths) | {"forwardAddress": FORWARD["forwardAddress"]}
    return lambda **fields: receptionist_client.post("/desk/mail-notices/forward", json=body | fields)


async def fetch_suggested_descriptions(staff_client):
    response = await staff_client.post("/desk/billing-runs/preview", json={"month": "2027-02"})
    return [suggestion["description"] for suggestion in response.json()["suggestions"]]


async def test_parcel_forwards_each_notice(forward_parcel, member_client, mail_paths):
    await forward_parcel(trackingNumber="1Z999")

    assert await fetch_notice_values(member_client, mail_paths, "status") == ["forwarded"] * 2
    assert await fetch_notice_values(member_client, mail_paths, "trackingNumber") == ["1Z999"] * 2


async def test_parcel_sends_one_push(forward_parcel, member, factory, push_sender):
    await create_push_token(factory, member)

    await forward_parcel()

    assert [push.body for push in push_sender.pushes] == ["Mail forwarded: 2 items"]


async def test_postage_is_one_pending_item_without_sender(forward_parcel, member, factory):
    await forward_parcel(postage="4.20")

    [item] = await factory.list_records(PendingItem)
    assert (item.company_id, item.description) == (member.company_id, POSTAGE_DESCRIPTION)
    assert item.quantity * item.unit_price == Decimal("4.20")


async def test_concurrent_parcels_charge_postage_once(forward_parcel, factory):
    await asyncio.gather(forward_parcel(postage="4.20"), forward_parcel(postage="4.20"))

    assert len(await factory.list_records(PendingItem)) == 1


@pytest.mark.parametrize("postage", ["0", "-4.20", "4.205"])
async def test_parcel_refuses_invalid_postage(forward_parcel, postage):
    assert get_error(await forward_parcel(postage=postage)) == (422, "validation_failed")


@pytest.mark.parametrize(("postage", "expected_descriptions"), [("4.20", []), (None, [POSTAGE_DESCRIPTION])])
async def test_run_suggests_only_missing_postage(
    forward_parcel, staff_client, postage, expected_descriptions
):
    await forward_parcel(postage=postage)

    assert await fetch_suggested_descriptions(staff_client) == expected_descriptions


async def test_postage_covers_only_its_own_parcel(forward_parcel, staff_client, member, mail_paths):
    await forward_parcel(**build_batch_request(member, mail_paths[:1]), postage="4.20")
    await forward_parcel(**build_batch_request(member, mail_paths[1:]))

    assert await fetch_suggested_descriptions(staff_client) == ["Postage for package forwarded Jan 20, 2027"]


async def test_parcel_with_withdrawn_request_forwards_nothing(forward_parcel, member_client, mail_paths):
    await member_client.delete(f"{mail_paths[1]}/request")

    response = await forward_parcel()

    assert get_error(response) == (409, "mail_request_changed")
    assert await fetch_notice_values(member_client, mail_paths, "status") == ["waiting"] * 2


async def test_parcel_refuses_outdated_address(forward_parcel, member_client):
    await member_client.put("/mail-instruction", json=FORWARD | {"forwardAddress": "7 Elm Street"})

    assert get_error(await forward_parcel()) == (409, "mail_request_changed")


async def test_tracking_number_edit_covers_parcel(forward_parcel, staff_client, member_client, mail_paths):
    await forward_parcel()

    await staff_client.put(f"/desk{mail_paths[0]}/tracking-number", json={"trackingNumber": "1Z000"})

    assert await fetch_notice_values(member_client, mail_paths, "trackingNumber") == ["1Z000"] * 2
