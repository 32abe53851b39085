"""Seeds a test login's products."""

from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.products.dependencies import ProductServices


def seed_products(session: Session, services: ProductServices, profile: Profile) -> None:
    pass
