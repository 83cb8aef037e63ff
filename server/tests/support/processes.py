"""Runs the production commands from the checkout, as real processes or in a thread."""

import asyncio
import os
import secrets
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
from click.testing import CliRunner

from portico.cli import cli
from portico.core.settings import ProductionSettings
from tests.support.smtp import find_free_port
from tests.support.waiting import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
PROCESS_TIMEOUT_SECONDS = 90
STAFF_EMAIL = "rosa@example.com"
INIT_OPTIONS = {
    "--name": "Harbor Point",
    "--time-zone": "America/New_York",
    "--currency": "USD",
    "--tax-percent": "16",
    "--staff-email": STAFF_EMAIL,
    "--staff-name": "Rosa Marín",
}


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: asyncio.subprocess.Process

    async def kill(self):
        self.process.kill()
        await self.process.wait()


def build_init_arguments(overrides=None):
    return ["init", *(f"{option}={value}" for option, value in (INIT_OPTIONS | (overrides or {})).items())]


def build_environment(database_url, *, smtp_port):
    """Return valid production settings. The optional ones are blank, so that none is inherited."""
    return {name.upper(): "" for name in ProductionSettings.model_fields} | {
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_urlsafe(48),
        "PUBLIC_URL": "https://portico.example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_FROM": "reception@example.com",
        "SMTP_SECURITY": "none",
    }


def invoke_cli(arguments, environment, standard_input=None):
    """Run `portico <arguments>` in a thread, because a command starts its own event loop."""
    return asyncio.to_thread(
        CliRunner().invoke, cli, arguments, input=standard_input, env=environment, catch_exceptions=False
    )


@asynccontextmanager
async def start_command(arguments, environment):
    """Yield the process of `portico <arguments>`, whose output pytest captures. Terminates it on exit."""
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", "portico", *arguments, cwd=SERVER_DIRECTORY, env=os.environ | environment
    )
    try:
        yield process
    finally:
        if process.returncode is None:
            process.terminate()
        await process.wait()


async def run_command(arguments, environment):
    async with start_command(arguments, environment) as process:
        exit_code = await asyncio.wait_for(process.wait(), PROCESS_TIMEOUT_SECONDS)
    assert exit_code == 0, f"portico {arguments[0]} exited with {exit_code}"


@asynccontextmanager
async def run_server(environment, *options):
    """Yield a ServerProcess once `portico serve` answers /health."""
    port = find_free_port()
    async with start_command(["serve", f"--port={port}", *options], environment) as process:
        server = ServerProcess(f"http://127.0.0.1:{port}", process)
        async with httpx.AsyncClient(base_url=server.url) as client:
            await wait_until(lambda: is_healthy(server, client))
        yield server


async def is_healthy(server, client):
    assert server.process.returncode is None, f"portico serve exited with {server.process.returncode}"
    try:
        return (await client.get("/health")).is_success
    except httpx.TransportError:
        return False
