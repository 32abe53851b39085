"""Interprets recognized lines, without running OCR."""

import numpy as np
import pytest

from stipple.labels.geometry import LineShape
from stipple.labels.reader import interpret_lines, merge_readings
from stipple.labels.text_lines import TextLine

LINE_HEIGHT = 20


def create_line(text, row_index, left=0, height=LINE_HEIGHT, confidence=0.99):
    y = row_index * LINE_HEIGHT
    centerline = np.array([(left, y), (left + len(text) * height / 2, y)], float)
    return TextLine(text, confidence, LineShape(centerline, height))


def create_column(*texts, left=0):
    return [create_line(text, row_index, left) for row_index, text in enumerate(texts)]


def read_names(lines):
    return [item.ingredient.name for item in interpret_lines(lines).ingredients]


def test_orders_the_pieces_of_justified_rows():
    lines = [
        create_line("Chloride, Parfum.", 2),
        create_line("Sodium", 1, left=150),
        create_line("Alcohol,", 1),
        create_line("Ingredients: Aqua, Cetearyl", 0),
    ]
    assert read_names(lines) == ["Aqua", "Cetearyl Alcohol", "Sodium Chloride", "Parfum"]


def test_drops_a_neighboring_column():
    lines = [
        create_line("A line that runs across both columns of the whole label", -1),
        *create_column("Ingredients: Aqua, Cetearyl", "Alcohol, Glycerin, Parfum."),
        *create_column("With shea butter,", "coconut oil", left=300),
    ]
    assert read_names(lines) == ["Aqua", "Cetearyl Alcohol", "Glycerin", "Parfum"]


def test_drops_barcode_digits_inside_the_list():
    lines = [
        *create_column("Ingredients: Aqua, Glycerin,", "Cetearyl", "Alcohol."),
        create_line("4005900", 1, left=130),
    ]
    assert read_names(lines) == ["Aqua", "Glycerin", "Cetearyl Alcohol"]


def test_removes_barcode_digits_that_were_read_with_a_row():
    lines = create_column("Ingredients: Aqua, Cetearyl", "4 005900 123456 Alcohol, Parfum.")
    assert read_names(lines) == ["Aqua", "Cetearyl Alcohol", "Parfum"]


def test_joins_rows_across_a_barcode():
    lines = [
        *create_column("Ingredients: Aqua, Glycerin, Panthenol, Urea,", "Cetearyl", "Sodium"),
        create_line("Alcohol,", 0.9, left=340),
        create_line("Chloride.", 1.9, left=340),
    ]
    assert read_names(lines)[-2:] == ["Cetearyl Alcohol", "Sodium Chloride"]


def test_joins_the_last_names_below_a_barcode():
    lines = [create_line("Ingredients: Aqua, Glycerin,", 0), create_line("Parfum, Limonene.", 8)]
    assert read_names(lines) == ["Aqua", "Glycerin", "Parfum", "Limonene"]


@pytest.mark.parametrize(
    "rows",
    [
        ["FD&C Yellow No. 5 (CI 19140)"],
        ["FD&C Yellow No.", "5 (CI 19140)."],
        ["FD&C", "Yellow No. 5 (CI", "19140)."],
        ["FD8CYellowN0.5(Cl19140)."],
    ],
    ids=str,
)
def test_keeps_a_color_name_at_the_end_of_the_list(rows):
    reading = interpret_lines(create_column("Ingredients: Aqua, Parfum,", *rows, "Made in France"))
    printed_names = [item.ingredient.printed_name for item in reading.ingredients]
    assert printed_names == ["Aqua", "Parfum", "FD&C Yellow No. 5 (CI 19140)"]


@pytest.mark.parametrize(
    "line",
    [
        create_line("Parfum, Limonene", 9),
        create_line("Lmnxlcol", 1, confidence=0.4),
        create_line("Zxqwvium", 1, left=150),
        create_line("Zxqwvium, Qwzxium", 3),
    ],
    ids=["names apart from the list", "faint row", "unfamiliar word within the list", "next row"],
)
def test_reports_text_that_was_not_understood_as_unread(line):
    lines = [
        *create_column("Ingredients: Aqua, Glycerin,", "Urea,", "Panthenol, Xanthan Gum."),
        line,
    ]
    assert interpret_lines(lines).unread_texts == (line.text,)


def test_better_second_reading_keeps_only_the_unread_text_that_it_missed():
    photo_lines = [
        create_line("Ingredients: Aqua, Glycerin,", 0),
        create_line("Cetearyl Alcohl,", 1, confidence=0.4),
        create_line("Urea.", 2),
        create_line("Parfum, Limonene", 12),
    ]
    list_lines = create_column("Ingredients: Aqua, Glycerin,", "Cetearyl Alcohol,", "Urea.")
    reading = merge_readings(interpret_lines(photo_lines), interpret_lines(list_lines))
    assert (len(reading.ingredients), reading.unread_texts) == (4, ("Parfum, Limonene",))


def test_name_that_the_better_second_reading_lost_is_unread():
    photo_lines = create_column("Ingredients: Aqua, Gxxcxrxn, Uxxa, Lanolin.")
    list_lines = create_column("Ingredients: Aqua, Glycerin, Urea.")
    reading = merge_readings(interpret_lines(photo_lines), interpret_lines(list_lines))
    assert reading.unread_texts == ("Lanolin",)


@pytest.mark.parametrize("last_row", ["BENZYLALCOHOL.", "Cetyl Clcohol.", "C13-16CIsoparaffin."])
def test_misread_row_after_a_false_full_stop_is_unread(last_row):
    lines = create_column("Ingredients: Aqua, Glycerin, Urea.", last_row)
    assert interpret_lines(lines).unread_texts == (last_row,)


@pytest.mark.parametrize("next_row", ["20253 Hamburg", "LOT 24117", "50 ml Stipple"])
def test_address_or_code_after_the_list_is_not_unread(next_row):
    lines = create_column("Ingredients: Aqua, Glycerin, Urea.", next_row)
    assert interpret_lines(lines).unread_texts == ()


def test_oil_that_runs_into_a_polymer_is_uncertain():
    text = "Ingredients: Aqua, Cocos Nucifera Oil Sodium Maleate/Styrene Sulfonate Copolymer."
    assert interpret_lines(create_column(text)).ingredients[-1].is_uncertain


def test_passes_on_the_prose_around_the_list():
    prose = "Massage this almond cream into your skin"
    reading = interpret_lines([create_line(prose, -5), create_line("Ingredients: Aqua, Urea.", 0)])
    assert (reading.unread_texts, reading.other_text) == ((), prose)


def test_keeps_unfamiliar_names_at_the_end_of_the_list():
    lines = create_column("Ingredients: Aqua, Glycerin,", "Unheardofium.", "Exampleton EX1 1AA")
    assert read_names(lines) == ["Aqua", "Glycerin", "Unheardofium"]


def test_drops_prose_above_a_list_without_a_heading():
    lines = create_column("with shea butter,", "for dry skin", "Aqua, Glycerin,", "Urea, Parfum.")
    assert read_names(lines) == ["Aqua", "Glycerin", "Urea", "Parfum"]


def test_reads_both_sections_of_a_drug_facts_panel():
    lines = create_column(
        "Active ingredient",
        "Zinc Oxide 20%",
        "Directions",
        "apply before sun exposure",
        "Inactive ingredients",
        "Water, Glycerin",
    )
    assert read_names(lines) == ["Zinc Oxide", "Water", "Glycerin"]


def test_recognizes_a_misread_heading():
    assert read_names(create_column("GREDIENTS: AQUA, PARFUM.")) == ["AQUA", "PARFUM"]


def test_restores_lost_spaces_and_separators():
    lines = create_column("INGREDIENTS:AQUA-SODIUMBENZOATE", "BUTYROSPERMUMPARKII(SHEA)BUTTER.")
    assert read_names(lines) == ["AQUA", "SODIUM BENZOATE", "BUTYROSPERMUM PARKII BUTTER"]


@pytest.mark.parametrize(
    ("text", "expected_name", "is_uncertain"),
    [
        ("Parfum", "Parfum", False),
        ("Ulva Lactuca Extract", "Ulva Lactuca Extract", False),
        ("Partum", "Parfum", True),
        ("Pxxrfwm", "Pxxrfwm", True),
    ],
)
def test_marks_guessed_and_illegible_names(text, expected_name, is_uncertain):
    item = interpret_lines(create_column(f"Ingredients: Aqua, Glycerin, {text}.")).ingredients[-1]
    assert (item.ingredient.name, item.is_uncertain) == (expected_name, is_uncertain)


@pytest.mark.parametrize(
    "lines",
    [
        create_column("Glycerin, Urea, Panthenol, Parfum."),
        create_column("Ingredients: Aqua, Glycerin,"),
        create_column("Ingredients: Aqua, Pxxrfwm, Glycerin."),
        [create_line("Ingredients: Aqua, Glycerin", 0), create_line("rn l1", 1, confidence=0.3)],
    ],
    ids=["no heading", "no end", "illegible name", "illegible row"],
)
def test_reports_a_partly_read_list(lines):
    assert interpret_lines(lines).is_partial


FIRST_ROW = create_line("Ingredients: Aqua, Glycerin, Niacinamide,", 0)
LAST_ROW = create_line("Urea, Xanthan Gum, Carbomer, Phenoxyethanol.", 2)


@pytest.mark.parametrize(
    "middle_row",
    [
        [create_line("Squalane, Panthenol, Allantoin,", 1, left=90)],
        [create_line("Lanolin,", 1), create_line("Panthenol, Allantoin,", 1, left=190)],
        [create_line("Lanolin, Squalane, Panthenol,", 1)],
        [create_line("Lanolin, Squalane, Panthenol", 1)],
    ],
    ids=["start", "middle", "end", "end and its comma"],
)
def test_row_with_a_hidden_name_is_partial(middle_row):
    assert interpret_lines([FIRST_ROW, *middle_row, LAST_ROW]).is_partial


@pytest.mark.parametrize(
    "other_rows",
    [
        [create_line("Squalane, Panthenol,", 1, left=105), create_line("Urea.", 2, left=180)],
        [create_line("Lanolin, Squalane, Panthenol,", 1), create_line("Sodium Hyaluronate.", 2)],
        [create_line("Squalane, Panthenol,", 1, left=210), create_line("Parfum.", 2, left=210)],
    ],
    ids=["centered", "long next name", "beside a barcode"],
)
def test_blank_that_the_layout_explains_is_not_partial(other_rows):
    assert not interpret_lines([FIRST_ROW, *other_rows]).is_partial


def test_long_next_name_explains_no_blank_if_other_names_are_broken():
    lines = create_column(
        "Ingredients: Aqua, Glycerin, Niacinamide,",
        "Lanolin, Squalane, Panthenol,",
        "Sodium Hyaluronate, Allantoin, Cetearyl",
        "Alcohol, Parfum.",
    )
    assert interpret_lines(lines).is_partial


def test_long_next_name_explains_no_blank_in_justified_text():
    lines = create_column(
        "Ingredients: Aqua, Glycerin, Niacinamide,",
        "Cetearyl Alcohol, Allantoin, Xanthan Gum,",
        "Citric Acid, Tocopherol, Urea, Panthenol,",
        "Lanolin, Squalane, Limonene,",
        "Sodium Hyaluronate, Phenoxyethanol, Mica.",
    )
    assert interpret_lines(lines).is_partial


def test_name_with_a_comma_between_digits_explains_a_blank():
    rows = [
        create_line("Lanolin, Squalane, Panthenol,", 1),
        create_line("1,2-Hexanediol, Allantoin, Urea, Parfum.", 2),
    ]
    assert not interpret_lines([FIRST_ROW, *rows]).is_partial


def test_restores_a_hyphen_that_was_read_as_a_colon():
    lines = create_column("Ingredients: Prunus Amygdalus Dul:", "cis Oil, Parfum.")
    assert read_names(lines) == ["Prunus Amygdalus Dulcis Oil", "Parfum"]


def test_claims_on_the_front_are_no_list():
    assert read_names(create_column("Retinol + Niacinamide", "Hyaluronic Acid")) == []


def test_name_includes_the_range_between_brand_and_product_type():
    reading = interpret_lines(
        [
            create_line("FERNHOLLOW®", 0, height=60),
            create_line("Dewdrop", 6, height=80),
            create_line("Night Cream", 11, height=40),
            create_line("50 ml", 20, height=40),
        ]
    )
    assert (reading.brand, reading.product_name) == ("FERNHOLLOW", "Dewdrop Night Cream")


def test_slogan_beside_a_list_is_no_product_name():
    lines = [create_line("LOVED IT?", -5, height=50), create_line("Ingredients: Aqua, Urea.", 0)]
    assert interpret_lines(lines).product_name is None
