from typing import Literal

from pydantic import BaseModel

ErrorCode = Literal["limit", "model_failed", "model_timeout", "database_unavailable"]


class HealthResponse(BaseModel):
    status: Literal["ok"]


class ErrorResponse(BaseModel):
    error: ErrorCode


class FieldProblem(BaseModel):
    field: str
    message: str


class InvalidRequestResponse(BaseModel):
    error: Literal["invalid_request"]
    problems: list[FieldProblem]
