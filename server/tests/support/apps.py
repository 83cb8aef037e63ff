from contextlib import asynccontextmanager
from uuid import uuid4

import httpx

from dev.app import build_dev_settings
from portico.app import create_app
from portico.services.auth.sessions import encode_token


@asynccontextmanager
async def open_app(database_url, adapters):
    """Yield an app with its own pool, and a client whose token has a valid signature."""
    app = create_app(build_dev_settings(database_url), adapters)
    headers = {"Authorization": f"Bearer {encode_token(uuid4(), app.state.runtime.settings.secret_key)}"}
    transport = httpx.ASGITransport(app)
    yield app, httpx.AsyncClient(transport=transport, base_url="http://portico.test", headers=headers)
    await app.state.runtime.close()
