import asyncio
from datetime import datetime

from app.errors import ModelError, ModelTimeoutError
from app.schemas.coach import CoachRequest, CoachResponse
from app.schemas.completion import ModelOutput
from app.services.content import CONTENT_RULES, CRISIS_REPLY
from app.services.language_model import LanguageModel
from app.services.quota import DailyQuota
from app.services.suggestions import select_session_ids

MAX_REPLY_LENGTH = 1200


async def answer_message(
    *,
    request: CoachRequest,
    client_address: str,
    now: datetime,
    quota: DailyQuota,
    model: LanguageModel,
    timeout_seconds: float,
) -> CoachResponse:
    # The deadline is set first so that time spent waiting for the database counts toward it.
    deadline = asyncio.get_running_loop().time() + timeout_seconds
    async with quota.charge_message(install_id=request.install_id, address=client_address, now=now):
        try:
            async with asyncio.timeout_at(deadline):
                output = await model.generate_output(request)
        except TimeoutError:
            raise ModelTimeoutError(f"no model output within {timeout_seconds} s") from None
        return build_response(request=request, output=output)


def build_response(*, request: CoachRequest, output: ModelOutput) -> CoachResponse:
    # Checked first: the model's own text is discarded, so it cannot invalidate a crisis reply.
    if output.is_crisis:
        return CoachResponse(reply=CRISIS_REPLY, suggested_session_ids=[])
    validate_reply(output.reply)
    session_ids = select_session_ids(request=request, proposed_ids=output.suggested_session_ids)
    return CoachResponse(reply=output.reply, suggested_session_ids=session_ids)


def validate_reply(reply: str) -> None:
    if not 1 <= len(reply) <= MAX_REPLY_LENGTH:
        raise ModelError(f"reply length is {len(reply)}, expected 1 to {MAX_REPLY_LENGTH}")
    for rule in CONTENT_RULES:
        if rule.is_violated_by(reply):
            raise ModelError(f"reply violates the content rule {rule.name}")
