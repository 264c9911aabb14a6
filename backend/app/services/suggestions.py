"""Checks the model's session suggestions, and ranks the catalog when it gave none."""

import re

from app.schemas.coach import CoachRequest, Focus
from app.services.content import SESSION_IDS, SESSIONS, Session

MAX_SUGGESTION_COUNT = 3

SESSION_NOUN = r"(sessions?|meditations?|hypnosis|subliminals?|visuali[sz]ations?|tracks?)"
SUGGESTION_REQUEST = re.compile(
    rf"""\b(
        (?<!don.t\ )(suggest|recommend)(ions?|ations?)?
        | (which|what)\ (?!is\ |are\ |do)(\w+\ ){{0,2}}{SESSION_NOUN}
        | (another|a\ different|a\ good|best)\ (\w+\ )?{SESSION_NOUN}
        | (need|want|like|find|give|show|pick|choose|play|got|there|through|you\ have)
          \ (me\ )?(an?|any|some)\ ([\w-]+\ ){{0,3}}{SESSION_NOUN}
        | ^any\ (\w+\ )?{SESSION_NOUN}
        | what\ (should\ i\ try|do\ you\ have) | which\ one | where\ should\ [\w\ ]{{1,12}}\ start
        | (should|can|could)\ i\ (listen\ to|play)
        | something\ (for|to\ (help|listen|calm|relax))
    )\b""",
    re.VERBOSE,
)
FOCUS_KEYWORDS: dict[Focus, re.Pattern[str]] = {
    "stress": re.compile(r"\b(stress|anxi|overwhelm|panic|tense|worr|calm|relax|unwind|pressure)"),
    "sleep": re.compile(r"\b(a?sleep|insomnia|bed(time)?\b|awake|(to)?night|wind down)"),
    "confidence": re.compile(r"\b(confiden|nervous|doubt|interview|presentation|exams?\b|shy\b)"),
    "gratitude": re.compile(r"\b(grateful|gratitude|thankful|appreciat)"),
    "motivation": re.compile(r"\b((un)?motivat|procrastinat|stuck|energy|get(ting)? started)"),
}


def select_session_ids(*, request: CoachRequest, proposed_ids: list[str]) -> list[str]:
    known_ids = [id_ for id_ in dict.fromkeys(proposed_ids) if id_ in SESSION_IDS]
    if not known_ids and is_suggestion_request(request.text):
        return [find_best_session(request).id]
    return known_ids[:MAX_SUGGESTION_COUNT]


def is_suggestion_request(text: str) -> bool:
    return SUGGESTION_REQUEST.search(text.lower()) is not None


def find_mentioned_focuses(text: str) -> list[Focus]:
    return [focus for focus, keywords in FOCUS_KEYWORDS.items() if keywords.search(text.lower())]


def find_best_session(request: CoachRequest) -> Session:
    text = request.text.lower()
    mentioned_focuses = find_mentioned_focuses(text)
    earlier_replies = " ".join(item.text for item in request.history if item.role == "assistant")

    def get_rank(session: Session) -> tuple[bool, ...]:
        """Criteria in descending priority. The catalog's order breaks ties."""
        return (
            session.title.lower() in text,
            session.focus in mentioned_focuses,
            session.kind in text,
            session.focus == request.focus,
            session.title not in earlier_replies,
            session.level != "experienced",
        )

    return max(SESSIONS, key=get_rank)
