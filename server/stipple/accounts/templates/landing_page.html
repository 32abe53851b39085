<p>One more tap and you're in.</p>
<a id="app-link" class="button" href="$app_link">Open Stipple</a>
<small>Is Stipple on another device? Type the six-digit code from the e-mail there.</small>
<script nonce="$nonce">
  document.getElementById("app-link").href += "?" + location.hash.slice(1);
</script>
