import asyncio
from contextlib import asynccontextmanager, suppress

from sqlalchemy import make_url


def add_url_parameters(database_url, **parameters):
    return make_url(database_url).update_query_dict(parameters).render_as_string(hide_password=False)


class DatabaseProxy:
    """A TCP proxy in front of the test database."""

    def __init__(self, database_url):
        self._target_url = make_url(database_url)
        self._writers = set()
        self._silent_writers = set()

    def silence_connections(self):
        """Drop all further traffic of the open connections, without closing them. New ones work."""
        self._silent_writers |= self._writers

    @asynccontextmanager
    async def run_listener(self):
        """Yield the database URL that passes through the proxy."""
        server = await asyncio.start_server(self._handle_connection, "127.0.0.1", 0)
        url = self._target_url.set(host="127.0.0.1", port=server.sockets[0].getsockname()[1])
        try:
            yield url.render_as_string(hide_password=False)
        finally:
            server.close()
            for writer in self._writers:
                writer.close()

    async def _handle_connection(self, client_reader, client_writer):
        reader, writer = await asyncio.open_connection(self._target_url.host, self._target_url.port or 5432)
        self._writers |= {client_writer, writer}
        await asyncio.gather(
            self._copy_stream(client_reader, writer), self._copy_stream(reader, client_writer)
        )

    async def _copy_stream(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(65536):
                if writer not in self._silent_writers:
                    writer.write(chunk)
        if writer not in self._silent_writers:
            writer.close()
