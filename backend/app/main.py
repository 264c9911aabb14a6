import logging
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from uvicorn.config import STARTUP_FAILURE

from app.config import ConfigurationError, ProductionSettings, RelaySettings, load_settings
from app.database import create_database_engine
from app.dependencies import Services
from app.errors import add_error_handlers
from app.routes import coach, health
from app.schemas.coach import MAX_BODY_BYTES
from app.services.language_model import ChatCompletionsModel, LanguageModel
from app.services.quota import DailyQuota

logger = logging.getLogger(__name__)


def create_app() -> FastAPI:
    """The production entry point: `uvicorn app.main:create_app --factory`."""
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    try:
        settings = load_settings(ProductionSettings)
    except ConfigurationError as error:
        logger.critical("%s", error)
        # uvicorn restarts a worker that exits with any other status.
        sys.exit(STARTUP_FAILURE)
    return build_app(settings=settings, model=ChatCompletionsModel(settings))


def build_app(*, settings: RelaySettings, model: LanguageModel) -> FastAPI:
    @asynccontextmanager
    async def provide_services(app: FastAPI) -> AsyncIterator[None]:
        engine = create_database_engine(
            database_url=settings.database_url, pool_size=settings.database_pool_size
        )
        quota = DailyQuota(
            engine=engine,
            hash_key=settings.quota_hash_key.get_secret_value().encode(),
            address_limit=settings.address_daily_limit,
        )
        app.state.services = Services(settings=settings, quota=quota, model=model)
        yield
        await engine.dispose()

    app = FastAPI(
        title="Stillmere coach relay",
        version="1.0.0",
        lifespan=provide_services,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        # FastAPI's telemetry hands request bodies to any OpenTelemetry processor installed.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    add_error_handlers(app)
    app.include_router(coach.router)
    app.include_router(health.router)
    return app
