"""The web pages: the one that a sign-in link opens, and account deletion without the app."""

import secrets

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from stipple.accounts.dependencies import InjectedAccountServices
from stipple.accounts.templating import load_template, render_html

router = APIRouter(include_in_schema=False)


def _render_page(file_name: str, title: str, **values: str) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    policy = (
        f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
        "connect-src 'self'; form-action 'none'; frame-ancestors 'none'"
    )
    content = render_html(file_name, nonce=nonce, **values)
    return HTMLResponse(
        load_template("layout.html").substitute(title=title, nonce=nonce, content=content),
        headers={"Content-Security-Policy": policy, "Cache-Control": "no-store"},
    )


@router.get("/auth/email/link")
def get_landing_page(services: InjectedAccountServices) -> HTMLResponse:
    """Consumes nothing, because mail scanners open links."""
    app_link = f"{services.app_url}email-link"
    return _render_page("landing_page.html", "Sign in to Stipple", app_link=app_link)


@router.get("/delete-account")
def get_deletion_page() -> HTMLResponse:
    """Its script signs in by e-mail and calls `DELETE /account`, as the app does."""
    return _render_page("deletion_page.html", "Delete your Stipple account")
