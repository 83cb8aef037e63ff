from datetime import date
from decimal import Decimal

from portico.models.invoice import InvoiceStatus


async def test_statement_without_invoices_has_zero_balance(member_client):
    statement = (await member_client.get("/invoices")).json()

    assert (statement["items"], statement["balance"]) == ([], "0.00")


async def test_balance_sums_unpaid_and_overdue_invoices(member_client, member, factory):
    for status in InvoiceStatus:
        await factory.update_record(await factory.create_invoice(member), status=status)

    assert (await member_client.get("/invoices")).json()["balance"] == "301.60"


async def test_balance_subtracts_partial_payment(member_client, member, factory):
    await factory.update_record(await factory.create_invoice(member), paid_amount=Decimal(50))

    assert (await member_client.get("/invoices")).json()["balance"] == "100.80"


async def test_open_invoices_are_listed_first(member_client, member, factory):
    await factory.create_invoice(member)
    await factory.update_record(await factory.create_invoice(member), status=InvoiceStatus.PAID)

    invoices = (await member_client.get("/invoices")).json()["items"]

    assert [invoice["status"] for invoice in invoices] == ["unpaid", "paid"]


async def test_invoice_lists_lines_in_order(member_client, member, factory):
    invoice = await factory.create_invoice(member)

    lines = (await member_client.get(f"/invoices/{invoice.id}")).json()["lines"]

    assert [(line["quantity"], line["amount"]) for line in lines] == [(2, "100.00"), (1, "30.00")]


async def test_invoice_of_another_member_is_not_found(member_client, factory):
    invoice = await factory.create_invoice(await factory.create_member())

    assert (await member_client.get(f"/invoices/{invoice.id}")).status_code == 404


async def test_balance_separates_next_due_and_overdue_amounts(member_client, member, factory):
    for day in (10, 10, 15):
        invoice = await factory.create_invoice(member)
        await factory.update_record(invoice, status=InvoiceStatus.OVERDUE, due_date=date(2027, 1, day))
    await factory.create_invoice(member)

    statement = (await member_client.get("/invoices")).json()

    amounts = [statement[name] for name in ("nextDueAmount", "overdueAmount", "balance")]
    assert amounts == ["301.60", "452.40", "603.20"]
