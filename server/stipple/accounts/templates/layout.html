<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>$title</title>
    <style nonce="$nonce">
      * {
        box-sizing: border-box;
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: #1a1714;
        color: #c4bcaf;
        color-scheme: dark;
        font: 15px/22px system-ui, sans-serif;
        text-align: center;
      }
      main {
        max-width: 400px;
        padding: 20px;
      }
      .dots {
        width: 144px;
        height: 144px;
        margin: 0 auto 16px;
        background: radial-gradient(#cbae80 32%, transparent 38%) center / 16px 16px;
        mask: radial-gradient(closest-side, #000 15%, transparent);
      }
      h1 {
        margin: 0;
        color: #f2ede3;
        font: 30px/38px Georgia, serif;
      }
      label {
        display: block;
        margin-top: 24px;
        font-size: 13px;
        font-weight: 600;
        text-align: left;
      }
      input,
      .button {
        display: block;
        width: 100%;
        padding: 15px;
        border: 0;
        border-radius: 18px;
        font: 16px/22px system-ui, sans-serif;
      }
      input {
        margin-top: 8px;
        background: #2e2823;
        color: #f2ede3;
      }
      .button {
        margin: 20px 0;
        background: linear-gradient(135deg, #d0be9f, #b7a083);
        color: #1a1714;
        cursor: pointer;
        font-weight: 600;
        text-decoration: none;
      }
      .button.danger {
        background: #d9745e;
      }
      .button:disabled {
        opacity: 0.5;
      }
      a,
      strong {
        color: #f2ede3;
        overflow-wrap: anywhere;
      }
      [role="alert"] {
        color: #d9745e;
      }
    </style>
  </head>
  <body>
    <main>
      <div class="dots"></div>
      <h1>$title</h1>
      $content
    </main>
  </body>
</html>
