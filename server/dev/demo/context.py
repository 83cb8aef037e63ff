from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import add_months
from portico.models.center import Center
from portico.models.company import Company
from portico.models.member import Member
from portico.services.common import members
from portico.services.common.actor import Actor

MAIN_MEMBER_EMAIL = "ana@northlight.example"
NEW_MEMBER_EMAIL = "noah@brightwell.example"
COLLEAGUE_EMAIL = "leo@northlight.example"
LEAVER_EMAIL = "wren@halloran.example"
STAFF_EMAIL = "rosa@harborpoint.example"
HISTORY_MONTH_COUNT = 6


@dataclass
class DemoContext:
    db: AsyncSession
    center: Center
    now: datetime
    members_by_email: dict[str, Member] = field(default_factory=dict)
    companies_by_name: dict[str, Company] = field(default_factory=dict)
    random: Random = field(default_factory=lambda: Random(7))

    @property
    def today(self) -> date:
        return self.center.get_date(self.now)

    @property
    def current_month(self) -> date:
        return self.center.get_month(self.now)

    @property
    def first_month(self) -> date:
        return add_months(self.current_month, 1 - HISTORY_MONTH_COUNT)

    @property
    def main_member(self) -> Member:
        return self.members_by_email[MAIN_MEMBER_EMAIL]

    @property
    def staff_member(self) -> Member:
        return self.members_by_email[STAFF_EMAIL]

    @property
    def other_members(self) -> list[Member]:
        """Return the billing contacts on a plan who are not demo logins and have not left."""
        excluded_emails = (MAIN_MEMBER_EMAIL, NEW_MEMBER_EMAIL, LEAVER_EMAIL)
        return [
            member
            for member in self.members_by_email.values()
            if member.plan_id and member.is_billing_contact and member.email not in excluded_emails
        ]

    def get_instant(self, day: date, wall_time: str) -> datetime:
        return datetime.combine(day, time.fromisoformat(wall_time), self.center.zone)

    def get_recent_instant(self, age: timedelta) -> datetime:
        """Return the instant `age` ago, or the start of the current month if that is later."""
        return max(self.get_instant(self.current_month, "00:00"), self.now - age)

    async def add_member(self, member: Member, *, company_name: str) -> None:
        """Make the first member of each company its billing contact."""
        if company := self.companies_by_name.get(company_name):
            members.join_company(member, company)
        else:
            self.companies_by_name[company_name] = members.start_company(member, name=company_name)
            self.db.add(self.companies_by_name[company_name])
            await self.db.flush()
        self.db.add(member)
        await self.db.flush()

    def build_actor(self, member: Member, now: datetime) -> Actor:
        return Actor(member=member, session_id=uuid4(), center=self.center, now=now)
