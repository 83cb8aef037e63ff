"""Translates a libpq connection URL for asyncpg. No error message quotes the URL, which holds a password."""

import re
from dataclasses import dataclass, field
from urllib.parse import parse_qsl, quote, urlencode

from portico.core.errors import StartupError

DEFAULT_CONNECT_TIMEOUT_SECONDS = 5
DEFAULT_APPLICATION_NAME = "portico"
MALFORMED_URL_MESSAGE = (
    "DATABASE_URL must look like postgresql://user:password@host:5432/name, "
    "with punctuation in the password percent-encoded"
)
HOST_PATTERN = r"(?:\[[\w:.%]+\]|[\w.%-]*)(?::\d{1,5})?"
# urllib rejects or misreads a password that contains any of []/?#, and quotes it in the error.
URL_PATTERN = re.compile(
    r"postgres(?:ql)?://(?:(?P<credentials>.*?)@)??"
    rf"(?P<location>{HOST_PATTERN}(?:,{HOST_PATTERN})*(?:/[^?@]*)?)(?:\?(?P<query>\w+=.*)?)?"
)
# asyncpg would send the libpq parameters below to PostgreSQL, which rejects them as unknown settings.
IGNORED_PARAMETERS = {
    "gssdelegation",
    "keepalives",
    "keepalives_count",
    "keepalives_idle",
    "keepalives_interval",
    "load_balance_hosts",
    "sslcompression",
    "sslsni",
}
# Ignoring any other value of these would drop a check that the operator asked for, or change the server.
SUPPORTED_VALUES_BY_PARAMETER = {
    "channel_binding": ("disable", "prefer"),
    "gssencmode": ("disable", "prefer"),
    "hostaddr": (),
    "require_auth": (),
    "requirepeer": (),
    "requiressl": ("0",),
    "sslcertmode": ("allow",),
    "sslcrldir": (),
}


@dataclass(frozen=True)
class ConnectionOptions:
    dsn: str = field(repr=False)
    parameters: dict[str, str] = field(repr=False)
    connect_timeout_seconds: int


def parse_database_url(database_url: str) -> ConnectionOptions:
    """Raise StartupError for a malformed URL or an unsupported parameter."""
    match = URL_PATTERN.fullmatch(database_url.strip())
    if match is None:
        raise StartupError(MALFORMED_URL_MESSAGE)
    parameters = filter_parameters(dict(parse_qsl(match["query"] or "")))
    parameters.setdefault(
        "application_name", parameters.pop("fallback_application_name", DEFAULT_APPLICATION_NAME)
    )
    connect_timeout = parameters.pop("connect_timeout", "0")
    if not connect_timeout.isdecimal():
        raise StartupError("connect_timeout in DATABASE_URL must be a whole number of seconds")
    credentials = quote(match["credentials"] or "", safe=":%")
    return ConnectionOptions(
        dsn=f"postgresql://{credentials}@{match['location']}?{urlencode(parameters)}",
        parameters=parameters,
        connect_timeout_seconds=int(connect_timeout) or DEFAULT_CONNECT_TIMEOUT_SECONDS,
    )


def filter_parameters(parameters: dict[str, str]) -> dict[str, str]:
    for name, supported_values in SUPPORTED_VALUES_BY_PARAMETER.items():
        if name in parameters and parameters[name] not in supported_values:
            remedy = f"set it to {' or '.join(supported_values)}" if supported_values else "remove it"
            raise StartupError(f"The database driver cannot apply {name} in DATABASE_URL; {remedy}")
    libpq_names = IGNORED_PARAMETERS | SUPPORTED_VALUES_BY_PARAMETER.keys()
    return {name: value for name, value in parameters.items() if name not in libpq_names}
