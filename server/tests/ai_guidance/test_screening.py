import pytest

from stipple.ai_guidance.screening import is_suitable_tip


@pytest.mark.parametrize(
    "text",
    [
        "This redness is probably Rosacea.",
        "It may be seborrhoeic dermatitis or folliculitis.",
        "These patches suggest melasma.",
        "Hormonal acne often shows on the chin.",
        "You likely have an allergy.",
        "Those bumps are warts.",
        "Try clotrimazole.",
        "Visit WWW.EXAMPLE.IO.",
        "Ask for tretinoin.",
        "A course of doxycycline clears it.",
        "Dab on hydrocortisone cream.",
        "Differin works well here.",
        "See https://shop.example/serum for more.",
        "Buy it at fernhollow.co.uk today.",
        "Visit WWW.EXAMPLE.COM.",
        "Read [this guide](/pores).",
    ],
)
def test_diagnosis_medicine_or_link_is_unsuitable(text):
    assert not is_suitable_tip(text, avoid_terms=[])


@pytest.mark.parametrize(
    "text",
    [
        "Use a gentle cleanser, e.g. a milk, and 0.5% salicylic acid.",
        "A hydrocolloid patch keeps fingers off breakouts.",
        "Wear SPF 30 every a.m. to keep dark spots from deepening.",
        "Choose a fragrance-free cream.",
        "An aloe gel or a green tea toner soothes.",
        "Skin loses water overnight, so use a cream.",
    ],
)
def test_cosmetic_advice_is_suitable(text):
    assert is_suitable_tip(text, avoid_terms=["fragrance"])


@pytest.mark.parametrize(
    ("text", "avoid_term"),
    [
        ("A silicone primer blurs pores.", "silicones"),
        ("Add a few drops of essential oils.", "essential oils"),
        ("Try tea tree oil on spots.", "essential oils"),
        ("Dab a tea-tree gel on spots.", "essential oils"),
        ("A lavender mist calms the skin.", "fragrance"),
        ("Try retinol at night.", "retinoid serum"),
        ("Cleanse without scrubbing, then apply retinol.", "retinoids"),
        ("An oil-free niacinamide serum helps.", "niacinamide"),
    ],
)
def test_avoided_family_is_unsuitable(text, avoid_term):
    assert not is_suitable_tip(text, [avoid_term])


def test_relative_of_an_avoided_term_is_unsuitable():
    assert not is_suitable_tip("Willow bark exfoliates gently.", ["salicylic acid"])
