"""Loads the reviewable files in app/content."""

import re
import tomllib
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, Field, TypeAdapter

from app.schemas.coach import Focus

CONTENT_DIRECTORY = Path(__file__).parent.parent / "content"
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?;])\s+|\n+|,? but ")


class Session(BaseModel):
    id: str
    kind: Literal["meditation", "hypnosis", "subliminal"]
    title: str
    description: str
    focus: Focus
    duration_sec: int = Field(alias="durationSec")
    level: Literal["any", "beginner", "experienced"]


class ContentRule(BaseModel):
    name: str
    patterns: list[re.Pattern[str]]
    unless_preceded_by: re.Pattern[str] | None = None

    def is_violated_by(self, reply: str) -> bool:
        text = reply.lower().replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")
        return any(
            not self._is_exempt(preceding_text=sentence[: match.start()])
            for sentence in SENTENCE_BOUNDARY.split(text)
            for pattern in self.patterns
            for match in pattern.finditer(sentence)
        )

    def _is_exempt(self, *, preceding_text: str) -> bool:
        return bool(self.unless_preceded_by and self.unless_preceded_by.search(preceding_text))


def read_content(file_name: str) -> str:
    return (CONTENT_DIRECTORY / file_name).read_text(encoding="utf-8").strip()


COACH_PROMPT = read_content("coach_prompt.md")
CRISIS_REPLY = read_content("crisis_reply.md")
CONTENT_RULES = TypeAdapter(list[ContentRule]).validate_python(
    tomllib.loads(read_content("content_rules.toml"))["rules"]
)
SESSIONS = TypeAdapter(list[Session]).validate_json(read_content("sessions.json"))
SESSION_IDS = [session.id for session in SESSIONS]
