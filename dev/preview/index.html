<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Smultron preview</title>
    <link rel="icon" href="../../apps/mobile/src/assets/images/mark.png" />
    <link rel="stylesheet" href="./app.css" />
    <link rel="stylesheet" href="./panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./panel.tsx"></script>
  </body>
</html>
