from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from app.models.daily_usage import DailyUsage
from dev.servers import run_relay, wait_until
from tests.support import (
    INSTALL_ID,
    create_client,
    get_outcome,
    send_from_new_install,
    send_message,
)

LIMIT_REACHED = (429, {"error": "limit"})


def reach_install_limit(client, database) -> None:
    send_message(client)
    database.execute(update(DailyUsage).values(message_count=30))


def get_counts(database) -> list[int]:
    return list(database.scalars(select(DailyUsage.message_count)))


def get_hashes(database) -> set[bytes]:
    return set(database.scalars(select(DailyUsage.subject_hash)))


def test_install_gets_30_messages_a_day(client):
    status_codes = [send_message(client).status_code for _ in range(31)]

    assert status_codes == [200] * 30 + [429]


def test_exactly_30_of_60_concurrent_requests_succeed_over_two_workers(
    database, database_url, model, model_url
):
    def send_to_worker(worker_url: str) -> int:
        with create_client(worker_url) as client:
            return send_message(client).status_code

    model.latency_seconds = 0.5
    with (
        run_relay(database_url=database_url, model_url=model_url) as first_url,
        run_relay(database_url=database_url, model_url=model_url) as second_url,
        ThreadPoolExecutor(60) as executor,
    ):
        status_codes = Counter(executor.map(send_to_worker, [first_url, second_url] * 30))

    assert status_codes == {200: 30, 429: 30}
    assert model.request_count == 30


def test_limit_response_says_when_the_utc_day_ends(client, database, clock):
    clock.now = clock.now.replace(hour=23, minute=58, second=30)
    reach_install_limit(client, database)

    response = send_message(client)

    assert get_outcome(response) == LIMIT_REACHED
    assert response.headers["Retry-After"] == "90"


def test_limit_survives_a_restart(start_relay, database):
    reach_install_limit(start_relay(), database)

    assert get_outcome(send_message(start_relay())) == LIMIT_REACHED


def test_limit_applies_to_every_spelling_of_the_install_id(client, database):
    reach_install_limit(client, database)

    assert get_outcome(send_message(client, installId=INSTALL_ID.upper())) == LIMIT_REACHED


def test_limit_does_not_affect_another_install(client, database):
    reach_install_limit(client, database)

    assert send_message(client, installId=str(uuid4())).status_code == 200


def test_limit_resets_on_the_next_utc_day(client, database, clock):
    reach_install_limit(client, database)
    clock.now = (clock.now + timedelta(days=1)).replace(hour=0)

    assert send_message(client).status_code == 200


def test_past_days_are_deleted(client, database, clock):
    send_message(client)
    clock.now += timedelta(days=1)

    send_message(client)

    assert set(database.scalars(select(DailyUsage.day))) == {clock.now.date()}


def test_model_error_is_refunded(client, database, model):
    model.status_code = 500

    send_message(client)

    assert get_counts(database) == [0, 0]


def test_rejected_reply_is_refunded(client, database, model):
    model.set_output(reply="")

    send_message(client)

    assert get_counts(database) == [0, 0]


def test_timeout_is_refunded(start_relay, database, model):
    model.is_paused = True

    send_message(start_relay(MODEL_TIMEOUT_SECONDS="0.1"))

    assert get_counts(database) == [0, 0]


def test_invalid_request_is_not_counted(client, database):
    send_message(client, text="")

    assert get_counts(database) == []


def test_no_database_connection_is_held_while_the_model_works(start_relay, model):
    client = start_relay(DATABASE_POOL_SIZE="1")
    model.is_paused = True

    with ThreadPoolExecutor() as executor:
        executor.submit(send_message, client)
        wait_until(lambda: model.request_count == 1)
        health_response = client.get("/health")
        model.is_paused = False

    assert health_response.status_code == 200


def test_stored_hashes_depend_on_the_key(start_relay, database):
    send_message(start_relay())
    send_message(start_relay(QUOTA_HASH_KEY=uuid4().hex))

    assert len(get_hashes(database)) == 4


def test_stored_hashes_differ_between_days(client, database, clock):
    send_message(client)
    first_hashes = get_hashes(database)
    clock.now += timedelta(days=1)

    send_message(client)

    assert get_hashes(database).isdisjoint(first_hashes)


def test_address_limit_covers_new_install_ids(start_relay):
    client = start_relay(ADDRESS_DAILY_LIMIT="2")

    assert [send_from_new_install(client).status_code for _ in range(3)] == [200, 200, 429]


def test_address_at_its_limit_adds_no_rows(start_relay, database):
    client = start_relay(ADDRESS_DAILY_LIMIT="1")
    send_from_new_install(client)

    send_from_new_install(client)

    assert get_counts(database) == [1, 1]


def test_install_at_its_limit_does_not_use_up_the_address_limit(client, database):
    reach_install_limit(client, database)

    send_message(client)

    assert get_counts(database) == [30, 30]


@pytest.mark.parametrize("trusted_proxy", ["", "192.0.2.1"], ids=["no proxy", "another proxy"])
def test_forwarded_address_from_an_untrusted_peer_is_ignored(start_relay, trusted_proxy):
    variables = {"FORWARDED_ALLOW_IPS": trusted_proxy} if trusted_proxy else {}
    client = start_relay(ADDRESS_DAILY_LIMIT="1", **variables)
    send_from_new_install(client)

    response = send_from_new_install(client, forwarded_for="203.0.113.7")

    assert get_outcome(response) == LIMIT_REACHED


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status_code"),
    [
        pytest.param("203.0.113.7", "203.0.113.8", 200, id="different addresses"),
        pytest.param("203.0.113.7", "198.51.100.1, 203.0.113.7", 429, id="entry added by client"),
        pytest.param("203.0.113.7", "::ffff:203.0.113.7", 429, id="IPv4-mapped address"),
        pytest.param("2001:db8:0:1::1", "2001:db8:0:1::2", 429, id="same IPv6 network"),
        pytest.param("2001:db8:0:1::1", "2001:db8:0:2::1", 200, id="different IPv6 networks"),
        pytest.param("unknown", "unknown", 429, id="not an IP address"),
    ],
)
def test_trusted_proxy_identifies_the_client(
    start_relay, first_address, second_address, expected_status_code
):
    client = start_relay(ADDRESS_DAILY_LIMIT="1", FORWARDED_ALLOW_IPS="127.0.0.1")
    send_from_new_install(client, forwarded_for=first_address)

    response = send_from_new_install(client, forwarded_for=second_address)

    assert response.status_code == expected_status_code
