"""Attributes an SMTP failure to a setting, to the message, or to a temporary condition."""

import re
import socket
import ssl

import aiosmtplib

from portico.adapters.email import EmailDeliveryError, EmailRejectedError, EmailSettingsError
from portico.core.settings import ProductionSettings

LOGIN_SETTINGS = "SMTP_USERNAME and SMTP_PASSWORD"
# Many servers refuse the client or the sender only at RCPT or DATA, with the code of an unknown recipient,
# so only the reply's text tells them apart. The first match applies.
SETTINGS_BY_REPLY_PATTERN = {
    r"starttls|encryption required": "SMTP_SECURITY",
    r"authenticat|\bauth\b|relay(ing| access)? (is )?(denied|not)|to relay": LOGIN_SETTINGS,
    r"sender|from address|not verified|send ?as": "SMTP_FROM",
}
# Postfix refuses to relay for an anonymous client with this temporary code.
RELAY_DEFERRED_CODE = 454
MESSAGE_TOO_LARGE_CODE = 552
# Enhanced status codes (RFC 3463). A policy or a sending quota can apply to the whole account.
POLICY_STATUS_PREFIXES = ("5.7.", "5.4.5")
ADDRESS_STATUS_PREFIX = "5.1."


def classify_error(
    error: Exception, settings: ProductionSettings, recipient: str | None
) -> EmailDeliveryError:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return classify_reply(error.recipients[0], recipient)
    if isinstance(error, aiosmtplib.SMTPResponseException):
        return classify_reply(error, recipient)
    if isinstance(error, aiosmtplib.SMTPConnectError):
        return classify_connect_error(error, settings)
    if isinstance(error, aiosmtplib.SMTPNotSupported) and recipient and not recipient.isascii():
        return EmailRejectedError(
            "The recipient has non-ASCII characters, and the mail server lacks SMTPUTF8"
        )
    # aiosmtplib raises its base class for a server without the STARTTLS or AUTH extension.
    if setting_names := find_setting_names(str(error)):
        return build_settings_error(setting_names, str(error))
    return EmailDeliveryError(f"The exchange with SMTP_HOST={settings.smtp_host} failed: {error!r}")


def classify_connect_error(
    error: aiosmtplib.SMTPConnectError, settings: ProductionSettings
) -> EmailSettingsError:
    address = f"{settings.smtp_host}:{settings.smtp_port}"
    match error.__cause__:
        case socket.gaierror():
            return build_settings_error("SMTP_HOST", f"{settings.smtp_host} does not resolve")
        case ssl.SSLCertVerificationError(verify_message=reason):
            return build_settings_error(
                "the certificate of SMTP_HOST", f"{address} failed verification: {reason}"
            )
        case ssl.SSLError(reason=reason):
            return build_settings_error(
                "SMTP_SECURITY", f"the {settings.smtp_security} handshake with {address} failed: {reason}"
            )
        case aiosmtplib.SMTPTimeoutError() | aiosmtplib.SMTPServerDisconnected() if (
            settings.smtp_security != "tls"
        ):
            return build_settings_error("SMTP_SECURITY", f"{address} sent no greeting, so it may expect tls")
        case _:
            return build_settings_error("SMTP_PORT and SMTP_HOST", str(error))


def classify_reply(error: aiosmtplib.SMTPResponseException, recipient: str | None) -> EmailDeliveryError:
    text = " ".join(error.message.split())
    if recipient:
        # The address must neither match a pattern nor reach the log.
        text = re.sub(re.escape(recipient), "recipient", text, flags=re.IGNORECASE)
    reply = f"the mail server answered {error.code} {text}"
    is_temporary = 400 <= error.code < 500
    setting_names = find_setting_names(text)
    if setting_names and (not is_temporary or error.code == RELAY_DEFERRED_CODE):
        return build_settings_error(setting_names, reply)
    if is_temporary:
        return EmailDeliveryError(f"Temporary failure: {reply}")
    if isinstance(error, aiosmtplib.SMTPAuthenticationError):
        return build_settings_error(LOGIN_SETTINGS, reply)
    if isinstance(error, aiosmtplib.SMTPSenderRefused):
        return build_settings_error("SMTP_FROM", reply)
    if not isinstance(error, aiosmtplib.SMTPRecipientRefused | aiosmtplib.SMTPDataError):
        return build_settings_error("SMTP_PORT and SMTP_HOST", reply)
    if is_specific_to_message(error):
        return EmailRejectedError(f"The recipient or the message was rejected: {reply}")
    return EmailDeliveryError(f"The message was refused: {reply}")


def is_specific_to_message(error: aiosmtplib.SMTPResponseException) -> bool:
    if isinstance(error, aiosmtplib.SMTPRecipientRefused):
        return not error.message.startswith(POLICY_STATUS_PREFIXES)
    return error.code == MESSAGE_TOO_LARGE_CODE or error.message.startswith(ADDRESS_STATUS_PREFIX)


def find_setting_names(text: str) -> str | None:
    for pattern, setting_names in SETTINGS_BY_REPLY_PATTERN.items():
        if re.search(pattern, text, re.IGNORECASE):
            return setting_names
    return None


def build_settings_error(setting_names: str, reason: str) -> EmailSettingsError:
    return EmailSettingsError(f"Check {setting_names}: {reason}")
