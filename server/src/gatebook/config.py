"""Settings, read from `GATEBOOK_*` environment variables."""

from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    HttpUrl,
    RedisDsn,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from gatebook.errors import OperatorError

ENV_PREFIX = "GATEBOOK_"

# A setting, and the settings that must accompany it.
_REQUIRED_SETTINGS = {
    "s3_bucket": ("s3_access_key_id", "s3_secret_access_key"),
    "s3_endpoint_url": ("s3_bucket",),
    "s3_access_key_id": ("s3_bucket",),
    "s3_secret_access_key": ("s3_bucket",),
    "smtp_host": ("mail_sender", "redis_url"),
    "smtp_username": ("smtp_host", "smtp_password"),
    "smtp_password": ("smtp_username",),
}


def _make_absolute(path: Path) -> Path:
    try:
        return path.expanduser().absolute()
    except RuntimeError:
        raise ValueError(f"The home directory in {path} is unknown") from None


AbsolutePath = Annotated[Path, AfterValidator(_make_absolute)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix=ENV_PREFIX, env_ignore_empty=True, hide_input_in_errors=True
    )

    data_directory: AbsolutePath = Path("~/.gatebook")
    trusted_proxies: str = "127.0.0.1,::1"

    backup_directory: AbsolutePath | None = None
    backup_retention_count: int = Field(default=14, ge=1)
    job_hour_utc: int = Field(default=9, ge=0, le=23)
    redis_url: RedisDsn | None = Field(default=None, repr=False)

    s3_bucket: str | None = Field(default=None, pattern=r"^[A-Za-z0-9._-]+$")
    s3_endpoint_url: HttpUrl | None = None
    s3_region: str = Field(default="us-east-1", pattern=r"^[A-Za-z][A-Za-z0-9-]*[A-Za-z0-9]$")
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: EmailStr | None = None

    @field_validator("trusted_proxies")
    @classmethod
    def validate_trusted_proxies(cls, networks: str) -> str:
        for network in networks.split(","):
            if ip_network(network.strip()).prefixlen == 0:
                raise ValueError(f"{network} would let any client choose its own address")
        return networks

    @model_validator(mode="after")
    def validate_required_settings(self) -> Self:
        for name, required_names in _REQUIRED_SETTINGS.items():
            for required_name in required_names:
                if getattr(self, name) and not getattr(self, required_name):
                    raise ValueError(
                        f"{_get_variable_name(required_name)} is required "
                        f"when {_get_variable_name(name)} is set"
                    )
        return self

    @property
    def database_path(self) -> Path:
        return self.data_directory / "gatebook.sqlite3"

    @property
    def token_secret_path(self) -> Path:
        return self.data_directory / "token-secret"

    @property
    def image_directory(self) -> Path:
        return self.data_directory / "images"

    @property
    def effective_backup_directory(self) -> Path:
        return self.backup_directory or self.data_directory / "backups"


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        lines = [
            ": ".join(
                [
                    *(_get_variable_name(str(name)) for name in detail["loc"][:1]),
                    detail["msg"].removeprefix("Value error, "),
                ]
            )
            for detail in error.errors()
        ]
        raise OperatorError("\n".join(lines)) from None


def _get_variable_name(setting_name: str) -> str:
    return ENV_PREFIX + setting_name.upper()
