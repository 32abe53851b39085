from datetime import timedelta

import pytest

from stipple.core.clock import get_current_time
from stipple.core.errors import RateLimitedError
from stipple.core.rate_limits import RateLimit, enforce_rate_limit

LIMIT = RateLimit("test", max_requests=2, window=timedelta(minutes=1))


@pytest.fixture
def is_allowed(session_factory):
    def check_rate_limit(subject="first"):
        with session_factory() as session:
            try:
                enforce_rate_limit(session, LIMIT, subject)
            except RateLimitedError:
                return False
            return True

    return check_rate_limit


def test_request_over_the_limit_is_refused(is_allowed):
    assert [is_allowed() for _ in range(3)] == [True, True, False]


def test_subjects_are_counted_separately(is_allowed):
    assert [is_allowed(subject) for subject in ("first", "first", "second")] == [True] * 3


def test_count_restarts_in_the_next_window(is_allowed, time_machine):
    for _ in range(3):
        is_allowed()

    time_machine.move_to(get_current_time() + LIMIT.window)

    assert is_allowed()
