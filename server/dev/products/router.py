"""Dev-only product routes."""

from fastapi import APIRouter, Response

from dev.labels import render_sample_label

router = APIRouter()


@router.get("/sample-label.jpg")
def get_sample_label() -> Response:
    return Response(render_sample_label(), media_type="image/jpeg")
