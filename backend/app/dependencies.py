"""Request dependencies. Each is async because FastAPI runs a synchronous one in a thread."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends, Request

from app.config import RelaySettings
from app.services.language_model import LanguageModel
from app.services.quota import DailyQuota

LOOPBACK_ADDRESS = "127.0.0.1"


@dataclass(frozen=True)
class Services:
    settings: RelaySettings
    quota: DailyQuota
    model: LanguageModel


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]


async def get_current_time() -> datetime:
    return datetime.now(UTC)


async def get_client_address(request: Request, services: ServicesDep) -> str:
    """Return the peer's address, or the one forwarded by a proxy in FORWARDED_ALLOW_IPS."""
    if request.client is None:
        return LOOPBACK_ADDRESS
    # Without FORWARDED_ALLOW_IPS, uvicorn still lets a loopback peer replace its own address
    # through X-Forwarded-For. Such a request counts against the loopback address.
    is_forwarded = request.client.host in ",".join(request.headers.getlist("x-forwarded-for"))
    if is_forwarded and services.settings.forwarded_allow_ips is None:
        return LOOPBACK_ADDRESS
    return request.client.host


CurrentTimeDep = Annotated[datetime, Depends(get_current_time)]
ClientAddressDep = Annotated[str, Depends(get_client_address)]
