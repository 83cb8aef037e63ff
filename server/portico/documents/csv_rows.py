import csv
import re
from collections.abc import Iterable
from io import StringIO

# Where the list separator is a semicolon, a spreadsheet also starts a cell after one or after a line break.
FORMULA_START_PATTERN = re.compile(r"(^|[;\t\r\n])(?= *\"*[=+\-@])")
ESCAPED_FORMULA_PATTERN = re.compile(r"(^|[;\t\r\n])'(?= *\"*[=+\-@])")


def encode_rows(rows: Iterable[Iterable[object]]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows(map(escape_formula, row) for row in rows)
    return output.getvalue().encode()


def escape_formula(value: object) -> object:
    """Put an apostrophe before text that a spreadsheet would evaluate. Leave numbers unchanged."""
    return FORMULA_START_PATTERN.sub(r"\1'", value) if isinstance(value, str) else value


def unescape_formula(text: str) -> str:
    """Remove the apostrophes that escape_formula adds."""
    return ESCAPED_FORMULA_PATTERN.sub(r"\1", text)
