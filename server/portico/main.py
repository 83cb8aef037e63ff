"""The production entry: builds the real adapters from the environment."""

import pkgutil

import httpx
from fastapi import FastAPI

from portico.adapters import Adapters
from portico.adapters.email import SmtpEmailSender
from portico.adapters.google import GoogleCertificateVerifier
from portico.app import create_app
from portico.core.clock import get_system_time
from portico.core.settings import ProductionSettings


def build_adapters(settings: ProductionSettings) -> Adapters:
    client_ids = settings.google_client_ids
    return Adapters(
        clock=get_system_time,
        email_sender=SmtpEmailSender(settings),
        google_verifier=GoogleCertificateVerifier(client_ids, httpx.AsyncClient()) if client_ids else None,
        payment_gateway=pkgutil.resolve_name(settings.payment_gateway)()
        if settings.payment_gateway
        else None,
    )


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    return create_app(settings, build_adapters(settings))
