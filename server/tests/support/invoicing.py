"""Steps that the usage, plan and invoicing tests share."""

from tests.support.requests import build_invoice_request


def build_plan_request(*, included=10, unit_price="20.00", **overrides):
    allowance = {"serviceCode": "room_hours", "included": included, "unitPrice": unit_price}
    return {"name": "Private Office", "monthlyFee": "470.00", "allowances": [allowance], **overrides}


async def edit_plan(staff_client, member, **overrides):
    return await staff_client.put(f"/desk/plans/{member.plan_id}", json=build_plan_request(**overrides))


async def change_plan(staff_client, member, plan, **fields):
    response = await staff_client.patch(f"/desk/members/{member.id}", json={"planId": str(plan.id), **fields})
    response.raise_for_status()


async def post_invoice(staff_client, member, lines=(("1", "500.00"),), **overrides):
    response = await staff_client.post(
        "/desk/invoices", json=build_invoice_request(member, lines, **overrides)
    )
    return response.json()


def list_usage_lines(invoice):
    """Return the description, quantity and unit price of each overage or credit line."""
    return [
        (line["description"], line["quantity"], line["unitPrice"])
        for line in invoice["lines"]
        if line["serviceCode"]
    ]
