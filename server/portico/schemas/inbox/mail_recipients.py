from datetime import date

from pydantic import Field

from portico.models.mail_instruction import StandingAction
from portico.schemas.common.base import ResponseSchema
from portico.schemas.common.company_summary import CompanySummary
from portico.schemas.common.member_summary import MemberSummary


class MailRecipient(MemberSummary):
    office_number: str | None
    notifications_enabled: bool
    standing_mail_action: StandingAction
    last_day: date | None
    has_left: bool = Field(description="Deactivated or past `lastDay`, so no mail can be logged.")


class CompanyMailRecipient(CompanySummary):
    contact: MailRecipient = Field(description="The first billing contact who has not left.")


class MailRecipients(ResponseSchema):
    members: list[MailRecipient]
    companies: list[CompanyMailRecipient]


class RecentSenders(ResponseSchema):
    senders: list[str]
