from fastapi import APIRouter

from app.dependencies import ServicesDep
from app.schemas.status import ErrorResponse, HealthResponse

router = APIRouter()


@router.get("/health", responses={503: {"model": ErrorResponse}})
async def get_health(services: ServicesDep) -> HealthResponse:
    """Report whether the database is reachable and migrated. The model is not called."""
    await services.quota.check_storage()
    return HealthResponse(status="ok")
