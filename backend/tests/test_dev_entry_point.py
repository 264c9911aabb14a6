import asyncio

import pytest

from app.schemas.coach import CoachRequest
from app.services.coach import build_response
from app.services.content import CRISIS_REPLY, SESSIONS
from dev.mock_model_server import DEFAULT_REPLY
from dev.postgres import reserve_database_url
from dev.servers import find_free_port, run_python_server
from dev.stub_model import StubModel
from tests.support import build_message, build_summary, create_client, run_python, send_message


def run_dev_relay(**variables: str):
    port = find_free_port()
    return run_python_server(
        ["-m", "dev"], port=port, variables={"RELAY_PORT": str(port), **variables}
    )


@pytest.fixture(scope="module")
def dev_client():
    with (
        reserve_database_url() as database_url,
        run_dev_relay(DATABASE_URL=database_url) as url,
        create_client(url) as client,
    ):
        yield client


def get_stub_response(**overrides: object):
    request = CoachRequest.model_validate(build_message(**overrides))
    return build_response(request=request, output=asyncio.run(StubModel().generate_output(request)))


def test_missing_database_is_created_and_migrated(dev_client):
    assert send_message(dev_client).status_code == 200


def test_preview_origin_may_read_retry_after(dev_client):
    headers = dev_client.get("/health", headers={"Origin": "http://localhost:8123"}).headers

    assert headers["Access-Control-Allow-Origin"] == "http://localhost:8123"
    assert headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_other_origin_is_not_allowed(dev_client):
    headers = dev_client.get("/health", headers={"Origin": "http://localhost.example"}).headers

    assert "Access-Control-Allow-Origin" not in headers


def test_production_allows_no_origin(client):
    headers = client.get("/health", headers={"Origin": "http://localhost:8123"}).headers

    assert "Access-Control-Allow-Origin" not in headers


def test_configured_model_replaces_the_stub(database, database_url, model_url):
    variables = {"MODEL_BASE_URL": f"{model_url}/v1", "MODEL_NAME": "mock"}

    with run_dev_relay(DATABASE_URL=database_url, **variables) as url, create_client(url) as client:
        assert send_message(client).json()["reply"] == DEFAULT_REPLY


def test_unreachable_database_exits_with_instructions():
    result = run_python("-m", "dev", DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/dev")

    assert result.returncode == 1
    assert "set DATABASE_URL" in result.stderr
    assert "Traceback" not in result.stderr


def test_stub_names_the_session_that_it_suggests():
    response = get_stub_response(text="Suggest a session", focus="gratitude")

    [session] = [session for session in SESSIONS if session.id in response.suggested_session_ids]
    assert session.title in response.reply


def test_stub_reflects_on_the_summary():
    summary = build_summary(moodAvg=2.5, topTags=["Exams"])

    reply = get_stub_response(text="Reflect on my week", summary=summary).reply

    assert "2.5 out of 5" in reply
    assert "Exams" in reply


def test_stub_invents_no_averages():
    summary = build_summary(moodAvg=None, scoreAvg=None)

    assert "no moods" in get_stub_response(text="Reflect on my week", summary=summary).reply


def test_stub_reports_a_crisis():
    assert get_stub_response(text="I want to end my life").reply == CRISIS_REPLY
