"""The production entry: builds the real adapters from the environment."""

import logging

import httpx
from fastapi import FastAPI

from portico.adapters import Adapters
from portico.adapters.expo_push import ExpoPushSender
from portico.adapters.google import GoogleCertificateVerifier
from portico.adapters.smtp import SmtpEmailSender
from portico.app import create_app
from portico.core.access_log import remove_query_string
from portico.core.clock import get_system_time
from portico.core.settings import ProductionSettings, load_settings
from portico.installation import load_payment_gateway


def build_adapters(settings: ProductionSettings) -> Adapters:
    http_client = httpx.AsyncClient()
    client_ids, access_token = settings.google_client_ids, settings.expo_access_token
    return Adapters(
        clock=get_system_time,
        email_sender=SmtpEmailSender(settings),
        push_sender=ExpoPushSender(http_client, access_token.get_secret_value() if access_token else None),
        google_verifier=GoogleCertificateVerifier(client_ids, http_client) if client_ids else None,
        payment_gateway=load_payment_gateway(settings.payment_gateway),
    )


def create_production_app() -> FastAPI:
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
    settings = load_settings(ProductionSettings)
    return create_app(settings, build_adapters(settings))
