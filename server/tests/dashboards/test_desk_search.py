async def fetch_results(client, query):
    return (await client.get("/desk/search", params={"query": query})).json()


async def test_search_finds_member_company_and_invoice(bookkeeper_client, member, factory):
    await factory.create_invoice(member)
    maya = await factory.create_member(name="Maya Okafor")
    invoice = await factory.create_invoice(maya)

    results = await fetch_results(bookkeeper_client, "okafor")

    assert {name: [item["id"] for item in page["items"]] for name, page in results.items()} == {
        "members": [str(maya.id)],
        "companies": [str(maya.company_id)],
        "invoices": [str(invoice.id)],
    }


async def test_search_without_billing_has_no_invoices_or_balances(receptionist_client, factory):
    await factory.create_invoice(await factory.create_member(name="Maya Okafor"))

    results = await fetch_results(receptionist_client, "okafor")

    assert results["invoices"] is None
    assert [company["balance"] for company in results["companies"]["items"]] == [None]
