"""Seeds a test login's scans."""

from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.scans.dependencies import ScanServices


def seed_scans(session: Session, services: ScanServices, profile: Profile) -> None:
    pass
