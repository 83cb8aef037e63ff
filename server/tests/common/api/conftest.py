import pytest

from tests.common.api.examples import ExampleFactory


@pytest.fixture
def examples(factory, member, member_client, staff_client):
    return ExampleFactory(factory, member, member_client, staff_client)


@pytest.fixture
async def example(examples, operation):
    return await examples.create_request(operation)


@pytest.fixture
def authorized_client(operation, member_client, staff_client):
    return staff_client if operation.is_desk else member_client
