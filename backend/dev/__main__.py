"""The development entry point: `python -m dev`."""

import os
import sys

import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy.exc import DBAPIError

from app.config import ConfigurationError, ModelSettings, load_settings
from app.main import build_app
from app.services.language_model import ChatCompletionsModel, LanguageModel
from dev.postgres import create_database_if_missing, migrate_database
from dev.settings import DevelopmentSettings
from dev.stub_model import StubModel

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def prepare_database(database_url: str) -> None:
    try:
        create_database_if_missing(database_url)
        migrate_database(database_url)
    except DBAPIError as error:
        reason = str(error.orig).partition("\n")[0]
        sys.exit(
            f"The coach relay cannot use PostgreSQL: {reason}\n"
            "Start PostgreSQL, and set DATABASE_URL to a role that may create databases:\n"
            "  export DATABASE_URL=postgresql://user:password@localhost:5432/stillmere_dev"
        )


def create_model() -> LanguageModel:
    if not os.environ.get("MODEL_BASE_URL"):
        print("Coach replies come from a stub. Set MODEL_BASE_URL and MODEL_NAME to use a model.")
        return StubModel()
    settings = load_settings(ModelSettings)
    print(f"Coach replies come from {settings.model_name} on {settings.model_base_url.host}.")
    return ChatCompletionsModel(settings)


def run_relay() -> None:
    sys.stdout.reconfigure(line_buffering=True)
    try:
        settings = load_settings(DevelopmentSettings)
        prepare_database(settings.database_url)
        app = build_app(settings=settings, model=create_model())
    except ConfigurationError as error:
        sys.exit(str(error))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["GET", "POST"],
        expose_headers=["Retry-After"],
    )
    uvicorn.run(app, host=settings.relay_host, port=settings.relay_port)


if __name__ == "__main__":
    run_relay()
