from datetime import date

import pytest
from babel.dates import format_date
from hypothesis import given, strategies

from portico.services.accounts.member_import.dates import parse_date
from portico.services.accounts.member_import.errors import InvalidCellError


@pytest.mark.parametrize(
    "text",
    [
        *("2027-01-18", "2027/1/18", "2027. 01. 18.", "20270118"),
        *("1/18/2027", "01/18/27", "18/01/2027", "18.1.27", "18-01-2027"),
        *("18-Jan-27", "Jan. 18, 2027", "18 JANUARY 2027", "January 18th, 2027", "18th of January 2027"),
        *(
            "Monday, January 18, 2027",
            "2027-01-18 00:00:00",
            "1/18/2027 12:00 AM",
            "2027-01-18T00:00:00.000Z",
        ),
    ],
)
def test_spellings_give_same_date(text):
    assert parse_date(text, None) == date(2027, 1, 18)


def test_equal_day_and_month_are_not_ambiguous():
    assert parse_date("03/03/2027", None) == date(2027, 3, 3)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        *((text, "ambiguous_date") for text in ("03/04/2027", "3.4.27", "2/1/2027 0:00")),
        *(
            (text, "invalid_date")
            for text in ("2027-02-30", "January 2027", "Jan-27", "18/01", "46405", "1999-12-31", "soon")
        ),
    ],
)
def test_unclear_date_is_refused(text, expected_code):
    with pytest.raises(InvalidCellError) as error:
        parse_date(text, None)

    assert error.value.code == expected_code


@given(
    day=strategies.dates(date(2000, 1, 1), date(2099, 12, 31)).filter(lambda day: day.day > 12),
    locale=strategies.sampled_from(["en_US", "en_GB", "en_AU", "en_IN", "en_CA"]),
    date_format=strategies.sampled_from(["short", "medium", "long", "full"]),
)
def test_day_after_twelfth_parses_in_any_english_locale(day, locale, date_format):
    assert parse_date(format_date(day, date_format, locale=locale), None) == day
