"""Divides the new rows of an import into companies. No row joins a company that already exists."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from decimal import Decimal

from portico.core.money import ZERO
from portico.schemas.accounts.member_import import ImportColumn, ImportRowError
from portico.services.accounts.member_import.errors import build_row_error
from portico.services.accounts.member_import.rows import ImportRow


@dataclass(frozen=True)
class CompanyGroup:
    # The first row is the billing contact.
    rows: list[ImportRow] = field(default_factory=list)

    @property
    def opening_balance(self) -> Decimal:
        return sum((row.opening_balance for row in self.rows), ZERO)

    def find_billing_value(self, column: ImportColumn) -> str | None:
        return next((row.billing_values[column] for row in self.rows if column in row.billing_values), None)


def group_rows(rows: Sequence[ImportRow], *, group_by_company: bool) -> list[CompanyGroup]:
    """Set each row's `company_index` to the index of its company's first row, and group the new rows."""
    indexes_by_name: dict[str, int] = {}
    groups: dict[int, CompanyGroup] = {}
    for index, row in enumerate(rows):
        row.company_index = index
        if row.is_existing:
            continue
        if group_by_company and row.company_cell:
            row.company_index = indexes_by_name.setdefault(row.company_cell.casefold(), index)
        groups.setdefault(row.company_index, CompanyGroup()).rows.append(row)
    return list(groups.values())


def find_conflicting_values(group: CompanyGroup) -> Iterator[ImportRowError]:
    """Compare the billing values without their case and spacing. An empty cell conflicts with nothing."""
    words_by_column: dict[ImportColumn, list[str]] = {}
    for row in group.rows:
        for column, value in row.billing_values.items():
            words = value.casefold().split()
            if words_by_column.setdefault(column, words) != words:
                yield build_row_error(
                    "conflicting_value", row_number=row.row_number, column=column, value=value
                )


def find_repeated_balances(group: CompanyGroup) -> Iterator[ImportRowError]:
    """Refuse equal balances, which can be each person's or the company's copied into every row."""
    seen_balances = set()
    for row in group.rows:
        balance = row.opening_balance
        if balance and balance in seen_balances:
            yield build_row_error(
                "repeated_balance", row_number=row.row_number, column="openingBalance", value=str(balance)
            )
        seen_balances.add(balance)
