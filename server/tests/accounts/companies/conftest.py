import pytest

from tests.support.companies import DESK_PLAN, OFFICE_PLAN, create_plan, invite_member


@pytest.fixture
async def office_plan(staff_client):
    return await create_plan(staff_client, OFFICE_PLAN)


@pytest.fixture
async def desk_plan(staff_client):
    return await create_plan(staff_client, DESK_PLAN)


@pytest.fixture
async def contact(staff_client, office_plan):
    """The billing contact of Northlight, on Office since January 1."""
    return await invite_member(staff_client, office_plan, company="Northlight")


@pytest.fixture
async def colleague(staff_client, contact):
    """A member of Northlight without a plan."""
    return await invite_member(staff_client, name="Ben Ortiz", companyId=contact["companyId"])
