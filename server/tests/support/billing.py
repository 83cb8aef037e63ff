from dev.fake_gateway import APPROVED_TOKEN
from portico.services.billing.payments.reconciliation import recheck_provisional_results, reconcile_payments
from tests.support.requests import build_payment_request


def pay_invoice(member_client, invoice, card_token=APPROVED_TOKEN):
    return member_client.post(
        f"/invoices/{invoice.id}/payments", json=build_payment_request(invoice, card_token)
    )


async def fetch_invoice(member_client, invoice):
    return (await member_client.get(f"/invoices/{invoice.id}")).json()


def record_payment(staff_client, invoice, amount="150.80", **overrides):
    body = {"amount": amount, "method": "cash", **overrides}
    return staff_client.post(f"/desk/invoices/{invoice.id}/payments", json=body)


def reverse_payment(staff_client, payment):
    return staff_client.post(f"/desk/invoices/{payment['invoiceId']}/payments/{payment['id']}/reverse")


def void_invoice(staff_client, invoice, reason="Issued twice"):
    return staff_client.post(f"/desk/invoices/{invoice.id}/void", json={"reason": reason})


async def list_desk_numbers(staff_client, **params):
    page = (await staff_client.get("/desk/invoices", params=params)).json()
    return [invoice["number"] for invoice in page["items"]]


async def reconcile_payments_after(runtime, **duration):
    runtime.adapters.clock.advance_time(**duration)
    await reconcile_payments(runtime)
    await recheck_provisional_results(runtime)
    await runtime.tasks.wait_until_idle()
