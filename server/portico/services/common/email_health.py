"""Sends e-mail, and reports this worker's failures in the log and in `/health`."""

import logging
from datetime import timedelta

from portico.adapters.email import Email, EmailDeliveryError, EmailRejectedError
from portico.services.common.runtime import Runtime

CHECK_INTERVAL = timedelta(minutes=15)
# Longer than CHECK_INTERVAL and the outbox's last retry delay, so that a lasting failure shows without a gap.
FAILURE_LIFETIME = timedelta(minutes=20)

logger = logging.getLogger(__name__)


async def send_email(runtime: Runtime, email: Email) -> None:
    """Raise EmailDeliveryError if the message is not accepted."""
    try:
        await runtime.adapters.email_sender.send(email)
    except EmailDeliveryError as error:
        if not isinstance(error, EmailRejectedError):
            record_failure(runtime, error)
        raise
    runtime.email_failed_at = None


async def check_mail_server(runtime: Runtime) -> None:
    """Success clears no failure, because a server can accept the sender and still refuse every message."""
    try:
        await runtime.adapters.email_sender.check_connection()
    except EmailDeliveryError as error:
        record_failure(runtime, error)


def record_failure(runtime: Runtime, error: EmailDeliveryError) -> None:
    logger.error("E-mail is failing: %r", error)
    runtime.email_failed_at = runtime.adapters.clock()


def is_email_failing(runtime: Runtime) -> bool:
    failed_at = runtime.email_failed_at
    return failed_at is not None and runtime.adapters.clock() - failed_at < FAILURE_LIFETIME
