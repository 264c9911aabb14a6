"""A keyword-driven stand-in for the language model, for trying every coach flow."""

import re

from app.schemas.coach import CoachRequest, Focus, MoodSummary
from app.schemas.completion import ModelOutput
from app.services.content import Session
from app.services.suggestions import (
    find_best_session,
    find_mentioned_focuses,
    is_suggestion_request,
)

CRISIS_KEYWORDS = re.compile(
    r"suicid|self.harm|(kill|hurt|harm|cut)(t?ing)? myself|end (it all|my life)|want to die"
)
REFLECTION_KEYWORDS = re.compile(r"\b(reflect|week|moods?|patterns?|trends?|scores?|tags?)\b")

TOPIC_REPLIES = {
    r"journal|write|prompt": (
        "Try starting with this: what's one moment from today you'd like to remember, and why? "
        "Two or three lines are plenty."
    ),
    r"name .*feeling|emotion": (
        "Start with your body: where do you notice it, and is it tight, heavy or restless? Then "
        "try a few words, like worried, sad or frustrated, and keep the one that fits best."
    ),
    r"habit|streak|routine|consistent": (
        "Small and regular beats long and rare. Tie five minutes to something you already do, "
        "like your first coffee. When in your day would that fit?"
    ),
    r"hypnosis|subliminal": (
        "Hypnosis sessions use slow, guided imagery, and subliminal tracks play quiet affirmations "
        "under music. You stay in control throughout. Just don't listen while driving."
    ),
    r"meditat|wander|beginner|breath": (
        "Sit comfortably and follow one breath at a time. Your mind will wander, and that's fine: "
        "noticing and coming back is the practice."
    ),
}
FOCUS_OPENINGS: dict[Focus, str] = {
    "stress": "When a lot is going on, a few slow breaths can make some room.",
    "sleep": "Rest comes more easily once the day has had a chance to settle.",
    "confidence": "Nerves often show up when something matters to you.",
    "gratitude": "Small good things are easy to miss until you look for them.",
    "motivation": "Starting is usually the hardest part, so let's keep it small.",
}


class StubModel:
    async def generate_output(self, request: CoachRequest) -> ModelOutput:
        text = request.text.lower()
        if CRISIS_KEYWORDS.search(text):
            return ModelOutput(isCrisis=True, reply="", suggestedSessionIds=[])
        if is_suggestion_request(text) or find_mentioned_focuses(text):
            session = find_best_session(request)
            reply, session_ids = describe_session(session), [session.id]
        else:
            reply, session_ids = compose_reply(request), []
        return ModelOutput(isCrisis=False, reply=reply, suggestedSessionIds=session_ids)


def describe_session(session: Session) -> str:
    minutes = round(session.duration_sec / 60)
    warning = "" if session.kind == "meditation" else " Please don't listen while driving."
    return (
        f"{FOCUS_OPENINGS[session.focus]} {session.title} takes about {minutes} minutes "
        f"and could be a good fit right now.{warning}"
    )


def compose_reply(request: CoachRequest) -> str:
    text = request.text.lower()
    if REFLECTION_KEYWORDS.search(text):
        return describe_summary(request.summary)
    for pattern, reply in TOPIC_REPLIES.items():
        if re.search(pattern, text):
            return reply
    return f"Thank you for telling me. {FOCUS_OPENINGS[request.focus]} What's on your mind most?"


def describe_summary(summary: MoodSummary) -> str:
    if summary.mood_avg is None or summary.score_avg is None:
        return "There are no moods to look back on yet. Log a few, and we can reflect together."
    tags = f" Your most used tags: {', '.join(summary.top_tags)}." if summary.top_tags else ""
    question = "What helped most?" if summary.mood_avg >= 3 else "What has felt heaviest?"
    return (
        f"Over the last two weeks your mood averaged {summary.mood_avg:.1f} out of 5, with a "
        f"happiness score around {summary.score_avg:.0f}.{tags} {question}"
    )
