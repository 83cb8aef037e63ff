<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test Bank</title>
    <style>
      body {
        display: grid;
        gap: 12px;
        max-width: 24rem;
        margin: 0 auto;
        padding: 20px;
        background: #ffffff;
        color: #12263a;
        font:
          16px/22px system-ui,
          sans-serif;
      }
      h1,
      p {
        margin: 0;
      }
      h1 {
        font-size: 20px;
      }
      button {
        min-height: 46px;
        border: 1px solid #12263a;
        border-radius: 4px;
        background: none;
        color: inherit;
        font: inherit;
      }
      button[value='approve'] {
        background: #12263a;
        color: #ffffff;
      }
    </style>
  </head>
  <body data-return-url="$return_url">
    <h1>Test Bank</h1>
    <p>Do you approve a card payment of <strong>$amount</strong>?</p>
    <button value="approve">Approve</button>
    <button value="fail">Fail the check</button>
    <button>Leave without answering</button>
    <p role="alert" hidden>The bank isn't answering. Try again.</p>
    <script>
      async function submitAnswer(answer) {
        if (answer) await fetch('?answer=' + answer, { method: 'POST' });
        const { returnUrl } = document.body.dataset;
        // The browser preview cannot observe the navigation of a cross-origin frame.
        if (parent === window) location.assign(returnUrl);
        else parent.postMessage(returnUrl, '*');
      }

      for (const button of document.querySelectorAll('button')) {
        button.addEventListener('click', () =>
          submitAnswer(button.value).catch(() => {
            document.querySelector('[role=alert]').hidden = false;
          }),
        );
      }
    </script>
  </body>
</html>
