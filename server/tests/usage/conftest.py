import pytest


@pytest.fixture
async def overage_entry(factory, member):
    """12.5 room hours in January: 2.5 above the allowance, which cost 50.00."""
    return await factory.create_usage_entry(member, "room_hours", "12.5")


@pytest.fixture
async def credit(factory, member, staff_client, overage_entry):
    """A credit of 50.00, for overage that was invoiced and then deleted."""
    await factory.create_invoice(member)
    await staff_client.delete(f"/desk/usage-entries/{overage_entry.id}")
