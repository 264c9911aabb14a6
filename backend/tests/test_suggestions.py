from typing import get_args

import pytest

from app.schemas.coach import CoachRequest, Focus
from app.services.content import SESSION_IDS, SESSIONS
from app.services.suggestions import find_best_session, select_session_ids
from tests.support import build_message


def build_request(**overrides: object) -> CoachRequest:
    return CoachRequest.model_validate(build_message(**overrides))


def test_unknown_and_repeated_ids_are_dropped():
    first_id, second_id = SESSION_IDS[:2]
    proposed_ids = [second_id, "invented-session", second_id, first_id]

    session_ids = select_session_ids(request=build_request(), proposed_ids=proposed_ids)

    assert session_ids == [second_id, first_id]


def test_at_most_three_sessions_are_suggested():
    assert select_session_ids(request=build_request(), proposed_ids=SESSION_IDS) == SESSION_IDS[:3]


@pytest.mark.parametrize(
    "text",
    [
        "Suggest a session",
        "Any recommendations?",
        "Which meditation is good before an exam?",
        "Can you give me a short sleep session",
        "What should I listen to?",
        "Is there a hypnosis for confidence?",
        "I need something to help me unwind",
        "Show me a sleep meditation",
        "Can you guide me through a meditation?",
        "Which one is best for sleep?",
        "I need help falling asleep, what do you have?",
        "Where should a beginner start?",
    ],
)
def test_suggestion_request_gets_a_session_when_the_model_gave_none(text):
    assert len(select_session_ids(request=build_request(text=text), proposed_ids=[])) == 1


@pytest.mark.parametrize(
    "text",
    [
        "Reflect on my week",
        "My friend suggested that I talk to her.",
        "I finished a session.",
        "What is hypnosis?",
        "Please don't suggest a session",
        "I didn't do any meditation today",
    ],
)
def test_other_message_gets_no_session_when_the_model_gave_none(text):
    assert select_session_ids(request=build_request(text=text), proposed_ids=[]) == []


@pytest.mark.parametrize("focus", get_args(Focus))
def test_ranking_follows_the_focus(focus):
    assert find_best_session(build_request(text="Suggest a session", focus=focus)).focus == focus


def test_ranking_prefers_the_message_to_the_focus():
    request = build_request(text="I can't fall asleep. Any suggestions?", focus="motivation")

    assert find_best_session(request).focus == "sleep"


def test_ranking_follows_the_requested_kind():
    assert find_best_session(build_request(text="Suggest a hypnosis session")).kind == "hypnosis"


def test_ranking_returns_a_session_named_in_the_message():
    assert find_best_session(build_request(text=f"Play {SESSIONS[-1].title}")) == SESSIONS[-1]


def test_ranking_avoids_a_session_that_was_already_suggested():
    first_session = find_best_session(build_request())
    history = [{"role": "assistant", "text": f"Try {first_session.title}."}]

    assert find_best_session(build_request(history=history)) != first_session
