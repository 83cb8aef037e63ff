from datetime import timedelta

import pytest

from portico.core.pagination import PAGE_SIZE
from tests.support.member_import import build_csv, build_upload


async def fetch_overview(client, **params):
    return (await client.get("/members", params=params)).json()["overview"]


def list_names(members):
    return [member["name"] for member in members]


async def test_member_count_covers_every_page(member_client, factory):
    for _ in range(PAGE_SIZE):
        await factory.create_member()

    assert (await fetch_overview(member_client))["memberCount"] == PAGE_SIZE + 1


async def test_skill_counts_each_member_once_in_any_letter_case(member_client, factory):
    await factory.create_member(skills=["Tax", "TAX", "Audit"])
    await factory.create_member(skills=["Tax"])

    overview = await fetch_overview(member_client)

    assert overview["topSkills"] == [{"name": "Tax", "memberCount": 2}, {"name": "Audit", "memberCount": 1}]


@pytest.mark.parametrize("field_name", ["listed", "active"])
async def test_member_outside_directory_is_not_counted(member_client, factory, field_name):
    await factory.create_member(skills=["Tax"], **{field_name: False})

    assert await fetch_overview(member_client) == {"memberCount": 1, "topSkills": [], "newMembers": []}


async def test_new_members_are_those_of_30_days_newest_first(member_client, factory, clock):
    for name, age_days in [("Iris", 31), ("Leo", 29), ("Yuki", 2)]:
        await factory.create_member(name=name, created_at=clock() - timedelta(days=age_days))

    assert list_names((await fetch_overview(member_client))["newMembers"]) == ["Yuki", "Leo"]


async def test_imported_member_is_not_new(member_client, staff_client):
    upload = build_upload(build_csv("iris@example.com,Iris,Calloway,,"))

    (await staff_client.post("/desk/members/import", files=upload)).raise_for_status()

    assert "Iris" not in list_names((await fetch_overview(member_client))["newMembers"])


async def test_skill_filter_matches_whole_skill_of_listed_members(member_client, factory):
    await factory.create_member(name="Ben", skills=["Payroll", "tax"])
    await factory.create_member(name="Iris", skills=["Tax"], listed=False)
    await factory.create_member(name="Leo", skills=["Taxidermy"])

    response = await member_client.get("/members", params={"skill": "Tax"})

    assert list_names(response.json()["items"]) == ["Ben"]


@pytest.mark.parametrize("parameter_name", ["query", "skill"])
async def test_filtered_page_has_no_overview(member_client, parameter_name):
    assert await fetch_overview(member_client, **{parameter_name: "Tax"}) is None
