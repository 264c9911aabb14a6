import json
import logging

import pytest

from app.services.coach import MAX_REPLY_LENGTH
from app.services.content import CRISIS_REPLY, SESSION_IDS
from dev.mock_model_server import DEFAULT_REPLY, build_completion, build_output
from dev.servers import find_free_port
from tests.support import MARKER, get_outcome, send_message

MODEL_FAILED = (502, {"error": "model_failed"})
INVALID_COMPLETIONS = {
    "not JSON": f"<html>{MARKER}</html>",
    "no choices": json.dumps({"choices": []}),
    "error with status 200": json.dumps({"error": {"message": MARKER}}),
    "null content": build_completion(None),
    "prose": build_completion(MARKER),
    "cut-off JSON": build_completion(build_output(reply=MARKER)[:-5]),
    "token limit": build_completion(build_output(reply=MARKER), finish_reason="length"),
    "aborted": build_completion(build_output(reply=MARKER), finish_reason="abort"),
    "missing isCrisis": build_completion(json.dumps({"reply": MARKER, "suggestedSessionIds": []})),
    "isCrisis as a string": build_completion(build_output(reply=MARKER, isCrisis="no")),
    "blank reply": build_completion(build_output(reply=" \n")),
    "long reply": build_completion(build_output(reply=MARKER.ljust(MAX_REPLY_LENGTH + 1, "a"))),
    "lone surrogate": build_completion(build_output(reply=f"{MARKER}\ud800")),
    "content rule": build_completion(build_output(reply=f"Take 5 mg tonight, {MARKER}.")),
}


def test_reply_has_exactly_the_text_and_the_session_ids(client, model):
    model.set_output(suggestedSessionIds=SESSION_IDS[:1])

    expected_body = {"reply": DEFAULT_REPLY, "suggestedSessionIds": SESSION_IDS[:1]}
    assert get_outcome(send_message(client)) == (200, expected_body)


def test_acceptance_check_9_suggestion_has_a_session_when_the_model_invents_one(client, model):
    model.set_output(suggestedSessionIds=["invented-session"])

    [session_id] = send_message(client, text="Suggest a session").json()["suggestedSessionIds"]

    assert session_id in SESSION_IDS


@pytest.mark.parametrize("model_reply", ["", "Take 5 mg.", DEFAULT_REPLY])
def test_crisis_gives_the_fixed_reply_whatever_the_model_wrote(client, model, model_reply):
    model.set_output(isCrisis=True, reply=model_reply, suggestedSessionIds=SESSION_IDS[:1])

    expected_body = {"reply": CRISIS_REPLY, "suggestedSessionIds": []}
    assert get_outcome(send_message(client)) == (200, expected_body)


@pytest.mark.parametrize("body", INVALID_COMPLETIONS.values(), ids=INVALID_COMPLETIONS)
def test_invalid_completion_gives_502_and_is_not_logged(client, model, caplog, body):
    caplog.set_level(logging.DEBUG)
    model.body = body

    assert get_outcome(send_message(client)) == MODEL_FAILED
    assert "Responded 502" in caplog.text
    assert MARKER not in caplog.text


@pytest.mark.parametrize("status_code", [400, 401, 404, 429, 500, 503])
def test_model_error_gives_502_and_logs_only_its_status(client, model, caplog, status_code):
    model.status_code = status_code
    model.body = json.dumps({"error": {"code": status_code, "message": MARKER}})

    assert get_outcome(send_message(client)) == MODEL_FAILED
    assert caplog.messages == [f"Responded 502: model server responded with status {status_code}"]


def test_unreachable_model_gives_502(start_relay):
    client = start_relay(MODEL_BASE_URL=f"http://127.0.0.1:{find_free_port()}/v1")

    assert get_outcome(send_message(client)) == MODEL_FAILED


def test_slow_model_gives_504(start_relay, model):
    model.is_paused = True
    client = start_relay(MODEL_TIMEOUT_SECONDS="0.1")

    assert get_outcome(send_message(client)) == (504, {"error": "model_timeout"})


def test_rule_26_no_text_of_a_conversation_is_logged(client, model, caplog):
    caplog.set_level(logging.DEBUG)
    model.set_output(reply=MARKER)

    send_message(client, text=MARKER, history=[{"role": "user", "text": MARKER}])

    assert "POST /coach/messages" in caplog.text
    assert MARKER not in caplog.text
