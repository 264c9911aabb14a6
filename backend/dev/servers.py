"""Runs servers as child processes on free loopback ports, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager

from dev.postgres import BACKEND_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 60
SHUTDOWN_TIMEOUT_SECONDS = 30
QUOTA_HASH_KEY = "a-quota-hash-key-for-tests-and-benchmarks"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def wait_until(condition: Callable[[], bool]) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {STARTUP_TIMEOUT_SECONDS} s")
        time.sleep(0.01)


def build_environment(variables: dict[str, str]) -> dict[str, str]:
    """Inherit only libpq's variables, so that a developer's model settings are never used."""
    return {name: value for name, value in os.environ.items() if name.startswith("PG")} | variables


@contextmanager
def run_python_server(
    arguments: list[str], *, port: int, variables: dict[str, str]
) -> Iterator[str]:
    """Yield the server's URL once it accepts connections."""
    process = subprocess.Popen(
        [sys.executable, *arguments], cwd=BACKEND_DIRECTORY, env=build_environment(variables)
    )
    try:
        wait_until(lambda: process.poll() is not None or is_port_open(port))
        if process.returncode is not None:
            raise RuntimeError(f"{arguments} exited with status {process.returncode}")
        yield f"http://127.0.0.1:{port}"
    finally:
        process.terminate()
        try:
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        finally:
            process.kill()


def run_uvicorn(factory: str, variables: dict[str, str]) -> AbstractContextManager[str]:
    port = find_free_port()
    arguments = ["-m", "uvicorn", factory, "--factory", f"--port={port}", "--log-level=warning"]
    return run_python_server(arguments, port=port, variables=variables)


def run_relay(
    *, database_url: str, model_url: str, **variables: str
) -> AbstractContextManager[str]:
    """Run the relay through its production entry point, by default with one worker."""
    required_variables = {
        "DATABASE_URL": database_url,
        "QUOTA_HASH_KEY": QUOTA_HASH_KEY,
        "MODEL_BASE_URL": f"{model_url}/v1",
        "MODEL_NAME": "mock",
    }
    return run_uvicorn("app.main:create_app", required_variables | variables)
