"""Renders the sign-in e-mail and the page that its link opens."""

import html
from base64 import urlsafe_b64encode
from email.message import EmailMessage
from pathlib import Path
from string import Template

from stipple.accounts.email_sign_in.challenges import CHALLENGE_LIFETIME_MINUTES, SignInCodes

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


def _load_template(file_name: str) -> Template:
    return Template((TEMPLATE_DIRECTORY / file_name).read_text(encoding="utf-8"))


def _render_html(file_name: str, **values: str) -> str:
    escaped_values = {name: html.escape(value) for name, value in values.items()}
    return _load_template(file_name).substitute(escaped_values)


def build_sign_in_link(public_url: str, email: str, link_code: str) -> str:
    """The parameters are in the fragment, which reaches no access log or proxy.

    The address is base64url, because the app's router decodes a deep link twice and would turn
    a percent-encoded plus sign into a space.
    """
    account = urlsafe_b64encode(email.encode()).decode().rstrip("=")
    return f"{public_url}/auth/email/link#account={account}&code={link_code}"


def build_sign_in_message(public_url: str, email: str, codes: SignInCodes) -> EmailMessage:
    values = {
        "link": build_sign_in_link(public_url, email, codes.link_code),
        "code": codes.short_code,
        "lifetime_minutes": str(CHALLENGE_LIFETIME_MINUTES),
    }
    message = EmailMessage()
    message["To"] = email
    message["Subject"] = "Sign in to Stipple"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(_load_template("message.txt").substitute(values))
    message.add_alternative(_render_html("message.html", **values), subtype="html")
    return message


def render_landing_page(app_url: str, csp_nonce: str) -> str:
    return _render_html("landing_page.html", app_link=f"{app_url}email-link", nonce=csp_nonce)
