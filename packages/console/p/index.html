<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/src/styles/icon.svg" />
    <title>Identity Check</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/app/proof-main.tsx"></script>
  </body>
</html>
