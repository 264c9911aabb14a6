"""The request and response bodies of POST /coach/messages."""

import re
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, StrictFloat
from pydantic.alias_generators import to_camel

MAX_TEXT_LENGTH = 2000
MAX_HISTORY_COUNT = 10
MAX_TAG_LENGTH = 24
MAX_TAG_COUNT = 5

# A character takes at most 12 bytes in JSON, as an escaped surrogate pair. The 4 KiB cover keys,
# punctuation and the fields that are not text.
MAX_BODY_BYTES = 4096 + 12 * (
    (1 + MAX_HISTORY_COUNT) * MAX_TEXT_LENGTH + MAX_TAG_COUNT * MAX_TAG_LENGTH
)

NUL_OR_SURROGATE = re.compile(r"[\x00\ud800-\udfff]")

Focus = Literal["stress", "sleep", "confidence", "gratitude", "motivation"]


def replace_invalid_characters(value: object) -> object:
    """Replace NUL and lone surrogates, which JSON can carry but a model server cannot decode."""
    if isinstance(value, str):
        return NUL_OR_SURROGATE.sub("\N{REPLACEMENT CHARACTER}", value)
    return value


MessageText = Annotated[
    str,
    Field(min_length=1, max_length=MAX_TEXT_LENGTH),
    BeforeValidator(replace_invalid_characters),
]
TagName = Annotated[
    str,
    Field(min_length=1, max_length=MAX_TAG_LENGTH),
    BeforeValidator(replace_invalid_characters),
]


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        extra="forbid",
        str_strip_whitespace=True,
        hide_input_in_errors=True,
    )


class HistoryMessage(RequestModel):
    role: Literal["user", "assistant"]
    text: MessageText


class MoodSummary(RequestModel):
    """Averages over the last 14 days; null without mood entries."""

    mood_avg: Annotated[StrictFloat, Field(ge=1, le=5)] | None
    score_avg: Annotated[StrictFloat, Field(ge=0, le=100)] | None
    top_tags: list[TagName] = Field(max_length=MAX_TAG_COUNT)


class CoachRequest(RequestModel):
    install_id: UUID
    text: MessageText
    history: list[HistoryMessage] = Field(
        max_length=MAX_HISTORY_COUNT, description="Earlier messages, oldest first."
    )
    focus: Focus
    summary: MoodSummary


class CoachResponse(BaseModel):
    reply: str
    suggested_session_ids: list[str] = Field(serialization_alias="suggestedSessionIds")
