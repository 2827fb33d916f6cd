<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Identity Check</title>
    <link rel="icon" href="../assets/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"><img src="../assets/icon.svg" alt="" width="96" height="96" /></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
