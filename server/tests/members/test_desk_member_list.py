import pytest


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("nunez", ["José Núñez"]),
        ("SOREN", ["Søren Lund"]),
        ("faro jo", ["José Núñez"]),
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
