"""Reads a CSV file, as spreadsheets save it, into cells by column."""

import csv
import io
import math
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import partial
from itertools import islice

from charset_normalizer import from_bytes

from portico.documents.csv_rows import unescape_formula
from portico.schemas.accounts.member_import import ImportColumn, ImportRowError
from portico.services.accounts.member_import import errors

MAX_FILE_BYTES = 2 * 1024 * 1024
MAX_ROW_COUNT = 5000
MAX_HEADER_ROW_NUMBER = 50
DELIMITERS = ",;\t|"
# Normalized titles, the preferred one first.
TITLES_BY_COLUMN: dict[ImportColumn, tuple[str, ...]] = {
    "email": ("email", "emailaddress"),
    "name": ("fullname", "name", "membername"),
    "company": ("company", "companyname", "organization", "organisation"),
    "plan": ("plan", "planname", "membership"),
    "openingBalance": ("openingbalance", "balance", "balancedue"),
    "phone": ("phone", "phonenumber", "telephone", "tel", "mobile"),
    "startDate": ("startdate", "planstartdate", "start"),
    "billingAddress": ("billingaddress", "invoiceaddress", "companyaddress"),
    "taxId": ("taxid", "taxnumber", "vatid", "vatnumber"),
    "purchaseOrder": ("purchaseorder", "purchaseordernumber", "ponumber", "po"),
    "billingEmail": ("billingemail", "billingemailaddress", "invoiceemail"),
}
REQUIRED_COLUMNS = ("email", "name", "company", "plan")
MULTILINE_COLUMNS = ("billingAddress",)


@dataclass(frozen=True)
class Record:
    row_number: int
    cells: list[str]


@dataclass
class Table:
    indexes_by_column: dict[ImportColumn, int] = field(default_factory=dict)
    ignored_columns: list[str] = field(default_factory=list)
    records: list[Record] = field(default_factory=list)
    errors: list[ImportRowError] = field(default_factory=list)

    def get_cell(self, record: Record, column: ImportColumn) -> str:
        index = self.indexes_by_column.get(column)
        cell = record.cells[index] if index is not None and index < len(record.cells) else ""
        return cell if column in MULTILINE_COLUMNS else join_lines(cell)


def read_table(content: bytes) -> Table:
    """Raise for a file that is unusable as a whole; errors that have a row are in `Table.errors`."""
    text = decode_content(content)
    delimiter, header = find_header(text)
    table = map_columns(header)
    if table.errors:
        return table
    row_number = 0
    try:
        # Without `strict`, an unclosed quotation mark would merge the following rows into one cell.
        for record in read_records(text, delimiter, strict=True):
            row_number = record.row_number
            if row_number > header.row_number:
                add_record(table, record, header)
    except csv.Error:
        table.errors.append(errors.build_row_error("malformed_quotes", row_number=row_number + 1))
    if not table.records and not table.errors:
        raise errors.NoRowsError(f"file has no rows below the header in row {header.row_number}")
    return table


def decode_content(content: bytes) -> str:
    if len(content) > MAX_FILE_BYTES:
        raise errors.FileTooLargeError(f"file exceeds the limit of {MAX_FILE_BYTES} bytes")
    # Takes the first of these encodings in which the file is valid; statistics misjudge a list of names.
    match = from_bytes(
        content, steps=1, chunk_size=1, threshold=math.inf, cp_isolation=["utf_8", "utf_16", "cp1252"]
    ).best()
    if match is None:
        raise errors.UnreadableFileError(
            "file is not UTF-8, UTF-16 or Windows-1252 text; save it as CSV UTF-8"
        )
    return str(match)


def read_records(text: str, delimiter: str, *, strict: bool) -> Iterator[Record]:
    lines = io.StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)
    for row_number, cells in enumerate(reader, start=1):
        yield Record(row_number, [normalize_cell(cell) for cell in cells])


def normalize_cell(cell: str) -> str:
    """Collapse the whitespace of each line, and drop empty lines."""
    lines = (" ".join(line.split()) for line in unescape_formula(cell).splitlines())
    return unicodedata.normalize("NFC", "\n".join(filter(None, lines)))


def join_lines(cell: str) -> str:
    return cell.replace("\n", " ")


def find_header(text: str) -> tuple[str, Record]:
    """Return the delimiter and the first row that together name the most columns."""
    # No cell of this prefix can exceed the reader's size limit.
    prefix = text[: csv.field_size_limit()]
    candidates = [
        (delimiter, record)
        for delimiter in DELIMITERS
        for record in islice(read_records(prefix, delimiter, strict=False), MAX_HEADER_ROW_NUMBER)
        if count_known_columns(record)
    ]
    if not candidates:
        raise errors.HeaderNotFoundError("file has no header row; expected email, name, company and plan")
    return max(candidates, key=lambda candidate: count_known_columns(candidate[1]))


def normalize_title(title: str) -> str:
    """Drop case, punctuation and a parenthesized note: "Opening_Balance (USD)" becomes "openingbalance"."""
    return re.sub(r"\([^()]*\)|[\W_]", "", title.casefold())


def count_known_columns(record: Record) -> int:
    titles = set(map(normalize_title, record.cells))
    return sum(not titles.isdisjoint(known_titles) for known_titles in TITLES_BY_COLUMN.values())


def map_columns(header: Record) -> Table:
    table = Table()
    build_error = partial(errors.build_row_error, row_number=header.row_number)
    titles = [normalize_title(cell) for cell in header.cells]
    for column, known_titles in TITLES_BY_COLUMN.items():
        title = next((title for title in known_titles if title in titles), None)
        if title and titles.count(title) == 1:
            table.indexes_by_column[column] = titles.index(title)
        elif title:
            table.errors.append(build_error("duplicate_column", column=column))
        elif column in REQUIRED_COLUMNS:
            table.errors.append(build_error("missing_column", column=column))
    used_indexes = table.indexes_by_column.values()
    table.ignored_columns = [
        join_lines(cell) for index, cell in enumerate(header.cells) if cell and index not in used_indexes
    ]
    return table


def add_record(table: Table, record: Record, header: Record) -> None:
    """Skip an empty row and a repeated header."""
    if not any(record.cells) or record.cells == header.cells:
        return
    if len(table.records) + len(table.errors) == MAX_ROW_COUNT:
        raise errors.TooManyRowsError(f"file exceeds the limit of {MAX_ROW_COUNT} rows")
    if extra_cell := next(filter(None, record.cells[len(header.cells) :]), None):
        table.errors.append(
            errors.build_row_error("extra_cells", row_number=record.row_number, value=extra_cell)
        )
    else:
        table.records.append(record)
