"""Invented products. Each brand name says that it is a sample."""

from datetime import date

from stipple.ingredients.parser import parse_ingredient_list
from stipple.products.types import FoundProduct, ProductSource
from stipple.research.safety import SafetyNotice

SAMPLE_SOURCE = ProductSource(
    title="Sample source: an invented product", url="https://example.com/"
)

RECALLED_PRODUCT_NAME = "Mineral Sun Fluid SPF 50"
SAMPLE_NOTICE = SafetyNotice(
    title="Sample notice: one batch recalled for a lower SPF than labelled",
    issuer="Sample regulator",
    date=date(2026, 6, 12),
    url="https://example.com/",
)

INGREDIENTS_BY_PRODUCT = {
    ("Sample Lab", "Clear Pore Serum"): (
        "Aqua, Niacinamide 10%, Pentylene Glycol, Zinc PCA, Salicylic Acid, Glycerin, "
        "Sodium Hyaluronate, Xanthan Gum, 1,2-Hexanediol, Phenoxyethanol"
    ),
    ("Sample Lab", "Night Renewal Serum"): (
        "Aqua, Squalane, Glycerin, Caprylic/Capric Triglyceride, Retinol 0.3%, Ceramide NP, "
        "Palmitoyl Tripeptide-1, Tocopherol, Carbomer, Ethylhexylglycerin"
    ),
    ("Sample Garden", "Rose Comfort Cream"): (
        "Aqua, Glycerin, Cocos Nucifera (Coconut) Oil, Cetearyl Alcohol, Dimethicone, Panthenol, "
        "Niacinamide, Glyceryl Stearate, Parfum, Linalool, Citronellol, Methylparaben"
    ),
    ("Sample Garden", "Gentle Gel Cleanser"): (
        "Aqua, Coco-Glucoside, Glycerin, Cocamidopropyl Betaine, Allantoin, Panthenol, "
        "Sodium Chloride, Citric Acid, Sodium Benzoate"
    ),
    ("Sample Coast", RECALLED_PRODUCT_NAME): (
        "Active ingredients: Zinc Oxide 18%. Inactive ingredients: Water, C12-15 Alkyl Benzoate, "
        "Glycerin, Silica, Bisabolol, Tocopherol. May contain: CI 77491, CI 77492"
    ),
}


def list_sample_products() -> list[FoundProduct]:
    return [
        FoundProduct(name, brand, tuple(parse_ingredient_list(text)), (SAMPLE_SOURCE,))
        for (brand, name), text in INGREDIENTS_BY_PRODUCT.items()
    ]
