"""Dev-only billing routes."""

from fastapi import APIRouter

router = APIRouter()
