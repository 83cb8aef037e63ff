from portico.schemas.accounts.companies import CompanyRow
from portico.schemas.accounts.members import DeskMemberPage
from portico.schemas.billing.desk_invoices import DeskInvoicePage
from portico.schemas.common.base import Page, ResponseSchema
from portico.schemas.common.fields import BillingOnly


class CompanyRowPage(Page[CompanyRow]):
    pass


class DeskSearchResults(ResponseSchema):
    """The first page of each list. A `nextCursor` continues on that list's own route."""

    members: DeskMemberPage
    companies: CompanyRowPage
    invoices: BillingOnly[DeskInvoicePage]
