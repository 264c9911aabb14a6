"""The fields that the relay reads from a chat-completions response."""

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class CompletionMessage(BaseModel):
    content: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class ModelOutput(BaseModel):
    """The JSON object in a completion's content. Its values are not yet checked."""

    model_config = ConfigDict(alias_generator=to_camel, strict=True, str_strip_whitespace=True)

    is_crisis: bool
    reply: str
    suggested_session_ids: list[str]
