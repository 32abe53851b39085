import pytest


@pytest.fixture
def resolve_term(create_user):
    user = create_user()

    def resolve_term(term):
        response = user.client.post("/avoid-terms/resolve", json={"terms": [term]})
        return response.raise_for_status().json()[0]

    return resolve_term


def test_known_term_lists_what_it_catches(resolve_term):
    resolution = resolve_term("perfume")

    assert (resolution["examples"][0], resolution["hasMore"]) == ("Parfum", True)


def test_source_outside_the_reference_lists_its_other_names(resolve_term):
    assert "Apium" in resolve_term("celery")["examples"]


def test_misspelled_term_offers_its_correction(resolve_term):
    resolution = resolve_term("penuts")

    assert (resolution["status"], resolution["meaning"]) == ("misspelled", "Peanut")


def test_resolving_needs_a_session(client):
    assert client.post("/avoid-terms/resolve", json={"terms": ["nuts"]}).status_code == 401
