"""Prints the relay's OpenAPI document. Needs no database or model."""

import json

from app.main import build_app
from dev.settings import DevelopmentSettings
from dev.stub_model import StubModel

if __name__ == "__main__":
    app = build_app(settings=DevelopmentSettings.model_construct(), model=StubModel())
    print(json.dumps(app.openapi(), indent=2))
