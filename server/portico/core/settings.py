import re
from email.utils import parseaddr
from ipaddress import ip_address
from typing import Annotated, Literal, Self, TypeVar

from pydantic import Field, HttpUrl, RedisDsn, SecretStr, ValidationError, field_validator, model_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from portico.core.contract import LINK_PAGE_PREFIX
from portico.core.errors import StartupError

MIN_SECRET_KEY_LENGTH = 32
HOST_NAME_PATTERN = r"[\w-]{1,63}(\.[\w-]{1,63})*\.?"
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1", "[::1]")


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Settings of the application itself, whichever adapters it runs with."""

    secret_key: SecretStr
    public_url: HttpUrl
    redis_url: RedisDsn | None = None

    @field_validator("secret_key")
    @classmethod
    def check_key_length(cls, secret_key: SecretStr) -> SecretStr:
        if len(secret_key) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(f"expected at least {MIN_SECRET_KEY_LENGTH} characters")
        return secret_key

    def build_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path

    def build_link_url(self, deep_link: str) -> str:
        """Return the URL of the web page that opens `deep_link` in the app."""
        return self.build_url(f"{LINK_PAGE_PREFIX}/{deep_link}")


class ProductionSettings(Settings):
    """Adds the settings from which `main.py` builds the real adapters."""

    smtp_host: str
    smtp_port: int = Field(ge=1, le=65535)
    smtp_from: str
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    google_client_ids: Annotated[list[str], NoDecode] = []
    expo_access_token: SecretStr | None = None
    payment_gateway: str | None = None

    @field_validator("public_url")
    @classmethod
    def check_https(cls, public_url: HttpUrl) -> HttpUrl:
        if public_url.scheme != "https" and public_url.host not in LOOPBACK_HOSTS:
            raise ValueError("expected https, because requests carry session tokens")
        return public_url

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("smtp_host")
    @classmethod
    def check_host(cls, host: str) -> str:
        if not re.fullmatch(HOST_NAME_PATTERN, host):
            try:
                ip_address(host)
            except ValueError:
                raise ValueError("expected a host name or an IP address, without a scheme or port") from None
        return host

    @field_validator("smtp_from")
    @classmethod
    def check_sender(cls, sender: str) -> str:
        if "@" not in parseaddr(sender)[1] or not sender.isprintable():
            raise ValueError("expected name@example.com or Name <name@example.com>")
        return sender

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if bool(self.smtp_username) != bool(self.smtp_password):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if self.smtp_password and self.smtp_security == "none" and self.smtp_host not in LOOPBACK_HOSTS:
            raise ValueError("SMTP_SECURITY=none would send SMTP_PASSWORD unencrypted; use starttls or tls")
        return self


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment. Raise StartupError, which names each invalid variable and no value."""
    try:
        return settings_class()
    except ValidationError as error:
        raise StartupError("; ".join(map(format_setting_error, error.errors()))) from None


def format_setting_error(detail: ErrorDetails) -> str:
    reason = detail["msg"].removeprefix("Value error, ")
    if not detail["loc"]:
        return reason
    variable_name = str(detail["loc"][0]).upper()
    if detail["type"] == "missing":
        return f"{variable_name} is not set"
    return f"{variable_name} is invalid: {reason}"
