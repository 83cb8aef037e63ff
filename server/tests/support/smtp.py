import email
import email.policy
import socket
import ssl
import subprocess
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import MISSING, AuthResult

from portico.adapters.smtp import SmtpEmailSender
from portico.core.settings import ProductionSettings

SMTP_USERNAME = "desk"
SMTP_PASSWORD = "smtp-secret"


class RecordingHandler:
    """`refusals` maps MAIL, RCPT or DATA to a list of replies, each of which answers one such command."""

    def __init__(self, refusals):
        self.messages = []
        self._refusals = refusals

    def pop_refusal(self, command):
        replies = self._refusals.get(command)
        return replies.pop(0) if replies else None

    async def handle_MAIL(self, *_arguments):  # noqa: N802 (aiosmtpd's hook name)
        return self.pop_refusal("MAIL") or MISSING

    async def handle_RCPT(self, *_arguments):  # noqa: N802
        return self.pop_refusal("RCPT") or MISSING

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if refusal := self.pop_refusal("DATA"):
            return refusal
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


def build_smtp_sender(port, security="none"):
    settings = ProductionSettings.model_construct(
        smtp_host="127.0.0.1", smtp_port=port, smtp_from="desk@example.com", smtp_security=security
    )
    return SmtpEmailSender(settings)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (SMTP_USERNAME.encode(), SMTP_PASSWORD.encode()), handled=False)


def create_tls_context(certificate_path):
    """Write a self-signed certificate for 127.0.0.1, and return the server context that presents it."""
    key_path = certificate_path.with_suffix(".key")
    command = (
        "openssl req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 "
        "-subj /CN=portico-test -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(
        [*command.split(), "-keyout", key_path, "-out", certificate_path], check=True, capture_output=True
    )
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, key_path)
    return context


@contextmanager
def run_smtp_server(port, refusals=None, **options):
    """Yield the list to which received messages are appended."""
    controller = Controller(RecordingHandler(refusals or {}), hostname="127.0.0.1", port=port, **options)
    controller.start()
    try:
        yield controller.handler.messages
    finally:
        controller.stop()
