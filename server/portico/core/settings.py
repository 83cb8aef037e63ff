from typing import Annotated, Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Settings of the application itself, whichever adapters it runs with."""

    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)


class ProductionSettings(Settings):
    """Adds the settings from which `main.py` builds the real adapters."""

    smtp_host: str
    smtp_port: int
    smtp_from: str
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    google_client_ids: Annotated[list[str], NoDecode] = []
    expo_access_token: SecretStr | None = None
    payment_gateway: str | None = None

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value
