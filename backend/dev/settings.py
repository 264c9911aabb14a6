from pydantic import Field, SecretStr

from app.config import RelaySettings
from dev.postgres import DEFAULT_DATABASE_URL


class DevelopmentSettings(RelaySettings):
    database_url: str = Field(default=DEFAULT_DATABASE_URL, repr=False)
    quota_hash_key: SecretStr = SecretStr("development-only-quota-hash-key")
    relay_host: str = "127.0.0.1"
    relay_port: int = Field(default=8000, ge=1, le=65535)
