from datetime import date

import pytest

from portico.models.invoice import InvoiceStatus
from portico.services.billing.invoices.overdue import mark_overdue_invoices
from tests.support.billing import fetch_invoice


@pytest.mark.parametrize(
    ("status", "instant", "expected_status"),
    [
        (InvoiceStatus.UNPAID, "2027-02-01T04:59:59Z", "unpaid"),
        (InvoiceStatus.UNPAID, "2027-02-01T05:00:00Z", "overdue"),
        (InvoiceStatus.PAID, "2027-02-01T05:00:00Z", "paid"),
        (InvoiceStatus.VOID, "2027-02-01T05:00:00Z", "void"),
    ],
)
async def test_only_unpaid_invoice_turns_overdue_at_center_midnight(
    invoice, member_client, factory, runtime, clock, status, instant, expected_status
):
    await factory.update_record(invoice, due_date=date(2027, 1, 31), status=status)
    clock.set_time(instant)

    await mark_overdue_invoices(runtime)

    assert (await fetch_invoice(member_client, invoice))["status"] == expected_status
