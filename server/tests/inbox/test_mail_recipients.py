from datetime import date

import pytest

from tests.support.inbox import log_mail
from tests.support.requests import build_mail_request
from tests.support.responses import get_error

YESTERDAY = date(2027, 1, 19)


async def fetch_recipients(client, **params):
    return (await client.get("/desk/mail-notices/recipients", params=params)).json()


async def test_recent_recipient_is_listed_once(staff_client, member, other_member):
    await log_mail(staff_client, member, count=2)

    recipients = await fetch_recipients(staff_client)

    assert [row["name"] for row in recipients["members"]] == [member.name]


async def test_member_id_selects_one_recipient(staff_client, other_member, mail_path):
    recipients = await fetch_recipients(staff_client, memberId=str(other_member.id))

    assert [row["name"] for row in recipients["members"]] == [other_member.name]


@pytest.mark.parametrize(
    ("changes", "expected_name"),
    [({"active": True}, "Ana Díaz"), ({"active": False}, "Abe Lund"), ({"end_date": YESTERDAY}, "Abe Lund")],
)
async def test_company_row_names_first_remaining_billing_contact(
    staff_client, member, factory, clock, changes, expected_name
):
    clock.advance_time(minutes=1)
    await factory.create_member(colleague=member, name="Aaron Plain")
    second_contact = await factory.create_member(colleague=member, name="Abe Lund")
    await factory.update_record(second_contact, is_billing_contact=True)
    await factory.update_record(member, **changes)

    [company] = (await fetch_recipients(staff_client, query="north"))["companies"]

    assert company["contact"]["name"] == expected_name


async def test_search_by_name_has_no_company_row(staff_client, member):
    assert (await fetch_recipients(staff_client, query="diaz"))["companies"] == []


@pytest.mark.parametrize(
    ("changes", "expected_has_left"),
    [({"active": False}, True), ({"end_date": YESTERDAY}, True), ({"end_date": date(2027, 1, 20)}, False)],
)
async def test_search_marks_member_who_has_left(staff_client, member, factory, changes, expected_has_left):
    await factory.update_record(member, **changes)

    [row] = (await fetch_recipients(staff_client, query="diaz"))["members"]

    assert row["hasLeft"] is expected_has_left


async def test_log_refuses_member_of_company_that_has_left(staff_client, member):
    await staff_client.patch(f"/desk/companies/{member.company_id}", json={"endDate": str(YESTERDAY)})

    response = await staff_client.post("/desk/mail-notices", json=build_mail_request(member))

    assert get_error(response) == (422, "mail_recipient_left")


async def test_reassignment_refuses_member_who_has_left(staff_client, mail_path, other_member, factory):
    await factory.update_record(other_member, end_date=YESTERDAY)

    response = await staff_client.put(f"/desk{mail_path}", json=build_mail_request(other_member))

    assert get_error(response) == (422, "mail_recipient_left")


async def test_recent_senders_merge_spellings_and_sort_by_frequency(staff_client, member):
    for sender in ["Bank", "Tax Office", "tax office", "Tax Office", None]:
        await log_mail(staff_client, member, sender=sender)

    response = await staff_client.get("/desk/mail-notices/recent-senders")

    assert response.json()["senders"] == ["Tax Office", "Bank"]
