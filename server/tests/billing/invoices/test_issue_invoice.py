import asyncio
import contextlib
from decimal import Decimal

import pytest

from portico.schemas.billing.issuing import InvoiceRequest
from portico.services.billing.invoices import issuing
from tests.support.requests import build_invoice_request, build_lines
from tests.support.responses import get_error

TOTAL_CASES = [
    ([("2", "50.00"), ("1", "30.00")], ("130.00", "20.80", "150.80")),
    ([("1", "10.03")] * 3, ("30.09", "4.81", "34.90")),
    ([("1.5", "10.03")] * 2, ("30.10", "4.82", "34.92")),
    ([("1.5", "14.99")], ("22.49", "3.60", "26.09")),
]


def get_totals(response):
    return tuple(response.json()[name] for name in ("subtotal", "tax", "total"))


@pytest.mark.parametrize(("lines", "expected_totals"), TOTAL_CASES)
async def test_invoice_rounds_each_line_then_tax(staff_client, member, lines, expected_totals):
    response = await staff_client.post("/desk/invoices", json=build_invoice_request(member, lines))

    assert get_totals(response) == expected_totals


@pytest.mark.parametrize(("lines", "expected_totals"), TOTAL_CASES)
async def test_preview_has_totals_of_issued_invoice(staff_client, lines, expected_totals):
    response = await staff_client.post("/desk/invoices/preview", json={"lines": build_lines(lines)})

    assert get_totals(response) == expected_totals


async def test_invoice_is_unpaid_and_due_after_payment_terms(staff_client, member):
    invoice = (await staff_client.post("/desk/invoices", json=build_invoice_request(member))).json()

    assert (invoice["status"], invoice["issuedAt"], invoice["dueDate"]) == (
        "unpaid",
        "2027-01-20",
        "2027-02-03",
    )


async def test_zero_total_is_paid_at_issue(staff_client, member):
    body = build_invoice_request(member, [("1", "100.00"), ("1", "-100.00")])

    invoice = (await staff_client.post("/desk/invoices", json=body)).json()

    assert (invoice["total"], invoice["status"]) == ("0.00", "paid")


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"lines": [("1", "-0.01")]}, "negative_total"),
        ({"lines": []}, "empty_invoice"),
        ({"lines": [("1", "0.00")]}, "empty_invoice"),
        ({"periodEnd": "2026-12-31"}, "invalid_period"),
        ({"lines": [("1", "1.499")]}, "validation_failed"),
        ({"lines": [("0", "1.00")]}, "validation_failed"),
        ({"lines": [("1", "1.00")] * 501}, "validation_failed"),
    ],
)
async def test_invalid_invoice_is_refused(staff_client, member, overrides, expected_code):
    response = await staff_client.post("/desk/invoices", json=build_invoice_request(member, **overrides))

    assert get_error(response) == (422, expected_code)


async def test_concurrent_invoices_get_consecutive_numbers(factory):
    members = [await factory.create_member() for _ in range(20)]

    invoices = await asyncio.gather(*map(factory.create_invoice, members))

    assert sorted(invoice.number for invoice in invoices) == [
        f"INV-{sequence:05d}" for sequence in range(1, 21)
    ]


async def test_rolled_back_invoice_leaves_no_gap(runtime, factory, member):
    with contextlib.suppress(TimeoutError):
        async with runtime.begin_transaction() as db:
            request = InvoiceRequest(**build_invoice_request(member))
            await issuing.issue_invoice(db, actor=factory.build_actor(member), request=request)
            raise TimeoutError

    assert (await factory.create_invoice(member)).number == "INV-00001"


async def test_invoice_keeps_tax_percent_of_issue(member_client, member, factory):
    invoice = await factory.create_invoice(member)

    await factory.update_record(factory.center, tax_percent=Decimal(21))

    assert (await member_client.get(f"/invoices/{invoice.id}")).json()["taxPercent"] == 16


async def test_invoice_has_currency_committed_after_center_was_loaded(member, factory):
    await factory.update_record(factory.center, currency="EUR")

    invoice = await factory.create_invoice(member)

    assert (factory.center.currency, invoice.currency) == ("USD", "EUR")


async def test_new_invoice_reaches_member_socket(staff_client, member, factory, sockets):
    socket = await sockets.connect_member(member)

    await staff_client.post("/desk/invoices", json=build_invoice_request(member))

    assert await socket.wait_for_event("invoice:changed") == {}
