"""Server configuration, read from environment variables."""

from ipaddress import ip_network
from pathlib import Path

from flask import current_app
from pydantic import Field, HttpUrl, IPvAnyNetwork, NonNegativeInt, PositiveInt, field_validator
from pydantic_core import PydanticCustomError
from pydantic_settings import BaseSettings, SettingsConfigDict

# Each open WebSocket holds one of gunicorn's threads.
MAX_SOCKET_COUNT = 800


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: str = Field(min_length=32, repr=False)
    data_directory: Path = Path("data")
    database_url: str | None = Field(
        default=None, pattern=r"^(postgres|postgresql|postgresql\+psycopg|sqlite)://", repr=False
    )
    database_pool_size: PositiveInt = 16
    redis_url: str | None = Field(default=None, pattern="^rediss?://", repr=False)
    allow_public_school_creation: bool = False
    app_download_url: HttpUrl | None = None
    daily_sms_code_limit: NonNegativeInt = 1000
    trusted_proxy_network: IPvAnyNetwork = ip_network("127.0.0.1")

    mail_server: str
    mail_default_sender: str
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    mail_use_tls: bool = True
    # TLS from the first byte, instead of STARTTLS. None selects it for port 465.
    mail_use_ssl: bool | None = None

    notifier_url: HttpUrl | None = Field(default=None, repr=False)
    # Sent in an HTTP header, which holds only printable ASCII.
    notifier_token: str | None = Field(default=None, pattern="^[ -~]*[!-~]$", repr=False)
    notifier_config: Path | None = None
    # Part of a URL, where Kannel would corrupt a percent-escape.
    notifier_callback_token: str | None = Field(
        default=None, pattern="^[A-Za-z0-9._~-]+$", repr=False
    )

    def get_database_url(self) -> str:
        return self.database_url or f"sqlite:///{self.data_directory.resolve() / 'nipo.sqlite3'}"

    def get_broker_url(self) -> str:
        return self.redis_url or f"sqla+sqlite:///{self.broker_path}"

    @property
    def broker_path(self) -> Path:
        return self.data_directory.resolve() / "broker.sqlite3"

    @field_validator("mail_username", "mail_password")
    @classmethod
    def require_ascii(cls, value: str | None) -> str | None:
        if value is not None and not value.isascii():
            raise PydanticCustomError("not_ascii", "SMTP login supports only ASCII characters")
        return value


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
