"""Dev-only account routes."""

from fastapi import APIRouter

router = APIRouter()
