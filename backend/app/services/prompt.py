"""Builds the chat-completions request. Nothing from a client enters the system message."""

import json
import re

from app.schemas.coach import CoachRequest
from app.services.content import COACH_PROMPT, SESSION_IDS, SESSIONS, Session

MAX_OUTPUT_TOKENS = 512
TEMPERATURE = 0.6

# Model servers tokenize text such as <|im_start|> or [INST] as a control token even inside a
# message. In JSON these characters can occur only within a string, where they can be escaped.
CONTROL_TOKEN_START = re.compile(r"<|\[(?=/?[A-Z])")

# Length limits are enforced by the relay, because constrained decoders differ in their support
# for maxLength and maxItems. isCrisis is first so that it is decided before a reply is written.
OUTPUT_SCHEMA = {
    "type": "object",
    "properties": {
        "isCrisis": {"type": "boolean"},
        "reply": {"type": "string"},
        "suggestedSessionIds": {"type": "array", "items": {"type": "string", "enum": SESSION_IDS}},
    },
    "required": ["isCrisis", "reply", "suggestedSessionIds"],
    "additionalProperties": False,
}


def format_session(session: Session) -> str:
    return (
        f'- {session.id}: "{session.title}" ({session.kind}, focus {session.focus}, '
        f"{round(session.duration_sec / 60)} min, level {session.level}). {session.description}"
    )


SYSTEM_MESSAGE = "\n".join([COACH_PROMPT, "", *map(format_session, SESSIONS)])


def build_user_message(request: CoachRequest) -> str:
    """Serialize the conversation as one JSON document, without the install id.

    The history comes from the client, so it is data too and never becomes assistant turns.
    """
    fields = request.model_dump(by_alias=True)
    document = {name: fields[name] for name in ("focus", "summary", "history", "text")}
    serialized = json.dumps(document, ensure_ascii=False)
    return CONTROL_TOKEN_START.sub(lambda match: f"\\u{ord(match[0]):04x}", serialized)


def build_completion_request(*, model_name: str, request: CoachRequest) -> dict[str, object]:
    return {
        "model": model_name,
        "messages": [
            {"role": "system", "content": SYSTEM_MESSAGE},
            {"role": "user", "content": build_user_message(request)},
        ],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "coach_output", "strict": True, "schema": OUTPUT_SCHEMA},
        },
        "max_tokens": MAX_OUTPUT_TOKENS,
        "temperature": TEMPERATURE,
        "stream": False,
    }
