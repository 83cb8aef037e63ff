import pytest

from portico.models.member import Member
from portico.notification_delivery import deliver_due_notifications
from tests.support.responses import get_error


def build_invitation(**overrides):
    return {"email": "ana.diaz@example.com", "name": "Ana Díaz", "company": "Northlight", **overrides}


async def test_invited_member_signs_in_with_lowercase_email(staff_client, anonymous_client):
    invited = await staff_client.post("/desk/members", json=build_invitation(email="Ana.Diaz@Example.com "))

    session = await anonymous_client.post("/auth/google", json={"idToken": "ana.diaz@example.com"})

    assert session.json()["member"]["id"] == invited.json()["id"]


async def test_second_invitation_in_capitals_conflicts(staff_client):
    await staff_client.post("/desk/members", json=build_invitation())

    response = await staff_client.post("/desk/members", json=build_invitation(email="ANA.DIAZ@EXAMPLE.COM"))

    assert get_error(response) == (409, "email_taken")


async def test_invitation_assigns_plan(staff_client, factory):
    plan = await factory.create_plan()

    response = await staff_client.post("/desk/members", json=build_invitation(planId=str(plan.id)))

    assert response.json()["planId"] == str(plan.id)


async def test_invitation_is_emailed(staff_client, email_sender):
    await staff_client.post("/desk/members", json=build_invitation())

    assert [email.recipient for email in email_sender.emails] == ["ana.diaz@example.com"]


async def test_invitation_is_delivered_after_smtp_outage(staff_client, email_sender, runtime, clock):
    email_sender.is_reachable = False
    await staff_client.post("/desk/members", json=build_invitation())
    email_sender.is_reachable = True
    clock.advance_time(minutes=1)

    await deliver_due_notifications(runtime)
    await runtime.tasks.wait_until_idle()

    assert len(email_sender.emails) == 1


@pytest.mark.parametrize(
    ("field", "value"), [("email", "ana"), ("name", "  "), ("name", "x" * 201), ("company", "a\x00b")]
)
async def test_invalid_field_is_named(staff_client, field, value):
    response = await staff_client.post("/desk/members", json=build_invitation(**{field: value}))

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


async def test_invited_staff_can_open_desk(staff_client, factory):
    await staff_client.post("/desk/members", json=build_invitation(role="staff"))

    invited_client = await factory.create_client(Member(email="ana.diaz@example.com"))

    assert (await invited_client.get("/desk/members")).status_code == 200


async def test_resent_invitation_links_to_public_url(staff_client, member, email_sender, runtime):
    await staff_client.post(f"/desk/members/{member.id}/invitation")

    [email] = email_sender.emails
    assert email.recipient == member.email
    assert str(runtime.settings.public_url) in email.body


async def test_inactive_member_gets_no_invitation(staff_client, factory):
    inactive_member = await factory.create_member(active=False)

    assert (await staff_client.post(f"/desk/members/{inactive_member.id}/invitation")).status_code == 404
