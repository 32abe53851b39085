"""The regulators whose safety notices count."""

from dataclasses import dataclass

import httpx


@dataclass(frozen=True)
class Regulator:
    name: str
    domain: str
    path_prefix: str = ""


REGULATORS = (
    Regulator("US Food and Drug Administration", "fda.gov"),
    Regulator("EU Safety Gate", "ec.europa.eu", "/safety-gate-alerts"),
    Regulator(
        "UK Office for Product Safety and Standards",
        "gov.uk",
        "/product-safety-alerts-reports-recalls",
    ),
    Regulator("Health Canada", "recalls-rappels.canada.ca"),
    Regulator("ACCC Product Safety", "productsafety.gov.au"),
    Regulator("Therapeutic Goods Administration", "tga.gov.au"),
)


def find_regulator(url_text: str) -> Regulator | None:
    """Match whole host labels and whole path segments of the parsed URL."""
    try:
        url = httpx.URL(url_text)
    except httpx.InvalidURL:
        return None
    for regulator in REGULATORS:
        has_domain = f".{url.raw_host.decode()}".endswith(f".{regulator.domain}")
        if has_domain and url.path.startswith(f"{regulator.path_prefix}/"):
            return regulator
    return None
