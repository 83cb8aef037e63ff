from datetime import date
from typing import Literal

from portico.schemas.common.base import ResponseSchema
from portico.schemas.common.fields import Money

ImportColumn = Literal[
    "email",
    "name",
    "company",
    "plan",
    "openingBalance",
    "phone",
    "startDate",
    "billingAddress",
    "taxId",
    "purchaseOrder",
    "billingEmail",
]
StartMonth = Literal["current", "next"]
ImportErrorCode = Literal[
    "missing_column",
    "duplicate_column",
    "malformed_quotes",
    "extra_cells",
    "missing_value",
    "invalid_text",
    "invalid_email",
    "duplicate_email",
    "unknown_plan",
    "ambiguous_plan",
    "invalid_amount",
    "ambiguous_amount",
    "negative_amount",
    "amount_too_large",
    "archived_plan",
    "invalid_address",
    "invalid_date",
    "ambiguous_date",
    "rounded_number",
    "conflicting_value",
    "repeated_balance",
]


class ImportRowError(ResponseSchema):
    # As a spreadsheet numbers it: title, header and empty rows count.
    row_number: int
    # Null for an error in the row as a whole.
    column: ImportColumn | None
    value: str
    code: ImportErrorCode
    message: str


class ImportRowResponse(ResponseSchema):
    row_number: int
    email: str
    name: str
    company: str
    # Equal for the rows that become one company.
    company_index: int
    phone: str | None
    plan_name: str | None
    start_date: date
    opening_balance: Money
    # The address is or was a member's, so the row is skipped.
    is_existing: bool


class ImportSummary(ResponseSchema):
    new_member_count: int
    existing_member_count: int
    # The companies that the import creates.
    company_count: int
    opening_balance_count: int
    opening_balance_total: Money


class ImportPreview(ImportSummary):
    # The valid rows.
    rows: list[ImportRowResponse]
    ignored_columns: list[str]
    error_count: int
    # The first errors, in row order.
    errors: list[ImportRowError]
