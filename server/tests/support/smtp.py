import email
import email.policy
import socket
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from portico.adapters.email import SmtpEmailSender
from portico.core.settings import ProductionSettings


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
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


@contextmanager
def run_smtp_server(port):
    """Yield the list to which received messages are appended."""
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    try:
        yield controller.handler.messages
    finally:
        controller.stop()
