import pytest


@pytest.fixture
async def room(factory):
    return await factory.create_room()
