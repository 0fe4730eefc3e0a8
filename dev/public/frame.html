<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cuewren preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/public/frame.css" />
    <script type="module" src="/public/panel.js"></script>
  </head>
  <body>
    <main id="stage">
      <iframe
        id="phone"
        title="Cuewren"
        allow="microphone; clipboard-read"
      ></iframe>
    </main>

    <aside aria-label="Control panel">
      <h1>Cuewren preview</h1>
      <p id="panel-message" role="status"></p>

      <fieldset id="app-controls" disabled>
        <section>
          <h2>Recognizer</h2>
          <p id="recognizer-summary">Waiting for the app.</p>
          <p class="help">
            For real Vosk on your microphone, run
            <code>npm run models -- en</code> (or ko, ja, es, pt) and reload.
          </p>
          <div class="row">
            <span id="microphone-badge" class="badge">Microphone closed</span>
            <span id="screen-badge" class="badge">Screen may sleep</span>
          </div>
        </section>

        <section>
          <h2>Scripts</h2>
          <div class="row">
            <button id="add-samples" class="primary">Add samples</button>
            <button id="open-with">Open with…</button>
            <button id="replay-take">Replay a take…</button>
          </div>
          <input id="open-with-file" type="file" hidden />
          <input id="take-file" type="file" accept=".json" hidden />
        </section>

        <section>
          <h2>Simulated reader</h2>
          <fieldset id="speech-controls" disabled>
            <div class="row">
              <button id="ad-lib">Ad-lib</button>
              <button id="skip-sentence">Skip a sentence</button>
            </div>
            <form id="speak-form" class="row">
              <input
                id="speak-text"
                aria-label="Words to speak"
                placeholder="Words to speak"
                autocomplete="off"
              />
              <button>Speak</button>
            </form>
          </fieldset>
          <label><input id="stay-silent" type="checkbox" /> Stay silent</label>
        </section>

        <section>
          <h2>Phone</h2>
          <div class="row">
            <select id="screen-size" aria-label="Screen size">
              <option value="390x844">Phone, 390 × 844</option>
              <option value="320x568">Small, 320 × 568</option>
              <option value="820x1180">Tablet, 820 × 1180</option>
            </select>
            <button id="rotate">Rotate</button>
          </div>
          <div class="row">
            <button id="simulate-call">Simulate a call</button>
            <button id="relaunch">Relaunch</button>
          </div>
        </section>

        <section>
          <h2>Faults</h2>
          <div class="columns">
            <label
              ><input id="deny-microphone" type="checkbox" /> Deny
              microphone</label
            >
            <label
              ><input id="fail-model-load" type="checkbox" /> Fail model
              load</label
            >
            <label
              ><input id="fail-reads" type="checkbox" /> Fail storage
              reads</label
            >
            <label
              ><input id="fail-writes" type="checkbox" /> Fail storage
              writes</label
            >
          </div>
        </section>
      </fieldset>
    </aside>
  </body>
</html>
