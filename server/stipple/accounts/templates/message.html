<!doctype html>
<html lang="en-GB">
  <body style="margin: 0; padding: 32px 16px; background: #f7f3ec">
    <div
      style="max-width: 400px; margin: 0 auto; padding: 32px 24px; border-radius: 18px;
        background: #ffffff; color: #5c564e; font: 15px/22px Helvetica, Arial, sans-serif;
        text-align: center"
    >
      <h1 style="margin: 0 0 24px; color: #2b2722; font: 28px/36px Georgia, serif">
        Sign in to Stipple
      </h1>
      <a
        href="$link"
        style="display: block; padding: 15px; border-radius: 18px; background: #665845;
          color: #ffffff; font-weight: bold; text-decoration: none"
        >Open Stipple on this phone</a
      >
      <p style="margin: 24px 0 8px">Or type this code in the app</p>
      <p
        style="margin: 0; padding: 12px; border-radius: 18px; background: #efe9df; color: #2b2722;
          font-size: 30px; line-height: 38px; letter-spacing: 6px"
      >$code</p>
      <p style="margin: 24px 0 0; font-size: 13px; line-height: 18px">
        Either one works once, for $lifetime_minutes minutes. If you didn't ask to sign in, you can
        ignore this e-mail.
      </p>
    </div>
  </body>
</html>
