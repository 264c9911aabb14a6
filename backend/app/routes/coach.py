from fastapi import APIRouter

from app.dependencies import ClientAddressDep, CurrentTimeDep, ServicesDep
from app.schemas.coach import CoachRequest, CoachResponse
from app.schemas.status import ErrorResponse, InvalidRequestResponse
from app.services.coach import answer_message

router = APIRouter(prefix="/coach")


@router.post(
    "/messages",
    responses={
        413: {"description": "The body is larger than any valid request."},
        422: {"model": InvalidRequestResponse, "description": "A field is invalid or unknown."},
        429: {
            "model": ErrorResponse,
            "description": "The daily limit of the install or client address is reached.",
            "headers": {
                "Retry-After": {
                    "description": "Seconds until the next UTC day.",
                    "schema": {"type": "integer"},
                }
            },
        },
        502: {"model": ErrorResponse, "description": "The model failed or its output is invalid."},
        503: {"model": ErrorResponse, "description": "The database is unavailable."},
        504: {"model": ErrorResponse, "description": "The model timed out."},
    },
)
async def send_message(
    request: CoachRequest,
    services: ServicesDep,
    client_address: ClientAddressDep,
    now: CurrentTimeDep,
) -> CoachResponse:
    """Return the coach's reply to one message."""
    return await answer_message(
        request=request,
        client_address=client_address,
        now=now,
        quota=services.quota,
        model=services.model,
        timeout_seconds=services.settings.model_timeout_seconds,
    )
