import json
import socket

import pytest
from pydantic import ValidationError

from app.schemas.coach import MAX_BODY_BYTES, CoachRequest
from tests.support import (
    MARKER,
    build_message,
    build_summary,
    get_outcome,
    send_body,
    send_message,
)

HISTORY_ITEM = {"role": "user", "text": "Hello"}
INVALID_FIELDS = {
    "unknown field": {"screen": "journal"},
    "snake-case field": {"install_id": build_message()["installId"]},
    "install id that is not a UUID": {"installId": "install-1"},
    "blank text": {"text": " \n"},
    "long text": {"text": "a" * 2001},
    "text that is a number": {"text": 1},
    "unknown focus": {"focus": "wealth"},
    "long history": {"history": [HISTORY_ITEM] * 11},
    "system role": {"history": [HISTORY_ITEM | {"role": "system"}]},
    "long history text": {"history": [HISTORY_ITEM | {"text": "a" * 2001}]},
    "unknown history field": {"history": [HISTORY_ITEM | {"id": "1"}]},
    "unknown summary field": {"summary": build_summary(notes=[])},
    "mood below 1": {"summary": build_summary(moodAvg=0.9)},
    "mood above 5": {"summary": build_summary(moodAvg=5.1)},
    "mood that is NaN": {"summary": build_summary(moodAvg=float("nan"))},
    "mood that is a boolean": {"summary": build_summary(moodAvg=True)},
    "score below 0": {"summary": build_summary(scoreAvg=-1)},
    "score above 100": {"summary": build_summary(scoreAvg=101)},
    "too many tags": {"summary": build_summary(topTags=list("abcdef"))},
    "long tag": {"summary": build_summary(topTags=["a" * 25])},
}


@pytest.mark.parametrize("overrides", INVALID_FIELDS.values(), ids=INVALID_FIELDS)
def test_schema_rejects_invalid_field(overrides):
    with pytest.raises(ValidationError):
        CoachRequest.model_validate(build_message(**overrides))


@pytest.mark.parametrize("field_name", build_message())
def test_schema_requires_every_field(field_name):
    message = build_message()
    del message[field_name]

    with pytest.raises(ValidationError, match=field_name):
        CoachRequest.model_validate(message)


def test_invalid_request_gives_422_naming_the_field(client):
    response = send_message(client, text="a" * 2001)

    problem = {"field": "body.text", "message": "String should have at most 2000 characters"}
    assert get_outcome(response) == (422, {"error": "invalid_request", "problems": [problem]})


def test_summary_without_data_is_accepted(client):
    summary = {"moodAvg": None, "scoreAvg": None, "topTags": []}

    assert send_message(client, summary=summary).status_code == 200


def test_largest_valid_request_is_accepted(client):
    emoji = "\N{HERB}"
    message = build_message(
        text=emoji * 2000,
        history=[{"role": "assistant", "text": emoji * 2000}] * 10,
        summary=build_summary(topTags=[emoji * 24] * 5),
    )

    assert send_body(client, json.dumps(message, ensure_ascii=True, indent=4)).status_code == 200


def test_nul_and_lone_surrogates_are_replaced(client, model):
    text = "a\x00b\ud83d"
    message = build_message(
        text=text, history=[{"role": "user", "text": text}], summary=build_summary(topTags=[text])
    )

    response = send_body(client, json.dumps(message))

    assert response.status_code == 200
    assert model.last_body["messages"][1]["content"].count("a\ufffdb\ufffd") == 3


MALFORMED_BODIES = {
    "empty": (b"", 422),
    "truncated JSON": (f'{{"text": "{MARKER}', 422),
    "array": (json.dumps([MARKER]), 422),
    "surrogate in a key": (json.dumps(build_message() | {f"{MARKER}\ud800": 1}), 422),
    "surrogate in focus": (json.dumps(build_message(focus=f"{MARKER}\ud800")), 422),
    "surrogate in install id": (json.dumps(build_message(installId=f"{MARKER}\ud800")), 422),
    "text as a key": (json.dumps(build_message() | {MARKER: MARKER}), 422),
    "long text": (json.dumps(build_message(text=MARKER * 200)), 422),
    "invalid UTF-8": (b'{"text": "\xff' + MARKER.encode() + b'"}', 400),
    "deep nesting": ("[" * 100_000, 400),
}


@pytest.mark.parametrize(("body", "status_code"), MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_malformed_body_is_refused_without_being_quoted(client, body, status_code):
    response = send_body(client, body)

    assert response.status_code == status_code
    assert MARKER not in response.text


def read_status_line(client, unfinished_request: bytes) -> bytes:
    head = b"POST /coach/messages HTTP/1.1\r\nHost: relay\r\nContent-Type: application/json\r\n"
    address = (client.base_url.host, client.base_url.port)
    with socket.create_connection(address, timeout=30) as connection:
        connection.sendall(head + unfinished_request)
        with connection.makefile("rb") as response:
            return response.readline()


def test_oversized_content_length_gives_413_before_the_body_is_sent(client):
    status_line = read_status_line(client, b"Content-Length: %d\r\n\r\n" % (MAX_BODY_BYTES + 1))

    assert status_line.startswith(b"HTTP/1.1 413")


def test_oversized_chunked_body_gives_413_before_it_ends(client):
    chunk = b" " * (MAX_BODY_BYTES + 1)

    status_line = read_status_line(
        client, b"Transfer-Encoding: chunked\r\n\r\n%x\r\n%b\r\n" % (len(chunk), chunk)
    )

    assert status_line.startswith(b"HTTP/1.1 413")
