<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gate simulator · Gatepost</title>
    <link rel="icon" href="logo.svg" />
    <link rel="stylesheet" href="theme.css" />
    <link rel="stylesheet" href="page.css" />
    <link rel="stylesheet" href="gate.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header class="page-header">
      <img src="logo.svg" alt="" width="48" height="48" />
      <div>
        <h1>Gate simulator</h1>
        <p class="caption">The real controller software, without the wiring.</p>
      </div>
      <button id="add-controller" type="button" disabled>
        Add a controller
      </button>
    </header>
    <main>
      <p
        id="page-error"
        class="notice"
        data-tone="danger"
        role="alert"
        hidden
      ></p>
      <section id="waiting" class="card waiting">
        <h2>Waiting for the server</h2>
        <p class="caption">
          Gates appear as soon as <span id="server-url">it</span> answers.
        </p>
      </section>
      <div id="gates"></div>
    </main>

    <template id="gate-template">
      <article class="card gate">
        <header>
          <h2 data-part="name"></h2>
          <span class="pill" data-part="status"></span>
        </header>
        <figure>
          <svg viewBox="0 0 320 170" aria-hidden="true">
            <rect class="road" y="148" width="320" height="22" />
            <path class="road-marking" d="M12 159h300" />
            <rect class="post" x="236" y="112" width="6" height="36" rx="2" />
            <g class="arm">
              <rect
                class="arm-body"
                x="104"
                y="102"
                width="142"
                height="10"
                rx="5"
              />
              <path class="arm-stripes" d="M134 107h104" />
            </g>
            <rect class="post" x="88" y="90" width="34" height="58" rx="8" />
            <circle class="pivot" cx="109" cy="107" r="5" />
            <circle class="lamp" cx="105" cy="131" r="5" />
            <rect class="post" x="45" y="112" width="4" height="36" />
            <rect class="post" x="35" y="92" width="24" height="26" rx="6" />
            <rect class="pivot" x="41" y="99" width="12" height="12" rx="2" />
          </svg>
          <figcaption aria-live="polite">
            <strong data-part="barrier"></strong>
            <span class="caption" data-part="relay"></span>
          </figcaption>
        </figure>
        <section class="pairing" data-part="pairing">
          <img
            data-part="pairing-image"
            alt="Pairing code as a QR code"
            width="116"
            height="116"
          />
          <div>
            <h3 class="label">Pairing code</h3>
            <p class="pairing-code" data-part="pairing-code"></p>
            <p class="caption">
              Enter or scan it under Pair controller in the app.
            </p>
          </div>
        </section>
        <form data-part="scan-form">
          <label>
            <span class="label">QR code text or pass link</span>
            <input
              name="text"
              placeholder="Paste to scan"
              autocomplete="off"
              spellcheck="false"
              maxlength="4096"
              pattern=".*\S.*"
              required
            />
          </label>
          <button class="primary" data-part="scan-button">Scan</button>
          <output class="notice" data-part="scan-outcome" hidden></output>
        </form>
        <button type="button" data-part="manual-open">
          Open with the keypad
        </button>
        <div class="switches">
          <label>
            <span
              >Network<span class="caption">Turn off to disconnect</span></span
            >
            <input type="checkbox" role="switch" data-part="isConnected" />
          </label>
          <label>
            <span
              >Acknowledge opens<span class="caption"
                >Turn off and the gate won’t respond</span
              ></span
            >
            <input type="checkbox" role="switch" data-part="isAcknowledging" />
          </label>
        </div>
      </article>
    </template>
  </body>
</html>
