from urllib.parse import unquote, urlsplit

import pytest

from portico.core.database import open_connection
from portico.core.database_url import parse_database_url
from portico.core.errors import StartupError
from tests.support.database_proxy import add_url_parameters
from tests.support.smtp import find_free_port


async def test_libpq_parameters_are_accepted(database_url):
    url = add_url_parameters(
        database_url,
        connect_timeout="10",
        channel_binding="prefer",
        gssencmode="disable",
        keepalives_idle="30",
        tcp_user_timeout="30000",
        fallback_application_name="center",
        options="-c work_mem=5MB",
    )

    async with open_connection(url) as connection:
        assert await connection.fetchval("SHOW work_mem") == "5MB"
    assert parse_database_url(url).connect_timeout_seconds == 10


@pytest.mark.parametrize(
    ("name", "value"), [("channel_binding", "require"), ("require_auth", "md5"), ("connect_timeout", "ten")]
)
def test_unsupported_parameter_is_named(name, value):
    with pytest.raises(StartupError, match=name):
        parse_database_url(f"postgresql://localhost/portico?{name}={value}")


@pytest.mark.parametrize("password", ["se[cr]et", "se/cr#et", "se?cr:et", "se@cret", "12/34", "se%40cret"])
def test_password_with_punctuation_is_preserved(password):
    url = urlsplit(parse_database_url(f"postgresql://portico:{password}@localhost:5432/portico").dsn)

    assert (unquote(url.password), url.hostname, url.path) == (unquote(password), "localhost", "/portico")


@pytest.mark.parametrize("location", ["[::1]:5432/portico", "first:5432,second:5433/portico", "/portico"])
def test_host_forms_are_preserved(location):
    assert f"@{location}?" in parse_database_url(f"postgres://{location}").dsn


@pytest.mark.parametrize("suffix", ["@127.0.0.1:{port}/portico", "@127.0.0.1:port/portico", "/portico"])
@pytest.mark.parametrize("password", ["xq[zj]vk", "xq@zj/vk"])
async def test_error_holds_no_part_of_password(password, suffix):
    with pytest.raises(StartupError) as error:
        async with open_connection(f"postgresql://portico:{password}{suffix.format(port=find_free_port())}"):
            pass

    assert [part for part in ("xq", "zj", "vk") if part in str(error.value)] == []
