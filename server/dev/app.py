from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.console_email import ConsoleEmailSender
from dev.console_push import ConsolePushSender
from dev.fake_bank import register_challenge_routes
from dev.fake_gateway import FakePaymentGateway
from dev.fake_google import FakeGoogleVerifier
from portico.adapters import Adapters
from portico.app import create_app
from portico.core.clock import Clock
from portico.core.settings import Settings

DEV_SECRET_KEY = "dev-only-secret-key-for-disposable-databases"
DEFAULT_PUBLIC_URL = "http://localhost:8000"
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def build_dev_settings(database_url: str, public_url: str = DEFAULT_PUBLIC_URL) -> Settings:
    return Settings(database_url=database_url, secret_key=DEV_SECRET_KEY, public_url=public_url)


def create_dev_app(
    database_url: str, clock: Clock, charges_path: Path | None = None, public_url: str = DEFAULT_PUBLIC_URL
) -> FastAPI:
    email_sender, push_sender = ConsoleEmailSender(), ConsolePushSender()
    payment_gateway = FakePaymentGateway(charges_path)
    adapters = Adapters(
        clock=clock,
        email_sender=email_sender,
        push_sender=push_sender,
        google_verifier=FakeGoogleVerifier(),
        payment_gateway=payment_gateway,
    )
    app = create_app(build_dev_settings(database_url, public_url), adapters)
    app.add_middleware(
        CORSMiddleware, allow_origin_regex=PREVIEW_ORIGIN_PATTERN, allow_methods=["*"], allow_headers=["*"]
    )
    app.add_api_route("/dev/last-email", email_sender.get_last_body, include_in_schema=False)
    app.add_api_route("/dev/pushes", push_sender.list_pushes, include_in_schema=False)
    register_challenge_routes(app, payment_gateway)
    return app
