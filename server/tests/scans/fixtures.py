import pytest

from dev.scans.fakes import FakeScanAnalyzer, InMemoryPhotoStore
from stipple.core.clock import get_current_time
from stipple.scans.dependencies import ScanServices


@pytest.fixture
def scan_analyzer():
    return FakeScanAnalyzer()


@pytest.fixture
def photo_store():
    return InMemoryPhotoStore()


@pytest.fixture
def scan_services(scan_analyzer, photo_store):
    return ScanServices(scan_analyzer, photo_store, worker_count=1)


@pytest.fixture
def upload_scan():
    """Send `POST /scans` and return the response."""

    def send_upload(
        user, *, photo=b"photo", captured_at=None, time_zone="UTC", idempotency_key=None, **fields
    ):
        captured_at = captured_at or get_current_time()
        return user.client.post(
            "/scans",
            files={"photo": ("face.jpg", photo, "image/jpeg")},
            data={"capturedAt": captured_at.isoformat(), "timeZone": time_zone, **fields},
            headers={"Idempotency-Key": str(idempotency_key)} if idempotency_key else {},
        )

    return send_upload


@pytest.fixture
def complete_scan(upload_scan):
    """Upload a photo and return the scan's JSON after its job has run."""

    def upload_and_read(user, **options):
        scan_id = upload_scan(user, **options).raise_for_status().json()["id"]
        return user.client.get(f"/scans/{scan_id}").json()

    return upload_and_read
