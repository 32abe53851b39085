<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Sign in to Stipple</title>
    <style nonce="$nonce">
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: #1a1714;
        color: #c4bcaf;
        font: 15px/22px system-ui, sans-serif;
        text-align: center;
      }
      main {
        max-width: 340px;
        padding: 20px;
      }
      .dots {
        width: 176px;
        height: 176px;
        margin: 0 auto 16px;
        background: radial-gradient(#cbae80 32%, transparent 38%) center / 16px 16px;
        mask: radial-gradient(closest-side, #000 15%, transparent);
      }
      h1 {
        margin: 0;
        color: #f2ede3;
        font: 30px/38px Georgia, serif;
      }
      a {
        display: block;
        margin: 24px 0;
        padding: 15px;
        border-radius: 18px;
        background: linear-gradient(135deg, #d0be9f, #b7a083);
        color: #1a1714;
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <div class="dots"></div>
      <h1>Sign in to Stipple</h1>
      <p>One more tap and you're in.</p>
      <a id="app-link" href="$app_link">Open Stipple</a>
      <small>Is Stipple on another device? Type the six-digit code from the e-mail there.</small>
    </main>
    <script nonce="$nonce">
      document.getElementById("app-link").href += "?" + location.hash.slice(1);
    </script>
  </body>
</html>
