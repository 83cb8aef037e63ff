"""The time zones and currencies that a center can choose."""

from functools import cache
from zoneinfo import available_timezones

from babel import Locale
from babel.numbers import get_territory_currencies

TIME_ZONE_AREAS = (
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
)


@cache
def list_time_zones() -> list[str]:
    """Omit fixed offsets such as EST and Etc/GMT+5, which ignore daylight saving time."""
    return [*sorted(name for name in available_timezones() if name.startswith(TIME_ZONE_AREAS)), "UTC"]


@cache
def get_currency_names() -> dict[str, str]:
    """Map the ISO 4217 code of each currency in circulation to its English name."""
    locale = Locale("en")
    codes = {code for territory in locale.territories for code in get_territory_currencies(str(territory))}
    return {code: locale.currencies.get(code, code) for code in sorted(codes)}
