<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <meta property="og:site_name" content="Earsheet" />
    <meta property="og:title" content="A song for you to play" />
    <meta
      property="og:description"
      content="Open this chord sheet in Earsheet."
    />
    <title>A shared song · Earsheet</title>
    <link rel="icon" href="/assets/icon.svg" />
    <link rel="stylesheet" href="/assets/page.css" />
    <script src="/assets/page.js" defer></script>
  </head>
  <body>
    <header>
      <img src="/assets/icon.svg" alt="" width="32" height="32" />Earsheet
    </header>
    <main>
      <div class="sheet" aria-hidden="true">
        <i class="heading"></i>
        <p>
          <span><b>G</b><i></i></span><span><i></i></span
          ><span><b>D</b><i></i></span><span><b>Em</b><i></i></span>
        </p>
        <p>
          <span><i></i></span><span><b>C</b><i></i></span
          ><span><b>G</b><i></i></span>
        </p>
        <p>
          <span><b>Am7</b><i></i></span><span><i></i></span><span><i></i></span
          ><span><b>D</b><i></i></span>
        </p>
      </div>

      <section id="song">
        <h1>A song for you to play</h1>
        <p>
          This link holds a chord sheet. Open it in Earsheet to read it, change
          its key and keep it. You need no account.
        </p>
        <a id="open" class="button primary" href="earsheet://s"
          >Open in Earsheet</a
        >
        <noscript
          ><p>
            Copy this page’s address, then choose Import and Paste in Earsheet.
          </p></noscript
        >
      </section>
      <section id="missing-song" hidden>
        <h1>This link has no song in it</h1>
        <p>
          Its end was probably cut off. Ask for the whole link again, or scan
          the song’s code in Earsheet.
        </p>
      </section>

      {{if or .AppStoreURL .PlayStoreURL}}
      <section class="stores">
        <h2>Don’t have the app?</h2>
        <div>
          {{with .AppStoreURL}}<a class="button" href="{{.}}">App Store</a
          >{{end}} {{with .PlayStoreURL}}<a class="button" href="{{.}}"
            >Google Play</a
          >{{end}}
        </div>
        <p>Install it, then open the link again.</p>
      </section>
      {{end}}
    </main>
    <footer>
      The chords and words are in the link itself. They never reach our server.
    </footer>
  </body>
</html>
