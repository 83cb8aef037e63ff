"""Acts on companies as staff do, through the routes. Each function returns the response's body."""

from uuid import uuid4

from portico.models.member import Member
from tests.support.invoicing import build_plan_request

OFFICE_PLAN = build_plan_request(name="Office")
DESK_PLAN = build_plan_request(name="Desk", monthlyFee="150.00", included=4, unit_price="25.00")


async def send_json(client, method, path, body=None):
    response = await client.request(method, path, json=body)
    assert response.is_success, response.text
    return response.json() if response.content else None


def create_plan(staff_client, plan_request):
    return send_json(staff_client, "POST", "/desk/plans", plan_request)


def invite_member(staff_client, plan=None, **fields):
    body = {"email": f"{uuid4().hex}@example.com", "name": "Ana Díaz", "planId": plan and plan["id"]}
    return send_json(staff_client, "POST", "/desk/members", body | fields)


def update_member(staff_client, member, **changes):
    return send_json(staff_client, "PATCH", f"/desk/members/{member['id']}", changes)


def update_company(staff_client, member, **changes):
    return send_json(staff_client, "PATCH", f"/desk/companies/{member['companyId']}", changes)


def fetch_company(staff_client, member):
    return send_json(staff_client, "GET", f"/desk/companies/{member['companyId']}")


def add_monthly_item(staff_client, member, unit_price, **fields):
    body = {"description": "Parking", "quantity": 1, "unitPrice": unit_price, "startDate": "2027-01-01"}
    return send_json(
        staff_client, "POST", f"/desk/companies/{member['companyId']}/subscriptions", body | fields
    )


def add_pending_item(staff_client, member, unit_price):
    body = {"description": "Postage", "quantity": 1, "unitPrice": unit_price}
    return send_json(staff_client, "POST", f"/desk/companies/{member['companyId']}/pending-items", body)


async def bill_month(staff_client, month, **fields):
    """Return the finished run."""
    run = await send_json(staff_client, "POST", "/desk/billing-runs", {"month": month, **fields})
    return await send_json(staff_client, "GET", f"/desk/billing-runs/{run['id']}")


async def fetch_last_invoice(staff_client):
    page = await send_json(staff_client, "GET", "/desk/invoices")
    return await send_json(staff_client, "GET", f"/desk/invoices/{page['items'][0]['id']}")


def get_totals(document):
    return document["subtotal"], document["tax"], document["total"]


def list_amounts(document):
    return [line["amount"] for line in document["lines"]]


def create_member_client(factory, member):
    return factory.create_client(Member(email=member["email"]))


async def delete_account(factory, member):
    await send_json(await create_member_client(factory, member), "DELETE", "/me")
