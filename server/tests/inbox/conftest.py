import pytest

from tests.support.requests import build_call_request, build_mail_request


@pytest.fixture
def log_call(staff_client):
    """Log a call, and return the path of its phone message."""

    async def log_call(member, **overrides):
        response = await staff_client.post(
            "/desk/phone-messages", json=build_call_request(member, **overrides)
        )
        return f"/phone-messages/{response.json()['id']}"

    return log_call


@pytest.fixture
def log_mail(staff_client):
    """Log mail, by default a package from Fenwick Print, and return the path of its notice."""

    async def log_mail(member, **overrides):
        response = await staff_client.post("/desk/mail-notices", json=build_mail_request(member, **overrides))
        return f"/mail-notices/{response.json()['id']}"

    return log_mail


@pytest.fixture
async def message_path(log_call, member):
    return await log_call(member)


@pytest.fixture
async def mail_path(log_mail, member):
    return await log_mail(member)


@pytest.fixture
async def other_member(factory):
    return await factory.create_member()


@pytest.fixture
async def other_client(create_client, other_member):
    return await create_client(other_member)
