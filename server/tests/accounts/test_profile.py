import asyncio

import pytest

from portico.models.member import Member
from portico.models.photo import Photo
from tests.support.images import upload_photo


async def test_update_keeps_omitted_fields(member_client):
    await member_client.patch("/me", json={"title": "Founder", "skills": ["Strategy"]})

    await member_client.patch("/me", json={"listed": False})

    expected = {"title": "Founder", "skills": ["Strategy"], "listed": False, "notificationsEnabled": True}
    assert expected.items() <= (await member_client.get("/me")).json().items()


async def test_blank_text_clears_field(member_client):
    await member_client.patch("/me", json={"bio": "Consultant"})

    assert (await member_client.patch("/me", json={"bio": " "})).json()["bio"] is None


async def test_new_skill_is_searchable(member_client, factory):
    await member_client.patch("/me", json={"skills": ["Diseño"]})

    [member] = await factory.list_records(Member)
    assert "diseno" in member.directory_text


@pytest.mark.parametrize(
    "body",
    [
        {"skills": [f"Skill {number}" for number in range(21)]},
        {"skills": [" "]},
        {"bio": "x" * 4001},
        {"title": "a\x00"},
        {"listed": None},
        {"role": "staff"},
    ],
)
async def test_invalid_update_is_refused(member_client, body):
    assert (await member_client.patch("/me", json=body)).status_code == 422


async def test_uploaded_photo_is_served(member_client):
    photo_url = (await upload_photo(member_client)).json()["photoUrl"]

    assert (await member_client.get(photo_url)).headers["Content-Type"] == "image/jpeg"


async def test_concurrent_uploads_leave_one_photo(member_client, factory):
    await asyncio.gather(*(upload_photo(member_client) for _ in range(4)))

    assert len(await factory.list_records(Photo)) == 1


async def test_removed_photo_is_deleted(member_client, factory):
    await upload_photo(member_client)

    response = await member_client.delete("/me/photo")

    assert (response.json()["photoUrl"], await factory.list_records(Photo)) == (None, [])


async def test_unreadable_file_keeps_current_photo(member_client):
    photo_url = (await upload_photo(member_client)).json()["photoUrl"]

    response = await member_client.put("/me/photo", files={"file": b"not an image"})

    assert response.json()["code"] == "invalid_photo"
    assert (await member_client.get("/me")).json()["photoUrl"] == photo_url
