import json

import pytest

from stipple.accounts.models import Profile
from stipple.ai_guidance.export import export_ai_guidance
from stipple.domain.skin import Metric

TIP = {"zone": "nose", "text": "A clay mask once a week can soften shine."}


@pytest.fixture
def model(research_servers):
    research_servers.model.reply = {"tips": [TIP]}
    return research_servers.model


@pytest.fixture
def language_model(research_servers, model):
    return research_servers.clients.model


def set_consent(user, has_consent):
    user.client.patch("/profile", json={"consentAiGuidance": has_consent}).raise_for_status()


@pytest.fixture
def user(create_user):
    user = create_user(tier="pro", avoid_ingredients=["AHA"])
    set_consent(user, True)
    return user


@pytest.fixture
def scan(user, complete_scan):
    return complete_scan(user)


def post_guidance(user, scan):
    return user.client.post(f"/scans/{scan['id']}/ai-guidance")


def complete_guidance(user, scan):
    post_guidance(user, scan).raise_for_status()
    return user.client.get(f"/scans/{scan['id']}/ai-guidance").json()


def test_tips_come_from_the_model(user, scan):
    guidance = complete_guidance(user, scan)

    assert (guidance["status"], guidance["tips"], guidance["caution"]) == ("ready", [TIP], None)


def test_scan_is_ready_without_a_model_request(scan, model):
    assert (scan["status"], model.requests) == ("ready", [])


def test_guidance_changes_nothing_in_the_report(user, scan):
    complete_guidance(user, scan)

    assert user.client.get(f"/scans/{scan['id']}").json() == scan


def test_model_receives_only_zone_values(user, scan, model):
    complete_guidance(user, scan)

    data = json.loads(model.requests[0]["messages"][-1]["content"])
    assert set(data) == {"zones"}
    assert set(data["zones"]["nose"]) == {*Metric, "pore_shape", "pore_type"}


def test_request_without_consent_does_not_reach_the_model(user, scan, model):
    set_consent(user, False)

    assert post_guidance(user, scan).status_code == 403
    assert model.requests == []


def test_consent_withdrawn_while_queued_stops_the_request(user, scan, model, executor):
    with executor.defer_jobs():
        post_guidance(user, scan).raise_for_status()
        set_consent(user, False)

    assert model.requests == []


def test_second_request_reuses_the_tips(user, scan, model):
    complete_guidance(user, scan)
    complete_guidance(user, scan)

    assert len(model.requests) == 1


def test_failed_guidance_can_be_requested_again(user, scan, model):
    model.status = 429
    assert complete_guidance(user, scan)["errorCode"] == "research_busy"
    model.status = 200

    assert complete_guidance(user, scan)["tips"] == [TIP]


@pytest.mark.parametrize("name", ["glycolic acid", "alpha hydroxy acids"])
def test_tip_with_an_avoided_ingredient_is_dropped(user, scan, model, name):
    model.reply = {"tips": [TIP, {"zone": "chin", "text": f"Try {name} at night."}]}

    assert complete_guidance(user, scan)["tips"] == [TIP]


@pytest.mark.parametrize("name", ["retinol", "a retinoid", "vitamin A", "retinal"])
def test_retinoid_tip_carries_the_pregnancy_caution(user, scan, model, name):
    model.reply = {"tips": [{"zone": "chin", "text": f"Try {name} at night."}]}

    assert "pregnant" in complete_guidance(user, scan)["caution"]


def test_tip_with_a_diagnosis_is_dropped(user, scan, model):
    model.reply = {"tips": [TIP, {"zone": "chin", "text": "This looks like rosacea."}]}

    assert complete_guidance(user, scan)["tips"] == [TIP]


def test_scan_of_another_user_is_not_found(scan, create_user):
    other_user = create_user()
    set_consent(other_user, True)

    assert post_guidance(other_user, scan).status_code == 404


def test_deleting_the_scan_deletes_its_guidance(user, scan, session_factory):
    def count_exported_rows():
        with session_factory() as session:
            return len(export_ai_guidance(session, session.get(Profile, user.id)))

    complete_guidance(user, scan)
    assert count_exported_rows() == 1

    user.client.delete(f"/scans/{scan['id']}")

    assert count_exported_rows() == 0


@pytest.mark.parametrize("language_model", [None])
def test_server_without_a_model_reports_that_it_is_unavailable(user, scan):
    assert post_guidance(user, scan).json()["code"] == "ai_guidance_unavailable"
