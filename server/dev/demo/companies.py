import csv
from datetime import datetime
from pathlib import Path

from dev.demo.context import LEAVER_EMAIL, DemoContext
from portico.core.dates import add_months, get_month_end
from portico.schemas.accounts.companies import CompanyUpdate
from portico.schemas.usage.charges import PendingItemRequest, SubscriptionRequest
from portico.services.accounts.companies import company_updates
from portico.services.usage import company_charges

COMPANIES_CSV = (Path(__file__).parent / "companies.csv").read_text(encoding="utf-8")
SECOND_CONTACT_EMAIL = "tessa@keelcapital.example"
# Company, description, quantity, unit price, and the offset of the last month from the current one.
MONTHLY_ITEMS = (
    ("Northlight Consulting", "Parking", 1, "30.00", None),
    ("Keel Capital", "Parking", 2, "30.00", None),
    ("Osei Law", "Filing cabinet", 3, "12.00", None),
    ("Fieldnote", "Start-up discount", 1, "-47.00", 2),
    ("Kite Labs", "Phone answering", 1, "45.00", None),
    ("Marlowe PR", "Phone answering", 1, "45.00", None),
    ("Verbatim Translations", "Lobby listing", 1, "15.00", None),
)
LEAVER_LAST_DAY = 10


async def seed_companies(context: DemoContext) -> None:
    for row in csv.DictReader(COMPANIES_CSV.splitlines(keepends=True)):
        for field_name, value in row.items():
            setattr(context.companies_by_name[row["name"]], field_name, value or None)
    context.members_by_email[SECOND_CONTACT_EMAIL].is_billing_contact = True
    await create_monthly_items(context)


async def create_monthly_items(context: DemoContext) -> None:
    month = context.current_month
    start_date = context.first_month
    actor = context.build_actor(context.staff_member, context.get_instant(start_date, "00:00"))
    for company_name, description, quantity, unit_price, end_offset in MONTHLY_ITEMS:
        request = SubscriptionRequest(
            description=description,
            quantity=quantity,
            unit_price=unit_price,
            start_date=start_date,
            end_date=None if end_offset is None else get_month_end(add_months(month, end_offset)),
        )
        await company_charges.create_monthly_item(
            context.db, actor=actor, company_id=context.companies_by_name[company_name].id, request=request
        )


async def add_pending_item(
    context: DemoContext, company_name: str, request: PendingItemRequest, now: datetime
) -> None:
    await company_charges.create_pending_item(
        context.db,
        actor=context.build_actor(context.staff_member, now),
        company_id=context.companies_by_name[company_name].id,
        request=request,
    )


async def set_leaver_end_date(context: DemoContext) -> None:
    """End a company within last month, which it has paid, so that this month's run issues a credit note."""
    end_date = add_months(context.current_month, -1).replace(day=LEAVER_LAST_DAY)
    await company_updates.update_company(
        context.db,
        actor=context.build_actor(context.staff_member, context.get_instant(end_date, "16:00")),
        company_id=context.members_by_email[LEAVER_EMAIL].company_id,
        request=CompanyUpdate(end_date=end_date),
    )
