"""A correction to one of several notices whose notification is not delivered yet."""

import pytest

from portico.models.notification import Notification
from tests.support.inbox import FORWARD, build_batch_request, create_request, log_mail
from tests.support.push import create_push_token
from tests.support.requests import build_mail_request
from tests.support.responses import fetch_items


@pytest.fixture
async def mail_paths(staff_client, member_client, member, email_sender):
    """Three packages. The first is the `source_id` of their notification."""
    email_sender.is_reachable = False
    first_path = await log_mail(staff_client, member, count=3)
    paths = {f"/mail-notices/{notice['id']}" for notice in await fetch_items(member_client, "/mail-notices")}
    return [first_path, *paths - {first_path}]


async def list_queued_subjects(factory, member):
    notifications = await factory.list_records(Notification)
    return [row.email_subject for row in notifications if row.member_id == member.id]


@pytest.mark.parametrize("index", [0, 2])
async def test_deletion_leaves_notification_of_other_items(staff_client, member, factory, mail_paths, index):
    await staff_client.delete(f"/desk{mail_paths[index]}")

    assert await list_queued_subjects(factory, member) == ["Mail received: 2 packages"]


async def test_reassignment_leaves_notification_of_other_items(
    staff_client, member, other_member, factory, mail_paths
):
    await staff_client.put(f"/desk{mail_paths[0]}", json=build_mail_request(other_member))

    assert await list_queued_subjects(factory, member) == ["Mail received: 2 packages"]


async def test_deleting_every_item_leaves_no_notification(staff_client, member, factory, mail_paths):
    for path in mail_paths:
        await staff_client.delete(f"/desk{path}")

    assert await list_queued_subjects(factory, member) == []


async def test_deletion_leaves_notification_of_parcel(
    staff_client, member_client, member, factory, mail_paths
):
    for path in mail_paths:
        await create_request(member_client, path, FORWARD)
    body = build_batch_request(member, mail_paths) | {"forwardAddress": FORWARD["forwardAddress"]}
    await staff_client.post("/desk/mail-notices/forward", json=body)

    for path in mail_paths[:2]:
        await staff_client.delete(f"/desk{path}")

    assert await list_queued_subjects(factory, member) == ["Mail forwarded: Package from Fenwick Print"]


async def test_deletion_does_not_repeat_delivered_push(staff_client, member, factory, push_sender):
    await create_push_token(factory, member)
    mail_path = await log_mail(staff_client, member, count=3)

    await staff_client.delete(f"/desk{mail_path}")

    assert len(push_sender.pushes) == 1
