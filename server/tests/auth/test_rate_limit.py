import time
from collections import Counter

import pytest

from gatebook.config import Settings
from tests.support.api import build_forwarded_header, get_error, post_unlock
from tests.support.servers import run_in_parallel, serve_in_thread


def fail_unlock(client, attempt_count, **options):
    for _ in range(attempt_count):
        assert post_unlock(client, "UNKNOWN1", **options).status_code == 401


def test_right_code_is_accepted_after_29_failures(client, store):
    fail_unlock(client, 29)

    assert post_unlock(client, store.access_code).status_code == 200


def test_right_code_returns_429_after_30_failures(client, store):
    fail_unlock(client, 30)

    assert get_error(post_unlock(client, store.access_code)) == (429, "too_many_attempts")


def test_attempts_resume_after_retry_after(client, store, monkeypatch):
    fail_unlock(client, 30)
    retry_after_seconds = int(post_unlock(client, store.access_code).headers["Retry-After"])
    resume_time = time.time() + retry_after_seconds

    monkeypatch.setattr(time, "time", lambda: resume_time)

    assert 500 < retry_after_seconds <= 600
    assert post_unlock(client, store.access_code).status_code == 200


def test_success_does_not_reset_failure_count(client, store):
    fail_unlock(client, 29)
    post_unlock(client, store.access_code).raise_for_status()
    fail_unlock(client, 1)

    assert post_unlock(client, "UNKNOWN1").status_code == 429


def test_wrong_manager_code_counts_as_failure(client, driver):
    fail_unlock(client, 29)

    responses = [driver.post("/manager-unlock", {"code": "UNKNOWN1"}) for _ in range(2)]

    assert [response.status_code for response in responses] == [403, 429]


def test_replacement_code_in_use_counts_as_failure(client, manager, other_store):
    fail_unlock(client, 29)

    responses = [manager.replace_access_code(other_store.access_code) for _ in range(2)]

    assert [response.status_code for response in responses] == [409, 429]


def test_limit_does_not_affect_signed_in_driver(client, driver):
    fail_unlock(client, 30)

    assert driver.get("/gatecodes").status_code == 200


def test_exactly_30_of_60_parallel_wrong_codes_return_429(live_client):
    responses = run_in_parallel(lambda index: post_unlock(live_client, f"WRONG{index:03}"), 60)

    assert Counter(response.status_code for response in responses) == {401: 30, 429: 30}


def test_60_parallel_right_codes_are_all_accepted(live_client, store):
    responses = run_in_parallel(lambda _index: post_unlock(live_client, store.access_code), 60)

    assert Counter(response.status_code for response in responses) == {200: 60}


def test_eight_drivers_who_each_mistype_twice_can_all_unlock(live_client, store):
    def mistype_and_unlock(_index):
        fail_unlock(live_client, 2)
        return post_unlock(live_client, store.access_code).status_code

    assert run_in_parallel(mistype_and_unlock, 8) == [200] * 8


@pytest.mark.parametrize(
    ("failing_address", "next_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 401),
        ("192.0.2.1", "192.0.2.2, 192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 401),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 401),
    ],
)
def test_limit_applies_to_address_from_trusted_proxy(
    live_client, failing_address, next_address, expected_status
):
    fail_unlock(live_client, 30, headers=build_forwarded_header(failing_address))

    response = post_unlock(live_client, "UNKNOWN1", headers=build_forwarded_header(next_address))

    assert response.status_code == expected_status


def test_limit_ignores_address_from_untrusted_peer(context, data_directory):
    settings = Settings(data_directory=data_directory, trusted_proxies="192.0.2.100")
    with serve_in_thread(context, settings) as client:
        fail_unlock(client, 30, headers=build_forwarded_header("192.0.2.1"))

        assert (
            post_unlock(client, "UNKNOWN1", headers=build_forwarded_header("192.0.2.2")).status_code
            == 429
        )
