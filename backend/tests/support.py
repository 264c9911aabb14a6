import socket
import subprocess
import sys
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import httpx
import uvicorn
from starlette.types import ASGIApp

from dev.postgres import BACKEND_DIRECTORY
from dev.servers import STARTUP_TIMEOUT_SECONDS, build_environment, wait_until

INSTALL_ID = "0b6f1f0c-5d0e-4c53-9a53-3f1d2f6a7c11"
MARKER = "private-marker-7f3a"
SSL_CONTEXT = httpx.create_ssl_context()


def build_summary(**overrides: object) -> dict:
    return {"moodAvg": 3.4, "scoreAvg": 61, "topTags": ["Work"]} | overrides


def build_message(**overrides: object) -> dict:
    message = {
        "installId": INSTALL_ID,
        "text": "Today was a lot.",
        "history": [],
        "focus": "stress",
        "summary": build_summary(),
    }
    return message | overrides


def create_client(base_url: str) -> httpx.Client:
    return httpx.Client(base_url=base_url, timeout=30, verify=SSL_CONTEXT, trust_env=False)


def send_message(client: httpx.Client, **overrides: object) -> httpx.Response:
    return client.post("/coach/messages", json=build_message(**overrides))


def send_body(client: httpx.Client, body: str | bytes) -> httpx.Response:
    return client.post(
        "/coach/messages", content=body, headers={"Content-Type": "application/json"}
    )


def send_from_new_install(client: httpx.Client, forwarded_for: str | None = None) -> httpx.Response:
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    message = build_message(installId=str(uuid4()))
    return client.post("/coach/messages", json=message, headers=headers)


def get_outcome(response: httpx.Response) -> tuple[int, object]:
    return response.status_code, response.json()


@contextmanager
def serve_in_thread(app: ASGIApp) -> Iterator[str]:
    """Yield the URL of a uvicorn server on a free loopback port."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield url
        finally:
            server.should_exit = True
            thread.join()


def run_python(*arguments: str, **variables: str) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=BACKEND_DIRECTORY,
        env=build_environment(variables),
        capture_output=True,
        text=True,
        timeout=STARTUP_TIMEOUT_SECONDS,
    )
