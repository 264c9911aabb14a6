from collections.abc import Callable, Iterator
from contextlib import ExitStack
from dataclasses import dataclass
from datetime import UTC, datetime

import httpx
import pytest
from sqlalchemy import Connection, delete

from app.config import ProductionSettings, load_settings
from app.dependencies import get_current_time
from app.main import build_app
from app.models.daily_usage import DailyUsage
from app.services.language_model import ChatCompletionsModel
from dev.mock_model_server import MockModelServer
from dev.postgres import connect_database, create_temporary_database
from dev.servers import QUOTA_HASH_KEY
from tests.support import create_client, serve_in_thread


@dataclass
class FakeClock:
    now: datetime = datetime(2030, 5, 17, 22, 0, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clear_settings(monkeypatch: pytest.MonkeyPatch) -> None:
    """A developer's settings must not reach a test. DATABASE_URL names the server to use."""
    for name in ProductionSettings.model_fields.keys() - {"database_url"}:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def database(database_url: str) -> Iterator[Connection]:
    """A connection to the test database, with its table emptied."""
    with connect_database(database_url) as connection:
        connection.execute(delete(DailyUsage))
        yield connection


@pytest.fixture
def clock() -> FakeClock:
    return FakeClock()


@pytest.fixture
def model() -> MockModelServer:
    return MockModelServer()


@pytest.fixture
def model_url(model: MockModelServer) -> Iterator[str]:
    with serve_in_thread(model.app) as url:
        yield url
        # A paused request would block the server's shutdown.
        model.is_paused = False


@pytest.fixture
def start_relay(
    monkeypatch: pytest.MonkeyPatch,
    database: Connection,
    database_url: str,
    model_url: str,
    clock: FakeClock,
) -> Iterator[Callable[..., httpx.Client]]:
    """A function that starts a relay with extra environment variables and returns its client."""
    default_variables = {
        "DATABASE_URL": database_url,
        "QUOTA_HASH_KEY": QUOTA_HASH_KEY,
        "MODEL_BASE_URL": f"{model_url}/v1",
        "MODEL_NAME": "mock",
    }
    with ExitStack() as stack:

        def start_relay(**variables: str) -> httpx.Client:
            for name, value in (default_variables | variables).items():
                monkeypatch.setenv(name, value)
            settings = load_settings(ProductionSettings)
            app = build_app(settings=settings, model=ChatCompletionsModel(settings))
            app.dependency_overrides[get_current_time] = lambda: clock.now
            url = stack.enter_context(serve_in_thread(app))
            return stack.enter_context(create_client(url))

        yield start_relay


@pytest.fixture
def client(start_relay: Callable[..., httpx.Client]) -> httpx.Client:
    return start_relay()
