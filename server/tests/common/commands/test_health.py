import httpx

from dev import databases
from dev.app import build_dev_settings
from portico.app import create_app


async def test_health_is_503_once_database_is_gone(environment, runtime):
    database_url = environment["DATABASE_URL"]
    app = create_app(build_dev_settings(database_url), runtime.adapters)
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://portico.test")
    assert (await client.get("/health")).json() == {"status": "ok"}

    await databases.drop_database(database_url)

    # The first request finds a closed connection in the pool; the second fails to open one.
    assert [(await client.get("/health")).status_code for _ in range(2)] == [503, 503]
