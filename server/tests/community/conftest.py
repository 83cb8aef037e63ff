import pytest


@pytest.fixture
async def partner(factory):
    return await factory.create_member(
        name="José Núñez", company="Faro Studio", skills=["Brand design", "Packaging"]
    )


@pytest.fixture
async def partner_client(factory, partner):
    return await factory.create_client(partner)


@pytest.fixture
async def member_socket(sockets, member):
    return await sockets.connect_member(member)


@pytest.fixture
async def partner_socket(sockets, partner):
    return await sockets.connect_member(partner)
