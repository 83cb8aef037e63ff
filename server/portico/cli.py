import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

import click
import uvicorn
from pydantic import TypeAdapter, ValidationError, validate_email

from portico import __version__, installation
from portico.adapters.email import EmailDeliveryError
from portico.adapters.smtp import SmtpEmailSender
from portico.core.errors import StartupError
from portico.core.settings import DatabaseSettings, ProductionSettings, load_settings
from portico.documents.branding import Branding
from portico.documents.emails import render_email
from portico.main import create_production_app
from portico.models.center import Center
from portico.schemas.accounts.center import CenterSetup
from portico.schemas.common.fields import EmailAddress, ShortText

SHUTDOWN_TIMEOUT_SECONDS = 15
# Uvicorn's default of 5 seconds kills a worker that is still importing on a busy machine.
WORKER_HEALTH_TIMEOUT_SECONDS = 30


@contextmanager
def report_startup_error() -> Iterator[None]:
    """Print a StartupError as one line and exit with status 1."""
    try:
        yield
    except StartupError as error:
        raise click.ClickException(" ".join(str(error).split())) from None


def parse_argument(name: str, value: str, adapter: TypeAdapter[str]) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise StartupError(f"{name}={value!r} is invalid: {error.errors()[0]['msg']}") from None


@click.group()
@click.version_option(__version__)
def cli() -> None:
    """Run a Portico server. Settings come from environment variables."""


@cli.command("migrate")
@report_startup_error()
def migrate_database() -> None:
    """Create or upgrade the database tables."""
    asyncio.run(installation.migrate_database(load_settings(DatabaseSettings).database_url))
    click.echo("The database is up to date.")


@cli.command("init")
@click.option("--name", required=True, help="Name of the center.")
@click.option("--time-zone", required=True, help="IANA time zone, such as America/New_York.")
@click.option("--currency", required=True, help="ISO 4217 code, such as USD.")
@click.option("--tax-percent", required=True, help="Tax added to invoices, from 0 to 100.")
@click.option("--staff-email", required=True, help="Sign-in address of the first staff account.")
@click.option("--staff-name", required=True, help="Name on the first staff account.")
@report_startup_error()
def initialize_center(**options: str) -> None:
    """Create the center and its first staff account."""
    try:
        setup = CenterSetup.model_validate(options)
    except ValidationError as error:
        detail = error.errors()[0]
        option_name = str(detail["loc"][0]).replace("_", "-")
        raise StartupError(f"--{option_name}={detail['input']!r} is invalid: {detail['msg']}") from None
    asyncio.run(installation.initialize_center(load_settings(DatabaseSettings).database_url, setup))
    click.echo(f"Created {setup.name}. Run `portico serve`, then sign in to the app as {setup.staff_email}.")


@cli.command("grant-admin")
@click.argument("address")
@click.option("--name", help="Name on a new account. Defaults to the part of ADDRESS before the @.")
@report_startup_error()
def grant_admin(address: str, name: str | None) -> None:
    """Make ADDRESS an active staff account, creating it if there is none."""
    email = parse_argument("ADDRESS", address, TypeAdapter(EmailAddress))
    name = parse_argument("--name", name or email.partition("@")[0], TypeAdapter(ShortText))
    runtime = create_production_app().state.runtime
    is_created = asyncio.run(installation.grant_admin(runtime, email=email, name=name))
    click.echo(f"{'Created' if is_created else 'Updated'} the account of {email}. It can sign in as staff.")


@cli.command("delete-account")
@click.argument("address")
@click.confirmation_option(prompt="Deleting an account cannot be undone. Continue?")
@report_startup_error()
def delete_account(address: str) -> None:
    """Delete the account of ADDRESS, as its owner would in the app."""
    email = parse_argument("ADDRESS", address, TypeAdapter(EmailAddress))
    asyncio.run(installation.delete_account(create_production_app().state.runtime, email=email))
    click.echo(f"Deleted the account of {email}.")


@cli.command("send-test-email")
@click.argument("recipient")
@report_startup_error()
def send_test_email(recipient: str) -> None:
    """Send a message to RECIPIENT, or name the SMTP setting that prevents it."""
    try:
        _, address = validate_email(recipient)
    except ValueError as error:
        raise StartupError(f"RECIPIENT={recipient!r} is invalid: {error}") from None
    settings = load_settings(ProductionSettings)
    # The center's own branding would make the command depend on the database.
    email = render_email(
        Branding(Center(name="Portico")),
        recipient=address,
        subject="Portico test message",
        body=f"Portico at {settings.public_url} can send e-mail.",
    )
    try:
        asyncio.run(SmtpEmailSender(settings).send(email))
    except EmailDeliveryError as error:
        raise StartupError(str(error)) from None
    click.echo(f"{settings.smtp_host} accepted a message for {address}. Check that it arrives.")


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True, help="Address to listen on.")
@click.option("--port", default=8000, show_default=True, type=click.IntRange(1, 65535))
@click.option(
    "--workers", default=1, show_default=True, type=click.IntRange(1), help="Above 1, requires REDIS_URL."
)
@report_startup_error()
def serve_api(host: str, port: int, workers: int) -> None:
    """Check the settings and the database, then serve the API."""
    settings = load_settings(ProductionSettings)
    if workers > 1 and settings.redis_url is None:
        raise StartupError(
            f"--workers={workers} requires REDIS_URL: "
            "without it, a socket event reaches only the clients of the worker that sent it"
        )
    installation.load_payment_gateway(settings.payment_gateway)
    asyncio.run(installation.check_database_ready(settings.database_url))
    uvicorn.run(
        "portico.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_TIMEOUT_SECONDS,
        # Events are small, and compression keeps two zlib streams in memory per socket.
        ws_per_message_deflate=False,
    )
