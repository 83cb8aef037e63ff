from dataclasses import dataclass

from portico.adapters.email import EmailSender
from portico.adapters.google import GoogleVerifier
from portico.adapters.payment_gateway import PaymentGateway
from portico.adapters.push import PushSender
from portico.core.clock import Clock


@dataclass
class Adapters:
    """Everything external that an entry point hands to `create_app`. None turns a feature off."""

    clock: Clock
    email_sender: EmailSender
    push_sender: PushSender
    google_verifier: GoogleVerifier | None
    payment_gateway: PaymentGateway | None
