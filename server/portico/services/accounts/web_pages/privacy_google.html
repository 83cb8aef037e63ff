<dt>Google sign-in</dt>
<dd>
  If you continue with Google, Google learns that you use the app, and sends
  proof of who you are. Portico uses only the e-mail address in it, and stores
  nothing from your Google account.
</dd>
