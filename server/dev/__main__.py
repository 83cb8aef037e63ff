"""The dev entry: the real application, with stand-ins for e-mail, Google and the payment gateway."""

import asyncio
from datetime import datetime
from pathlib import Path

import click
import uvicorn

from dev import databases
from dev.app import create_dev_app
from dev.clock import create_shifted_clock
from dev.demo import seed_demo_center
from portico.core.clock import Clock, get_system_time
from portico.core.errors import StartupError

# Holds the fake gateway's charges, in one file per database.
CHARGES_DIRECTORY = Path(__file__).parent / ".charges"


async def prepare_demo_database(
    database_url: str, clock: Clock, charges_path: Path, public_url: str, *, reset: bool
) -> None:
    charges_path.parent.mkdir(exist_ok=True)
    if reset:
        await databases.drop_database(database_url)
        await asyncio.to_thread(charges_path.unlink, missing_ok=True)
    await databases.prepare_database(database_url)
    runtime = create_dev_app(database_url, clock, charges_path, public_url).state.runtime
    await seed_demo_center(runtime)
    await runtime.close()


@click.command()
@click.option("--host", default="0.0.0.0", help="The default lets a phone on the local network connect.")
@click.option("--port", default=8000)
@click.option("--public-host", default="localhost", help="The host in links to this server.")
@click.option("--database-name", help="Use this database on the server of DATABASE_URL.")
@click.option("--reset", is_flag=True, help="Recreate the demo center.")
@click.option("--start-time", type=datetime.fromisoformat, help="Start the clock at this ISO 8601 instant.")
def main(
    host: str,
    port: int,
    public_host: str,
    database_name: str | None,
    reset: bool,
    start_time: datetime | None,
) -> None:
    database_url = databases.get_database_url(database_name)
    clock = create_shifted_clock(start_time) if start_time else get_system_time
    public_url = f"http://{public_host}:{port}"
    try:
        charges_path = CHARGES_DIRECTORY / f"{databases.get_database_name(database_url)}.jsonl"
        asyncio.run(prepare_demo_database(database_url, clock, charges_path, public_url, reset=reset))
    except StartupError as error:
        raise click.ClickException(str(error)) from None
    app = create_dev_app(database_url, clock, charges_path, public_url)
    uvicorn.run(app, host=host, port=port, log_level="warning")


if __name__ == "__main__":
    main()
