import click
import uvicorn

from portico.core.settings import DatabaseSettings
from portico.migrations import upgrade_database


@click.group()
def cli() -> None:
    """Run a Portico server. Settings come from environment variables."""


@cli.command()
def migrate() -> None:
    """Apply pending database migrations."""
    upgrade_database(DatabaseSettings().database_url)


@cli.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
def serve(host: str, port: int) -> None:
    """Serve the API."""
    uvicorn.run("portico.main:create_production_app", factory=True, host=host, port=port)
