import pytest

from tests.support.credit import issue_invoice, record_movement


@pytest.fixture
async def open_invoices(staff_client, member):
    """Open invoices of 545.20 and 348.00."""
    return [await issue_invoice(staff_client, member, subtotal) for subtotal in ("470.00", "300.00")]


@pytest.fixture
async def transfer(staff_client, member, open_invoices):
    return await record_movement(staff_client, member, "payments", "1000.00", reference="TR-88214")
