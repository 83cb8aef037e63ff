import pytest

from portico.models.photo import Photo
from tests.support.chat import create_chat_message
from tests.support.responses import get_error


async def search_names(client, query=""):
    response = await client.get("/members", params={"query": query})
    return [entry["name"] for entry in response.json()["items"]]


@pytest.fixture
async def photo(factory, partner):
    photo = await factory.insert_record(Photo(content=b"full", thumbnail=b"thumbnail"))
    await factory.update_record(partner, photo_id=photo.id)
    return photo


@pytest.fixture(params=["profile", "photo"])
async def unlisted_path(request, factory, partner, photo):
    await factory.update_record(partner, listed=False)
    return f"/members/{partner.id}" + (f"/photos/{photo.id}" if request.param == "photo" else "")


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("nunez", ["José Núñez"]),
        ("soren", ["Søren Lund"]),
        ("%%", []),
        ("__", []),
        ("FARO", ["José Núñez"]),
        ("design", ["José Núñez", "Søren Lund"]),
        ("design lund", ["Søren Lund"]),
        ("ΕΛΕΝΗ", ["Ελένη Παππά"]),
        ("", ["Ana Díaz", "Ελένη Παππά", "José Núñez", "Søren Lund"]),
    ],
)
async def test_search_matches_every_word(member_client, factory, partner, query, expected_names):
    await factory.create_member(name="Søren Lund", skills=["Interior design"])
    await factory.create_member(name="Ελένη Παππά")

    assert await search_names(member_client, query) == expected_names


async def test_search_matches_job_title(member_client, partner):
    await member_client.patch("/me", json={"title": "Tax Attorney"})

    assert await search_names(member_client, "attorney") == ["Ana Díaz"]


async def test_search_refuses_one_character(member_client):
    response = await member_client.get("/members", params={"query": " a "})

    assert get_error(response) == (422, "query_too_short")


async def test_search_names_matching_skills(member_client, partner):
    response = await member_client.get("/members", params={"query": "DESIGN"})

    assert response.json()["items"][0]["matchingSkills"] == ["Brand design"]


@pytest.mark.parametrize("values", [{"listed": False}, {"active": False}])
async def test_directory_omits_member(member_client, factory, partner, values):
    await factory.update_record(partner, **values)

    assert await search_names(member_client, "nunez") == []


async def test_directory_includes_unlisted_staff(member_client, factory, staff):
    await factory.update_record(staff, listed=False)

    assert await search_names(member_client, "rosa") == [staff.name]


async def test_directory_returns_public_fields_only(member_client, partner):
    entry = (await member_client.get("/members")).json()["items"][0]
    profile = (await member_client.get(f"/members/{partner.id}")).json()

    public_fields = {"id", "name", "company", "title", "skills", "role", "photoUrl"}
    assert set(entry) == public_fields | {"matchingSkills"}
    assert set(profile) == public_fields | {"bio", "active", "isBlocked"}


async def test_directory_requires_session(anonymous_client):
    assert (await anonymous_client.get("/members")).status_code == 401


async def test_unlisted_member_is_not_found(member_client, factory, member, partner, staff, unlisted_path):
    await create_chat_message(factory, partner, staff)
    await create_chat_message(factory, member, staff)

    assert (await member_client.get(unlisted_path)).status_code == 404


async def test_unlisted_member_is_visible_to_staff(staff_client, unlisted_path):
    assert (await staff_client.get(unlisted_path)).status_code == 200


async def test_unlisted_member_is_visible_to_self(partner_client, unlisted_path):
    assert (await partner_client.get(unlisted_path)).status_code == 200


async def test_unlisted_member_is_visible_in_conversation(
    member_client, factory, member, partner, unlisted_path
):
    await create_chat_message(factory, partner, member)

    assert (await member_client.get(unlisted_path)).status_code == 200


async def test_photo_is_served_in_requested_size(member_client, partner, photo):
    photo_url = (await member_client.get(f"/members/{partner.id}")).json()["photoUrl"]

    assert (await member_client.get(photo_url, params={"size": "thumbnail"})).content == b"thumbnail"


async def test_photo_is_not_served_under_another_member(member_client, member, photo):
    assert (await member_client.get(f"/members/{member.id}/photos/{photo.id}")).status_code == 404
