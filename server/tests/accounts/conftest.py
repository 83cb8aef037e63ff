from io import BytesIO

import pytest
from PIL import Image


@pytest.fixture
def upload_photo(member_client):
    async def upload_photo():
        output = BytesIO()
        Image.new("RGB", (400, 300), "teal").save(output, "JPEG")
        return await member_client.put("/me/photo", files={"file": output.getvalue()})

    return upload_photo


@pytest.fixture
def announce_guest(member_client):
    async def announce_guest(expected_at="2027-01-20T14:30:00-05:00", name="Marcus Webb"):
        return (await member_client.post("/guests", json={"name": name, "expectedAt": expected_at})).json()

    return announce_guest


@pytest.fixture
def check_in_guest(staff_client):
    return lambda guest: staff_client.post(f"/desk/guests/{guest['id']}/check-in")
