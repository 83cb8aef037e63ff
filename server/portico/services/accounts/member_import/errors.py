from portico.core.contract import ErrorCode
from portico.core.errors import RuleError
from portico.schemas.accounts.member_import import ImportColumn, ImportErrorCode, ImportRowError
from portico.schemas.common.fields import MAX_AMOUNT, MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH

MAX_QUOTED_VALUE_LENGTH = 80

REASONS_BY_CODE: dict[ImportErrorCode, str] = {
    "missing_column": "is not in the header; add the column",
    "duplicate_column": "is in the header twice; remove one column",
    "malformed_quotes": "has an unbalanced quotation mark; close or remove it",
    "extra_cells": "is beyond the last column; quote any value that contains the delimiter",
    "missing_value": "is empty; enter a value",
    "invalid_text": f"must have at most {MAX_SHORT_TEXT_LENGTH} characters and no NUL",
    "invalid_email": "is not an e-mail address; write it as name@example.com",
    "duplicate_email": "is also in an earlier row; remove one row",
    "unknown_plan": "matches no plan; create the plan or correct the name",
    "ambiguous_plan": "matches several plans; rename one plan",
    "invalid_amount": "is not an amount in the center's currency; write it as 1234.50",
    "ambiguous_amount": "has a decimal or a thousands separator; write two decimals, as in 1234.00 or 1.23",
    "negative_amount": "is negative; clear it and add the credit to a later invoice",
    "amount_too_large": f"exceeds {MAX_AMOUNT}",
    "archived_plan": "is archived; restore the plan or name another",
    "invalid_address": f"must have at most {MAX_LONG_TEXT_LENGTH} characters and no NUL",
    "invalid_date": "is not a day, month and year from 2000 to 2099; write it as YYYY-MM-DD",
    "ambiguous_date": "can have the day or the month first; write it as YYYY-MM-DD, or name the month",
    "rounded_number": "is in scientific notation and has lost digits; format the column as text",
    "conflicting_value": "differs from an earlier row of the same company; make them equal or clear one",
    "repeated_balance": "is also in an earlier row of the same company; put the company's total in one row",
}


class FileTooLargeError(RuleError):
    code = ErrorCode.IMPORT_TOO_LARGE


class TooManyRowsError(RuleError):
    code = ErrorCode.IMPORT_TOO_MANY_ROWS


class UnreadableFileError(RuleError):
    code = ErrorCode.IMPORT_UNREADABLE


class HeaderNotFoundError(RuleError):
    code = ErrorCode.IMPORT_HEADER_NOT_FOUND


class NoRowsError(RuleError):
    code = ErrorCode.IMPORT_NO_ROWS


class InvalidRowsError(RuleError):
    code = ErrorCode.IMPORT_INVALID_ROWS


class InvalidCellError(Exception):
    def __init__(self, code: ImportErrorCode) -> None:
        self.code = code


def build_row_error(
    code: ImportErrorCode, *, row_number: int, column: ImportColumn | None = None, value: str = ""
) -> ImportRowError:
    quoted_value = value[:MAX_QUOTED_VALUE_LENGTH]
    subject: str = column or "a cell"
    if quoted_value:
        subject += f" {quoted_value!r}"
    return ImportRowError(
        row_number=row_number,
        column=column,
        value=quoted_value,
        code=code,
        message=f"row {row_number}: {subject} {REASONS_BY_CODE[code]}",
    )
