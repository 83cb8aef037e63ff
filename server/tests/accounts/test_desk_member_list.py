import pytest


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("nunez", ["José Núñez"]),
        ("SOREN", ["Søren Lund"]),
        ("faro jo", ["José Núñez"]),
        ("une", ["José Núñez"]),
        ("un", []),
        ("%%", []),
        ("__", []),
    ],
)
async def test_search_matches_every_word_as_text(staff_client, factory, query, expected_names):
    await factory.create_member(name="José Núñez", company="Faro Studio")
    await factory.create_member(name="Søren Lund", company="Faro Studio")

    response = await staff_client.get("/desk/members", params={"query": query})

    assert [member["name"] for member in response.json()["items"]] == expected_names


async def test_pages_list_each_member_once_in_order(staff_client, factory):
    expected_names = [f"Member {index:02d}" for index in range(30)]
    for name in reversed(expected_names):
        await factory.create_member(name=name)

    first_page = (await staff_client.get("/desk/members?query=member")).json()
    params = {"query": "member", "cursor": first_page["nextCursor"]}
    second_page = (await staff_client.get("/desk/members", params=params)).json()

    assert [member["name"] for member in first_page["items"] + second_page["items"]] == expected_names
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("member_count", [2, 26])
async def test_item_count_includes_matches_of_every_page(staff_client, factory, member_count):
    for index in range(member_count):
        await factory.create_member(name=f"Member {index}")

    response = await staff_client.get("/desk/members?query=member")

    assert response.json()["itemCount"] == member_count


async def test_two_letters_list_best_matches_first(staff_client, factory):
    expected_members = [
        ("Nora Weiss", "Weiss"),
        ("Luis Novak", "Faro"),
        ("Carl Berg", "Northlight"),
        ("Beth Ames", "True North"),
        ("Ann Adler-Nolte", "Adler"),
    ]
    for name, company in reversed(expected_members):
        await factory.create_member(name=name, company=company)

    response = await staff_client.get("/desk/members", params={"query": "no"})

    assert [(member["name"], member["company"]) for member in response.json()["items"]] == expected_members


@pytest.mark.parametrize("query", ["Billing@Quay", "billing", "quay.example", "maya quay"])
async def test_search_matches_part_of_email_address(staff_client, factory, query):
    member = await factory.create_member(name="Maya Okafor", email="billing@quay.example.com")

    response = await staff_client.get("/desk/members", params={"query": query})

    assert [item["id"] for item in response.json()["items"]] == [str(member.id)]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Ana Díaz", "Rosa Marín"]),
        ({"group": "all"}, ["Ana Díaz", "Ian Cole", "Rosa Marín"]),
        ({"group": "inactive"}, ["Ian Cole"]),
        ({"group": "staff"}, ["Rosa Marín"]),
    ],
)
@pytest.mark.usefixtures("member")
async def test_group_filters_members_and_omits_deleted(staff_client, factory, params, expected_names):
    await factory.create_member(name="Ian Cole", active=False)
    await factory.create_member(active=False, deleted_at=factory.now)

    response = await staff_client.get("/desk/members", params=params)

    assert [member["name"] for member in response.json()["items"]] == expected_names


async def test_row_has_office_number_and_last_day_of_company(staff_client, member):
    changes = {"officeNumber": "204", "endDate": "2027-01-31"}
    await staff_client.patch(f"/desk/companies/{member.company_id}", json=changes)

    response = await staff_client.get("/desk/members", params={"query": member.name})

    [row] = response.json()["items"]
    assert (row["officeNumber"], row["lastDay"]) == ("204", "2027-01-31")
