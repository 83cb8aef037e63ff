"""Validates the cells of an import file. Runs no SQL, so it can run in a thread."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from pydantic import TypeAdapter, ValidationError

from portico.models.plan import Plan
from portico.schemas.accounts.member_import import ImportColumn, ImportErrorCode, ImportRowError
from portico.schemas.common.fields import EmailAddress, LongText, ShortText
from portico.services.accounts.member_import.amounts import parse_amount
from portico.services.accounts.member_import.dates import detect_order, parse_date
from portico.services.accounts.member_import.errors import InvalidCellError, build_row_error
from portico.services.accounts.member_import.table import read_table

BILLING_COLUMNS: tuple[ImportColumn, ...] = ("billingAddress", "taxId", "purchaseOrder", "billingEmail")
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)
NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(ShortText)
ADDRESS_ADAPTER: TypeAdapter[str] = TypeAdapter(LongText)
# A spreadsheet saves a number of 12 or more digits as 4.42079E+11.
ROUNDED_NUMBER_PATTERN = re.compile(r"\d(?:[.,]\d+)?[eE]\+\d+")


@dataclass
class ImportRow:
    row_number: int
    email: str
    name: str
    # Empty if the file names no company.
    company_cell: str
    plan: Plan | None
    opening_balance: Decimal
    phone: str | None
    start_date: date
    billing_values: dict[ImportColumn, str]
    is_existing: bool = False
    company_index: int = 0

    @property
    def company(self) -> str:
        return self.company_cell or self.name

    @property
    def plan_name(self) -> str | None:
        return self.plan.name if self.plan else None


@dataclass(frozen=True)
class ParsedFile:
    rows: list[ImportRow]
    errors: list[ImportRowError]
    ignored_columns: list[str]

    @property
    def new_rows(self) -> list[ImportRow]:
        return [row for row in self.rows if not row.is_existing]


def parse_file(
    content: bytes, *, plans: Sequence[Plan], currency: str, default_start_date: date
) -> ParsedFile:
    table = read_table(content)
    date_order = detect_order(table.get_cell(record, "startDate") for record in table.records)
    seen_emails: set[str] = set()
    parsers_by_column: dict[ImportColumn, Callable[[str], Any]] = {
        "email": lambda cell: parse_email(cell, seen_emails),
        "name": parse_name,
        "company": lambda cell: cell and parse_name(cell),
        "plan": lambda cell: find_plan(cell, plans),
        "openingBalance": lambda cell: parse_amount(cell, currency),
        "phone": parse_identifier,
        "startDate": lambda cell: parse_date(cell, date_order) if cell else default_start_date,
        "billingAddress": lambda cell: cell and validate_cell(cell, ADDRESS_ADAPTER, "invalid_address"),
        "taxId": parse_identifier,
        "purchaseOrder": parse_identifier,
        "billingEmail": lambda cell: cell and validate_cell(cell, EMAIL_ADAPTER, "invalid_email"),
    }
    rows, errors = [], list(table.errors)
    for record in table.records:
        values = {}
        for column, parse_cell in parsers_by_column.items():
            cell = table.get_cell(record, column)
            try:
                values[column] = parse_cell(cell)
            except InvalidCellError as error:
                errors.append(
                    build_row_error(error.code, row_number=record.row_number, column=column, value=cell)
                )
        if values.keys() == parsers_by_column.keys():
            rows.append(build_row(record.row_number, values))
    return ParsedFile(rows, errors, table.ignored_columns)


def build_row(row_number: int, values: dict[ImportColumn, Any]) -> ImportRow:
    return ImportRow(
        row_number=row_number,
        email=values["email"],
        name=values["name"],
        company_cell=values["company"],
        plan=values["plan"],
        opening_balance=values["openingBalance"],
        phone=values["phone"],
        start_date=values["startDate"],
        billing_values={column: values[column] for column in BILLING_COLUMNS if values[column]},
    )


def parse_email(cell: str, seen_emails: set[str]) -> str:
    """Add the address to `seen_emails`."""
    email = validate_cell(cell, EMAIL_ADAPTER, "invalid_email")
    if email in seen_emails:
        raise InvalidCellError("duplicate_email")
    seen_emails.add(email)
    return email


def parse_name(cell: str) -> str:
    return validate_cell(cell, NAME_ADAPTER, "invalid_text")


def parse_identifier(cell: str) -> str | None:
    """Parse optional text that a spreadsheet can mistake for a number."""
    if ROUNDED_NUMBER_PATTERN.fullmatch(cell):
        raise InvalidCellError("rounded_number")
    return parse_name(cell) if cell else None


def validate_cell(cell: str, adapter: TypeAdapter[str], error_code: ImportErrorCode) -> str:
    if not cell:
        raise InvalidCellError("missing_value")
    try:
        return adapter.validate_python(cell)
    except ValidationError:
        raise InvalidCellError(error_code) from None


def find_plan(cell: str, plans: Sequence[Plan]) -> Plan | None:
    """Match a plan's name, ignoring case and spacing. An empty cell means no plan."""
    if not cell:
        return None
    words = cell.casefold().split()
    matching_plans = [plan for plan in plans if plan.name.casefold().split() == words]
    if len(matching_plans) != 1:
        raise InvalidCellError("ambiguous_plan" if matching_plans else "unknown_plan")
    return matching_plans[0]
