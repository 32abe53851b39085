"""Generates the tips of a queued AI guidance row."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.ai_guidance.errors import AiConsentRequiredError
from stipple.ai_guidance.models import AiGuidance
from stipple.ai_guidance.schemas import AiTip
from stipple.ai_guidance.tips import generate_tips
from stipple.core.database import SessionFactory
from stipple.core.job_runner import JobFailedError
from stipple.core.workers import Workload, acquire_worker
from stipple.research.errors import ResearchError
from stipple.research.language_model import LanguageModel
from stipple.scans.models import ZoneResult


class AiGuidanceJobHandler:
    model = AiGuidance

    def __init__(self, language_model: LanguageModel, session_factory: SessionFactory) -> None:
        self._language_model = language_model
        self._session_factory = session_factory

    def execute_job(self, job: AiGuidance) -> list[AiTip]:
        try:
            with acquire_worker(Workload.NETWORK):
                return generate_tips(self._language_model, self._load_zone_results(job))
        except ResearchError as error:
            raise JobFailedError(error.code) from error

    def save_result(self, session: Session, job: AiGuidance, result: list[AiTip]) -> None:
        job.tips = [tip.model_dump(mode="json") for tip in result]

    def save_failure(self, session: Session, job: AiGuidance, error: JobFailedError) -> None:
        """Guidance holds no quota and no file."""

    def _load_zone_results(self, job: AiGuidance) -> Sequence[ZoneResult]:
        with self._session_factory() as session:
            # Consent can be withdrawn while the job is queued.
            has_consent = session.scalar(
                select(Profile.consent_ai_guidance).where(Profile.id == job.user_id)
            )
            zone_results = session.scalars(
                select(ZoneResult).where(ZoneResult.scan_id == job.scan_id)
            ).all()
        if not has_consent:
            raise JobFailedError(AiConsentRequiredError.code)
        return zone_results
