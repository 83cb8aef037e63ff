import pytest


@pytest.fixture
async def partner(factory):
    return await factory.create_member(
        name="José Núñez", company="Faro Studio", skills=["Brand design", "Packaging"]
    )


@pytest.fixture
async def partner_client(create_client, partner):
    return await create_client(partner)


@pytest.fixture
def open_socket(connect_socket, factory):
    async def open_socket(member):
        return await connect_socket(await factory.create_token(member))

    return open_socket


@pytest.fixture
async def member_socket(open_socket, member):
    return await open_socket(member)


@pytest.fixture
async def partner_socket(open_socket, partner):
    return await open_socket(partner)
