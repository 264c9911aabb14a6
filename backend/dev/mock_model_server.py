"""A chat-completions server with a scripted response, for tests and benchmarks."""

import asyncio
import json
import os

from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import Route

DEFAULT_REPLY = "That sounds like a full day. What would feel kind to do next?"


def build_completion(content: str | None, finish_reason: str = "stop") -> str:
    message = {"role": "assistant", "content": content}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason}
    return json.dumps({"object": "chat.completion", "choices": [choice]})


def build_output(**overrides: object) -> str:
    output = {"isCrisis": False, "reply": DEFAULT_REPLY, "suggestedSessionIds": []}
    return json.dumps(output | overrides)


class MockModelServer:
    def __init__(self, latency_seconds: float = 0) -> None:
        self.latency_seconds = latency_seconds
        self.status_code = 200
        self.body = build_completion(build_output())
        self.is_paused = False
        self.request_count = 0
        self.last_headers: dict[str, str] = {}
        self.last_body: dict = {}
        route = Route("/v1/chat/completions", self._handle_request, methods=["POST"])
        self.app = Starlette(routes=[route])

    def set_output(self, **overrides: object) -> None:
        self.body = build_completion(build_output(**overrides))

    async def _handle_request(self, request: Request) -> Response:
        self.request_count += 1
        self.last_headers = dict(request.headers)
        self.last_body = await request.json()
        while self.is_paused:  # noqa: ASYNC110  (another thread clears the flag)
            await asyncio.sleep(0.01)
        await asyncio.sleep(self.latency_seconds)
        return Response(self.body, self.status_code, media_type="application/json")


def create_app() -> Starlette:
    return MockModelServer(float(os.environ["MOCK_LATENCY_SECONDS"])).app
