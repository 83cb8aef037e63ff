<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>$center_name</title>
    <style>
      body {
        max-width: 24rem;
        margin: 18vh auto 0;
        padding: 0 1.5rem;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
        overflow-wrap: anywhere;
      }
      h1 {
        line-height: 1.2;
      }
      a {
        display: block;
        margin: 2rem 0;
        padding: 0.875rem;
        border-radius: 0.875rem;
        background: #6450dc;
        color: #fff;
        font-weight: 700;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <h1>$center_name</h1>
    <p>Your invoices, rooms, calls and mail are in the Portico app.</p>
    <a href="portico://$deep_link">Open Portico</a>
    <p>Not on this phone yet? Ask reception where to install it.</p>
    <p>$contact_details</p>
  </body>
</html>
