"""Records money for the company of a `member` record, through the routes."""

from tests.support.companies import send_json
from tests.support.requests import build_invoice_request, build_lines
from tests.support.responses import fetch_items


def issue_invoice(staff_client, member, subtotal):
    body = build_invoice_request(member) | {"lines": build_lines([("1", subtotal)])}
    return send_json(staff_client, "POST", "/desk/invoices", body)


def post_movement(staff_client, member, path, amount, **fields):
    method = {} if path == "deposit-releases" else {"method": "transfer"}
    return staff_client.post(
        f"/desk/companies/{member.company_id}/{path}", json={"amount": amount} | method | fields
    )


async def record_movement(staff_client, member, path, amount, **fields):
    return (await post_movement(staff_client, member, path, amount, **fields)).raise_for_status().json()


def reverse_movement(staff_client, movement):
    return staff_client.post(f"/desk/money-movements/{movement['id']}/reverse")


def post_credit_note(staff_client, invoice_id, subtotal, **fields):
    body = {"subtotal": subtotal, "reason": "Broken screen"} | fields
    return staff_client.post(f"/desk/invoices/{invoice_id}/credit-notes", json=body)


async def fetch_totals(staff_client, member):
    """Return the company's balance, credit and deposit."""
    company = await send_json(staff_client, "GET", f"/desk/companies/{member.company_id}")
    return company["balance"], company["credit"], company["deposit"]


async def list_paid_amounts(staff_client):
    """List each invoice's status and paid amount, oldest first."""
    invoices = await fetch_items(staff_client, "/desk/invoices")
    return [(invoice["status"], invoice["paidAmount"]) for invoice in reversed(invoices)]
