"""Invented offers. Each brand name says that it is a sample."""

from typing import NamedTuple

from dev.products.samples import INGREDIENTS_BY_PRODUCT, RECALLED_PRODUCT_NAME
from stipple.plans.types import ProductType


class SampleOffer(NamedTuple):
    brand: str
    name: str
    price_usd: str
    ingredients: str


def build_lookup_offer(brand: str, name: str, price_usd: str) -> SampleOffer:
    """Price a product that the sample name lookup also knows."""
    return SampleOffer(brand, name, price_usd, INGREDIENTS_BY_PRODUCT[brand, name])


def build_offer(brand: str, name: str, price_usd: str, key_ingredients: str) -> SampleOffer:
    ingredients = f"Aqua, Glycerin, {key_ingredients}, Xanthan Gum, Phenoxyethanol"
    return SampleOffer(brand, name, price_usd, ingredients)


SAMPLE_OFFERS = {
    ProductType.CLEANSER: [
        build_lookup_offer("Sample Garden", "Gentle Gel Cleanser", "6.50"),
        build_offer("Sample Lab", "Balance Wash", "8", "Decyl Glucoside, Zinc PCA, Niacinamide"),
    ],
    ProductType.EXFOLIANT: [
        build_offer("Sample Lab", "2% BHA Liquid", "10.50", "Salicylic Acid, Allantoin"),
        build_offer("Sample Coast", "Pore Tonic", "16", "Salicylic Acid, Niacinamide, Zinc PCA"),
        build_offer("Sample Garden", "Mint Peel", "11", "Salicylic Acid, Menthol, Parfum"),
    ],
    ProductType.SERUM: [
        build_offer("Sample Lab", "Niacinamide 5% Drops", "7.50", "Niacinamide, Zinc PCA"),
        build_offer("Sample Coast", "Peptide Drops", "17", "Palmitoyl Tripeptide-1"),
    ],
    ProductType.RETINOID: [
        build_lookup_offer("Sample Lab", "Night Renewal Serum", "14"),
        build_offer("Sample Coast", "First Retinol", "10", "Squalane, Retinol"),
    ],
    ProductType.MOISTURIZER: [
        build_lookup_offer("Sample Garden", "Rose Comfort Cream", "12"),
        build_offer("Sample Coast", "Cloud Gel Cream", "8.50", "Ceramide NP, Sodium Hyaluronate"),
    ],
    ProductType.SUNSCREEN: [
        build_lookup_offer("Sample Coast", RECALLED_PRODUCT_NAME, "9"),
        build_offer("Sample Lab", "Daily Veil SPF 50", "11", "Avobenzone, Octocrylene"),
    ],
}
