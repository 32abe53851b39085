"""Renders the sign-in e-mail."""

from base64 import urlsafe_b64encode
from email.message import EmailMessage

from stipple.accounts.email_sign_in.challenges import CHALLENGE_LIFETIME_MINUTES, SignInCodes
from stipple.accounts.templating import load_template, render_html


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
    message.set_content(load_template("message.txt").substitute(values))
    message.add_alternative(render_html("message.html", **values), subtype="html")
    return message
