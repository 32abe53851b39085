"""Adds AI guidance to the application."""

from fastapi import FastAPI

from stipple.ai_guidance.job_handler import AiGuidanceJobHandler
from stipple.core.job_runner import JobRunner
from stipple.core.runtime import Runtime
from stipple.core.workers import Workload
from stipple.research.language_model import LanguageModel

WORKER_COUNT = 2
MAX_PENDING_JOBS = 40


def register_ai_guidance(app: FastAPI, runtime: Runtime, model: LanguageModel | None) -> None:
    app.state.ai_guidance_runner = None
    if model is not None:
        app.state.ai_guidance_runner = JobRunner(
            runtime,
            AiGuidanceJobHandler(model, runtime.session_factory),
            worker_counts={Workload.NETWORK: WORKER_COUNT},
            max_pending_jobs=MAX_PENDING_JOBS,
        )
