import pytest

from app.config import ConfigurationError, ProductionSettings, load_settings
from app.database import parse_database_url
from dev.servers import QUOTA_HASH_KEY
from tests.support import MARKER, run_python

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///stillmere",
    "QUOTA_HASH_KEY": QUOTA_HASH_KEY,
    "MODEL_BASE_URL": "http://127.0.0.1/v1",
    "MODEL_NAME": "mock",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch, clear_settings):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_production_refuses_to_start_and_names_every_missing_variable():
    result = run_python("-m", "uvicorn", "app.main:create_app", "--factory", "--port=0")

    assert result.returncode != 0
    assert all(name in result.stderr for name in REQUIRED_VARIABLES)
    assert "Traceback" not in result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///relay.db"),
        ("DATABASE_URL", "postgresql://host:port/stillmere"),
        ("QUOTA_HASH_KEY", "changethis"),
        ("QUOTA_HASH_KEY", "x" * 64),
        ("MODEL_BASE_URL", "http://127.0.0.1/api"),
        ("MODEL_BASE_URL", "127.0.0.1/v1"),
        ("MODEL_NAME", ""),
        ("MODEL_TIMEOUT_SECONDS", "20"),
        ("ADDRESS_DAILY_LIMIT", "0"),
        ("FORWARDED_ALLOW_IPS", "*"),
    ],
)
def test_invalid_variable_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=name):
        load_settings(ProductionSettings)


def test_error_does_not_quote_a_password(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"mysql://relay:{MARKER}@127.0.0.1/stillmere")

    with pytest.raises(ConfigurationError) as raised:
        load_settings(ProductionSettings)

    assert MARKER not in str(raised.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_uses_psycopg(scheme):
    url = parse_database_url(f"{scheme}://relay:p%40ss@127.0.0.1/stillmere")

    assert (url.drivername, url.password) == ("postgresql+psycopg", "p@ss")
