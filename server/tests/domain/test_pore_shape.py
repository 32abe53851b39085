import pytest

from stipple.domain.measurements import ShapeEvidence
from stipple.domain.pore_shape import decide_shape, is_shape_clear, pool_shape_evidence
from stipple.domain.skin import PoreShape

DOUBTFUL_EVIDENCE = ShapeEvidence(elongation=0.1, taper=0, standard_error=0.05)


@pytest.mark.parametrize(
    ("elongation", "taper", "expected"),
    [(0.01, 0, PoreShape.ROUND), (0.15, 0, PoreShape.ELONGATED), (0.15, 0.05, PoreShape.TEARDROP)],
)
def test_precise_evidence_gives_its_shape(elongation, taper, expected):
    assert decide_shape(ShapeEvidence(elongation, taper, standard_error=0.03)).shape is expected


def test_the_prior_alone_gives_no_shape():
    assert decide_shape(ShapeEvidence(elongation=0, taper=0, standard_error=1)) is None


def test_horizontal_streaks_are_not_round_pores():
    assert decide_shape(ShapeEvidence(elongation=-0.2, taper=0, standard_error=0.03)) is None


def test_one_doubtful_photo_gives_no_shape():
    assert decide_shape(DOUBTFUL_EVIDENCE) is None


def test_five_doubtful_photos_give_a_clear_shape():
    assert is_shape_clear(pool_shape_evidence([DOUBTFUL_EVIDENCE] * 5))


def test_one_photo_of_stretched_pores_is_not_clear():
    assert not is_shape_clear(ShapeEvidence(elongation=0.3, taper=0, standard_error=0.03))


def test_pooling_favors_the_more_precise_photo():
    pooled = pool_shape_evidence([ShapeEvidence(0, 0, 0.02), ShapeEvidence(0.1, 0, 0.04)])

    assert pooled.elongation == pytest.approx(0.02)
