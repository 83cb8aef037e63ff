<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>$title</title>
    <style>
      :root {
        --background: #f7f9ff;
        --surface: #fff;
        --text: #0f172a;
        --muted: #5b6880;
        --link: #6450dc;
        --divider: #e8ebf5;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0f1020;
          --surface: #191b2e;
          --text: #f1f3fb;
          --muted: #a3abc4;
          --link: #b0a3ff;
          --divider: #2a2d47;
        }
      }
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 2.5rem 1rem;
        background: var(--background);
        color: var(--text);
        font:
          1rem/1.5 system-ui,
          sans-serif;
        overflow-wrap: anywhere;
      }
      img {
        display: block;
        max-width: 11rem;
        max-height: 3rem;
        padding: 0.375rem;
        border-radius: 0.75rem;
        background: #fff;
      }
      h1 {
        margin: 1rem 0 0.5rem;
        font-size: 1.875rem;
        line-height: 1.2;
      }
      h2 {
        font-size: 1.25rem;
        line-height: 1.3;
      }
      section {
        margin: 1rem 0;
        padding: 0.25rem 1.25rem;
        border: 1px solid var(--divider);
        border-radius: 1rem;
        background: var(--surface);
      }
      ol,
      ul {
        padding-left: 1.25rem;
      }
      li {
        margin: 0.5rem 0;
      }
      dt {
        font-weight: 700;
      }
      dd {
        margin: 0 0 1rem;
      }
      a {
        color: var(--link);
      }
      .button {
        display: block;
        margin: 1rem 0;
        padding: 0.875rem;
        border-radius: 0.875rem;
        background: #6450dc;
        color: #fff;
        font-weight: 700;
        text-align: center;
        text-decoration: none;
      }
      .muted,
      dd,
      footer {
        color: var(--muted);
      }
      footer {
        margin-top: 1.5rem;
        font-size: 0.875rem;
      }
      footer a {
        display: inline-block;
        padding: 0.75rem 1rem 0.75rem 0;
      }
    </style>
  </head>
  <body>
    <main>$logo $content</main>
    <footer>
      <div>$contact_details</div>
      <a href="$privacy_url">Privacy</a>
      <a href="$deletion_url">Delete your account</a>
    </footer>
  </body>
</html>
