import pytest

from stipple.plans.product_types import infer_product_type, is_routine_product


@pytest.mark.parametrize(
    ("name", "expected_type"),
    [
        ("Salicylic Acid Face Wash", "cleanser"),
        ("2% BHA Liquid", "exfoliant"),
        ("Retinol 0.2% Serum", "retinoid"),
        ("Dark Spot Serum", "serum"),
        ("Daily Moisturiser SPF50", "sunscreen"),
        ("Daily Moisturiser SPF 15", "moisturizer"),
        ("Sunscreen SPF 15", None),
        ("Cloud Nine", None),
    ],
)
def test_infers_the_type_from_the_name(name, expected_type):
    assert infer_product_type(name) == expected_type


@pytest.mark.parametrize("name", ["Retinol Eye Cream", "Body Lotion", "Serum Gift Set"])
def test_set_or_product_for_another_area_is_no_routine_product(name):
    assert not is_routine_product(name)


def test_product_for_face_and_body_is_a_routine_product():
    assert is_routine_product("Face & Body Lotion")
