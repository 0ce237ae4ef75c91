from pathlib import Path
from typing import Annotated, Literal, TypeVar

from fastapi import Depends, Request
from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from muras.errors import StartupError


class DatabaseSettings(BaseSettings):
    """The settings of commands that need nothing but PostgreSQL."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=8, ge=1)


class StorageSettings(DatabaseSettings):
    """The settings of commands that need only PostgreSQL and the image files."""

    media_directory: Path


class Settings(StorageSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    jwt_secret: SecretStr = Field(min_length=32)
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str
    support_email: str | None = None
    cors_origins: Annotated[list[str], NoDecode] = []
    trusted_proxies: str = "127.0.0.1,::1"
    ip_rate_limit_per_hour: int = Field(default=3000, ge=1)

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or raise `StartupError` naming each bad variable but no value."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()} ({item['msg']})" for item in error.errors()]
        raise StartupError(f"Missing or invalid settings: {', '.join(problems)}") from None


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


CurrentSettings = Annotated[Settings, Depends(get_settings)]
