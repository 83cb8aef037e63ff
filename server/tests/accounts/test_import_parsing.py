from datetime import date
from decimal import Decimal

import pytest
from babel.numbers import format_decimal
from hypothesis import given, strategies

from portico.models.plan import Plan
from portico.services.accounts.member_import.amounts import parse_amount
from portico.services.accounts.member_import.errors import InvalidCellError
from portico.services.accounts.member_import.rows import parse_file
from tests.support.member_import import HEADER, build_csv

PLANS = [Plan(name="Private Office"), Plan(name="Flex"), Plan(name="FLEX")]
ROW = 'jose@example.com,José Núñez,"Muñoz, Inc.",Private Office,1234.50'
TEXT = f"{HEADER}\n{ROW}\n"
SEMICOLON_TEXT = (
    "email;name;company;plan;opening balance\njose@example.com;José Núñez;Muñoz, Inc.;Private Office;1.234,50"
)
VARIANTS = {
    "plain": TEXT.encode(),
    "byte-order mark": TEXT.encode("utf-8-sig"),
    "Windows-1252": TEXT.replace("\n", "\r\n").encode("cp1252"),
    "carriage returns": TEXT.replace("\n", "\r").encode(),
    "decomposed accents": TEXT.replace("é", "e\u0301").encode(),
    "semicolons": SEMICOLON_TEXT.encode(),
    "separator hint": f"sep=;\n{SEMICOLON_TEXT}".encode(),
    "UTF-16 with tabs": SEMICOLON_TEXT.replace(";", "\t").encode("utf-16"),
    "title rows": f"Members, January\nCompany;Harbor Point\n\n{SEMICOLON_TEXT}".encode(),
    "empty rows": build_csv("", ",,,,", ROW, " , ,,,", ""),
    "repeated header": build_csv(ROW, HEADER),
    "header spelling": build_csv(ROW, header="E-Mail, Full Name ,COMPANY,Plan,Opening_Balance (USD)"),
    "reordered and extra columns": build_csv(
        '"$1,234.50",private  office,"two\nlines", "Muñoz, Inc.",José\u00a0Núñez ,JOSE@example.com',
        header="balance,plan,notes,company,name,email",
    ),
}


def parse_content(content):
    return parse_file(content, plans=PLANS, currency="USD", default_start_date=date(2027, 1, 1))


def list_errors(content):
    return [(error.row_number, error.column, error.code) for error in parse_content(content).errors]


@pytest.mark.parametrize("content", VARIANTS.values(), ids=VARIANTS)
def test_spreadsheet_variants_give_same_row(content):
    parsed_file = parse_content(content)

    assert parsed_file.errors == []
    assert [
        (row.email, row.name, row.company, row.plan, row.opening_balance) for row in parsed_file.rows
    ] == [("jose@example.com", "José Núñez", "Muñoz, Inc.", PLANS[0], Decimal("1234.50"))]


@pytest.mark.parametrize(
    ("name", "encoding"),
    [("שרה Ñ", "utf-8"), ("株式会社", "utf-8"), ("Côté Conceição Œuvre Þórður", "cp1252")],
)
def test_short_file_keeps_non_ascii_name(name, encoding):
    [row] = parse_content(f"{HEADER}\nana@example.com,{name},{name},,".encode(encoding)).rows

    assert row.name == name


def test_unknown_columns_are_listed():
    content = build_csv("jose@example.com,José,Faro,,10", header="email,name,company,plan,Saldo")

    assert parse_content(content).ignored_columns == ["Saldo"]


@pytest.mark.parametrize(
    ("row", "expected_column", "expected_code"),
    [
        ("ana,Ana,Faro,,", "email", "invalid_email"),
        ("JOSE@example.com,Ana,Faro,,", "email", "duplicate_email"),
        ("ana@example.com,,Faro,,", "name", "missing_value"),
        ("ana@example.com", "name", "missing_value"),
        (f"ana@example.com,Ana,{'x' * 201},,", "company", "invalid_text"),
        ("ana@example.com,A\x00na,Faro,,", "name", "invalid_text"),
        ("ana@example.com,Ana,Faro,Gold,", "plan", "unknown_plan"),
        ("ana@example.com,Ana,Faro,flex,", "plan", "ambiguous_plan"),
        ("ana@example.com,Ana,Faro,,-5", "openingBalance", "negative_amount"),
        ("ana@example.com,Ana,Faro,,12,50", None, "extra_cells"),
        ('ana@example.com,Ana,"Faro,,\nmaya@example.com,Maya,Fieldnote,,', None, "malformed_quotes"),
    ],
)
def test_error_has_spreadsheet_row_number(row, expected_column, expected_code):
    assert list_errors(b"Members\n" + build_csv(ROW, "", row)) == [(5, expected_column, expected_code)]


@pytest.mark.parametrize(
    ("header", "expected_error"),
    [
        ("email,name,company", (1, "plan", "missing_column")),
        ("email,name,company,plan,E-mail", (1, "email", "duplicate_column")),
    ],
)
def test_header_error_names_column(header, expected_error):
    assert list_errors(build_csv(ROW, header=header)) == [expected_error]


@given(
    amount=strategies.decimals(min_value=0, max_value="9999999.99", places=2),
    locale=strategies.sampled_from(["en_US", "de_DE", "de_CH", "pt_BR"]),
)
def test_amount_with_two_decimals_parses_in_any_locale(amount, locale):
    assert parse_amount(format_decimal(amount, "#,##0.00", locale=locale), "USD") == amount


@pytest.mark.parametrize(
    ("text", "expected_amount"),
    [
        ("", "0.00"),
        ("$ -", "0.00"),
        ("12,5", "12.50"),
        (".5", "0.50"),
        ("12.5000", "12.50"),
        ("1.2345E+03", "1234.50"),
        ("1 234", "1234.00"),
        ("1.234.567", "1234567.00"),
        ("1,23,456.00", "123456.00"),
        ("99 mxn", "99.00"),
        ("$99", "99.00"),
    ],
)
def test_amount_spellings_parse(text, expected_amount):
    assert str(parse_amount(text, "MXN")) == expected_amount


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("1.234", "ambiguous_amount"),
        ("$1,200", "ambiguous_amount"),
        ("($5.00)", "negative_amount"),
        ("-$5.00", "negative_amount"),
        ("€5", "invalid_amount"),
        ("1234.567", "invalid_amount"),
        ("1.234.50", "invalid_amount"),
        ("NaN", "invalid_amount"),
        ("9" * 40, "amount_too_large"),
    ],
)
def test_unclear_amount_is_refused(text, expected_code):
    with pytest.raises(InvalidCellError) as error:
        parse_amount(text, "USD")

    assert error.value.code == expected_code


def build_dated_csv(*start_dates):
    rows = (f"member{index}@example.com,Ana,Studio,,{text}" for index, text in enumerate(start_dates))
    return build_csv(*rows, header="email,name,company,plan,start date")


@pytest.mark.parametrize(
    ("other_text", "expected_date"), [("18/01/2027", date(2027, 3, 1)), ("1/18/27", date(2027, 1, 3))]
)
def test_another_row_decides_order_of_day_and_month(other_text, expected_date):
    parsed_file = parse_content(build_dated_csv("01/03/2027", other_text))

    assert [row.start_date for row in parsed_file.rows] == [expected_date, date(2027, 1, 18)]


@pytest.mark.parametrize(
    "other_texts", [["18/01/2027", "01/18/2027"], ["18 Jan 2027"], ["2027-01-18"], ["03/03/2027"], [""]]
)
def test_date_stays_ambiguous_unless_file_shows_one_order(other_texts):
    assert list_errors(build_dated_csv("01/03/2027", *other_texts)) == [(2, "startDate", "ambiguous_date")]
