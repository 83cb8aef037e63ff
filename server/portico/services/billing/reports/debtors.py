"""What is owed today, by the days since each open invoice's due date."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import ZERO
from portico.core.pagination import fetch_page
from portico.models.company import Company
from portico.models.invoice import IS_OPEN, Invoice
from portico.models.member import Member
from portico.models.payment import HAS_PENDING_PAYMENT
from portico.schemas.billing.reports import AgeAmount, DebtAge, DebtorPage
from portico.services.billing.invoices.reminders import HAS_OPEN_TICKET
from portico.services.billing.reports.totals import fetch_totals
from portico.services.common.actor import Actor

MAX_DAYS_LATE = {DebtAge.NOT_DUE: 0, DebtAge.UP_TO_30_DAYS: 30, DebtAge.UP_TO_60_DAYS: 60}
# Prefers a billing contact. A deleted account has no phone number.
SELECT_CONTACT_PHONE = (
    select(Member.phone)
    .where(Member.company_id == Company.id, Member.phone.is_not(None))
    .order_by(~Member.active, ~Member.is_billing_contact, Member.sort_name, Member.id)
    .limit(1)
)


def select_age(today: date) -> ColumnElement[str]:
    return case(
        *(
            (Invoice.due_date >= today - timedelta(days=day_count), age.value)
            for age, day_count in MAX_DAYS_LATE.items()
        ),
        else_=DebtAge.OVER_60_DAYS.value,
    )


async def list_owed_amounts(db: AsyncSession, *, today: date) -> list[AgeAmount]:
    statement = (
        select(select_age(today).label("age"), func.sum(Invoice.balance)).where(IS_OPEN).group_by("age")
    )
    amounts = dict((await db.execute(statement)).all())
    return [AgeAmount(age=age, amount=amounts.get(age, ZERO)) for age in DebtAge]


async def list_debtors(
    db: AsyncSession, *, actor: Actor, age: DebtAge | None, cursor: str | None
) -> DebtorPage:
    """List companies by their oldest due date. With `age`, a row covers only the invoices of that age."""
    conditions = [IS_OPEN, select_age(actor.today) == age.value] if age else [IS_OPEN]
    is_late = Invoice.due_date < actor.today
    debts = (
        select(
            Invoice.company_id,
            func.sum(Invoice.balance).label("amount"),
            func.sum(case((is_late, Invoice.balance), else_=ZERO)).label("overdue_amount"),
            func.count().label("invoice_count"),
            func.min(Invoice.due_date).label("due_date"),
            func.max(Invoice.reminded_on).label("reminded_on"),
        )
        .where(*conditions)
        .group_by(Invoice.company_id)
        .subquery()
    )
    select_invoices = select(Invoice.id).where(Invoice.company_id == Company.id, *conditions)
    select_remindable_invoices = select_invoices.where(
        is_late,
        Invoice.reminded_on.is_distinct_from(actor.today),
        ~HAS_PENDING_PAYMENT,
    )
    statement = select(
        debts,
        Company.id,
        Company.name,
        SELECT_CONTACT_PHONE.label("contact_phone"),
        SELECT_CONTACT_PHONE.with_only_columns(Member.name).label("contact_name"),
        select_invoices.where(HAS_PENDING_PAYMENT).exists().label("has_pending_payment"),
        select_invoices.where(HAS_OPEN_TICKET).exists().label("has_open_ticket"),
        select_remindable_invoices.exists().label("is_remindable"),
    ).join_from(debts, Company, Company.id == debts.c.company_id)
    sort_key = (debts.c.due_date, Company.sort_name, Company.id)
    page = await fetch_page(db, statement, sort_key=sort_key, cursor=cursor, descending=False)
    return DebtorPage(**vars(page), **await fetch_totals(db, debts))
