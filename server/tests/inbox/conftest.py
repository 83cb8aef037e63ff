import pytest

from tests.support.inbox import log_call, log_mail


@pytest.fixture
async def message_path(staff_client, member):
    return await log_call(staff_client, member)


@pytest.fixture
async def mail_path(staff_client, member):
    return await log_mail(staff_client, member)


@pytest.fixture
async def other_member(factory):
    return await factory.create_member()


@pytest.fixture
async def other_client(factory, other_member):
    return await factory.create_client(other_member)
