"""Failures and their HTTP responses. No response or log line quotes a request or a reply."""

import logging
from typing import ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails

from app.schemas.status import ErrorCode, FieldProblem, InvalidRequestResponse

MAX_PROBLEM_COUNT = 10

logger = logging.getLogger(__name__)


class RelayError(Exception):
    """The exception's message is logged, so it must not contain user or model text."""

    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]
    headers: dict[str, str] | None = None


class DailyLimitError(RelayError):
    status_code = 429
    code = "limit"

    def __init__(self, *, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(f"the daily limit per {limit_name} is reached")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ModelError(RelayError):
    status_code = 502
    code = "model_failed"


class DatabaseUnavailableError(RelayError):
    status_code = 503
    code = "database_unavailable"


class ModelTimeoutError(RelayError):
    status_code = 504
    code = "model_timeout"


def describe_problem(details: ErrorDetails) -> FieldProblem:
    # The name of an unknown field and the UUID parser's message both quote the request.
    location = details["loc"][:-1] if details["type"] == "extra_forbidden" else details["loc"]
    message = "Input should be a UUID" if details["type"] == "uuid_parsing" else details["msg"]
    return FieldProblem(field=".".join(map(str, location)), message=message)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(RelayError)
    async def handle_relay_error(_: Request, error: RelayError) -> JSONResponse:
        logger.warning("Responded %d: %s", error.status_code, error)
        return JSONResponse({"error": error.code}, error.status_code, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        problems = [describe_problem(details) for details in error.errors()[:MAX_PROBLEM_COUNT]]
        body = InvalidRequestResponse(error="invalid_request", problems=problems)
        return JSONResponse(body.model_dump(), 422)
