from datetime import date, timedelta

from dev.demo.context import HISTORY_MONTH_COUNT, DemoContext
from dev.demo.payments import pay_invoice, void_invoice
from dev.demo.usage import record_last_month_overage
from portico.core.dates import add_months, get_month_end
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.member import Member
from portico.schemas.billing.invoice_lines import InvoiceLineRequest
from portico.schemas.billing.issuing import InvoiceRequest
from portico.services.billing.invoices import issuing

PARKING_LINE = InvoiceLineRequest(description="Parking", quantity=1, unit_price=30)
LATE_PAYER_EMAILS = ("farid@tidewater.example", "omar@brightpath.example")
# Keeps the current month's invoices within their payment terms on any day of the month.
MAX_CURRENT_INVOICE_AGE = timedelta(days=9)


async def seed_invoices(context: DemoContext) -> None:
    for month_offset in range(1 - HISTORY_MONTH_COUNT, 1):
        month = add_months(context.current_month, month_offset)
        if month_offset == -2:
            await void_invoice(context, await issue_monthly_invoice(context, context.main_member, month))
        if month_offset == 0:
            await record_last_month_overage(context)
        for member in (context.main_member, *context.other_members):
            invoice = await issue_monthly_invoice(context, member, month)
            if month_offset == -1 and member.email in LATE_PAYER_EMAILS:
                invoice.status = InvoiceStatus.OVERDUE
            elif month_offset < 0:
                await pay_invoice(context, invoice)


async def issue_monthly_invoice(context: DemoContext, member: Member, month: date) -> Invoice:
    issue_date = (
        max(month, context.today - MAX_CURRENT_INVOICE_AGE) if month == context.current_month else month
    )
    request = InvoiceRequest(
        member_id=member.id,
        period_start=month,
        period_end=get_month_end(month),
        lines=[PARKING_LINE] if member is context.main_member else [],
        include_plan_fee=True,
    )
    actor = context.build_actor(context.staff_member, context.get_instant(issue_date, "00:00"))
    response = await issuing.issue_invoice(context.db, actor=actor, request=request)
    return await context.db.get_one(Invoice, response.id)
