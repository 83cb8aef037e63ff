import pytest

from tests.support.companies import add_pending_item, send_json


@pytest.mark.parametrize(("typed_price", "expected"), [("10.00", True), ("30.00", False), ("-10.00", False)])
async def test_invoice_preview_predicts_credit_note(staff_client, contact, typed_price, expected):
    await add_pending_item(staff_client, contact, "-20.00")
    line = {"description": "Day office", "quantity": 1, "unitPrice": typed_price}

    preview = await send_json(
        staff_client, "POST", "/desk/invoices/preview", {"companyId": contact["companyId"], "lines": [line]}
    )

    assert preview["isCreditNote"] is expected
