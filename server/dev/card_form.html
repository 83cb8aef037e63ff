<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Card details</title>
    <style>
      :root {
        --surface: #ffffff;
        --text: #0f172a;
        --muted: #5b6880;
        --border: #d5d9ea;
        --primary: #6450dc;
        --error: #b91c1c;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --surface: #191b2e;
          --text: #f1f3fb;
          --muted: #a3abc4;
          --border: #3a3e5e;
          --primary: #b0a3ff;
          --error: #fca5a5;
        }
      }
      html {
        background: var(--surface);
        color: var(--text);
        font:
          600 14px/20px Inter,
          system-ui,
          sans-serif;
      }
      body {
        margin: 0;
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 18px 12px;
      }
      .wide {
        grid-column: span 2;
      }
      input {
        box-sizing: border-box;
        width: 100%;
        height: 50px;
        margin-top: 6px;
        padding: 0 14px;
        border: 1px solid var(--border);
        border-radius: 12px;
        outline: none;
        background: none;
        color: inherit;
        font:
          400 16px Inter,
          system-ui,
          sans-serif;
      }
      input::placeholder {
        color: var(--muted);
      }
      input:focus {
        border-color: var(--primary);
        box-shadow: inset 0 0 0 1px var(--primary);
      }
      input[aria-invalid='true'] {
        --primary: var(--error);
        border-color: var(--error);
      }
      p {
        display: none;
        margin: 6px 0 0;
        color: var(--error);
        font-size: 13px;
        font-weight: 400;
      }
      input[aria-invalid='true'] + p {
        display: block;
      }
    </style>
  </head>
  <body>
    <div class="wide">
      <label for="number">Card number</label>
      <input
        id="number"
        inputmode="numeric"
        autocomplete="off"
        placeholder="0000 0000 0000 0000"
        pattern="(\d{4} ){3}\d{4}"
        required
      />
      <p role="alert">Enter the 16 digits on your card</p>
    </div>
    <div>
      <label for="expiry">Expiry</label>
      <input
        id="expiry"
        inputmode="numeric"
        autocomplete="off"
        placeholder="MM / YY"
        pattern="(0[1-9]|1[0-2]) / \d\d"
        required
      />
      <p role="alert">Enter the month and year</p>
    </div>
    <div>
      <label for="security-code">Security code</label>
      <input
        id="security-code"
        type="password"
        inputmode="numeric"
        autocomplete="off"
        placeholder="CVC"
        maxlength="4"
        pattern="\d{3,4}"
        required
      />
      <p role="alert">Enter 3 or 4 digits</p>
    </div>
    <div class="wide">
      <label for="name">Name on card</label>
      <input id="name" value="$cardholder_name" required />
      <p role="alert">Enter the name on your card</p>
    </div>
    <script>
      const TOKENS_BY_NUMBER = {
        '4242 4242 4242 4242': 'tok_approved',
        '4000 0000 0000 9995': 'tok_declined',
        '4000 0000 0000 0077': 'tok_slow',
        '4000 0000 0000 3220': 'tok_challenge',
        '4000 0000 0000 0119': 'tok_stalled',
      };
      const inputs = [...document.querySelectorAll('input')];
      const numberInput = document.getElementById('number');

      function sendMessage(message) {
        window.ReactNativeWebView.postMessage(JSON.stringify(message));
      }

      function groupDigits(input, groupPattern, groupCount, separator) {
        input.addEventListener('input', () => {
          const groups =
            input.value.replace(/\D/g, '').match(groupPattern) ?? [];
          input.value = groups.slice(0, groupCount).join(separator);
        });
      }

      window.submitCard = () => {
        inputs.forEach(input =>
          input.setAttribute('aria-invalid', !input.validity.valid),
        );
        if (inputs.some(input => !input.validity.valid)) {
          sendMessage({ type: 'invalid' });
          return;
        }
        sendMessage({
          type: 'token',
          token: TOKENS_BY_NUMBER[numberInput.value] ?? 'tok_unknown',
        });
      };

      groupDigits(numberInput, /\d{1,4}/g, 4, ' ');
      groupDigits(document.getElementById('expiry'), /\d{1,2}/g, 2, ' / ');
      document.addEventListener('input', event =>
        event.target.removeAttribute('aria-invalid'),
      );
      new ResizeObserver(() =>
        sendMessage({ type: 'resize', height: document.body.offsetHeight }),
      ).observe(document.body);
    </script>
  </body>
</html>
