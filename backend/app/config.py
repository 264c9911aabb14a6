"""Settings, read from the environment variables of the same names in upper case."""

from typing import TypeVar

from pydantic import Field, HttpUrl, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.database import parse_database_url

MIN_HASH_KEY_DISTINCT_CHARACTERS = 8


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_ignore_empty=True, str_strip_whitespace=True, hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        parse_database_url(database_url)
        return database_url


class RelaySettings(DatabaseSettings):
    quota_hash_key: SecretStr = Field(min_length=32)
    address_daily_limit: int = Field(default=3000, ge=1, le=1_000_000_000)
    # The app gives up after 20 s, so a 504 response has to be sent before then.
    model_timeout_seconds: float = Field(default=17, gt=0, le=18)
    # uvicorn reads the same variable and applies X-Forwarded-For for these peers.
    forwarded_allow_ips: str | None = None

    @field_validator("quota_hash_key")
    @classmethod
    def reject_placeholder_key(cls, key: SecretStr) -> SecretStr:
        if len(set(key.get_secret_value())) < MIN_HASH_KEY_DISTINCT_CHARACTERS:
            raise ValueError("must be random, such as the output of `openssl rand -hex 32`")
        return key

    @field_validator("forwarded_allow_ips")
    @classmethod
    def reject_wildcard_proxy(cls, proxies: str | None) -> str | None:
        if proxies == "*":
            raise ValueError("must list proxy addresses; '*' lets a client choose its address")
        return proxies


class ModelSettings(EnvironmentSettings):
    model_base_url: HttpUrl
    model_name: str
    model_api_key: SecretStr | None = None

    @field_validator("model_base_url")
    @classmethod
    def require_version_suffix(cls, base_url: HttpUrl) -> HttpUrl:
        if not str(base_url).endswith(("/v1", "/v1/")):
            raise ValueError("must end in /v1")
        return base_url


class ProductionSettings(RelaySettings, ModelSettings):
    pass


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Raise ConfigurationError naming each invalid variable, but not its value."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise ConfigurationError("\n  ".join(["Invalid environment:", *problems])) from None
