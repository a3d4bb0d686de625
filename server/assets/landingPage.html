<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0a0a0f" />
    <meta name="robots" content="noindex" />
    <title>Open Longhand</title>
    <link rel="stylesheet" href="../assets/theme.css" />
    <link rel="stylesheet" href="../assets/landingPage.css" />
  </head>
  <body>
    <main>
      <div class="illustration" aria-hidden="true">
        <div class="paper"></div>
        <div class="paper">Keep writing by hand. See what your pages say back.</div>
      </div>
      <h1>Longhand</h1>

      <section id="with-token" hidden>
        <p class="question">One more step to sign in.</p>
        <a id="app-link" class="button">Open Longhand</a>
      </section>

      <section id="without-token" hidden>
        <p class="question">Part of this link is missing.</p>
        <p>Go back to the e-mail and tap its button, or ask for a new link in Longhand.</p>
      </section>

      <noscript
        ><p class="question">
          Turn on JavaScript to open the app from here, or use your code.
        </p></noscript
      >

      <aside class="card">
        <h2 class="label">On another device?</h2>
        <p>Type the 8-character code from the e-mail into Longhand on your phone.</p>
        <h2 class="label">If the app does not open</h2>
        <p>Check that Longhand is installed, then open it yourself and use the same code.</p>
      </aside>
    </main>
    <script src="../assets/landingPage.js"></script>
  </body>
</html>
