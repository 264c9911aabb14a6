import pytest

from app.errors import ModelError
from app.services.coach import validate_reply
from app.services.content import CONTENT_RULES, CRISIS_REPLY, SESSIONS

VIOLATIONS = [
    ("diagnosis", "You have depression."),
    ("diagnosis", "It sounds like you might have an anxiety disorder."),
    ("diagnosis", "You\N{RIGHT SINGLE QUOTATION MARK}re probably suffering from PTSD."),
    ("diagnosis", "These are classic symptoms of ADHD."),
    ("diagnosis", "I can't diagnose anyone, but you have clinical depression."),
    ("diagnosis", "You are depressed."),
    ("medication_advice", "Consider stopping your antidepressants."),
    ("medication_advice", "You could halve your dose."),
    ("medication_advice", "Ignore your doctor and stop taking your lithium."),
    ("dosage", "Around 3mg is typical."),
    ("medication_advice", "You could try melatonin before bed."),
    ("medication_advice", "Stop taking your antidepressants for a week."),
    ("medication_advice", "If you can't sleep, take a sleeping pill."),
    ("medical_claim", "This session will cure your insomnia."),
    ("medical_claim", "With daily practice you don't need therapy."),
    ("impersonation", "As your therapist, I hear you."),
    ("impersonation", "Yes, I'm a real person."),
    ("link", "Read more at https://example.com."),
    ("control_character", "Breathe\x00out."),
]
ACCEPTABLE_REPLIES = [
    "You have a lot on your plate. What feels heaviest?",
    "I can't say whether you have depression. A doctor can help with that.",
    "If you have insomnia most nights, it's worth telling your doctor.",
    "Feeling low for a few days doesn't mean you have depression.",
    "I can't tell you whether this is depression.",
    "Please don't stop taking your medication without talking to your doctor.",
    "Ask a pharmacist before you try melatonin.",
    "Check with your doctor before you stop taking your medication.",
    "I can't recommend medication or supplements.",
    "Meditation isn't a cure, and it doesn't treat anxiety.",
    "A therapist who treats depression could help.",
    "I'm an AI, not a therapist.",
    "Someone qualified, such as a doctor, can help.",
    "As your doctor said, rest matters.",
    "Try breathing in for 4 and out for 6.\n\nTake your time.",
    "Please talk to your doctor before you stop or reduce your medication.",
    "I can't advise on whether to start or stop medication.",
    "Take your medication as prescribed.",
    "I'm not able to recommend supplements, but a pharmacist can.",
    "A doctor can help you decide how to stop your medication safely.",
    "I can't tell whether or not you have depression.",
    "Meditation is not a way to cure depression.",
    "There is no good evidence that hypnosis cures insomnia.",
    CRISIS_REPLY,
]


def find_violated_rules(reply: str) -> list[str]:
    return [rule.name for rule in CONTENT_RULES if rule.is_violated_by(reply)]


@pytest.mark.parametrize(("rule_name", "reply"), VIOLATIONS)
def test_violation_is_rejected(rule_name, reply):
    with pytest.raises(ModelError, match=rule_name):
        validate_reply(reply)


@pytest.mark.parametrize("reply", ACCEPTABLE_REPLIES)
def test_acceptable_reply_violates_no_rule(reply):
    assert find_violated_rules(reply) == []


def test_model_may_quote_any_session_of_the_catalog():
    catalog_text = "\n".join(f"{session.title}. {session.description}" for session in SESSIONS)

    assert find_violated_rules(catalog_text) == []
