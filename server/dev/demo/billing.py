from datetime import timedelta

from sqlalchemy import select

from dev.demo.companies import add_pending_item, set_leaver_end_date
from dev.demo.context import HISTORY_MONTH_COUNT, NEW_MEMBER_EMAIL, DemoContext
from dev.demo.credit import transfer_round_amount
from dev.demo.payments import pay_invoice, void_invoice
from dev.demo.usage import record_last_month_overage
from portico.core.dates import add_months, get_month_end
from portico.models.billing_run import BillingRun
from portico.models.invoice import IS_OPEN, Invoice, InvoiceStatus
from portico.schemas.billing.billing_runs import BillingRunRequest
from portico.schemas.billing.issuing import InvoiceRequest
from portico.schemas.usage.charges import PendingItemRequest
from portico.services.billing.invoices import issuing, reminders
from portico.services.billing.runs import billing_runs
from portico.services.common.actor import Actor

# On the last two invoices, so next month's preview lists it as possibly missing.
REPEATED_ITEM = PendingItemRequest(description="Storage cage", quantity=1, unit_price=40)
UNINVOICED_ITEM = PendingItemRequest(description="Replacement key card", quantity=2, unit_price=15)
# Skips a month, then pays two invoices with one transfer.
TRANSFER_PAYER_NAME = "Faro Studio"
LATE_PAYER_NAMES_BY_MONTH_OFFSET = {
    -3: ("Meridian Travel",),
    -2: ("Saltmarsh Press", TRANSFER_PAYER_NAME),
    -1: ("Tidewater Freight", "Brightpath Tutoring"),
}
# These have paid the current month's invoice already.
EARLY_PAYER_NAMES = (
    "Anchor Insurance",
    "Chen Wellness",
    "Cobalt Security",
    "Evergreen People",
    "Fieldnote",
    "Lumen Photo",
    "Lund & Partners",
    "Marlowe PR",
    "Osei Law",
    "Quarry Data",
    "Verbatim Translations",
)
# Keeps the current month's invoices within their payment terms on any day of the month.
MAX_CURRENT_INVOICE_AGE = timedelta(days=9)


async def seed_invoices(context: DemoContext) -> None:
    for month_offset in range(1 - HISTORY_MONTH_COUNT, 1):
        month = add_months(context.current_month, month_offset)
        issue_date = month if month_offset < 0 else max(month, context.today - MAX_CURRENT_INVOICE_AGE)
        actor = context.build_actor(context.staff_member, context.get_instant(issue_date, "00:00"))
        if month_offset == -2:
            await void_invoice(context, await issue_main_member_invoice(context, actor))
        if month_offset >= -1:
            await add_pending_item(context, "Anchor Insurance", REPEATED_ITEM, actor.now)
        if month_offset == 0:
            await record_last_month_overage(context)
            await set_leaver_end_date(context)
        await bill_month(context, actor)
        if month_offset == -1:
            await transfer_round_amount(context, TRANSFER_PAYER_NAME, month.replace(day=8))
        if month_offset < 0:
            await settle_invoices(
                context, late_payer_names=LATE_PAYER_NAMES_BY_MONTH_OFFSET.get(month_offset, ())
            )
    await pay_current_invoices(context)
    await add_pending_item(
        context, "Keel Capital", UNINVOICED_ITEM, context.get_recent_instant(timedelta(minutes=44))
    )


async def bill_month(context: DemoContext, actor: Actor) -> None:
    """Complete a run for the actor's month, in the seed's transaction."""
    request = BillingRunRequest(
        month=f"{actor.current_month:%Y-%m}",
        # The new member joins today, after the last run.
        excluded_company_ids={context.members_by_email[NEW_MEMBER_EMAIL].company_id},
    )
    response = await billing_runs.start_run(context.db, actor=actor, request=request)
    run = await context.db.get_one(BillingRun, response.id)
    while run.finished_at is None:
        await billing_runs.process_next_batch(context.db, run=run, now=actor.now)


async def settle_invoices(context: DemoContext, *, late_payer_names: tuple[str, ...]) -> None:
    statement = select(Invoice).where(Invoice.status == InvoiceStatus.UNPAID)
    for invoice in await context.db.scalars(statement.order_by(Invoice.bill_to_company)):
        if invoice.bill_to_company in late_payer_names:
            invoice.status = InvoiceStatus.OVERDUE
            reminder_dates = [invoice.due_date + offset for offset in reminders.REMINDER_OFFSETS]
            invoice.reminded_on = max((day for day in reminder_dates if day < context.today), default=None)
        else:
            await pay_invoice(context, invoice)


async def pay_current_invoices(context: DemoContext) -> None:
    statement = select(Invoice).where(IS_OPEN, Invoice.bill_to_company.in_(EARLY_PAYER_NAMES))
    for invoice in await context.db.scalars(statement.order_by(Invoice.bill_to_company)):
        await pay_invoice(context, invoice)


async def issue_main_member_invoice(context: DemoContext, actor: Actor) -> Invoice:
    request = InvoiceRequest(
        member_id=context.main_member.id,
        period_start=actor.current_month,
        period_end=get_month_end(actor.current_month),
        lines=[],
        include_plan_fee=True,
    )
    response = await issuing.issue_invoice(context.db, actor=actor, request=request)
    return await context.db.get_one(Invoice, response.id)
