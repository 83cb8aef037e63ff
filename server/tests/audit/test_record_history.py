from tests.support.audit import list_actions
from tests.support.member_import import build_csv, build_upload
from tests.support.responses import fetch_items


async def import_opening_balance(client):
    """Return the invoice of the opening balance."""
    upload = build_upload(build_csv("maya@example.com,Maya Okafor,Fieldnote,,99.50"))
    (await client.post("/desk/members/import", files=upload)).raise_for_status()
    [invoice] = await fetch_items(client, "/desk/invoices")
    return invoice


async def test_invoice_history_holds_only_its_events(factory, bookkeeper_client, member):
    await factory.create_invoice(member)
    path = f"/desk/invoices/{(await factory.create_invoice(member)).id}"

    await bookkeeper_client.post(f"{path}/payments", json={"amount": "10.00", "method": "cash"})

    assert await list_actions(bookkeeper_client, f"{path}/audit-events") == [
        "payment_recorded",
        "invoice_issued",
    ]


async def test_company_history_omits_money_without_billing(
    factory, member, receptionist_client, bookkeeper_client
):
    await factory.create_invoice(member)
    await receptionist_client.patch(f"/desk/companies/{member.company_id}", json={"officeNumber": "7"})
    path = f"/desk/companies/{member.company_id}/audit-events"

    assert await list_actions(receptionist_client, path) == ["company_updated"]
    assert await list_actions(bookkeeper_client, path) == ["company_updated", "invoice_issued"]


async def test_billing_run_is_in_history_of_what_it_billed(bookkeeper, bookkeeper_client, member):
    await bookkeeper_client.post("/desk/billing-runs", json={"month": "2027-01"})

    [invoice] = await fetch_items(bookkeeper_client, "/desk/invoices")
    paths = [
        f"invoices/{invoice['id']}",
        f"companies/{member.company_id}",
        f"companies/{bookkeeper.company_id}",
    ]
    assert [await list_actions(bookkeeper_client, f"/desk/{path}/audit-events") for path in paths] == [
        ["billing_run_started"],
        ["billing_run_started"],
        [],
    ]


async def test_import_is_in_history_of_opening_balance(bookkeeper_client):
    invoice = await import_opening_balance(bookkeeper_client)

    assert await list_actions(bookkeeper_client, f"/desk/invoices/{invoice['id']}/audit-events") == [
        "members_imported"
    ]


async def test_company_history_omits_opening_balance_without_billing(bookkeeper_client, receptionist_client):
    invoice = await import_opening_balance(bookkeeper_client)

    assert (
        await list_actions(receptionist_client, f"/desk/companies/{invoice['companyId']}/audit-events") == []
    )


async def test_move_is_in_history_of_both_companies(factory, bookkeeper_client, member):
    colleague = await factory.create_member()

    await bookkeeper_client.patch(f"/desk/members/{member.id}", json={"companyId": str(colleague.company_id)})

    for company_id in (member.company_id, colleague.company_id):
        events = await fetch_items(bookkeeper_client, f"/desk/companies/{company_id}/audit-events")
        [event] = [event for event in events if event["recordId"] == str(member.id)]
        assert (event["previousCompanyName"], event["companyName"]) == (member.company, colleague.company)
