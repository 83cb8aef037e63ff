import pytest

from tests.support.expo import FakeExpoService
from tests.support.push import create_push_token


@pytest.fixture
def expo(runtime):
    service = FakeExpoService()
    runtime.adapters.push_sender = service.sender
    return service


@pytest.fixture
async def push_token(factory, member):
    return (await create_push_token(factory, member)).token
