"""Deposits, a transfer that pays two invoices, and a credit note from staff."""

from datetime import date, timedelta

from sqlalchemy import select

from dev.demo.context import DemoContext
from portico.models.invoice import Invoice
from portico.models.invoice_line import InvoiceLine
from portico.models.money_movement import MovementKind
from portico.schemas.billing.credit_notes import CreditNoteRequest
from portico.schemas.billing.payments import ManualPaymentRequest
from portico.services.billing.credit import desk_movements, staff_credit_notes
from portico.services.billing.invoices import invoice_queries

DEPOSITS_BY_COMPANY_NAME = {
    "Northlight Consulting": 940,
    "Keel Capital": 1800,
    "Osei Law": 1800,
    "Halloran Surveying": 940,
}
TRANSFER_MULTIPLE = 100


async def seed_credit(context: DemoContext) -> None:
    await hold_deposits(context)
    await credit_phone_outage(context)


async def hold_deposits(context: DemoContext) -> None:
    actor = context.build_actor(context.staff_member, context.get_instant(context.first_month, "09:00"))
    for company_name, amount in DEPOSITS_BY_COMPANY_NAME.items():
        await desk_movements.record_movement(
            context.db,
            actor=actor,
            company_id=context.companies_by_name[company_name].id,
            kind=MovementKind.DEPOSIT,
            request=ManualPaymentRequest(amount=amount, method="transfer"),
        )


async def transfer_round_amount(context: DemoContext, company_name: str, paid_on: date) -> None:
    """Pay all that the company owes, rounded up, so that the rest becomes credit."""
    company_id = context.companies_by_name[company_name].id
    balance = (await invoice_queries.get_balance(context.db, company_id=company_id)).balance
    amount = (balance // TRANSFER_MULTIPLE + 1) * TRANSFER_MULTIPLE
    await desk_movements.record_movement(
        context.db,
        actor=context.build_actor(context.staff_member, context.get_instant(paid_on, "09:10")),
        company_id=company_id,
        kind=MovementKind.PAYMENT,
        request=ManualPaymentRequest(amount=amount, method="transfer", reference="TR-88214"),
    )


async def credit_phone_outage(context: DemoContext) -> None:
    statement = (
        select(Invoice.id, InvoiceLine.id)
        .join_from(Invoice, InvoiceLine)
        .where(Invoice.bill_to_company == "Kite Labs", InvoiceLine.description == "Phone answering")
        .order_by(Invoice.sequence.desc())
        .limit(1)
    )
    invoice_id, line_id = (await context.db.execute(statement)).one()
    await staff_credit_notes.issue_credit_note(
        context.db,
        actor=context.build_actor(context.staff_member, context.get_recent_instant(timedelta(minutes=23))),
        invoice_id=invoice_id,
        request=CreditNoteRequest(subtotal=15, line_id=line_id, reason="The phone line was down for a week"),
    )
