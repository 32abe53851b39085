<form id="email-form">
  <p>
    This deletes your profile, scans, product reports and routine plans at once and for good. Your
    phone erases its copies and your shelf when Stipple next connects.
  </p>
  <label>
    E-mail address
    <input name="email" inputmode="email" autocomplete="email" autocapitalize="none" required />
  </label>
  <button class="button">Send me a code</button>
</form>
<form id="code-form" hidden>
  <p>To show that it's you, enter the sign-in code that we sent to <strong id="address"></strong></p>
  <label>
    Six-digit code
    <input name="code" inputmode="numeric" autocomplete="one-time-code" required />
  </label>
  <button class="button danger">Delete my account</button>
  <p><a href="delete-account">Start again</a></p>
</form>
<p id="error" role="alert"></p>
<p role="status"><strong id="result"></strong></p>
<p>
  <small>
    This doesn't cancel a subscription: cancel it in the App Store or Google Play. We keep the
    store's purchase records for up to 400 days, with no link to you.
  </small>
</p>
<small>Signed in with Apple and hid your address? Use the one that Apple made for you.</small>
<script nonce="$nonce">
  const ERROR_MESSAGES = {
    // The page sends no birth year, so an address without an account is refused and gets none.
    birth_year_required: "No Stipple account uses this address, so there is nothing to delete.",
    email_refused: "We can't deliver mail to that address. Check it for typos.",
    invalid_code: "That code isn't right, or it has expired.",
    invalid_request: "Check what you entered and try again.",
    rate_limited: "That's a lot of tries in a short time. Wait a little and try again.",
    too_many_attempts: "Too many wrong codes. Start again to get a new one.",
  };
  const emailForm = document.getElementById("email-form");
  const codeForm = document.getElementById("code-form");

  function setText(elementId, text) {
    document.getElementById(elementId).textContent = text;
  }

  async function sendRequest(path, options) {
    const response = await fetch(path, options);
    if (!response.ok) throw await response.json();
    return response;
  }

  function postJson(path, body) {
    const headers = { "Content-Type": "application/json" };
    return sendRequest(path, { method: "POST", headers, body: JSON.stringify(body) });
  }

  function handleSubmit(form, action) {
    const button = form.querySelector("button");
    form.addEventListener("submit", async (event) => {
      event.preventDefault();
      button.disabled = true;
      setText("error", "");
      await action().catch(({ code }) =>
        setText("error", ERROR_MESSAGES[code] ?? "That didn't work. Try again in a moment."),
      );
      button.disabled = false;
    });
  }

  handleSubmit(emailForm, async () => {
    await postJson("auth/email/start", { email: emailForm.email.value });
    setText("address", emailForm.email.value);
    emailForm.hidden = true;
    codeForm.hidden = false;
    codeForm.code.focus();
  });

  handleSubmit(codeForm, async () => {
    const verification = { email: emailForm.email.value, code: codeForm.code.value };
    const { token } = await (await postJson("auth/email/verify", verification)).json();
    await sendRequest("account", { method: "DELETE", headers: { Authorization: "Bearer " + token } });
    codeForm.hidden = true;
    setText("result", "Your account and its data are deleted.");
  });
</script>
