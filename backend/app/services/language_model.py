from typing import Protocol

import httpx
from pydantic import ValidationError

from app.config import ModelSettings
from app.errors import ModelError
from app.schemas.coach import CoachRequest
from app.schemas.completion import Completion, ModelOutput
from app.services.prompt import build_completion_request


class LanguageModel(Protocol):
    async def generate_output(self, request: CoachRequest) -> ModelOutput:
        """Raise ModelError on failure. The caller applies the timeout."""


class ChatCompletionsModel:
    """A client of the chat-completions protocol that llama.cpp, Ollama and vLLM serve."""

    def __init__(self, settings: ModelSettings) -> None:
        self._url = f"{str(settings.model_base_url).rstrip('/')}/chat/completions"
        self._model_name = settings.model_name
        api_key = settings.model_api_key
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._ssl_context = httpx.create_ssl_context()

    async def generate_output(self, request: CoachRequest) -> ModelOutput:
        body = build_completion_request(model_name=self._model_name, request=request)
        # One client per call: a shared httpx pool rescans all of its connections at every request,
        # which takes quadratic time. The SSL context, the costly part of a client, is shared.
        try:
            async with httpx.AsyncClient(
                verify=self._ssl_context, timeout=None, trust_env=False
            ) as client:
                response = await client.post(self._url, json=body, headers=self._headers)
        except httpx.HTTPError as error:
            raise ModelError(f"model request failed with {type(error).__name__}") from None
        # An error body can quote the prompt, so only the status is reported.
        if response.status_code != httpx.codes.OK:
            raise ModelError(f"model server responded with status {response.status_code}")
        return parse_completion(response.content)


def parse_completion(body: bytes) -> ModelOutput:
    try:
        choice = Completion.model_validate_json(body).choices[0]
        if choice.finish_reason not in {"stop", None}:
            raise ModelError(f"model output is incomplete: finish_reason={choice.finish_reason}")
        return ModelOutput.model_validate_json(choice.message.content or "")
    except ValidationError as error:
        raise ModelError(f"model response is not a valid {error.title}") from None
